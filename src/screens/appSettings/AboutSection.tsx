import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useServices } from '../../state/useAppState';

export function AboutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appVersion } = useServices();
  return (
    <>
      <Section title={t('appSettings.about.title')}>
        <ListRow
          accessible
          icon="information-outline"
          title={t('appSettings.about.version')}
          value={appVersion}
        />
        <ListRow
          icon="scale-balance"
          title={t('appSettings.licences.title')}
          onPress={() => navigation.navigate('Licences')}
        />
      </Section>
      <Text variant="caption" color="textSecondary" align="center">
        {t('appSettings.about.independence')}
      </Text>
    </>
  );
}
