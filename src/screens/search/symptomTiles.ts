import { SYMPTOM_IDS } from '../../domain/tuning/symptoms';
import { i18n } from '../../i18n/i18n';
import type { HomeTile } from '../home/homeTiles';
import { SYMPTOM_ICONS } from '../tuning/symptomIcons';

/** Search lists and opens a symptom in the same way as a tile of Model home. */
export const SYMPTOM_TILES = SYMPTOM_IDS.map((symptomId): HomeTile => {
  const getDescription = () => i18n.t(`symptoms.${symptomId}.description`);
  return {
    id: `symptom.${symptomId}`,
    icon: SYMPTOM_ICONS[symptomId],
    requirement: 'model',
    getTitle: () => i18n.t(`symptoms.${symptomId}.title`),
    getKeywords: getDescription,
    useSummary: getDescription,
    openScreen: (navigation) => navigation.navigate('Symptom', { symptomId }),
  };
});
