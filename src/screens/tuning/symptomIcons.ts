import type { IconName } from '../../components/Icon';
import type { SymptomId } from '../../domain/tuning/symptoms';

export const SYMPTOM_ICONS: Record<SymptomId, IconName> = {
  vague: 'weather-windy',
  fastShake: 'vibrate',
  slowRocking: 'sine-wave',
  attitudeDrifts: 'axis-x-rotate-clockwise',
  hotServos: 'thermometer-high',
  flipCarriesOn: 'rotate-right',
  flipBouncesBack: 'arrow-u-left-top',
  lacksBite: 'lightning-bolt-outline',
  noseWandersAtSpeed: 'swap-vertical',
  noseRisesInClimb: 'arrow-top-right',
  elevatorRolls: 'rotate-orbit',
  tailWags: 'swap-horizontal',
  pirouetteStopsBadly: 'rotate-360',
  tailKicksInClimb: 'arrow-decision-outline',
  tailLetsGo: 'fan-alert',
  headSpeedSags: 'trending-down',
  headSpeedHunts: 'chart-timeline-variant',
  noThrottleReserve: 'gauge-full',
  rescueSinks: 'arrow-collapse-down',
  rescueDrifts: 'arrow-all',
};
