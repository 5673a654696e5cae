import { compact, upperFirst } from 'es-toolkit';
import { EMPTY_FLIGHT_NOTE } from '../domain/blackbox/flightNote';
import type { StoredLog } from '../domain/blackbox/storedLog';
import { formatMoment } from './formatMoment';
import { formatQuantity } from './formatQuantity';
import { i18n } from './i18n';

export function getFlightTitle({ flightNumber }: Pick<StoredLog, 'flightNumber'>): string {
  return flightNumber === null
    ? i18n.t('flights.unnumberedTitle')
    : i18n.t('flights.title', { number: flightNumber });
}

/** Returns "Good flight · No wind", or an empty string. */
export function describeFlightNote({ isGood, text } = EMPTY_FLIGHT_NOTE): string {
  return compact([isGood && i18n.t('flightTune.good'), text]).join(' · ');
}

/** Returns "48 s" or "4 min 12 s". */
export function formatFlightDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  const parts = { minutes: Math.floor(totalSeconds / 60), seconds: totalSeconds % 60 };
  if (parts.minutes === 0) return i18n.t('flights.seconds', parts);
  return i18n.t(parts.seconds === 0 ? 'flights.minutes' : 'flights.minutesAndSeconds', parts);
}

/** Returns "Today at 14:05", or null for a log without a date. */
export function formatFlightMoment({ header: { startTimeMs } }: StoredLog, nowMs: number) {
  return startTimeMs === null ? null : upperFirst(formatMoment(startTimeMs, nowMs));
}

/** Returns a rounded waiting time: "40 s", "9 min" or "1 h 20 min". */
export function formatEstimate(durationMs: number): string {
  const seconds = Math.max(Math.ceil(durationMs / 5000) * 5, 5);
  if (seconds < 90) return i18n.t('flights.seconds', { seconds });
  const minutes = Math.round(seconds / 60);
  if (minutes < 90) return i18n.t('flights.minutes', { minutes });
  return i18n.t('flights.hoursAndMinutes', {
    hours: Math.floor(minutes / 60),
    minutes: minutes % 60,
  });
}

/** Returns a time within a flight: "2:26", or "2:26.4" with one decimal. */
export function formatFlightTime(timeMs: number, decimalCount = 0): string {
  const stepMs = 1000 / 10 ** decimalCount;
  const totalSeconds = (Math.round(timeMs / stepMs) * stepMs) / 1000;
  const seconds = totalSeconds % 60;
  const padding = seconds < 10 ? '0' : '';
  return `${Math.floor(totalSeconds / 60)}:${padding}${seconds.toFixed(decimalCount)}`;
}

export function formatByteCount(byteCount: number): string {
  return byteCount < 1e6
    ? i18n.t('flights.kilobytes', { size: Math.ceil(byteCount / 1000) })
    : i18n.t('flights.megabytes', { size: formatQuantity(byteCount / 1e6, 1) });
}
