import { pressControl, renderApp, waitForText } from '../support/renderApp';

test('leaving the result of an update by Back leads to the form on the next visit', async () => {
  await renderApp();
  await pressControl('DEMOS');
  await pressControl('Receiver demo');
  await pressControl('Firmware update');
  await pressControl(/Use the sample firmware/);
  await pressControl('Update');
  await waitForText('Firmware updated');

  await pressControl('Back');
  await pressControl('Firmware update');

  expect(await waitForText('Choose a file')).toBeOnTheScreen();
});
