import { getControl, pressButton, startDemo, waitForText } from '../../../e2e/support/actions';
import type { Scene } from '../scene';

/** Search normalises its query while it renders. React reports the error to the console. */
const THROW_ON_QUERY_SCRIPT = `
  const { toLowerCase } = String.prototype;
  console.error = () => {};
  String.prototype.toLowerCase = function () {
    if (String(this) === 'crash') throw new Error('Simulated rendering error');
    return toLowerCase.call(this);
  };
`;

export const scenes: Scene[] = [
  {
    name: 'failure-start',
    async open(page) {
      // This file is not a database.
      await page.goto(new URL('?database=/index.html', page.url()).href);
      await waitForText(page, 'Swashlink could not start');
    },
  },
  {
    name: 'failure-crash',
    async open(page) {
      await startDemo(page);
      await pressButton(page, 'Search');
      await page.evaluate(THROW_ON_QUERY_SCRIPT);
      await getControl(page, 'textbox', 'Search settings').fill('crash');
      await waitForText(page, 'This page stopped working');
    },
  },
];
