import { getSaveFlowStore } from '../../src/state/edits/saveFlow';
import {
  completeQuestion,
  goToPreviousQuestion,
  setAnswer,
} from '../../src/state/wizard/wizardActions';
import { listBackups } from '../../src/storage/backupRepository';
import { listHistoryEntries } from '../../src/storage/historyRepository';
import { Builder } from './Builder';

const MSP_REBOOT = 68;
const MSP_EEPROM_WRITE = 250;
/** Their pulse rate takes effect only after a restart. */
const ANALOGUE_SERVOS = { swashServoType: 'analogue' };
const FIRST_PAGE = { offset: 0, limit: 100 };

async function startAt(questionId: string, ...parameters: Parameters<typeof Builder.start>) {
  const builder = await Builder.start(...parameters);
  await builder.workUntil(questionId);
  builder.bench.simulator.clearLogs();
  return { builder, ...builder.bench };
}

async function waitForReconnect({ bench: { clock, session } }: Builder) {
  await clock.advanceBy(1000);
  await clock.advanceUntil(() => session.store.getState().connectionState === 'connected');
}

async function goBackTo(builder: Builder, questionId: string) {
  const { runUntilSettled, openModel } = builder.bench;
  while (builder.progress.questionId !== questionId)
    await runUntilSettled(goToPreviousQuestion(openModel));
}

test.each([
  ['store', MSP_EEPROM_WRITE],
  ['restart', MSP_REBOOT],
])('a drop before the %s of the servo type does not lead to plugging in', async (_, mspId) => {
  const { builder, simulator } = await startAt('servoMotion', {}, ANALOGUE_SERVOS);
  simulator.injectFault({ kind: 'dropBeforeRequest' }, mspId);

  await builder.answerQuestion();

  expect(builder.progress.questionId).toBe('servoMotion');
});

test.each([
  ['store', MSP_EEPROM_WRITE],
  ['restart', MSP_REBOOT],
])('repeats the %s that a drop skipped, although the values read back', async (_, mspId) => {
  const { builder, simulator } = await startAt('servoMotion', {}, ANALOGUE_SERVOS);
  simulator.injectFault({ kind: 'dropBeforeRequest' }, mspId);
  await builder.answerQuestion();
  await waitForReconnect(builder);
  simulator.clearLogs();

  await builder.answerQuestion();

  expect(builder.progress.questionId).toBe('plugServos');
  expect(simulator.getStoredValue('servo.4.mid')).toBe(760);
  expect(simulator.listRequests(MSP_REBOOT)).toHaveLength(1);
});

test('refuses to go on if the pulses no longer suit the declared servos', async () => {
  const { builder, simulator, openModel } = await startAt('plugServos');
  simulator.setValue('servo.4.mid', null, 1500);
  openModel.valuesStore.setState({ values: simulator.getValues() });

  await builder.answerQuestion();

  expect(builder.progress.questionId).toBe('plugServos');
});

test('refuses a motor tail on a controller with one motor output', async () => {
  const { builder, simulator } = await startAt('tailType', {}, { tailType: 'motorTail' });

  await builder.answerQuestion();

  expect(builder.progress.questionId).toBe('tailType');
  expect(simulator.listWrites()).toEqual([]);
});

test('writes nothing while the model is armed', async () => {
  const { builder, simulator, clock } = await startAt('model', { isControllerEmpty: false });
  simulator.arm();
  await clock.advanceBy(2000);

  await expect(builder.answerQuestion()).rejects.toMatchObject({ code: 'armed' });

  expect(simulator.listWrites()).toEqual([]);
});

test('backs up a configured model before its first write', async () => {
  const builder = await Builder.start({ isControllerEmpty: false });
  const { simulator, openModel } = builder.bench;

  await builder.answerQuestion();

  const backups = await listBackups(openModel.database, openModel.model.id, FIRST_PAGE);
  expect(backups.filter(({ kind }) => kind === 'manual')).toHaveLength(1);
  expect(simulator.listWrites()).toEqual([]);
});

test('stays on the first question if the backup fails', async () => {
  const builder = await Builder.start({ isControllerEmpty: false });
  builder.bench.simulator.dropAfterRequestCount(3);

  await expect(builder.answerQuestion()).rejects.toMatchObject({ code: 'disconnected' });

  expect(builder.progress.questionId).toBe('start');
});

test('each save appears in the history', async () => {
  const { openModel } = await startAt('tiltCheck');

  const entries = await listHistoryEntries(openModel.database, openModel.model.id, FIRST_PAGE);

  const wizardChanges = entries
    .filter(({ source }) => source === 'wizard')
    .flatMap(({ changes }) => changes);
  expect(wizardChanges.map(({ key }) => key)).toEqual(
    expect.arrayContaining(['name', 'align_board_yaw']),
  );
});

test('a cancelled confirmation writes nothing and stays', async () => {
  const { builder, simulator, openModel } = await startAt('boardMounting');
  getSaveFlowStore(openModel).subscribe(({ prompt }) => prompt?.answer(false));

  await builder.answerQuestion();

  expect(builder.progress).toMatchObject({ questionId: 'boardMounting', unconfirmedChanges: [] });
  expect(simulator.listWrites()).toEqual([]);
});

test('going back and answering the same keeps the trims and the passed checks', async () => {
  const { builder, simulator } = await startAt('rollDirection');
  await goBackTo(builder, 'servoMotion');

  await builder.answerQuestion();

  expect(simulator.listWrites()).toEqual([]);
  expect(builder.progress.passedIds).toContain('servoDirection.2');
});

test('a changed answer means that every later check has to pass again', async () => {
  const { builder, runUntilSettled, openModel } = await startAt('rollDirection');
  await goBackTo(builder, 'boardMounting');

  await runUntilSettled(setAnswer(openModel, 'boardArrow', 'left'));
  await runUntilSettled(completeQuestion(openModel));

  expect(builder.progress).toMatchObject({ questionId: 'tiltCheck', passedIds: [] });
});

test('a "Stop" finding prevents "ready to fly"', async () => {
  const { builder, simulator } = await startAt('finish');
  simulator.setValue('rescue_mode', 2, 0);

  const obstacles = await builder.workToEnd();

  expect(obstacles.stops).toMatchObject([{ ruleId: 'rescueOff', banks: [2] }]);
  expect(builder.progress.isComplete).toBe(false);
});
