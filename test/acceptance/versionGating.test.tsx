import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, waitForText } from '../support/renderApp';

test('acceptance check 7: on firmware 2.2 Model home greys the tile that needs 2.3', async () => {
  await renderApp();
  await pressControl('Connect to Trainer-380');
  await waitForText('Firmware 2.2');

  const tile = screen.getByRole('button', { name: 'Adjustments' });

  expect(tile).toBeDisabled();
  expect(tile).toHaveTextContent(/Needs firmware 2.3/);
  expect(screen.getByRole('button', { name: 'Rates' })).toBeEnabled();
});
