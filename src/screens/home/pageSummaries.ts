import { range, uniq } from 'es-toolkit';
import { HEAD_SPEED_MODES } from '../../domain/power/governor';
import { ADJUSTMENT_FUNCTION_KEYS } from '../../domain/radio/adjustments';
import { TELEMETRY_SLOT_KEYS } from '../../domain/radio/telemetrySlots';
import { computeAxisOutput } from '../../domain/rates/rateCurve';
import { getRateProfile, RATE_PROFILE_KEYS } from '../../domain/rates/rateProfile';
import { MODE_RANGE_COUNT } from '../../domain/settings/identifiers/modes';
import { SERIAL_PORT_IDS, USB_PORT_ID } from '../../domain/settings/identifiers/serialPorts';
import type { PageId } from '../../domain/settings/settingDef';
import type { SettingKey } from '../../domain/settings/settingValues';
import { i18n } from '../../i18n/i18n';
import type { SummaryReader } from './summaryReader';

interface PageSummary {
  /** The keys that Model home reads for the summary. */
  readonly keys: readonly SettingKey[];
  /** Returns undefined while the values are unread or say nothing useful. */
  readonly formatSummary: (reader: SummaryReader) => string | undefined;
}

const PORT_KEYS = SERIAL_PORT_IDS.filter((id) => id !== USB_PORT_ID).map(
  (id) => `serial.${id}.function_mask`,
);
const BATTERY_PROFILE_KEYS = ['bat_capacity', 'battery_cell_count'];
const MAX_LISTED_MODE_COUNT = 2;

function summarizeValue(key: SettingKey): PageSummary {
  return { keys: [key], formatSummary: (reader) => reader.formatValue(key) };
}

function summarizeUsage(keys: readonly SettingKey[]): PageSummary {
  return {
    keys,
    formatSummary(reader) {
      const count = reader.countNonZero(keys);
      if (count === undefined) return undefined;
      return count === 0
        ? i18n.t('home.summaries.noneInUse')
        : i18n.t('home.summaries.inUse', { count });
    },
  };
}

function formatRates({ values, banks }: SummaryReader) {
  const profile = getRateProfile(values, banks.rate);
  if (!profile) return undefined;
  return i18n.t('home.summaries.rollRate', {
    rate: Math.round(computeAxisOutput(profile, 'roll', 1)),
  });
}

function formatPids(reader: SummaryReader) {
  const pGain = reader.getNumber('roll_p_gain');
  const iGain = reader.getNumber('roll_i_gain');
  if (pGain === undefined || iGain === undefined) return undefined;
  return i18n.t('home.summaries.rollGains', { pGain, iGain });
}

function formatGovernor(reader: SummaryReader) {
  const mode = reader.getOptionName('gov_mode');
  if (mode === undefined) return undefined;
  return reader.formatValue(HEAD_SPEED_MODES.includes(mode) ? 'gov_headspeed' : 'gov_mode');
}

function formatRescue(reader: SummaryReader) {
  const mode = reader.getOptionName('rescue_mode');
  if (mode === undefined) return undefined;
  if (mode === 'OFF') return i18n.t('home.summaries.off');
  return i18n.t(
    reader.getNumber('rescue_flip') ? 'home.summaries.rescueWithFlip' : 'home.summaries.on',
  );
}

function formatFilters(reader: SummaryReader) {
  const isEnabled = reader.getNumber('feature.RPM_FILTER');
  if (isEnabled === undefined) return undefined;
  return i18n.t(isEnabled ? 'home.summaries.rpmFilterOn' : 'home.summaries.rpmFilterOff');
}

function formatTravel(reader: SummaryReader) {
  const [min, max] = ['mixer_input.SC.min', 'mixer_input.SC.max'].map((key) =>
    reader.formatValue(key, { decimalCount: 1 }),
  );
  if (min === undefined || max === undefined) return undefined;
  return min.slice(1) === max ? `±${max}` : i18n.t('home.summaries.range', { min, max });
}

