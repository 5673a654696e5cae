import { recordFlightNote } from '../../src/state/logs/flightNotes';
import { eraseControllerLogs } from '../../src/state/logs/logActions';
import { connectWithFlash, createShortLog, joinLogs } from '../logs/logFixtures';

async function connectWithTwoFlights() {
  const app = await connectWithFlash(joinLogs(createShortLog(5), createShortLog(100)));
  const [, olderLog] = await app.searchLogs();
  return {
    ...app,
    logId: olderLog.id,
    recordNote: (note) =>
      app.runUntilSettled(recordFlightNote(app.getOpenModel(), olderLog.id, note)),
    eraseFlash: () => app.runUntilSettled(eraseControllerLogs(app.getOpenModel())),
  };
}

test('stores a note as typed', async () => {
  const { logId, recordNote, getState } = await connectWithTwoFlights();
  const note = { text: `Dad's "new" blades; {{wind}} 10%`, isGood: false };

  await recordNote(note);

  expect(getState().notes).toEqual({ [logId]: note });
});

test('a good flight stays listed after an erase, without a download', async () => {
  const { logId, recordNote, eraseFlash, getState } = await connectWithTwoFlights();
  await recordNote({ text: '', isGood: true });

  await eraseFlash();

  expect(getState().logs.map(({ id }) => id)).toEqual([logId]);
});

test('a flight whose mark was removed is forgotten after an erase', async () => {
  const { recordNote, eraseFlash, getState } = await connectWithTwoFlights();
  await recordNote({ text: '', isGood: true });
  await recordNote({ text: '', isGood: false });

  await eraseFlash();

  expect(getState().logs).toEqual([]);
});
