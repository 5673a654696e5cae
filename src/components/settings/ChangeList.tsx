import { groupBy } from 'es-toolkit';
import { useMemo } from 'react';
import type { ApiVersion } from '../../domain/apiVersion';
import { PAGE_IDS } from '../../domain/settings/pages/pageLayouts';
import { findSettingLocation } from '../../domain/settings/pages/settingLocation';
import type { PageId } from '../../domain/settings/settingDef';
import {
  invertChange,
  mergeChanges,
  type SettingChange,
  type SettingValues,
} from '../../domain/settings/settingValues';
import { getPageTitle } from '../../i18n/settingText';
import { Card } from '../Card';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { ChangeRows } from './ChangeRows';

/** A restore can hold hundreds of changes; each page shows this many until it is expanded. */
const INITIAL_CHANGE_COUNT = 13;

interface ChangeListProps {
  readonly changes: readonly SettingChange[];
  readonly apiVersion: ApiVersion;
  /** The model's other values, which give units to some settings; before or after the changes. */
  readonly values: SettingValues;
  readonly isBankHidden?: boolean;
}

/** Label, bank and old → new for each change, in one card per page. */
export function ChangeList({ changes, apiVersion, values, isBankHidden }: ChangeListProps) {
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
        return (
          <Card key={pageId}>
            <Text role="heading" variant="captionStrong" color="textSecondary">
              {getPageTitle(pageId)}
            </Text>
            <ChangeRows
              changes={pageChanges}
              context={context}
              isBankHidden={isBankHidden}
              initialCount={INITIAL_CHANGE_COUNT}
            />
          </Card>
        );
      })}
    </Stack>
  );
}
