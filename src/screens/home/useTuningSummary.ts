import { useTranslation } from 'react-i18next';
import { findOpenTrial, useTuningState } from '../../state/tuningTrials';

export function useTuningSummary(): string {
  const { t } = useTranslation();
  return t(findOpenTrial(useTuningState()) ? 'tuning.tile.open' : 'tuning.tile.ready');
}
