import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ModelScreen } from '../../components/ModelScreen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { SYMPTOM_GROUPS, SYMPTOM_IDS, SYMPTOMS } from '../../domain/tuning/symptoms';
import type { ScreenProps } from '../../navigation/routes';
import { FollowUp } from './FollowUp';
import { SYMPTOM_ICONS } from './symptomIcons';
import { useOpenTrial } from './useOpenTrial';

export function TuningScreen({ navigation }: ScreenProps<'Tuning'>) {
  const { t } = useTranslation();
  const openTrial = useOpenTrial();

  return (
    <ModelScreen title={t('tuning.shortTitle')}>
      {openTrial ? (
        <FollowUp key={openTrial.id} trial={openTrial} />
      ) : (
        <Text color="textSecondary">{t('tuning.introduction')}</Text>
      )}
      {SYMPTOM_GROUPS.map((group) => (
        <Section key={group} title={t(`tuning.groups.${group}`)}>
          {SYMPTOM_IDS.filter((symptomId) => SYMPTOMS[symptomId].group === group).map(
            (symptomId) => (
              <ListRow
                key={symptomId}
                icon={SYMPTOM_ICONS[symptomId]}
                title={t(`symptoms.${symptomId}.title`)}
                subtitle={t(`symptoms.${symptomId}.description`)}
                onPress={() => navigation.navigate('Symptom', { symptomId })}
              />
            ),
          )}
        </Section>
      ))}
    </ModelScreen>
  );
}
