import { utf8ToBytes } from '@noble/hashes/utils.js';
import { VirtualClock } from '../../dev/fakes/virtualClock';
import { SimulatedTransport } from '../../dev/simulator/simulatedTransport';
import { Simulator } from '../../dev/simulator/simulator';
import type { SimulatorOptions } from '../../dev/simulator/simulatorOptions';

/** Speaks the board's protocol by hand, so that the simulator's tests do not use the app's link. */
export async function connectRawClient(options?: SimulatorOptions) {
  const clock = new VirtualClock();
  const simulator = new Simulator(clock, options);
  const transport = new SimulatedTransport(clock, [simulator.receiver]);
  const notifications: Buffer[] = [];
  const onDisconnect = jest.fn();
  const listener = {
    onNotification: (bytes) => notifications.push(Buffer.from(bytes)),
    onDisconnect,
  };
  const connection = await clock.runUntilSettled(
    transport.connect(simulator.receiver.deviceId, listener, new AbortController().signal),
  );
  const writeFrame = (frame: string | Uint8Array) =>
    connection.write(typeof frame === 'string' ? utf8ToBytes(frame) : frame, 'withResponse');
  const sendRequest = (requestLine: string) =>
    writeFrame(`Q${requestLine.length + 2}|${requestLine}\n\n`);

  async function getResponse(requestLine: string) {
    notifications.length = 0;
    const startTimeMs = clock.getTimeMs();
    const getHeader = () => String(notifications[0]).split('|');
    const getBody = () => Buffer.concat(notifications.slice(1));
    await sendRequest(requestLine);
    await clock.advanceUntil(() => getBody().length === Number(getHeader()[2]));
    const status = Number(getHeader()[0].slice(1));
    return { status, body: String(getBody()), durationMs: clock.getTimeMs() - startTimeMs };
  }

  return {
    clock,
    simulator,
    notifications,
    onDisconnect,
    writeFrame,
    sendRequest,
    getResponse,
    requestJson: async (requestLine: string) => JSON.parse((await getResponse(requestLine)).body),
    requestMsp: (query: string) => getResponse(`GET /api/msp?${query}`),
  };
}
