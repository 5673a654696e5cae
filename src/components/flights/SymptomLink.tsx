import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { SymptomReport } from '../../domain/tuning/tuningTrial';
import { ListRow } from '../ListRow';

/** Leads from a finding in a log to the symptom that the pilot would have felt. */
export function SymptomLink({ report }: { readonly report: Omit<SymptomReport, 'bank'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="stethoscope"
      title={t(`symptoms.${report.symptomId}.title`)}
      subtitle={t('flights.symptomHint')}
      onPress={() => navigation.navigate('Symptom', report)}
    />
  );
}
