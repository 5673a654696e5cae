import { planRestore } from '../../src/domain/backup/restore/planRestore';
import { readRestoreBaseline } from '../../src/operations/backup/readRestoreBaseline';
import { runRestore } from '../../src/operations/backup/runRestore';
import { getOperationContext } from '../../src/state/openModel';
import { listBackups } from '../../src/storage/backupRepository';
import { listHistoryEntries } from '../../src/storage/historyRepository';
import { connectAppState } from './connectAppState';

const FIRST_PAGE = { offset: 0, limit: 100 };

/** A connected model, with the steps that the backup and restore tests share. */
export async function connectBackupContext(options = {}) {
  const connection = await connectAppState(options);
  const { openModel, session, link, runUntilSettled, clock } = connection;
  const { database, model } = openModel;
  const context = getOperationContext(openModel);

  async function restoreContent(source, { includesCli = false, isReplacement = false } = {}) {
    const current = await runUntilSettled(readRestoreBaseline(context, source, { includesCli }));
    const { linkType } = link.getMspContext();
    const plan = planRestore({ source, current, linkType, isReplacement });
    return { plan, result: await runUntilSettled(runRestore(context, { plan, current })) };
  }

  /** Drops the connection, and waits for the reconnection and its background read. */
  async function reconnect() {
    const { connectionCount } = session.store.getState();
    connection.simulator.dropConnection();
    await clock.advanceUntil(() => session.store.getState().connectionCount > connectionCount);
    await clock.advanceBy(10_000);
  }

  return {
    ...connection,
    context,
    restoreContent,
    reconnect,
    loadBackups: () => listBackups(database, model.id, FIRST_PAGE),
    loadHistory: () => listHistoryEntries(database, model.id, FIRST_PAGE),
  };
}
