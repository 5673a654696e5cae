import type { ApiVersion } from '../domain/apiVersion';
import { findMounting, type BoardAlignment } from '../domain/radio/boardMounting';
import { convertStepToPulse, type ChannelRange } from '../domain/radio/channelRange';
import { getSettingDef } from '../domain/settings/catalog';
import { CONTROL_CHANNEL_COUNT } from '../domain/settings/identifiers/channels';
import { i18n } from './i18n';
import { getChannelName } from './rowNames';
import { getOptionLabel } from './settingValueText';

/** `auxChannel` 0 is AUX 1. */
export function getAuxChannelName(auxChannel: number): string {
  return getChannelName(CONTROL_CHANNEL_COUNT + auxChannel);
}

/** `channelIndex` is 0-based and counts before the channel map. */
export function getReceiverChannelName(channelIndex: number): string {
  return i18n.t('radio.receiverChannel', { number: channelIndex + 1 });
}

export function formatPulse(pulseUs: number | null): string {
  return pulseUs === null ? i18n.t('radio.noValue') : i18n.t('radio.pulse', { pulseUs });
}

export function formatChannelRange({ start, end }: ChannelRange): string {
  return i18n.t('radio.range', {
    startUs: convertStepToPulse(start),
    endUs: convertStepToPulse(end),
  });
}

export function describeAlignment(alignment: BoardAlignment): string {
  const mounting = findMounting(alignment);
  if (!mounting) return i18n.t('radio.mounting.angles', alignment);
  return i18n.t('radio.mounting.description', {
    arrow: i18n.t(`radio.mounting.directions.${mounting.arrow}`).toLowerCase(),
    top: i18n.t(`radio.mounting.directions.${mounting.top}`).toLowerCase(),
  });
}

export function getModeName(modeId: number, apiVersion: ApiVersion): string {
  return getOptionLabel(getSettingDef(apiVersion, 'aux.0.mode_id'), modeId);
}

export function getAdjustmentName(functionId: number, apiVersion: ApiVersion): string {
  return getOptionLabel(getSettingDef(apiVersion, 'adjfunc.0.function'), functionId);
}

export function getSensorName(sensorId: number, apiVersion: ApiVersion): string {
  return getOptionLabel(getSettingDef(apiVersion, 'telemetry_sensors[0]'), sensorId);
}
