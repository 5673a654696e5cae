import { findStorageProblem } from './storageProblem';

const emptyFlash = { isSupported: true, totalBytes: 16e6, usedBytes: 0 };
const fullFlash = { ...emptyFlash, usedBytes: 16e6 };
const noFlash = { isSupported: false, totalBytes: 0, usedBytes: 0 };

test.each([
  [{ blackbox_device: 2 }, noFlash, 'sdCard'],
  [{ blackbox_device: 3 }, emptyFlash, 'serial'],
  [{ blackbox_device: 1 }, noFlash, 'noFlash'],
  [{ blackbox_device: 0 }, emptyFlash, 'noDevice'],
  [{ blackbox_device: 1, blackbox_rolling_erase: 0 }, fullFlash, 'full'],
  [{ blackbox_device: 1, blackbox_rolling_erase: 1 }, fullFlash, null],
])('%j with flash %j has the problem %s', (values, flash, expectedProblem) => {
  expect(findStorageProblem(values, flash)).toBe(expectedProblem);
});
