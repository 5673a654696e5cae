import { formatDecimal, formatQuantity } from './formatQuantity';

test('groups thousands and writes a true minus sign', () => {
  expect(formatQuantity(-1950.44, 1)).toBe('−1,950.4');
});

test('omits the sign of a value that rounds to zero', () => {
  expect(formatDecimal(-0.04, 1)).toBe('0.0');
});
