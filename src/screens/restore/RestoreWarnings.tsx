import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { RestorePlan } from '../../domain/backup/restore/planRestore';

/** What the pilot must check before flying. Shown before the restore and again after it. */
export function RestoreWarnings({ plan }: { readonly plan: RestorePlan }) {
  const { t } = useTranslation();
  return (
    <>
      {plan.origin === 'replacedController' && (
        <Banner
          tone="warning"
          title={t('restore.replacement.warningTitle')}
          message={t('restore.replacement.warning')}
        />
      )}
      {plan.notes.map((note) => (
        <Banner key={note} tone="warning" message={t(`restore.notes.${note}`)} />
      ))}
    </>
  );
}
