import { waitForText } from '../../../e2e/support/actions';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'front-empty', open: (page) => waitForText(page, 'No models yet') },
];
