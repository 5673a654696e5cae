import { screen } from '@testing-library/react-native';
import { renderConnectedApp } from '../../support/openSettingsPage';
import { pressControl, waitForText } from '../../support/renderApp';

test('Live status names what blocks arming, with the remedy', async () => {
  const { simulator } = await renderConnectedApp({ isTransmitterOn: true });
  await pressControl('Live status');

  simulator.updateTransmitter({ throttle: 0.5 });
  await waitForText('The throttle is not off');

  expect(screen.getByText(/^Switch throttle hold on/)).toBeOnTheScreen();
});

test("the simulator interface's channel monitor shows the board's channels", async () => {
  const { simulator } = await renderConnectedApp({ role: 'simInterface', isTransmitterOn: true });
  simulator.updateTransmitter({ channelOverrides: { 9: 1234 } });

  await pressControl('Channel monitor');
  await waitForText('1234 µs');

  expect(screen.getByRole('progressbar', { name: 'Channel 10' })).toHaveAccessibilityValue({
    text: '1234 µs',
  });
});
