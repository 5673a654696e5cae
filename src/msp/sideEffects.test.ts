import type { MspContext } from './requests';
import { listKeysToWriteAfterRestart, listSideEffectKeys } from './sideEffects';

const CONTEXT: MspContext = { apiVersion: '12.9', linkType: 'crsfStandard', servoCount: 4 };

test.each([
  ['mixer_input.SC.max', 'swash_pitch_limit'],
  ['gyro_rpm_notch_preset', 'gyro_rpm_notch_q_yaw[3]'],
  ['serial.1.function_mask', 'feature.ESC_SENSOR'],
  ['gov_handover_throttle', 'gov_max_throttle'],
])('writing %s can change %s', (writtenKey, affectedKey) => {
  expect(listSideEffectKeys([writtenKey], CONTEXT)).toContain(affectedKey);
});

test('writing a rate changes no other message', () => {
  expect(listSideEffectKeys(['roll_rc_rate'], CONTEXT)).toEqual([]);
});

test('the governor profile waits for a restart when the governor mode changes too', () => {
  const keys = ['gov_mode', 'gov_use_pid_spoolup', 'roll_p_gain'];

  expect(listKeysToWriteAfterRestart(keys, CONTEXT)).toEqual(['gov_use_pid_spoolup']);
});

test('the governor profile alone needs no restart', () => {
  expect(listKeysToWriteAfterRestart(['gov_headspeed'], CONTEXT)).toEqual([]);
});
