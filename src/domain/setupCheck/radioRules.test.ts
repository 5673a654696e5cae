import { ARMING_FLAGS, createStatus, describeRules } from '../../../test/support/setupCheck';
import { RADIO_RULES } from './radioRules';

const NO_RESCUE_SWITCH = { 'aux.1.range_start': 0, 'aux.1.range_end': 0 };

describeRules(RADIO_RULES, [
  {
    ruleId: 'throttleHold',
    level: 'stop',
    settingKey: 'rc_min_throttle',
    failing: { status: createStatus(ARMING_FLAGS.throttle) },
    passing: { status: createStatus(0) },
  },
  {
    ruleId: 'throttleFailsafe',
    level: 'stop',
    settingKey: 'rxfail.4.mode',
    failing: { values: { 'rxfail.4.mode': 1 } },
    passing: { values: { 'rxfail.4.mode': 0 } },
  },
  {
    ruleId: 'throttleFailsafe',
    level: 'stop',
    settingKey: 'rxfail.4.value',
    failing: { values: { 'rxfail.4.mode': 2, 'rxfail.4.value': 1200 } },
    passing: { values: { 'rxfail.4.mode': 2, 'rxfail.4.value': 1000 } },
  },
  {
    ruleId: 'throttleFailsafe',
    level: 'stop',
    settingKey: 'rxfail.4.value',
    failing: { apiVersion: '12.8', values: { 'rxfail.4.mode': 2, 'rxfail.4.value': 1100 } },
    passing: { apiVersion: '12.8', values: { 'rxfail.4.mode': 2, 'rxfail.4.value': 1000 } },
  },
  {
    ruleId: 'armSwitch',
    level: 'stop',
    settingKey: 'aux.0.mode_id',
    failing: { values: { 'aux.0.range_start': 0, 'aux.0.range_end': 0 } },
    passing: {},
  },
  {
    ruleId: 'armRange',
    level: 'stop',
    settingKey: 'aux.0.range_start',
    failing: { values: { 'aux.0.range_start': -120 } },
    passing: { values: { 'aux.0.range_start': -40 } },
  },
  {
    ruleId: 'rescueOverlap',
    level: 'stop',
    settingKey: 'aux.1.range_start',
    failing: { values: { 'aux.1.aux_channel': 0 } },
    passing: {
      values: { 'aux.1.aux_channel': 0, 'aux.1.range_start': -40, 'aux.1.range_end': 40 },
    },
  },
  {
    ruleId: 'rescueOff',
    level: 'stop',
    settingKey: 'rescue_mode',
    failing: { values: { 'rescue_mode@2': 0 } },
    passing: { values: { 'rescue_mode@2': 0, ...NO_RESCUE_SWITCH } },
  },
  {
    ruleId: 'rescueSwitch',
    level: 'warn',
    settingKey: 'aux.0.mode_id',
    failing: { values: NO_RESCUE_SWITCH },
    passing: {},
  },
  {
    ruleId: 'loggingSwitch',
    level: 'warn',
    settingKey: 'blackbox_mode',
    failing: { values: { blackbox_mode: 1 } },
    passing: { values: { blackbox_mode: 1, 'aux.2.mode_id': 26, 'aux.2.range_end': 100 } },
  },
]);
