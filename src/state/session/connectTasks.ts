import { startAutomaticBackup } from '../backup/automaticBackup';
import type { OpenModel } from '../openModel';
import { readLiveFacts } from '../controller/setupCheck';

/** A task shows its own failures through its feature's state, and runs again on the next connect. */
type ConnectTask = (openModel: OpenModel) => Promise<void>;

const CONNECT_TASKS: readonly ConnectTask[] = [startAutomaticBackup, readLiveFacts];

/** Runs after every connect and reconnect, in the background, in the order of the list. */
export async function runConnectTasks(openModel: OpenModel): Promise<void> {
  for (const runTask of CONNECT_TASKS) {
    await Promise.allSettled([runTask(openModel)]);
  }
}