function formatSwitches(reader: SummaryReader) {
  if (reader.getNumber('aux.0.mode_id') === undefined) return undefined;
  const hasRange = (index: number) =>
    (reader.getNumber(`aux.${index}.range_start`) ?? 0) <
    (reader.getNumber(`aux.${index}.range_end`) ?? 0);
  const modeNames = uniq(
    range(MODE_RANGE_COUNT)
      .filter(hasRange)
      .map((index) => reader.formatValue(`aux.${index}.mode_id`)),
  );
  if (modeNames.length === 0) return i18n.t('home.summaries.noSwitches');
  if (modeNames.length <= MAX_LISTED_MODE_COUNT) return modeNames.join(', ');
  return i18n.t('home.summaries.switches', { count: modeNames.length });
}

function formatMotor(reader: SummaryReader) {
  const motorTeeth = reader.getNumber('main_rotor_gear_ratio[0]');
  const rotorTeeth = reader.getNumber('main_rotor_gear_ratio[1]');
  if (!motorTeeth || !rotorTeeth) return undefined;
  if (motorTeeth === rotorTeeth) return i18n.t('home.summaries.directDrive');
  return i18n.t('home.summaries.gearing', { ratio: (rotorTeeth / motorTeeth).toFixed(2) });
}

function formatTelemetry(reader: SummaryReader) {
  if (reader.getNumber('feature.TELEMETRY') === 0) return i18n.t('home.summaries.off');
  const count = reader.countNonZero(TELEMETRY_SLOT_KEYS);
  return count === undefined ? undefined : i18n.t('home.summaries.sensors', { count });
}

/** Newer firmware keeps the capacity, and then the cell count too, per battery profile. */
function formatBattery(reader: SummaryReader) {
  const profile = reader.getNumber('bat_profile');
  const [capacityKey = '', cellCountKey = ''] = BATTERY_PROFILE_KEYS.map((key) =>
    profile === undefined || reader.getNumber(key) !== undefined ? key : `${key}[${profile}]`,
  );
  const count = reader.getNumber(cellCountKey);
  const parts = [
    count && i18n.t('home.summaries.cells', { count }),
    reader.getNumber(capacityKey) && reader.formatValue(capacityKey),
  ].filter(Boolean);
  return parts.length === 0 ? undefined : parts.join(' · ');
}

function formatOrientation(reader: SummaryReader) {
  const angle = reader.getNumber('align_board_yaw');
  if (angle === undefined) return undefined;
  if (reader.countNonZero(['align_board_roll', 'align_board_pitch'])) {
    return i18n.t('home.summaries.boardTilted');
  }
  return angle === 0
    ? i18n.t('home.summaries.boardStraight')
    : i18n.t('home.summaries.boardTurned', { angle });
}

/** The link reads whole messages, so one key of a message also yields the others. */
export const PAGE_SUMMARIES: Partial<Record<PageId, PageSummary>> = {
  rates: { keys: RATE_PROFILE_KEYS, formatSummary: formatRates },
  pids: { keys: ['roll_p_gain'], formatSummary: formatPids },
  governor: { keys: ['gov_mode', 'gov_headspeed'], formatSummary: formatGovernor },
  rescue: { keys: ['rescue_mode'], formatSummary: formatRescue },
  filters: { keys: ['feature.RPM_FILTER'], formatSummary: formatFilters },
  adjustments: summarizeUsage(ADJUSTMENT_FUNCTION_KEYS),
  servos: summarizeValue('swash_type'),
  travel: { keys: ['mixer_input.SC.max'], formatSummary: formatTravel },
  switches: { keys: ['aux.0.mode_id'], formatSummary: formatSwitches },
  motor: { keys: ['main_rotor_gear_ratio[0]'], formatSummary: formatMotor },
  orientation: { keys: ['align_board_yaw'], formatSummary: formatOrientation },
  receiver: summarizeValue('serialrx_provider'),
  telemetry: {
    keys: ['feature.TELEMETRY', ...TELEMETRY_SLOT_KEYS],
    formatSummary: formatTelemetry,
  },
  // Every board has the USB port; it lacks some of the others.
  ports: { ...summarizeUsage(PORT_KEYS), keys: [`serial.${USB_PORT_ID}.function_mask`] },
  battery: { keys: ['bat_profile', ...BATTERY_PROFILE_KEYS], formatSummary: formatBattery },
  blackbox: summarizeValue('blackbox_mode'),
};
