import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../support/renderApp';
import { renderSettingsPage, savePage } from '../../support/settingsPageSteps';

test.each(['12.8', '12.9'])(
  'scenario 10: the two-stage ratio 378:3808 is stored unchanged on %s',
  async (apiVersion) => {
    const { simulator } = await renderSettingsPage('Motor & gearing', { apiVersion });
    await pressControl('Main rotor: enter two stages');
    fireEvent.changeText(screen.getByLabelText('Small gear, stage 1'), '21');
    fireEvent.changeText(screen.getByLabelText('Large gear, stage 1'), '56');
    fireEvent.changeText(screen.getByLabelText('Small gear, stage 2'), '18');
    fireEvent.changeText(screen.getByLabelText('Large gear, stage 2'), '68');
    await pressControl('Use these gears');

    await savePage();

    expect(simulator.getStoredValues()).toMatchObject({
      'main_rotor_gear_ratio[0]': 378,
      'main_rotor_gear_ratio[1]': 3808,
    });
  },
);
