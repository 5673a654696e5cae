import { useTranslation } from 'react-i18next';
import { formatAddressId } from '../../domain/settings/settingValues';
import { describeChange } from '../../i18n/describeChange';
import { describeError } from '../../i18n/describeError';
import type { ApplyResult, ChangeResult } from '../../operations/applyChanges/applyResult';
import { useSavedValues } from '../../state/edits';
import { isFullyVerified } from '../../state/saveFlow';
import { useEditedValues } from '../../state/useEditedValues';
import { useOpenModel } from '../../state/useWorkspace';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { Section } from '../Section';
import { Sheet } from '../Sheet';
import { Row } from '../Stack';
import { Text } from '../Text';
import { ChangeList } from './ChangeList';
import { SettingLabel } from './SettingLabel';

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
  const { apiVersion } = useOpenModel().model;
  const values = useSavedValues();
  const { changeResults, otherChanges, error } = result;
  const listResults = (state: ChangeResult['state']) =>
    changeResults.filter((changeResult) => changeResult.state === state);
  const mismatches = listResults('mismatch');
  const unconfirmedChanges = listResults('dirty').map(({ change }) => change);
  const counts = { verifiedCount: listResults('verified').length, count: changeResults.length };

  return (
    <Sheet
      isVisible
      title={t(`saveFlow.result.${getOutcome(result, isRestart)}`)}
      subtitle={counts.count > 0 ? t('saveFlow.result.verifiedCount', counts) : undefined}
      onClose={onClose}
    >
      {error && <Banner tone="warning" message={describeError(error)} />}
      {mismatches.length > 0 && (
        <Section
          title={t('saveFlow.result.mismatches')}
          description={t('saveFlow.result.mismatchesDescription')}
        >
          {mismatches.map((mismatch) => (
            <MismatchCard key={formatAddressId(mismatch.change)} mismatch={mismatch} />
          ))}
        </Section>
      )}
      {unconfirmedChanges.length > 0 && (
        <Section
          title={t('saveFlow.result.unconfirmedChanges')}
          description={t('saveFlow.result.unconfirmedDescription')}
        >
          <ChangeList changes={unconfirmedChanges} apiVersion={apiVersion} values={values} />
        </Section>
      )}
      {otherChanges.length > 0 && (
        <Section
          title={t('saveFlow.result.otherChanges')}
          description={t('saveFlow.result.otherChangesDescription')}
        >
          <ChangeList changes={otherChanges} apiVersion={apiVersion} values={values} />
        </Section>
      )}
      <Button label={t('saveFlow.result.done')} onPress={onClose} />
    </Sheet>
  );
}

function MismatchCard({ mismatch: { change, actualValue } }: { readonly mismatch: ChangeResult }) {
  const { t } = useTranslation();
  const { apiVersion } = useOpenModel().model;
  const savedValues = useSavedValues();
  const editedValues = useEditedValues((values) => values);
  const description = describeChange(
    { ...change, oldValue: actualValue ?? change.oldValue },
    { apiVersion, oldValues: savedValues, newValues: editedValues },
  );

  return (
    <Card>
      <SettingLabel {...description} />
      <Row isWrapping justify="space-between">
        <Text color="textSecondary">
          {t('saveFlow.result.requested', { value: description.newText })}
        </Text>
        <Text variant="bodyStrong" color="warning">
          {t('saveFlow.result.actual', { value: description.oldText })}
        </Text>
      </Row>
    </Card>
  );
}
