import { z } from 'zod';
import { waitForDuration } from '../domain/clock';
import type { BoardClient } from './boardClient';
import { waitForRestart } from './controllerControl';
import type { OperationRunner } from './controllerSession';
import { assertSafeToStore, verifyDisarmed } from './controllerSession';
import type { BoardCalls } from './hardwareCalls';

/** These routes exchange several messages with the controller. */
const ROUTE_DURATION_MS = 25_000;
const CONTROLLER_BOOT_MS = 12_000;

const channelsSchema = z.object({ ch: z.array(z.number()), age_ms: z.number() });

/** The receiver itself refuses this if the controller answers, is armed, or the transmitter is on. */
export async function sendControllerWake(board: BoardClient): Promise<void> {
  await board.sendPost('/api/fc/wake', ROUTE_DURATION_MS);
  await waitForDuration(board.clock, CONTROLLER_BOOT_MS);
}

export function createBoardCalls(runner: OperationRunner, getBoard: () => BoardClient): BoardCalls {
  return {
    async readBoardChannels() {
      const { ch, age_ms } = await getBoard().readJson('/api/channels.json', channelsSchema);
      return { channelsUs: ch, ageMs: age_ms < 0 ? null : age_ms };
    },
    setTelemetrySpeed: (speed) =>
      runner.runOperation('pilot', async (session) => {
        assertSafeToStore(session);
        await verifyDisarmed(session);
        const path = `/api/fc/telemetry/speed?mode=${speed}`;
        await session.board.sendPost(path, ROUTE_DURATION_MS);
        await waitForRestart(session);
        // The timeouts follow the new speed.
        await session.board.readDeviceStatus();
      }),
  };
}
