import { describeRules, STATUS } from '../../../test/support/setupCheck';
import { MOTOR_RULES } from './motorRules';

const NO_RPM_WIRE = { 'feature.FREQ_SENSOR': 0 };
const DSHOT300 = 6;

describeRules(MOTOR_RULES, [
  {
    ruleId: 'governorRpmSource',
    level: 'stop',
    settingKey: 'feature.FREQ_SENSOR',
    failing: { values: NO_RPM_WIRE },
    passing: { values: { ...NO_RPM_WIRE, dshot_bidir: 1, motor_pwm_protocol: DSHOT300 } },
  },
  {
    ruleId: 'governorRpmSource',
    level: 'stop',
    settingKey: 'motor_poles[0]',
    failing: { values: { 'motor_poles[0]': 0 } },
    passing: { values: { 'motor_poles[0]': 0, gov_mode: 2 } },
  },
  {
    ruleId: 'governorRpmSource',
    level: 'stop',
    settingKey: 'feature.FREQ_SENSOR',
    failing: { apiVersion: '12.8', values: { ...NO_RPM_WIRE, gov_mode: 2 } },
    passing: { apiVersion: '12.8', values: { ...NO_RPM_WIRE, gov_mode: 1 } },
  },
  {
    ruleId: 'rpmFilterSource',
    level: 'stop',
    settingKey: 'feature.FREQ_SENSOR',
    failing: { values: { ...NO_RPM_WIRE, dshot_bidir: 1 } },
    passing: { values: { ...NO_RPM_WIRE, 'feature.RPM_FILTER': 0 } },
  },
  {
    ruleId: 'governorVoltageSource',
    level: 'stop',
    settingKey: 'battery_meter',
    failing: { apiVersion: '12.8', values: { gov_mode: 4, battery_meter: 0 } },
    passing: { values: { gov_mode: 4, battery_meter: 0 } },
  },
  {
    ruleId: 'governorFeature',
    level: 'stop',
    settingKey: 'feature.GOVERNOR',
    failing: { values: { 'feature.GOVERNOR': 0 } },
    passing: { values: { 'feature.GOVERNOR': 0, gov_mode: 0 } },
  },
  {
    ruleId: 'headSpeed',
    level: 'stop',
    settingKey: 'gov_headspeed',
    failing: { values: { 'gov_headspeed@1': 1000 } },
    passing: { values: { 'gov_headspeed@5': 1000 } },
  },
  {
    ruleId: 'tailMotorPin',
    level: 'stop',
    settingKey: 'tail_rotor_mode',
    failing: { values: { tail_rotor_mode: 1 } },
    passing: { values: { tail_rotor_mode: 1 }, status: { ...STATUS, motorCount: 2 } },
  },
  {
    ruleId: 'motorStopPulse',
    level: 'stop',
    settingKey: 'min_command',
    failing: { values: { min_command: 1100 } },
    passing: { values: { min_command: 1100, motor_pwm_protocol: DSHOT300 } },
  },
  {
    ruleId: 'motorOverride',
    level: 'stop',
    settingKey: null,
    failing: { apiVersion: '12.8', hasMotorOverride: true },
    passing: { apiVersion: '12.8', hasMotorOverride: false },
  },
  {
    ruleId: 'gearRatioUnset',
    level: 'warn',
    settingKey: 'main_rotor_gear_ratio[0]',
    failing: { values: { 'main_rotor_gear_ratio[0]': 1, 'main_rotor_gear_ratio[1]': 1 } },
    passing: { values: { 'main_rotor_gear_ratio[0]': 1 } },
  },
  {
    ruleId: 'gearRatioOrder',
    level: 'warn',
    settingKey: 'tail_rotor_gear_ratio[0]',
    failing: { values: { 'tail_rotor_gear_ratio[0]': 105 } },
    passing: {},
  },
  {
    ruleId: 'tailAssist',
    level: 'warn',
    settingKey: 'gov_tta_gain',
    failing: { values: { 'gov_tta_gain@0': 80, gov_mode: 0 } },
    passing: { values: { 'gov_tta_gain@0': 80 } },
  },
]);
