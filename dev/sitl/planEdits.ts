import type { ApiVersion } from '../../src/domain/apiVersion';
import { getSettingDef } from '../../src/domain/settings/catalog';
import { CHANNEL_MAP_LETTERS } from '../../src/domain/settings/identifiers/channels';
import { resolveSettingDef } from '../../src/domain/settings/resolveSettingDef';
import type { SettingDef } from '../../src/domain/settings/settingDef';
import {
  diffValues,
  parseAddressId,
  type AddressId,
  type SettingChange,
  type SettingValue,
  type SettingValues,
} from '../../src/domain/settings/settingValues';

/** Neighbouring settings move by different amounts, so that two swapped fields cannot pass. */
const MAX_STEP_COUNT = 7;

const UNEDITED_KEY_PATTERNS = [
  // These carry the link, and the board keeps the link speed.
  /^serial\.\d+\.function_mask$/,
  /^crsf_telemetry_link_/,
  // The firmware clears these unless a port or another feature changes with them.
  /^feature\.(RX_\w+|GPS|ESC_SENSOR|RSSI_ADC)$/,
  // The host build lacks these.
  /^feature\.(SOFTSERIAL|RANGEFINDER|LED_STRIP|DASHBOARD|OSD|DYN_NOTCH)$/,
  /^(dyn_notch_\w+|dshot_bidir)$/,
];

/** Values that the firmware accepts only in combination with others. `N` is any row. */
const FIXED_VALUES: SettingValues = {
  'aux.N.mode_id': 1,
  'aux.N.linked_mode_id': 13,
  'servo.N.min': -440,
  'servo.N.max': 450,
  'servo.N.rate': 200,
  'servo.N.flags': 1,
  blackbox_device: 0,
  gov_mode: 3,
  gyro_lpf1_dyn_min_hz: 70,
  gyro_lpf1_dyn_max_hz: 160,
  gyro_notch1_hz: 210,
  gyro_notch1_cutoff: 170,
  gyro_notch2_hz: 260,
  gyro_notch2_cutoff: 220,
  gyro_rpm_notch_preset: 0,
  pid_process_denom: 4,
  rc_min_throttle: 1110,
  rc_max_throttle: 1890,
  swash_pitch_limit: 2000,
};

function chooseValue(def: SettingDef, oldValue: SettingValue, seed: number): SettingValue {
  if (typeof oldValue === 'string') return oldValue === 'Check' ? 'Check 2' : 'Check';
  if (def.type === 'bool') return 1 - oldValue;
  if (def.type === 'enum') {
    const otherOptions = def.options.filter(({ value }) => value !== oldValue);
    return otherOptions[seed % otherOptions.length]?.value ?? oldValue;
  }
  const offset = def.step * (1 + (seed % MAX_STEP_COUNT));
  const candidates = [oldValue + offset, oldValue - offset, def.min, def.max];
  return (
    candidates.find((value) => value >= def.min && value <= def.max && value !== oldValue) ??
    oldValue
  );
}

/** The channel map must stay a permutation, so each function moves to the next channel. */
function chooseMappedChannel(key: string, oldValue: SettingValue): number | undefined {
  return key.startsWith('map.') ? (Number(oldValue) + 1) % CHANNEL_MAP_LETTERS.length : undefined;
}

/** Returns a change within its limits for every editable setting in `values`. */
export function planEdits(values: SettingValues, apiVersion: ApiVersion): SettingChange[] {
  const newValues: Record<AddressId, SettingValue> = { ...values };
  // Options come first, because they decide the limits of numbers.
  for (const isOptionPass of [true, false]) {
    Object.entries(values).forEach(([addressId, oldValue], index) => {
      const { key, bank } = parseAddressId(addressId);
      const def = resolveSettingDef(getSettingDef(apiVersion, key), newValues, bank, apiVersion);
      if ((def.type === 'enum') !== isOptionPass) return;
      if (UNEDITED_KEY_PATTERNS.some((pattern) => pattern.test(key))) return;
      newValues[addressId] =
        FIXED_VALUES[key.replace(/\.\d+\./, '.N.')] ??
        chooseMappedChannel(key, oldValue) ??
        chooseValue(def, oldValue, index);
    });
  }
  return diffValues(values, newValues);
}
