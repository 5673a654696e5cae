import { useTranslation } from 'react-i18next';
import { formatAddressId } from '../../domain/settings/settingValues';
import { describeChange } from '../../i18n/describeChange';
import type { ApplyResult, ChangeResult } from '../../operations/applyChanges/applyResult';
import { useSavedValues } from '../../state/edits/edits';
import { useEditedValues } from '../../state/edits/useEditedValues';
import { useOpenModel } from '../../state/useWorkspace';
import { Card } from '../Card';
import { Section } from '../Section';
import { Row } from '../Stack';
import { Text } from '../Text';
import { ChangeList } from './ChangeList';
import { SettingLabel } from './SettingLabel';

/** What a write did other than asked: refusals, unconfirmed values and the firmware's corrections. */
export function UnverifiedChanges({
  changeResults,
  otherChanges,
}: Pick<ApplyResult, 'changeResults' | 'otherChanges'>) {
  const { t } = useTranslation();
  const { apiVersion } = useOpenModel().model;
  const values = useSavedValues();
  const listResults = (state: ChangeResult['state']) =>
    changeResults.filter((changeResult) => changeResult.state === state);
  const mismatches = listResults('mismatch');
  const unconfirmedChanges = listResults('dirty').map(({ change }) => change);

  return (
    <>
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
    </>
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
