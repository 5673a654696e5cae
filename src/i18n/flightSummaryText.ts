import { compact } from 'es-toolkit';
import type { FlightExtremes, FlightSummary } from '../domain/blackbox/traces/flightSummary';
import { formatFlightDuration, formatFlightTime } from './flightText';
import { formatQuantity } from './formatQuantity';
import { i18n } from './i18n';

const MAX_STEADY_DEVIATION_PERCENT = 2;

function describeHold({ headSpeedHold, extremes }: FlightSummary): string | null {
  if (!headSpeedHold) return null;
  return i18n.t(extremes ? 'traces.summary.hold' : 'traces.summary.partialHold', {
    percent: Math.max(Math.ceil(headSpeedHold.deviationPercent), 1),
    rpm: formatQuantity(headSpeedHold.targetRpm),
  });
}

function describeThrottle({ throttle }: FlightExtremes): string | null {
  if (!throttle) return null;
  return throttle.timeAtLimitMs > 0
    ? i18n.t('traces.summary.atLimit', {
        seconds: formatQuantity(throttle.timeAtLimitMs / 1000, 1),
      })
    : i18n.t('traces.summary.reserve', { percent: Math.floor(throttle.reservePercent) });
}

function describeRescues({ rescueTimesMs }: FlightExtremes): string {
  const [firstTimeMs] = rescueTimesMs;
  if (firstTimeMs === undefined) return i18n.t('traces.summary.noRescue');
  const time = formatFlightTime(firstTimeMs);
  return i18n.t('traces.summary.rescues', { count: rescueTimesMs.length, time });
}

function describeExtremes(extremes: FlightExtremes): (string | null)[] {
  const { worstDroop, batterySag } = extremes;
  return [
    worstDroop &&
      i18n.t(`traces.summary.droop.${worstDroop.cause}`, {
        percent: Math.round(worstDroop.percent),
        time: formatFlightTime(worstDroop.timeMs),
      }),
    describeThrottle(extremes),
    batterySag &&
      i18n.t('traces.summary.sag', {
        sag: formatQuantity(batterySag.sagVolts, 1),
        lowest: formatQuantity(batterySag.lowestVolts, 1),
        time: formatFlightTime(batterySag.timeMs),
      }),
    describeRescues(extremes),
  ];
}

function describePartialFlight(summary: FlightSummary): (string | null)[] {
  const percent = summary.typicalThrottlePercent;
  return [
    i18n.t('traces.summary.partial'),
    describeHold(summary),
    percent === null
      ? null
      : i18n.t('traces.summary.typicalThrottle', { percent: Math.round(percent) }),
  ];
}

function isSteadyFlight({ headSpeedHold, extremes }: FlightSummary): boolean {
  if (!headSpeedHold || !extremes) return false;
  const isHeld = headSpeedHold.deviationPercent <= MAX_STEADY_DEVIATION_PERCENT;
  return isHeld && extremes.rescueTimesMs.length === 0;
}

/** `durationMs` is the whole flight's, which the summary of a partial download can lack. */
export function describeFlight(summary: FlightSummary, durationMs: number) {
  const headlineKey = isSteadyFlight(summary) ? 'steadyHeadline' : 'headline';
  const sentences = summary.extremes
    ? [describeHold(summary), ...describeExtremes(summary.extremes)]
    : describePartialFlight(summary);
  return {
    headline: i18n.t(`traces.summary.${headlineKey}`, {
      duration: formatFlightDuration(durationMs),
    }),
    details: compact(sentences).join(' '),
  };
}
