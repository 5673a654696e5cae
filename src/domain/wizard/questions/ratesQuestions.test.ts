import { getQuestion } from '../sequence';

test.each([
  [833, 10],
  [1083, 13],
  [1110, 13],
])('a collective limit of %d counts allows %d° at full stick', (limit, expectedDegrees) => {
  const [field] = getQuestion('bladePitch').listFields({ values: { 'mixer_input.SC.max': limit } });

  expect(field.max).toBe(expectedDegrees);
});
