import { getDefaultValues } from '../../settings/catalog';
import { addSample, INITIAL_CHECK_STATE, type LiveCheck } from './liveCheck';
import { createStickCheck } from './stickCheck';
import { createSwitchCheck } from './switchChecks';
import { createTiltCheck } from './tiltCheck';

const LEVEL = { roll: 0, pitch: 0, yaw: 0 };
/** Roll, pitch, yaw, collective, throttle and three switches. */
const REST_US = [1500, 1500, 1500, 1500, 988, 988, 988, 988];

function runCheck(check: LiveCheck, samples: readonly object[]) {
  return samples.reduce(
    (state, sample) =>
      addSample(check, state, { attitudeDegrees: LEVEL, channelsUs: REST_US, ...sample }, true),
    INITIAL_CHECK_STATE,
  );
}

/** The samples of a channel that goes to `pulseUs` and back. */
function moveChannel(channelIndex: number, pulseUs: number, restUs = REST_US) {
  const channelsUs = restUs.map((value, index) => (index === channelIndex ? pulseUs : value));
  return [{ channelsUs }, { channelsUs: restUs }];
}

describe('the stick check', () => {
  const createCheck = (apiVersion = '12.9') =>
    createStickCheck({ apiVersion, values: getDefaultValues(apiVersion) });

  function moveEveryControl(check: LiveCheck, restUs: number[]) {
    const moves = [0, 1, 2, 3, 4].flatMap((index) => moveChannel(index, 2012, restUs));
    return runCheck(check, [{ channelsUs: restUs }, ...moves]);
  }

  test.each([
    ['reversedChannel', moveChannel(0, 988)],
    ['shortTravel', moveChannel(0, 1800)],
    ['sharedChannel', [...moveChannel(0, 2012), ...moveChannel(0, 2012)]],
  ])('fails with %s', (failureId, moves) => {
    expect(runCheck(createCheck(), [{}, ...moves]).failure).toEqual({ failureId });
  });

  test.each([
    ['offCentre', [1550, ...REST_US.slice(1)]],
    ['highThrottleHold', [1500, 1500, 1500, 1500, 1300, 988, 988, 988]],
  ])('fails with %s', (failureId, restUs) => {
    expect(moveEveryControl(createCheck(), restUs).failure).toEqual({ failureId });
  });

  test.each([
    ['12.8', { rc_arm_throttle: 1120, rc_min_throttle: 1170 }],
    ['12.9', { rc_min_throttle: 1120 }],
  ])('on %s raises the stop line above a throttle hold of 1100 µs', (apiVersion, expected) => {
    const check = createCheck(apiVersion);

    const state = moveEveryControl(check, [1500, 1500, 1500, 1500, 1100, 988, 988, 988]);

    expect(check.getValues(state.passedRecordings)).toMatchObject(expected);
  });
});

describe('the switch check', () => {
  const check = createSwitchCheck({
    gesture: 'rescueSwitch',
    firstStageId: 'switchOff',
    usedAuxChannels: [0],
    isOptional: false,
    getValues: ({ auxChannel, position }) => ({ auxChannel, position }),
  });

  test('does not pass while the switch is still on', () => {
    const [switchOn] = moveChannel(6, 2012);

    expect(runCheck(check, [{}, switchOn]).passedRecordings).toHaveLength(1);
  });

  test('finds a switch that is on at its low end', () => {
    const restUs = [...REST_US.slice(0, 7), 2012];

    const state = runCheck(check, [{ channelsUs: restUs }, ...moveChannel(7, 988, restUs)]);

    expect(check.getValues(state.passedRecordings)).toEqual({ auxChannel: 2, position: 'low' });
  });

  test('refuses a switch that has another job', () => {
    expect(runCheck(check, [{}, ...moveChannel(5, 2012)]).failure).toEqual({
      failureId: 'switchInUse',
    });
  });
});

describe('the tilt check', () => {
  const check = createTiltCheck(LEVEL);
  const createTiltedStatus = (attitude: object) => ({ attitudeDegrees: { ...LEVEL, ...attitude } });
  const UNTIL_TURN = [{}, createTiltedStatus({ pitch: 30 }), createTiltedStatus({ roll: 30 })];

  test('fails if a roll to the right is sensed as left', () => {
    const { failure } = runCheck(check, [
      {},
      createTiltedStatus({ pitch: 30 }),
      createTiltedStatus({ roll: -30 }),
    ]);

    expect(failure).toEqual({ failureId: 'oppositeMove' });
  });

  test('follows a turn to the right through north', () => {
    const state = runCheck(check, [
      ...UNTIL_TURN,
      createTiltedStatus({ yaw: 350 }),
      createTiltedStatus({ yaw: 30 }),
    ]);

    expect(state.passedRecordings).toHaveLength(4);
  });
});
