import fc from 'fast-check';
import { assignChannel, findChannelOrderId, isPermutation, parseChannelOrder } from './channelMap';

const channelArbitrary = fc.integer({ min: 0, max: 7 });

test('the default order puts the throttle on channel 3 and the collective on channel 5', () => {
  expect(parseChannelOrder('AETRC123')).toEqual([0, 1, 3, 4, 2, 5, 6, 7]);
});

test('recognises the ExpressLRS order', () => {
  expect(findChannelOrderId([0, 1, 3, 2, 5, 4, 6, 7])).toBe('expressLrs');
});

test('assigning an occupied channel swaps the two controls', () => {
  expect(assignChannel([0, 1, 3, 4, 2, 5, 6, 7], 3, 2)).toEqual([0, 1, 3, 2, 4, 5, 6, 7]);
});

test('a map with a repeated channel is not a permutation', () => {
  expect(isPermutation([0, 0, 3, 4, 2, 5, 6, 7])).toBe(false);
});

test('an assignment gives a permutation with that assignment, whatever the map held', () => {
  const mapArbitrary = fc.array(fc.nat(17), { minLength: 8, maxLength: 8 });
  fc.assert(
    fc.property(mapArbitrary, channelArbitrary, channelArbitrary, (map, controlIndex, channel) => {
      const newMap = assignChannel(map, controlIndex, channel);

      expect([...newMap].sort()).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
      expect(newMap[controlIndex]).toBe(channel);
    }),
  );
});
