import { describeRules } from '../../../test/support/setupCheck';
import { FILTER_RULES } from './filterRules';

describeRules(FILTER_RULES, [
  {
    ruleId: 'lowPassCutoff',
    level: 'warn',
    settingKey: 'gyro_lpf1_static_hz',
    failing: { values: { gyro_lpf1_static_hz: 59 } },
    passing: { values: { gyro_lpf1_static_hz: 60 } },
  },
  {
    ruleId: 'notchWidth',
    level: 'warn',
    settingKey: 'dyn_notch_q',
    failing: { values: { dyn_notch_q: 19 } },
    passing: { values: { dyn_notch_q: 20 } },
  },
  {
    ruleId: 'notchWidth',
    level: 'warn',
    settingKey: 'gyro_rpm_notch_q_roll[0]',
    failing: { values: { gyro_rpm_notch_preset: 0, 'gyro_rpm_notch_q_roll[0]': 15 } },
    passing: { values: { gyro_rpm_notch_preset: 0, 'gyro_rpm_notch_q_roll[15]': 15 } },
  },
  {
    ruleId: 'rpmNotchMinimum',
    level: 'warn',
    settingKey: 'gyro_rpm_notch_min_hz',
    failing: { values: { gyro_rpm_notch_min_hz: 26 } },
    passing: { values: { gyro_rpm_notch_min_hz: 25 } },
  },
  {
    ruleId: 'dynamicNotchMaximum',
    level: 'warn',
    settingKey: 'dyn_notch_max_hz',
    failing: { values: { dyn_notch_max_hz: 300, pid_process_denom: 4 } },
    passing: { values: { dyn_notch_max_hz: 300 } },
  },
]);
