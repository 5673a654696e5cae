import { dependencies } from '../../../package.json';
import { LICENCES } from './licences';

const FONTS = ['IBM Plex Sans', 'Material Design Icons'];

test('lists exactly the runtime dependencies and the fonts', () => {
  const works = LICENCES.flatMap(({ worksByHolder }) => Object.values(worksByHolder).flat());

  expect(works.sort()).toEqual([...Object.keys(dependencies), ...FONTS].sort());
});
