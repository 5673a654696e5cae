import { getSaveFlowStore } from '../../src/state/edits/saveFlow';
import {
  completeQuestion,
  goBackToStep,
  goToPreviousQuestion,
  setAnswer,
} from '../../src/state/wizard/wizardActions';
import { listBackups } from '../../src/storage/backupRepository';
import { listHistoryEntries } from '../../src/storage/historyRepository';
import { WizardDriver } from './WizardDriver';

const MSP_REBOOT = 68;
const MSP_EEPROM_WRITE = 250;
/** Their pulse rate takes effect only after a restart. */
const ANALOGUE_SERVOS = { swashServoType: 'analogue' };
const FIRST_PAGE = { offset: 0, limit: 100 };

async function openAtQuestion(
  questionId: string,
  ...parameters: Parameters<typeof WizardDriver.openWizard>
) {
  const driver = await WizardDriver.openWizard(...parameters);
  await driver.advanceToQuestion(questionId);
  driver.connection.simulator.clearLogs();
  return { driver, ...driver.connection };
}

async function waitForReconnect({ connection: { clock, session } }: WizardDriver) {
  await clock.advanceBy(1000);
  await clock.advanceUntil(() => session.store.getState().connectionState === 'connected');
}

async function goBackToQuestion(driver: WizardDriver, questionId: string) {
  const { runUntilSettled, openModel } = driver.connection;
  while (driver.progress.questionId !== questionId)
    await runUntilSettled(goToPreviousQuestion(openModel));
}

test.each([
  ['store', MSP_EEPROM_WRITE],
  ['restart', MSP_REBOOT],
])('a drop before the %s of the servo type does not lead to plugging in', async (_, mspId) => {
  const { driver, simulator } = await openAtQuestion('servoMotion', {}, ANALOGUE_SERVOS);
  simulator.injectFault({ kind: 'dropBeforeRequest' }, mspId);

  await driver.answerQuestion();

  expect(driver.progress.questionId).toBe('servoMotion');
});

test.each([
  ['store', MSP_EEPROM_WRITE],
  ['restart', MSP_REBOOT],
])('repeats the %s that a drop skipped, although the values read back', async (_, mspId) => {
  const { driver, simulator } = await openAtQuestion('servoMotion', {}, ANALOGUE_SERVOS);
  simulator.injectFault({ kind: 'dropBeforeRequest' }, mspId);
  await driver.answerQuestion();
  await waitForReconnect(driver);
  simulator.clearLogs();

  await driver.answerQuestion();

  expect(driver.progress.questionId).toBe('plugServos');
  expect(simulator.getStoredValue('servo.4.mid')).toBe(760);
  expect(simulator.listRequests(MSP_REBOOT)).toHaveLength(1);
});

test('refuses to go on if the pulses no longer suit the declared servos', async () => {
  const { driver, simulator, openModel } = await openAtQuestion('plugServos');
  simulator.setValue('servo.4.mid', null, 1500);
  openModel.valuesStore.setState({ values: simulator.getValues() });

  await driver.answerQuestion();

  expect(driver.progress.questionId).toBe('plugServos');
});

test('refuses a motor tail on a controller with one motor output', async () => {
  const { driver, simulator } = await openAtQuestion('tailType', {}, { tailType: 'motorTail' });

  await driver.answerQuestion();

  expect(driver.progress.questionId).toBe('tailType');
  expect(simulator.listWrites()).toEqual([]);
});

test('writes nothing while the model is armed', async () => {
  const { driver, simulator, clock } = await openAtQuestion('model', { isControllerEmpty: false });
  simulator.arm();
  await clock.advanceBy(2000);

  await expect(driver.answerQuestion()).rejects.toMatchObject({ code: 'armed' });

  expect(simulator.listWrites()).toEqual([]);
});

test('backs up a configured model before its first write', async () => {
  const driver = await WizardDriver.openWizard({ isControllerEmpty: false });
  const { simulator, openModel } = driver.connection;

  await driver.answerQuestion();

  const backups = await listBackups(openModel.database, openModel.model.id, FIRST_PAGE);
  expect(backups.filter(({ kind }) => kind === 'manual')).toHaveLength(1);
  expect(simulator.listWrites()).toEqual([]);
});

test('stays on the first question if the backup fails', async () => {
  const driver = await WizardDriver.openWizard({ isControllerEmpty: false });
  driver.connection.simulator.dropAfterRequestCount(3);

  await expect(driver.answerQuestion()).rejects.toMatchObject({ code: 'disconnected' });

  expect(driver.progress.questionId).toBe('start');
});

test('each save appears in the history', async () => {
  const { openModel } = await openAtQuestion('tiltCheck');

  const entries = await listHistoryEntries(openModel.database, openModel.model.id, FIRST_PAGE);

  const wizardChanges = entries
    .filter(({ source }) => source === 'wizard')
    .flatMap(({ changes }) => changes);
  expect(wizardChanges.map(({ key }) => key)).toEqual(
    expect.arrayContaining(['name', 'align_board_yaw']),
  );
});

test('a cancelled confirmation writes nothing and stays', async () => {
  const { driver, simulator, openModel } = await openAtQuestion('boardMounting');
  getSaveFlowStore(openModel).subscribe(({ prompt }) => prompt?.answer(false));

  await driver.answerQuestion();

  expect(driver.progress).toMatchObject({ questionId: 'boardMounting', unconfirmedChanges: [] });
  expect(simulator.listWrites()).toEqual([]);
});

test('going back and answering the same keeps the trims and the passed checks', async () => {
  const { driver, simulator } = await openAtQuestion('rollDirection');
  await goBackToQuestion(driver, 'servoMotion');

  await driver.answerQuestion();

  expect(simulator.listWrites()).toEqual([]);
  expect(driver.progress.passedIds).toContain('servoDirection.2');
});

test('going back to a step keeps the passed checks', async () => {
  const { driver, runUntilSettled, openModel } = await openAtQuestion('servoDirection.1');

  await runUntilSettled(goBackToStep(openModel, 'frame'));

  expect(driver.progress).toMatchObject({ questionId: 'start', passedIds: ['tiltCheck', 'level'] });
});

test('a later step cannot be opened', async () => {
  const { driver, runUntilSettled, openModel } = await openAtQuestion('model');

  await runUntilSettled(goBackToStep(openModel, 'review'));

  expect(driver.progress.questionId).toBe('model');
});

test('a changed answer means that every later check has to pass again', async () => {
  const { driver, runUntilSettled, openModel } = await openAtQuestion('rollDirection');
  await goBackToQuestion(driver, 'boardMounting');

  await runUntilSettled(setAnswer(openModel, 'boardArrow', 'left'));
  await runUntilSettled(completeQuestion(openModel));

  expect(driver.progress).toMatchObject({ questionId: 'tiltCheck', passedIds: [] });
});

test('a "Stop" finding prevents "ready to fly"', async () => {
  const { driver, simulator } = await openAtQuestion('finish');
  simulator.setValue('rescue_mode', 2, 0);

  const blockers = await driver.completeWizard();

  expect(blockers.stops).toMatchObject([{ ruleId: 'rescueOff', banks: [2] }]);
  expect(driver.progress.isComplete).toBe(false);
});
