import { waitForDuration } from '../domain/clock';
import { waitForRestart } from './controllerControl';
import type { ControllerSession } from './controllerSession';
import { assertSafeToStore, verifyDisarmed } from './controllerSession';
import { LinkError } from './linkError';

/** Commands that only read or change the configuration. Others can run a motor or erase data. */
const ALLOWED_COMMAND_PATTERN =
  /^(diff|dump|get|set|profile|rateprofile|resource|timer|dma|auxname|beeper|beacon|led|color|mode_color|status|version)( [ -~]*)?$/;
/** Up to 2.5 s to open the CLI, 6 s for the output, and 3 s to transfer 64 kB. */
const COMMAND_DURATION_MS = 11_500;
const OUTPUT_POLL_INTERVAL_MS = 500;
const MAX_OUTPUT_POLL_COUNT = 40;
const STATUS_INCOMPLETE = 202;

/** The check before the first command. The controller cannot arm while its CLI is open. */
export async function verifyCliCanOpen(session: ControllerSession): Promise<void> {
  const { linkType } = session.msp.context;
  if (linkType !== 'usb') throw new LinkError('needsUsb', `No CLI on linkType=${linkType}`);
  assertSafeToStore(session);
  await verifyDisarmed(session);
}

export function assertCliCommandAllowed(command: string): void {
  if (!ALLOWED_COMMAND_PATTERN.test(command)) {
    throw new LinkError('forbiddenRequest', `CLI command=${command} is not on the allowlist`);
  }
}

export async function sendCliCommand(
  { board, clock }: ControllerSession,
  command: string,
): Promise<string> {
  const sendRequest = (path: string) =>
    board.sendRequest({ method: 'GET', path, expectedDurationMs: COMMAND_DURATION_MS });

  let response = await sendRequest(`/api/cli?cmd=${encodeURIComponent(command)}`);
  for (let pollCount = 0; response.status === STATUS_INCOMPLETE; pollCount += 1) {
    if (pollCount === MAX_OUTPUT_POLL_COUNT) {
      throw new LinkError('timeout', `The output of command=${command} did not end`);
    }
    await waitForDuration(clock, OUTPUT_POLL_INTERVAL_MS);
    response = await sendRequest('/api/cli/out');
  }
  return response.body;
}

export async function sendCliLeave(session: ControllerSession, shouldSave: boolean): Promise<void> {
  const path = shouldSave ? '/api/cli/leave?save=1' : '/api/cli/leave';
  await session.board.sendRequest({ method: 'POST', path, expectedDurationMs: 2000 });
  await waitForRestart(session);
}
