import { DIRECTIONS, findAlignment, findMounting, listTopDirections } from './boardMounting';

test.each([
  ['forward', 'up', { roll: 0, pitch: 0, yaw: 0 }],
  ['right', 'up', { roll: 0, pitch: 0, yaw: 90 }],
  ['backward', 'up', { roll: 0, pitch: 0, yaw: 180 }],
  ['left', 'up', { roll: 0, pitch: 0, yaw: 270 }],
  ['forward', 'down', { roll: 180, pitch: 0, yaw: 0 }],
])('arrow %s with top %s is %j', (arrow, top, expectedAlignment) => {
  expect(findAlignment({ arrow, top })).toEqual(expectedAlignment);
});

test('each arrow direction allows four top directions', () => {
  expect(DIRECTIONS.map((arrow) => listTopDirections(arrow).length)).toEqual([4, 4, 4, 4, 4, 4]);
});

test('a negative angle names the same mounting', () => {
  expect(findMounting({ roll: 0, pitch: 0, yaw: -90 })).toEqual({ arrow: 'left', top: 'up' });
});

test('a board on a sloping tray has no named mounting', () => {
  expect(findMounting({ roll: 0, pitch: 7, yaw: 0 })).toBeUndefined();
});
