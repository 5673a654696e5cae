import { estimateDownloadMs, isDownloadPractical } from './downloadTime';

test('follows the measured rate once a download has run for a while', () => {
  const estimateMs = estimateDownloadMs(100_000, 'crsfFast', { byteCount: 1e6, elapsedMs: 1e6 });

  expect(estimateMs / 1000).toBeCloseTo(100, -1);
});

test.each([
  ['crsfStandard', false],
  ['crsfFast', true],
] as const)('rates half a megabyte on %s as practical: %s', (linkType, isPractical) => {
  expect(isDownloadPractical(500_000, linkType)).toBe(isPractical);
});
