import { utf8ToBytes } from '@noble/hashes/utils.js';
import { connectRawClient } from '../../../test/support/connectRawClient';
import { createSimulatedFetch } from '../simulatedFetch';

const UPLOAD_URL = 'http://192.168.4.1/api/firmware/upload';
const FIRMWARE_IMAGE = Uint8Array.of(0xe9, ...utf8ToBytes('RXV2-1.2.3'), 0);

function uploadImage({ clock, receiver }) {
  const fetch = createSimulatedFetch(clock, () => receiver);
  return clock.runUntilSettled(fetch(UPLOAD_URL, { method: 'POST', body: FIRMWARE_IMAGE }));
}

test('boots an image that was pushed over Bluetooth', async () => {
  const { clock, simulator, getResponse, writeFrame } = await connectRawClient();
  await getResponse(`POST /api/bleota/begin?type=fw&size=${FIRMWARE_IMAGE.length}`);
  await clock.runUntilSettled(writeFrame(Uint8Array.of(0xa5, 0, 0, 0, 0, ...FIRMWARE_IMAGE)));
  await getResponse('POST /api/bleota/end');

  await getResponse('POST /api/bleota/reboot');
  await clock.advanceBy(5000);

  expect(simulator.receiver.board.firmwareVersion).toBe('RXV2-1.2.3');
});

test('boots an image that was uploaded over WiFi', async () => {
  const { clock, simulator } = await connectRawClient();

  await uploadImage(simulator);
  await clock.advanceBy(5000);

  expect(simulator.receiver.board.firmwareVersion).toBe('RXV2-1.2.3');
});

test('keeps the previous firmware after a dropped upload', async () => {
  const { simulator } = await connectRawClient();
  simulator.receiver.updater.dropsNextUpload = true;

  await expect(uploadImage(simulator)).rejects.toThrow('Network request failed');
  simulator.powerCycle();

  expect(simulator.receiver.board.firmwareVersion).toBe('RXV2-0.9.933');
});

test('refuses an upload while the transmitter is on', async () => {
  const { simulator } = await connectRawClient({ isTransmitterOn: true });

  expect(await (await uploadImage(simulator)).text()).toBe('turn the transmitter off first');
});
