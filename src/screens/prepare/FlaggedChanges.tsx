import { useNavigation } from '@react-navigation/native';
import { groupBy, uniqBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ChangeRows } from '../../components/settings/ChangeRows';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type {
  BlockedChange,
  PreparedChange,
  WritableChange,
} from '../../domain/prepare/preparedChange';
import { findSettingLocation } from '../../domain/settings/pages/settingLocation';
import { formatAddressId, invertChange, mergeChanges } from '../../domain/settings/settingValues';
import { describeChange, type ChangeContext } from '../../i18n/describeChange';
import { getPageTitle, getSettingText } from '../../i18n/settingText';
import { useSavedValues } from '../../state/edits/edits';
import { discardPreparedChanges } from '../../state/edits/prepareChanges';
import { useOpenModel } from '../../state/useWorkspace';

/** Returns the context in which the pilot saw `change` while preparing it. */
function getPreparedContext(
  change: PreparedChange,
  allChanges: readonly PreparedChange[],
): ChangeContext {
  return {
    apiVersion: change.apiVersion,
    oldValues: mergeChanges(change.dependencyValues, allChanges.map(invertChange)),
    newValues: mergeChanges(change.dependencyValues, [change]),
  };
}

function Warning({ message }: { readonly message: string }) {
  return (
    <Row>
      <Icon name="alert-outline" color="warning" />
      <Stack isFlexible>
        <Text color="warning">{message}</Text>
      </Stack>
    </Row>
  );
}

interface ConflictCardProps {
  readonly conflict: WritableChange;
  readonly allChanges: readonly PreparedChange[];
  readonly isDisabled: boolean;
}

export function ConflictCard({ conflict, allChanges, isDisabled }: ConflictCardProps) {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const { prepared, change } = conflict;
  const preparedContext = getPreparedContext(prepared, allChanges);
  const context = { ...preparedContext, oldValues: useSavedValues() };
  const { oldText } = describeChange(prepared, preparedContext);
  const currentText = describeChange(change, context).oldText;

  return (
    <Card>
      <Warning message={t('prepare.conflicts.detail', { oldText, currentText })} />
      <ChangeRows changes={[change]} context={context} initialCount={1} />
      <Button
        variant="secondary"
        label={t('prepare.conflicts.keep', { currentText })}
        isDisabled={isDisabled}
        onPress={() => discardPreparedChanges(openModel, [prepared])}
      />
    </Card>
  );
}

interface BlockedCardsProps {
  readonly blockedChanges: readonly BlockedChange[];
  readonly allChanges: readonly PreparedChange[];
}

/** One card for each reason, with the changes in the units that they were prepared in. */
export function BlockedCards({ blockedChanges, allChanges }: BlockedCardsProps) {
  const { t } = useTranslation();
  const changesByMessage = groupBy(blockedChanges, ({ reason }): string =>
    reason.kind === 'dependencyChanged'
      ? t('prepare.blocked.dependencyChanged', {
          label: getSettingText(reason.dependency.key).label,
        })
      : t(`prepare.blocked.${reason.kind}`),
  );

  return Object.entries(changesByMessage).map(([message, changes]) => (
    <Card key={message}>
      <Warning message={message} />
      {changes.map(({ prepared }) => (
        <ChangeRows
          key={formatAddressId(prepared)}
          changes={[prepared]}
          context={getPreparedContext(prepared, allChanges)}
          initialCount={1}
        />
      ))}
      <PageLinks changes={changes.map(({ prepared }) => prepared)} />
    </Card>
  ));
}

/** Opens each page at its first change, where the pilot can enter the values again. */
function PageLinks({ changes }: { readonly changes: readonly PreparedChange[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const targets = changes.flatMap(({ key, bank }) => {
    const pageId = findSettingLocation(key)?.pageId;
    return pageId ? [{ pageId, settingKey: key, bank: bank ?? undefined }] : [];
  });

  return uniqBy(targets, ({ pageId }) => pageId).map((target) => (
    <Button
      key={target.pageId}
      variant="secondary"
      label={t('prepare.blocked.open', { page: getPageTitle(target.pageId) })}
      onPress={() => navigation.navigate('SettingsPage', target)}
    />
  ));
}
