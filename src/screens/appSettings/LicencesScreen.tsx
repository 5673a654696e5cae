import { useTranslation } from 'react-i18next';
import { Accordion } from '../../components/Accordion';
import { Card } from '../../components/Card';
import { PointList } from '../../components/PointList';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { LICENCES } from './licences';

export function LicencesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('appSettings.licences.title')} backLabel={t('appSettings.title')}>
      <Text color="textSecondary">{t('appSettings.licences.introduction')}</Text>
      {LICENCES.map(({ name, terms, worksByHolder }) => (
        <Section key={name} title={name}>
          <Card>
            <PointList
              points={Object.entries(worksByHolder).map(([holder, works]) => ({
                lead: t('appSettings.licences.copyright', { holder }),
                text: works.join(', '),
              }))}
            />
          </Card>
          <Accordion variant="card" title={t('appSettings.licences.terms')}>
            <Text variant="caption" color="textSecondary">
              {terms}
            </Text>
          </Accordion>
        </Section>
      ))}
    </Screen>
  );
}
