import { checkSetup, isStop } from '../../src/domain/setupCheck/checkSetup';
import { getSetupInput } from '../../src/state/controller/setupCheck';
import { AIRFRAME } from './fixtures';
import { getGyroResponse, getStickResponse, listInaccurateAngles } from './measurements';
import { WizardDriver } from './WizardDriver';

const NO_BANK_SWITCH = { bankSwitch: 'noSwitch' };

const CONNECTIONS = [
  { title: '2.3 through a receiver', options: { apiVersion: '12.9' }, answers: {} },
  { title: '2.2 through a receiver', options: { apiVersion: '12.8' }, answers: NO_BANK_SWITCH },
  {
    title: '2.3 through a UART dongle',
    options: { apiVersion: '12.9', linkType: 'uart' },
    answers: {},
  },
  {
    title: '2.2 through a USB dongle',
    options: { apiVersion: '12.8', role: 'dongle' },
    answers: NO_BANK_SWITCH,
  },
] as const;

describe.each(CONNECTIONS)('from the factory defaults of $title', ({ options, answers }) => {
  let driver: WizardDriver;
  let simulator: WizardDriver['connection']['simulator'];
  let blockers: unknown;

  beforeAll(async () => {
    driver = await WizardDriver.openWizard(options, answers);
    simulator = driver.connection.simulator;
    simulator.updateTransmitter({ channelOrder: 'AECR1T23' });
    blockers = await driver.completeWizard();
  });

  test('ends ready to fly', () => {
    expect(blockers).toBeNull();
    expect(driver.progress.isComplete).toBe(true);
  });

  test('leaves no "Stop" finding', () => {
    const { findings } = checkSetup(getSetupInput(driver.connection.openModel));
    expect(findings.filter(isStop)).toEqual([]);
  });

  test('no save introduces a "Stop" finding', () => {
    expect(driver.prompts.filter(({ kind }) => kind === 'findings')).toEqual([]);
  });

  test('no save changes another setting, except the sensors that a receiver needs', () => {
    const otherKeys = driver.prompts
      .flatMap((prompt) => (prompt.kind === 'result' ? prompt.result.otherChanges : []))
      .map(({ key }) => key);

    expect(otherKeys.filter((key) => !key.startsWith('telemetry_sensors'))).toEqual([]);
  });

  test('blade angles are within 0.3° of the command', () => {
    expect(listInaccurateAngles(simulator)).toEqual([]);
  });

  test('every control follows its stick', () => {
    expect(getStickResponse(simulator)).toEqual([1, 1, 1, 1]);
  });

  test('the gyro opposes a rotation on every axis', () => {
    expect(getGyroResponse(simulator)).toEqual([-1, -1, -1]);
  });

  test('stores everything that it set', () => {
    expect(simulator.getStoredValues()).toEqual(simulator.getValues());
  });

  test('stores the kit’s gearing and head speeds', () => {
    expect(simulator.getStoredValues()).toMatchObject({
      'motor_poles[0]': 10,
      'main_rotor_gear_ratio[0]': 21,
      'main_rotor_gear_ratio[1]': 120,
      'tail_rotor_gear_ratio[0]': 20,
      'tail_rotor_gear_ratio[1]': 90,
      'gov_headspeed@0': 2400,
      'gov_headspeed@2': 3000,
      'gov_headspeed@5': 2400,
    });
  });

  test('records whenever the model is armed', () => {
    expect(simulator.getStoredValues()).toMatchObject({ blackbox_mode: 2, blackbox_rate_denom: 1 });
  });

  test('never sends a motor or stick command', () => {
    expect(simulator.exchanges.filter(({ id }) => [195, 200, 214].includes(id))).toEqual([]);
  });

  test('the arm switch arms and disarms the model', () => {
    simulator.arm();
    const isArmed = simulator.isArmed();
    simulator.disarm();

    expect([isArmed, simulator.isArmed()]).toEqual([true, false]);
  });
});

test('sets up a motor tail without ever holding the tail', async () => {
  const answers = { tailType: 'motorTail', escSignal: 'DSHOT300', rpmSource: 'dshotRpm' };
  const driver = await WizardDriver.openWizard({ motorCount: 2 }, answers);
  const { simulator } = driver.connection;
  const tailOverrides = new Set<number | undefined>();
  simulator.events.on('exchange', () =>
    tailOverrides.add(simulator.controller.state.runtime.mixerOverrides[3]),
  );

  expect(await driver.completeWizard()).toBeNull();

  expect([...tailOverrides]).toEqual([2501]);
  expect(simulator.getStoredValues()).toMatchObject({
    tail_rotor_mode: 1,
    'mixer_input.SY.rate': 1000,
    tail_motor_idle: 50,
    dshot_bidir: 1,
    'motor_poles[1]': 12,
  });
  expect(listInaccurateAngles(simulator, { hasTailServo: false })).toEqual([]);
});

test('sets up a model with no rpm signal, no telemetry and no rescue', async () => {
  const answers = {
    rpmSource: 'noRpm',
    governor: 'external',
    escProtocol: 'OFF',
    usesRescue: 'no',
  };
  const driver = await WizardDriver.openWizard({}, answers);

  expect(await driver.completeWizard()).toBeNull();

  expect(driver.connection.simulator.getStoredValues()).toMatchObject({
    'feature.RPM_FILTER': 0,
    gov_mode: 2,
    gyro_lpf2_type: 2,
    'rescue_mode@0': 0,
  });
});

test('sets up a nitro model with measured servo throws', async () => {
  const driver = await WizardDriver.openWizard({}, { power: 'nitro', measuresThrow: 'yes' });

  expect(await driver.completeWizard()).toBeNull();

  expect(driver.connection.simulator.getStoredValue('gov_mode')).toBe(4);
});

test('reverses collective for a head that gains pitch as the swashplate falls', async () => {
  const linkageRatios = { collective: -1.25, roll: -2, pitch: 2, tail: 1.6 };
  const driver = await WizardDriver.openWizard({ airframe: { ...AIRFRAME, linkageRatios } });

  await driver.completeWizard();

  expect(listInaccurateAngles(driver.connection.simulator)).toEqual([]);
});

test('corrects a wrongly answered mounting from what the controller senses', async () => {
  const boardRotation = { roll: 180, pitch: 0, yaw: 270 };
  const driver = await WizardDriver.openWizard(
    { airframe: { ...AIRFRAME, boardRotation } },
    { boardArrow: 'forward' },
  );

  await driver.advanceToQuestion('level');

  expect(driver.connection.simulator.getStoredValues()).toMatchObject({
    align_board_roll: 180,
    align_board_pitch: 0,
    align_board_yaw: 270,
  });
});

test('sets up a configured model again, keeping its switches', async () => {
  const driver = await WizardDriver.openWizard({ isControllerEmpty: false });

  expect(await driver.completeWizard()).toBeNull();

  expect(listInaccurateAngles(driver.connection.simulator)).toEqual([]);
});
