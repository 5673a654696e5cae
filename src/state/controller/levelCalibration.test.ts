import { connectAppState } from '../../../test/support/connectAppState';
import { setEdits } from '../edits/edits';
import { calibrateLevel } from './levelCalibration';

const MSP_ACC_CALIBRATION = 205;

test('calibrates an empty controller once', async () => {
  const { openModel, simulator, runUntilSettled } = await connectAppState({
    isControllerEmpty: true,
  });

  expect(await runUntilSettled(calibrateLevel(openModel))).toBeNull();

  expect(simulator.listRequests(MSP_ACC_CALIBRATION)).toHaveLength(1);
  expect(simulator.controller.state.flash.isAccelerometerCalibrated).toBe(true);
});

test.each([
  ['writeLock', ({ session }) => session.store.setState({ armedState: 'armed' })],
  ['unstoredWrites', ({ store }) => store.setState({ safetyWarnings: ['unstoredWrites'] })],
  [
    'alignmentPending',
    (openModel) => setEdits(openModel, [{ key: 'align_board_yaw', bank: null, value: 90 }]),
  ],
])('sends nothing when the blocker is %s', async (expectedBlocker, arrangeState) => {
  const { openModel, simulator, runUntilSettled } = await connectAppState();
  arrangeState(openModel);

  expect(await runUntilSettled(calibrateLevel(openModel))).toBe(expectedBlocker);

  expect(simulator.listRequests(MSP_ACC_CALIBRATION)).toEqual([]);
});
