import { round } from 'es-toolkit';
import type { RateAxis } from '../domain/rates/rateProfile';
import { i18n } from './i18n';

/** Formats a result of `computeAxisOutput`: `420 °/s`, or `12.5°` for collective. */
export function formatAxisOutput(axis: RateAxis, output: number): string {
  return axis === 'collective'
    ? i18n.t('ratesPage.bladePitch', { value: round(output, 1).toFixed(1) })
    : i18n.t('ratesPage.rotationRate', { value: Math.round(output) });
}
