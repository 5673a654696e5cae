import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Accordion } from '../../components/Accordion';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { SKIP_REASONS, type SkippedSetting } from '../../domain/backup/restore/skippedSetting';
import { SkippedNames } from './SkippedNames';

/** Lists what a restore leaves as it is, by reason. */
export function SkippedSettings({ skipped }: { readonly skipped: readonly SkippedSetting[] }) {
  const { t } = useTranslation();
  if (skipped.length === 0) return null;

  return (
    <Section title={t('restore.skipped.title')}>
      {SKIP_REASONS.map((reason) => {
        const settings = skipped.filter((setting) => setting.reason === reason);
        const count = uniq(settings.map(({ key }) => key)).length;
        if (count === 0) return null;
        return (
          <Accordion
            key={reason}
            variant="card"
            title={t(`restore.reasons.${reason}.title`)}
            subtitle={t('restore.skipped.count', { count })}
          >
            <Text>{t(`restore.reasons.${reason}.detail`)}</Text>
            <SkippedNames settings={settings} />
          </Accordion>
        );
      })}
    </Section>
  );
}
