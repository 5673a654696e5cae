import { act, screen } from '@testing-library/react-native';
import { createByteSource } from '../../src/domain/byteSource';
import { createFirmwareFile } from '../firmware/firmwareFixtures';
import { pressControl, renderApp, waitForText } from '../support/renderApp';

async function openFirmwareUpdate(demoName = 'Receiver demo') {
  const { phone } = await renderApp();
  await pressControl('DEMOS');
  await pressControl(demoName);
  await pressControl('Firmware update');
  const [demo] = phone.demos;
  return { phone, demo, controls: demo.getSimulationControls(demo.deviceId) };
}

test('acceptance check 9: with the transmitter on, an update is refused and names it', async () => {
  const { demo, controls } = await openFirmwareUpdate();
  const fetchSpy = jest.spyOn(demo, 'fetch');
  act(() => controls.updateState({ isTransmitterOn: true }));
  await pressControl(/Use the sample firmware/);

  await pressControl('Update');

  await waitForText('Update not started');
  expect(
    screen.getByText('The transmitter was on. Switch it off, then try again.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Transmitter off, .*The transmitter is on/)).toBeOnTheScreen();
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('a picked file is installed, and its version confirmed', async () => {
  const { phone } = await openFirmwareUpdate('Simulator interface demo');
  phone.fileToPick = createFirmwareFile('RXV2-1.2.3');
  await pressControl(/Choose a file/);
  await pressControl('My transmitter is switched off', 'checkbox');

  await pressControl('Update');

  await waitForText('Firmware updated');
  expect(screen.getByText('RXV2-1.2.3')).toBeOnTheScreen();
});

test('a file that is no firmware cannot be sent', async () => {
  const { phone } = await openFirmwareUpdate('Simulator interface demo');
  phone.fileToPick = { name: 'littlefs.bin', ...createByteSource(new Uint8Array(1_572_864)) };

  await pressControl(/Choose a file/);

  await waitForText(/It is not an ESP32 firmware image/);
  expect(screen.getByRole('button', { name: 'Update' })).toBeDisabled();
});

test('an image without a board version needs a confirmation', async () => {
  const { phone } = await openFirmwareUpdate('Simulator interface demo');
  phone.fileToPick = createFirmwareFile('another product');
  await pressControl(/Choose a file/);

  await pressControl('Update');

  expect(screen.getByText('This may not be receiver firmware')).toBeOnTheScreen();
});

test('Back does not leave a running update', async () => {
  await openFirmwareUpdate('Simulator interface demo');
  await pressControl(/Use the sample firmware/);
  await pressControl('My transmitter is switched off', 'checkbox');
  await pressControl('Update');
  await waitForText('Sending over WiFi');

  await pressControl('Back');

  expect(screen.getByText('Sending over WiFi')).toBeOnTheScreen();
});
