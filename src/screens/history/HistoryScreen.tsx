import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { UndoSheet } from '../../components/backup/UndoSheet';
import { PagedListView } from '../../components/lists/PagedListView';
import { ModelScreen } from '../../components/ModelScreen';
import { EmptyState } from '../../components/StateViews';
import { listUnitValues } from '../../domain/backup/listUnitValues';
import { useHistoryEntries } from '../../state/backup/backupQueries';
import { useSavedValues } from '../../state/edits/edits';
import { useWriteLock } from '../../state/useWorkspace';
import { HistoryEntryCard } from './HistoryEntryCard';
import { useUndo } from './useUndo';

export function HistoryScreen() {
  const { t } = useTranslation();
  const writeLock = useWriteLock();
  const { undoPlan, busyEntryId, isSaving, startUndo, confirmUndo, cancelUndo } = useUndo();
  const history = useHistoryEntries([useIsFocused(), isSaving, writeLock].join());
  const values = useSavedValues();
  const unitValues = useMemo(
    () => listUnitValues(history.items ?? [], values),
    [history.items, values],
  );

  return (
    <ModelScreen variant="tab" title={t('history.title')} isScrollable={false}>
      <PagedListView
        list={history}
        loadingMessage={t('history.loading')}
        emptyState={
          <EmptyState
            icon="history"
            title={t('history.empty.title')}
            message={t('history.empty.message')}
          />
        }
        renderItem={({ item: entry, index }) => (
          <HistoryEntryCard
            entry={entry}
            unitValues={unitValues[index] ?? values}
            isUndoing={entry.id === busyEntryId}
            isUndoDisabled={writeLock !== null || isSaving || busyEntryId !== null}
            onUndo={() => void startUndo(entry)}
          />
        )}
      />
      {undoPlan && (
        <UndoSheet plan={undoPlan} onConfirm={() => void confirmUndo()} onCancel={cancelUndo} />
      )}
    </ModelScreen>
  );
}
