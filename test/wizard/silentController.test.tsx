import { createFakeLink } from '../../dev/fakeLink';
import { systemClock } from '../../src/domain/clock';
import { pressControl, renderApp, waitForText } from '../support/renderApp';

test('a new controller that is silent on the receiver link is woken and reaches the wizard', async () => {
  const hardware = createFakeLink({ clock: systemClock, isControllerEmpty: true });
  hardware.simulator.setValue('feature.TELEMETRY', null, 0);
  hardware.simulator.powerCycle();
  await renderApp({ hardware });
  await pressControl('Connect to Red-700');

  await pressControl(/^Wake a new flight controller/);
  await pressControl('Wake it');
  await pressControl('Wizard');

  expect(await waitForText('Is the helicopter safe to work on?')).toBeOnTheScreen();
});
