import { range } from 'es-toolkit';
import type { SettingValues } from '../../settings/settingValues';
import { getAnswer, getNumberAnswer } from '../field';
import { hasMotorTail, isElectric, listFirstPidBanks } from '../helicopter';
import { getPortValues } from '../serialPorts';
import {
  isVersion23,
  mergeValues,
  repeatForBanks,
  toOptionValues,
  type WizardContext,
} from '../wizardContext';

const PWM_PULSES = { min_command: 1000, min_throttle: 1070, max_throttle: 2000 };
const SPOOL_UP_DECISECONDS = 100;
const LOW_PASS_HZ = 100;
const NOTCH_COUNT_WITH_RPM = 4;
const NOTCH_COUNT_WITHOUT_RPM = 6;

export function usesDshot(context: WizardContext): boolean {
  return isElectric(context) && getAnswer(context, 'escSignal') === 'DSHOT300';
}

export function hasRpmSource(context: WizardContext): boolean {
  return getAnswer(context, 'rpmSource') !== 'noRpm';
}

export function hasEscTelemetry(context: WizardContext): boolean {
  return isElectric(context) && (getAnswer(context, 'escProtocol') ?? 'OFF') !== 'OFF';
}

export function isGoverned(context: WizardContext): boolean {
  return hasRpmSource(context) && getAnswer(context, 'governor') === 'controller';
}

/** On a nitro model the pulses are a throttle servo's end points, which the wizard leaves alone. */
function getSignalValues(context: WizardContext): SettingValues {
  return {
    ...toOptionValues(context, { motor_pwm_protocol: usesDshot(context) ? 'DSHOT300' : 'PWM' }),
    ...(isElectric(context) && !usesDshot(context) && PWM_PULSES),
    dshot_bidir: Number(getAnswer(context, 'rpmSource') === 'dshotRpm'),
    'feature.FREQ_SENSOR': Number(getAnswer(context, 'rpmSource') === 'rpmWire'),
  };
}

function getGearingValues(context: WizardContext): SettingValues {
  const hasTailRpm = hasMotorTail(context) && hasRpmSource(context);
  return {
    ...(hasRpmSource(context) && { 'motor_poles[0]': getNumberAnswer(context, 'poleCount') }),
    ...(hasTailRpm && { 'motor_poles[1]': getNumberAnswer(context, 'tailPoleCount') }),
    'main_rotor_gear_ratio[0]': getNumberAnswer(context, 'pinion'),
    'main_rotor_gear_ratio[1]': getNumberAnswer(context, 'mainGear'),
    ...(!hasMotorTail(context) && {
      'tail_rotor_gear_ratio[0]': getNumberAnswer(context, 'tailPulley'),
      'tail_rotor_gear_ratio[1]': getNumberAnswer(context, 'drivingPulley'),
    }),
  };
}

function getPowerValues(context: WizardContext): SettingValues {
  if (!isElectric(context)) return {};
  const hasTelemetry = hasEscTelemetry(context);
  const portId = hasTelemetry ? getAnswer(context, 'escPort') : undefined;
  const capacityKey = isVersion23(context) ? 'bat_capacity[0]' : 'bat_capacity';
  return {
    'feature.ESC_SENSOR': Number(hasTelemetry),
    ...getPortValues(context, 'ESC_SENSOR', portId),
    ...toOptionValues(context, {
      esc_sensor_protocol: getAnswer(context, 'escProtocol'),
      ...(hasTelemetry && { battery_meter: 'ESC', current_meter: 'ESC' }),
    }),
    battery_cell_count: getNumberAnswer(context, 'cellCount'),
    [capacityKey]: getNumberAnswer(context, 'capacity'),
  };
}

function getGovernorOptions(context: WizardContext): Record<string, string> {
  if (!isVersion23(context)) return { gov_mode: isGoverned(context) ? 'MODE1' : 'PASSTHROUGH' };
  if (!isGoverned(context)) return { gov_mode: 'DIRECT', gov_throttle_type: 'NORMAL' };
  // With SWITCH the throttle channel scales the head speed, as it always does on 2.2.
  return isElectric(context)
    ? { gov_mode: 'ELECTRIC', gov_throttle_type: 'SWITCH' }
    : { gov_mode: 'NITRO', gov_throttle_type: 'NORMAL' };
}

/** The banks beyond the switch get the first bank's speed, so that none keeps the factory's. */
function getHeadSpeedValues(context: WizardContext): SettingValues {
  if (!isGoverned(context)) return {};
  const askedBanks = listFirstPidBanks(context);
  return mergeValues(
    range(context.status.bankCounts.pid).map((bank) =>
      repeatForBanks([bank], {
        gov_headspeed: getNumberAnswer(context, 'headSpeed', askedBanks.includes(bank) ? bank : 0),
      }),
    ),
  );
}

function getFilterValues(context: WizardContext): SettingValues {
  const hasRpm = hasRpmSource(context);
  return {
    'feature.RPM_FILTER': Number(hasRpm),
    'feature.DYN_NOTCH': 1,
    dyn_notch_count: hasRpm ? NOTCH_COUNT_WITH_RPM : NOTCH_COUNT_WITHOUT_RPM,
    gyro_lpf1_static_hz: LOW_PASS_HZ,
    ...(!hasRpm && { gyro_lpf2_static_hz: LOW_PASS_HZ }),
    ...toOptionValues(
      context,
      hasRpm
        ? { gyro_rpm_notch_preset: 'MEDIUM', gyro_lpf1_type: 'FIRST_ORDER', gyro_lpf2_type: 'NONE' }
        : { gyro_lpf1_type: 'SECOND_ORDER', gyro_lpf2_type: 'SECOND_ORDER' },
    ),
  };
}

/** The whole step is one save: a governor or an RPM filter without its source blocks arming. */
export function getMotorValues(context: WizardContext): SettingValues {
  return {
    ...getSignalValues(context),
    ...getGearingValues(context),
    ...getPowerValues(context),
    'feature.GOVERNOR': 1,
    ...toOptionValues(context, getGovernorOptions(context)),
    gov_spoolup_time: SPOOL_UP_DECISECONDS,
    ...getHeadSpeedValues(context),
    ...getFilterValues(context),
  };
}
