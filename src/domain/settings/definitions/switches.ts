import { range } from 'es-toolkit';

import type { ApiVersion } from '../../apiVersion';
import {
  ADJUSTMENT_COUNT,
  ALWAYS_ENABLED_CHANNEL,
  listAdjustmentFunctions,
} from '../identifiers/adjustmentFunctions';
import { AUX_CHANNEL_COUNT } from '../identifiers/channels';
import { listModes, MODE_RANGE_COUNT } from '../identifiers/modes';
import type { SettingOption } from '../settingDef';
import { defineRows, type SettingSpec } from './settingSpec';

/** A range boundary is a signed number of 5 µs steps from the centre. */
const PULSE = { min: -125, max: 125, scale: 5, offset: 1500, unit: 'µs' };

const AUX_CHANNELS = range(AUX_CHANNEL_COUNT).map((value) => ({ value, name: `AUX${value + 1}` }));
const ENABLE_CHANNELS = [...AUX_CHANNELS, { value: ALWAYS_ENABLED_CHANNEL, name: 'ALWAYS' }];

/** A range cannot be linked to ARM, so its id stands for no link. */
function listLinkedModes(apiVersion: ApiVersion): SettingOption[] {
  return listModes(apiVersion).map((mode) =>
    mode.name === 'ARM' ? { ...mode, name: 'NONE' } : mode,
  );
}

const MODE_RANGE_COLUMNS: SettingSpec[] = [
  { key: 'mode_id', options: listModes },
  { key: 'aux_channel', options: () => AUX_CHANNELS },
  { ...PULSE, key: 'range_start' },
  { ...PULSE, key: 'range_end' },
  { key: 'logic', options: ['OR', 'AND'] },
  { key: 'linked_mode_id', options: listLinkedModes },
];

const ADJUSTMENT_COLUMNS: SettingSpec[] = [
  { key: 'function', options: listAdjustmentFunctions },
  { key: 'enable_channel', options: () => ENABLE_CHANNELS },
  { ...PULSE, key: 'enable_start' },
  { ...PULSE, key: 'enable_end' },
  { key: 'adjust_channel', options: () => AUX_CHANNELS },
  { ...PULSE, key: 'range1_start' },
  { ...PULSE, key: 'range1_end' },
  { ...PULSE, key: 'range2_start' },
  { ...PULSE, key: 'range2_end' },
  { key: 'step', max: 255 },
  { key: 'min', min: -32768, max: 32767 },
  { key: 'max', min: -32768, max: 32767 },
];

export const SWITCH_SETTINGS = [
  ...defineRows('aux', range(MODE_RANGE_COUNT), () => MODE_RANGE_COLUMNS),
  ...defineRows('adjfunc', range(ADJUSTMENT_COUNT), () => ADJUSTMENT_COLUMNS),
];
