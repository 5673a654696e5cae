import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, waitForText, waitUntil } from '../support/renderApp';

async function startReceiverDemo() {
  const { phone } = await renderApp();
  await pressControl('DEMOS');
  await pressControl('Receiver demo');
  await waitForText('Backed up today');
  return phone;
}

test('acceptance check 8: Compare shows the rates of two models side by side and in one chart', async () => {
  await startReceiverDemo();

  await pressControl('Compare');
  await pressControl('Trainer 380');

  await waitUntil(() =>
    screen.getByLabelText('Roll full stick: Red 700 220 °/s, Trainer 380 150 °/s'),
  );
  expect(screen.getByLabelText(/^Stick curves/)).toBeOnTheScreen();
  expect(screen.getByText('Other differences')).toBeOnTheScreen();
});

test('acceptance check 11: Restore shows a diff, and after confirming the value is restored', async () => {
  const phone = await startReceiverDemo();
  const { link } = phone.demos[0];
  await pressControl('PIDs');
  await pressControl('Increase Roll firmness');
  await pressControl('Save');
  await waitForText('Saved and verified');
  await pressControl(/Home/);

  await pressControl('Backups');
  await pressControl('Automatic backup');
  await pressControl('Restore');
  await waitUntil(() => screen.getByLabelText('Roll firmness, Bank 1: from 61 to 60'));
  await pressControl('Restore');
  await pressControl('Restore now');
  await waitForText('Restored and verified');

  let restoredValue;
  link.readSetting('roll_p_gain', 0).then((value) => (restoredValue = value));
  await waitUntil(() => expect(restoredValue).toBe(60));
});
