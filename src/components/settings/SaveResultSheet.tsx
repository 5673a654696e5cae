import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/describeError';
import type { ApplyResult } from '../../operations/applyChanges/applyResult';
import { isFullyVerified } from '../../state/edits/saveFlow';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { UnverifiedChanges } from './UnverifiedChanges';

interface SaveResultSheetProps {
  readonly result: ApplyResult;
  readonly isRestart: boolean;
  readonly onClose: () => void;
}

function getOutcome(result: ApplyResult, isRestart: boolean) {
  const states = result.changeResults.map(({ state }) => state);
  if (isFullyVerified(result)) return 'verified';
  if (isRestart) return 'restartFailed';
  if (states.includes('verified')) return 'partial';
  if (result.error === null) return 'mismatch';
  return result.historyEntryId !== null && states.includes('dirty') ? 'unconfirmed' : 'failed';
}

/** Reports a write that needs more than a toast: a refusal, a mismatch or a side effect. */
export function SaveResultSheet({ result, isRestart, onClose }: SaveResultSheetProps) {
  const { t } = useTranslation();
  const { changeResults, otherChanges, error } = result;
  const verifiedCount = changeResults.filter(({ state }) => state === 'verified').length;
  const counts = { verifiedCount, count: changeResults.length };

  return (
    <Sheet
      isVisible
      title={t(`saveFlow.result.${getOutcome(result, isRestart)}`)}
      subtitle={counts.count > 0 ? t('saveFlow.result.verifiedCount', counts) : undefined}
      footer={<Button isFlexible label={t('saveFlow.result.done')} onPress={onClose} />}
      onClose={onClose}
    >
      {error && <Banner tone="warning" message={describeError(error)} />}
      <UnverifiedChanges changeResults={changeResults} otherChanges={otherChanges} />
    </Sheet>
  );
}
