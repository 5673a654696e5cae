import { differenceInCalendarDays, format, isSameYear } from 'date-fns';
import { i18n } from './i18n';

/** Returns "today", "yesterday", "4 Jan" or "4 Jan 2025". */
export function formatDay(timeMs: number, nowMs: number): string {
  const dayCount = differenceInCalendarDays(nowMs, timeMs);
  if (dayCount === 0) return i18n.t('controls.today');
  if (dayCount === 1) return i18n.t('controls.yesterday');
  return format(timeMs, isSameYear(timeMs, nowMs) ? 'd MMM' : 'd MMM yyyy');
}

/** Returns the day and the time, such as "today at 14:05". */
export function formatMoment(timeMs: number, nowMs: number): string {
  return i18n.t('controls.moment', {
    day: formatDay(timeMs, nowMs),
    time: format(timeMs, 'HH:mm'),
  });
}
