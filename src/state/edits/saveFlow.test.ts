import { connectAppState } from '../../../test/support/connectAppState';
import type { SettingChange } from '../../domain/settings/settingValues';
import { getSaveFlowStore, listChangesAwaitingRestart, runSaveFlow } from './saveFlow';

const MSP_EEPROM_WRITE = 250;
const MSP_REBOOT = 68;

async function setUpFlow() {
  const context = await connectAppState();
  const { openModel, simulator, runUntilSettled } = context;
  const onVerified = jest.fn();
  const prompts = [];
  let answers: Record<string, boolean> = {};

  getSaveFlowStore(openModel).subscribe(({ prompt }) => {
    if (!prompt) return;
    const name = prompt.kind === 'result' ? 'result' : prompt.confirmation;
    prompts.push({ name, writeCount: simulator.listWrites().length });
    prompt.answer(answers[name] ?? false);
  });

  const createChange = (key: string, bank: number | null, newValue: number): SettingChange => ({
    key,
    bank,
    oldValue: simulator.getValue(key, bank),
    newValue,
  });
  const startSave = (changes: SettingChange[], options = {}) =>
    runSaveFlow(openModel, { changes, source: 'save', ...options }, onVerified);

  /** Runs the flow; the pilot declines every prompt that `promptAnswers` does not name. */
  function runSave(changes: SettingChange[], promptAnswers = {}, options = {}) {
    answers = promptAnswers;
    return runUntilSettled(startSave(changes, options));
  }

  simulator.clearLogs();
  const listPromptNames = () => prompts.map(({ name }) => name);
  return { ...context, onVerified, prompts, listPromptNames, createChange, startSave, runSave };
}

test('scenario 9: a double tap on Save makes one write sequence', async () => {
  const { simulator, runUntilSettled, startSave, createChange, onVerified } = await setUpFlow();
  const changes = [createChange('roll_p_gain', 0, 70)];

  await runUntilSettled(Promise.all([startSave(changes), startSave(changes)]));

  expect(simulator.listRequests(MSP_EEPROM_WRITE)).toHaveLength(1);
  expect(onVerified).toHaveBeenCalledTimes(1);
});

test('scenario 9: Save without edits writes nothing and reports nothing', async () => {
  const { simulator, runSave, prompts } = await setUpFlow();

  expect(await runSave([])).toBeNull();
  expect(simulator.listWrites()).toEqual([]);
  expect(prompts).toEqual([]);
});

test('scenario 10: the gear ratio 378:3808 is stored unchanged', async () => {
  const { simulator, runSave, createChange } = await setUpFlow();

  await runSave([
    createChange('main_rotor_gear_ratio[0]', null, 378),
    createChange('main_rotor_gear_ratio[1]', null, 3808),
  ]);

  expect(simulator.getStoredValues()).toMatchObject({
    'main_rotor_gear_ratio[0]': 378,
    'main_rotor_gear_ratio[1]': 3808,
  });
});

test.each([
  ['max_throttle', 1900, 'motor'],
  ['motor_pwm_protocol', 1, 'motor'],
  ['servo.1.rate', 200, 'servos'],
])('scenario 18: %s is not written until it is confirmed', async (key, value, promptName) => {
  const { simulator, runSave, createChange, listPromptNames } = await setUpFlow();

  await runSave([createChange(key, null, value)]);

  expect(listPromptNames()).toEqual([promptName]);
  expect(simulator.listWrites()).toEqual([]);
});

test('scenario 18: a restart-only setting is refused while the model is armed', async () => {
  const { simulator, runSave, createChange } = await setUpFlow();
  simulator.arm();

  const result = await runSave([createChange('motor_pwm_protocol', null, 1)], { motor: true });

  expect(result.error.code).toBe('armed');
  expect(simulator.listWrites()).toEqual([]);
});

test('an accepted restart is followed by a second verification', async () => {
  const { simulator, runSave, createChange, onVerified } = await setUpFlow();

  await runSave([createChange('motor_pwm_protocol', null, 1)], { motor: true, restart: true });

  expect(simulator.listRequests(MSP_REBOOT)).toHaveLength(1);
  expect(onVerified.mock.calls).toEqual([[false], [true]]);
});

test('a postponed restart is not sent, and stays on offer', async () => {
  const { simulator, openModel, runSave, createChange } = await setUpFlow();
  const change = createChange('motor_pwm_protocol', null, 1);

  await runSave([change], { motor: true });

  expect(simulator.listRequests(MSP_REBOOT)).toEqual([]);
  expect(listChangesAwaitingRestart(openModel)).toEqual([change]);
});

test('a write that includes a restart warns before its first write', async () => {
  const { runSave, createChange, prompts } = await setUpFlow();
  const changes = [createChange('motor_pwm_protocol', null, 1)];

  await runSave(changes, { motor: true, restartIncluded: true }, { shouldRestart: true });

  expect(prompts).toEqual([
    { name: 'motor', writeCount: 0 },
    { name: 'restartIncluded', writeCount: 0 },
  ]);
});

test('a value that the firmware also changed is reported instead of a plain success', async () => {
  const { runSave, createChange, listPromptNames, onVerified } = await setUpFlow();

  const result = await runSave([createChange('mixer_input.SC.max', null, 2000)]);

  expect(result.otherChanges.map(({ key }) => key)).toEqual(['swash_pitch_limit']);
  expect(listPromptNames()).toEqual(['result']);
  expect(onVerified).not.toHaveBeenCalled();
});
