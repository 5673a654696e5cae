import { renderConnectedApp } from '../../support/openSettingsPage';
import { pressControl } from '../../support/renderApp';
import { searchFor, waitForHighlightedRow } from '../../support/searchFor';

test.each([
  ['gyro_rpm_notch_q_yaw', /^Yaw notch 1 width/],
  ['gov_bypass_throttle', /^Bypass throttle, point 1/],
  ['bat_profile', /^Pack in use/],
  ['tail_rotor_gear_ratio', /^Teeth on the tail pulley/],
])('a search for %s highlights its editor', async (query, resultName) => {
  await renderConnectedApp();
  await searchFor(query);

  await pressControl(resultName);

  expect(await waitForHighlightedRow()).toBeOnTheScreen();
});
