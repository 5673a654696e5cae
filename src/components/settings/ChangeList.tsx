import { groupBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ApiVersion } from '../../domain/apiVersion';
import { PAGE_IDS } from '../../domain/settings/pages/pageLayouts';
import { findSettingLocation } from '../../domain/settings/pages/settingLocation';
import type { PageId } from '../../domain/settings/settingDef';
import {
  formatAddressId,
  invertChange,
  mergeChanges,
  type SettingChange,
  type SettingValues,
} from '../../domain/settings/settingValues';
import { describeChange } from '../../i18n/describeChange';
import { getPageTitle } from '../../i18n/settingText';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { Button } from '../Button';
import { Card } from '../Card';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { SettingLabel } from './SettingLabel';

/** A restore can hold hundreds of changes; each page shows this many until it is expanded. */
const INITIAL_CHANGE_COUNT = 13;

type ChangeContext = Parameters<typeof describeChange>[1];

interface ChangeListProps {
  readonly changes: readonly SettingChange[];
  readonly apiVersion: ApiVersion;
  /** The model's other values, which give units to some settings; before or after the changes. */
  readonly values: SettingValues;
}

/** Label, bank and old → new for each change, in one card per page. */
export function ChangeList({ changes, apiVersion, values }: ChangeListProps) {
  const context = useMemo(
    () => ({
      apiVersion,
      oldValues: mergeChanges(values, changes.map(invertChange)),
      newValues: mergeChanges(values, changes),
    }),
    [apiVersion, values, changes],
  );
  const changesByPage: Partial<Record<PageId, SettingChange[]>> = groupBy(
    changes,
    ({ key }) => findSettingLocation(key)?.pageId ?? 'other',
  );

  return (
    <Stack>
      {PAGE_IDS.map((pageId) => {
        const pageChanges = changesByPage[pageId];
        if (!pageChanges) return null;
        return <PageChanges key={pageId} pageId={pageId} changes={pageChanges} context={context} />;
      })}
    </Stack>
  );
}

interface PageChangesProps {
  readonly pageId: PageId;
  readonly changes: readonly SettingChange[];
  readonly context: ChangeContext;
}

function PageChanges({ pageId, changes, context }: PageChangesProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleChanges = isExpanded ? changes : changes.slice(0, INITIAL_CHANGE_COUNT);

  return (
    <Card>
      <Text role="heading" variant="captionStrong" color="textSecondary">
        {getPageTitle(pageId)}
      </Text>
      {visibleChanges.map((change) => (
        <ChangeRow key={formatAddressId(change)} change={change} context={context} />
      ))}
      {visibleChanges.length < changes.length && (
        <Button
          variant="text"
          label={t('settingsPage.changeList.showAll', { count: changes.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

interface ChangeRowProps {
  readonly change: SettingChange;
  readonly context: ChangeContext;
}

function ChangeRow({ change, context }: ChangeRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label, term, bankLabel, oldText, newText } = describeChange(change, context);
  const name = bankLabel ? `${label}, ${bankLabel}` : label;

  return (
    <View
      accessible
      aria-label={t('settingsPage.changeList.change', { name, oldText, newText })}
      style={styles.row}
    >
      <SettingLabel label={label} term={term} bankLabel={bankLabel} />
      <Text color="textSecondary">
        {oldText} → <Text variant="button">{newText}</Text>
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider },
}));
