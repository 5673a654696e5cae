import type { AxisResponse } from '../domain/blackbox/response/stickResponse';
import { formatQuantity } from './formatQuantity';
import { i18n } from './i18n';

export const RESPONSE_FIGURES = ['delay', 'overshoot', 'trackingError'] as const;

export function formatPercent(value: number, decimalCount = 0): string {
  return i18n.t('stickResponse.percent', { value: formatQuantity(value, decimalCount) });
}

/** Returns null for a response without a reading. */
export function formatResponseFigure(
  response: AxisResponse,
  figure: (typeof RESPONSE_FIGURES)[number],
): string | null {
  if (response.reading === 'tooLittleData') return null;
  switch (figure) {
    case 'delay':
      return i18n.t('stickResponse.milliseconds', { value: formatQuantity(response.step.delayMs) });
    case 'overshoot':
      return formatPercent(response.step.overshootPercent);
    case 'trackingError':
      return formatPercent(response.trackingErrorPercent);
  }
}
