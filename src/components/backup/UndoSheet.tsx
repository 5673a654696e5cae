import { uniq } from 'es-toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ChangeList } from '../settings/ChangeList';
import { Sheet } from '../Sheet';
import type { UndoPlan } from '../../domain/backup/planUndo';
import { getSettingText } from '../../i18n/settingText';
import { useSavedValues } from '../../state/edits/edits';
import { useOpenModel, useWriteLock } from '../../state/useWorkspace';

interface UndoSheetProps {
  readonly plan: UndoPlan;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
}

export function UndoSheet({ plan, onConfirm, onCancel }: UndoSheetProps) {
  const { t } = useTranslation();
  const { apiVersion } = useOpenModel().model;
  const values = useSavedValues();
  const names = uniq(
    plan.overwritingChanges.map(({ key, bank }) => getSettingText(key, values, bank).label),
  );
  const isOverwriting = names.length > 0;
  const isLocked = useWriteLock() !== null;

  // The controller's values can change during a lock, which outdates the plan.
  useEffect(() => {
    if (isLocked) onCancel();
  }, [isLocked, onCancel]);

  const footer = (
    <>
      <Button
        variant={isOverwriting ? 'primary' : 'secondary'}
        label={t('common.cancel')}
        isFlexible
        onPress={onCancel}
      />
      <Button
        variant={isOverwriting ? 'secondary' : 'primary'}
        label={t(isOverwriting ? 'history.confirmUndoAnyway' : 'history.confirmUndo')}
        isFlexible
        onPress={onConfirm}
      />
    </>
  );

  return (
    <Sheet
      isVisible
      title={t('history.undoTitle')}
      subtitle={t('history.valueCount', { count: plan.changes.length })}
      footer={footer}
      onClose={onCancel}
    >
      {isOverwriting && (
        <Banner
          tone="warning"
          title={t('history.changedSince.title')}
          message={t('history.changedSince.message', { names: names.join(', ') })}
        />
      )}
      <ChangeList changes={plan.changes} apiVersion={apiVersion} values={values} />
    </Sheet>
  );
}
