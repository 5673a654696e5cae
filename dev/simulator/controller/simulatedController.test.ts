import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import firmwareTranscripts from '../../../test/fixtures/firmwareTranscripts.json';
import {
  createTranscriptController,
  replayTranscript,
  type Transcript,
} from '../../../test/support/replayTranscript';
import { VirtualClock } from '../../fakes/virtualClock';
import { Msp } from '../messageIds';
import type { ControllerPort } from '../mspEndpoint';
import { Simulator } from '../simulator';
import type { SimulatorOptions } from '../simulatorOptions';
import { createFlashContent } from './dataflash';

function createSimulator(options?: SimulatorOptions) {
  const clock = new VirtualClock();
  const simulator = new Simulator(clock, options);
  const sendRequest = (id: number, payloadHex = '', port: ControllerPort = 'crsf') => {
    const reply = simulator.controller.handleRequest(id, hexToBytes(payloadHex), port);
    return typeof reply === 'string' ? reply : bytesToHex(reply);
  };
  return { clock, simulator, sendRequest };
}

describe.each(['12.8', '12.9'] as const)('transcripts of firmware with API %s', (apiVersion) => {
  const { realisticReads, transcripts } = firmwareTranscripts[apiVersion];

  test.each(transcripts as Transcript[])('$name gives the recorded replies', async (transcript) => {
    const reads = transcript.start === 'realistic' ? realisticReads : [];
    const simulation = createTranscriptController(apiVersion, reads, transcript.setup_cli);

    const { actual, expected } = await replayTranscript(simulation, transcript);

    expect(actual).toEqual(expected);
  });
});

test('an oversized reply over CRSF clears the telemetry settings', () => {
  const { sendRequest } = createSimulator();

  sendRequest(Msp.adjustments);

  expect(sendRequest(Msp.telemetryConfig)).toBe('00'.repeat(52));
});

test('the same reply over USB leaves the telemetry settings unchanged', () => {
  const { sendRequest } = createSimulator();
  const telemetryConfig = sendRequest(Msp.telemetryConfig);

  sendRequest(Msp.adjustments, '', 'usb');

  expect(sendRequest(Msp.telemetryConfig)).toBe(telemetryConfig);
});

test('a short write is completed with the bytes of the previous request', () => {
  const { simulator, sendRequest } = createSimulator();
  sendRequest(Msp.setBoardAlignment, '010002000300');

  sendRequest(Msp.setAccelerometerTrim, '0900');

  expect(simulator.getValue('acc_trim_roll')).toBe(2);
});

test('a write is lost at a power cycle unless it was stored', () => {
  const { simulator, sendRequest } = createSimulator();
  sendRequest(Msp.setArmingConfig, '09');

  simulator.powerCycle();

  expect(simulator.getValue('auto_disarm_delay')).toBe(5);
});

test('a store that was refused while armed follows the disarming', async () => {
  const { clock, simulator, sendRequest } = createSimulator();
  simulator.arm();
  sendRequest(Msp.setArmingConfig, '09');
  expect(sendRequest(Msp.store)).toBe('error');

  simulator.disarm();
  await clock.advanceBy(500);

  expect(simulator.getStoredValue('auto_disarm_delay')).toBe(9);
});

test('the controller answers nothing for 10 s after a restart command', async () => {
  const { clock, sendRequest } = createSimulator();
  sendRequest(Msp.reboot);

  await clock.advanceBy(9999);
  expect(sendRequest(Msp.apiVersion)).toBe('silence');
  await clock.advanceBy(1);
  expect(sendRequest(Msp.apiVersion)).toBe('000c09');
});

test('removing the receiver port ends the CRSF link at the next boot', () => {
  const { simulator, sendRequest } = createSimulator();
  sendRequest(Msp.setSerialPorts, '000000000005040005');
  sendRequest(Msp.store);

  simulator.powerCycle();

  expect(sendRequest(Msp.apiVersion)).toBe('silence');
});

test('a newer firmware appends unknown bytes to the PID gains', () => {
  const { sendRequest } = createSimulator({ apiVersion: '12.11' });

  expect(sendRequest(Msp.pidGains).slice(2 * 34)).toBe('a1b2c3');
});

test('a flash read over CRSF is shortened to 304 bytes', () => {
  const content = createFlashContent(new Uint8Array(1000).fill(7));
  const { sendRequest } = createSimulator({ createFlashContent: () => content });

  expect(sendRequest(Msp.dataflashRead, '00000000001000')).toBe(
    `00000000300100${'07'.repeat(304)}`,
  );
});

test('the flash content is not created before it is read', () => {
  const createContent = jest.fn(() => createFlashContent());

  createSimulator({ createFlashContent: createContent });

  expect(createContent).not.toHaveBeenCalled();
});
