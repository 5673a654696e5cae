import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { UndoSheet } from '../../components/backup/UndoSheet';
import { Button } from '../../components/Button';
import { ChangeSummary } from '../../components/flights/ChangeSummary';
import { Text } from '../../components/Text';
import { Toolbar } from '../../components/Toolbar';
import { useWriteLock } from '../../state/useWorkspace';
import type { SuggestionActions } from './useSuggestionActions';

interface SuggestionToolbarProps {
  readonly actions: SuggestionActions;
  /** The suggestion rests on values that were read in this connection. */
  readonly isCurrent: boolean;
}

export function SuggestionToolbar({ actions, isCurrent }: SuggestionToolbarProps) {
  const { t } = useTranslation();
  const writeLock = useWriteLock();
  const { suggestion, isBusy, planToConfirm } = actions;
  const isLocked = writeLock !== null;

  if (suggestion.state === 'applied') {
    return (
      <Toolbar status={t('vibration.suggestion.appliedStatus')}>
        <Button
          variant="secondary"
          icon="undo"
          label={t('vibration.suggestion.undo')}
          isBusy={isBusy}
          isDisabled={isLocked}
          onPress={actions.undo}
        />
        {planToConfirm && (
          <UndoSheet
            plan={planToConfirm}
            onConfirm={() => actions.confirmUndo(planToConfirm)}
            onCancel={actions.cancelUndo}
          />
        )}
      </Toolbar>
    );
  }
  if (suggestion.state === 'rejected') {
    const label = t('vibration.suggestion.reconsider');
    return (
      <Toolbar status={t('vibration.suggestion.rejectedStatus')}>
        <Button variant="secondary" label={label} onPress={actions.reconsider} />
      </Toolbar>
    );
  }
  const isReview = writeLock === 'review';
  const awaitsInspection = actions.needsInspection && !actions.isInspected;
  return (
    <Toolbar>
      {awaitsInspection ? (
        <Text variant="captionStrong" style={styles.fullRow}>
          {t('vibration.suggestion.inspectFirst')}
        </Text>
      ) : (
        <ChangeSummary changes={suggestion.verdict.changes} />
      )}
      <Button
        variant="secondary"
        label={t('vibration.suggestion.reject')}
        isFlexible
        isDisabled={isBusy}
        onPress={actions.reject}
      />
      <Button
        label={t(isReview ? 'vibration.suggestion.needsConnection' : 'vibration.suggestion.apply')}
        trailingIcon={isLocked ? undefined : 'check'}
        isFlexible
        isBusy={isBusy}
        isDisabled={isLocked || !isCurrent || awaitsInspection}
        onPress={actions.apply}
      />
    </Toolbar>
  );
}

const styles = StyleSheet.create({ fullRow: { width: '100%' } });
