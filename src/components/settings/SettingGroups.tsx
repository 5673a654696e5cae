import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import type { PageGroup } from '../../domain/settings/pages/pageGroups';
import type { GroupId } from '../../domain/settings/pages/pageLayouts';
import type { SettingKey } from '../../domain/settings/settingValues';
import { getGroupTitle } from '../../i18n/settingText';
import { Accordion } from '../Accordion';
import { Section } from '../Section';
import { useStagedItems } from '../useStagedItems';
import { SettingAnchor } from './SettingAnchor';
import { SettingRow } from './SettingRow';
import { useSettingsPage } from './settingsPageContext';
import { usePageEdits } from './usePageEdits';

/** About one screenful. */
const INITIAL_GROUP_COUNT = 2;
const INITIAL_ROW_COUNT = 3;

export interface GroupEditorProps {
  readonly group: PageGroup;
}

interface SettingGroupsProps {
  /** Components that replace the plain rows of a group. */
  readonly editors?: Partial<Record<GroupId, ComponentType<GroupEditorProps>>>;
  /** Selects the groups to show here. The default is all of the page's. */
  readonly isGroupShown?: (groupId: GroupId) => boolean;
  /** Hides settings that have no effect in the current mode, unless Search asked for them. */
  readonly isSettingShown?: (key: SettingKey) => boolean;
}

/** A page that scrolls to a setting needs all its items at once. */
function usePageItems<Item>(items: readonly Item[], initialCount: number): readonly Item[] {
  const { targetKey } = useSettingsPage();
  return useStagedItems(items, targetKey === undefined ? initialCount : Infinity);
}

/** The groups of the enclosing page, in the order of its layout. */
export function SettingGroups({
  editors,
  isGroupShown = () => true,
  isSettingShown = () => true,
}: SettingGroupsProps) {
  const { groups, targetKey } = useSettingsPage();
  const shownGroups = groups
    .filter((group) => isGroupShown(group.id))
    .map((group) => ({
      ...group,
      rows: group.rows.filter(({ key }) => key === targetKey || isSettingShown(key)),
    }))
    .filter((group) => group.rows.length > 0);
  return usePageItems(shownGroups, INITIAL_GROUP_COUNT).map((group) => (
    <SettingGroup key={group.id} group={group} Editor={editors?.[group.id]} />
  ));
}

export function GroupRows({ group }: GroupEditorProps) {
  const { bank } = useSettingsPage();
  return usePageItems(group.rows, INITIAL_ROW_COUNT).map(({ key }) => (
    <SettingRow key={`${key} ${bank}`} settingKey={key} />
  ));
}

interface SettingGroupProps extends GroupEditorProps {
  readonly Editor?: ComponentType<GroupEditorProps>;
}

function SettingGroup({ group, Editor = GroupRows }: SettingGroupProps) {
  const { t } = useTranslation();
  const { bank, targetKey } = useSettingsPage();
  const settingKeys = group.rows.map(({ key }) => key);
  const editCount = usePageEdits(settingKeys, (edits) =>
    group.isCollapsed ? edits.filter((edit) => (edit.bank ?? bank) === bank).length : 0,
  );
  const title = getGroupTitle(group.id);
  const content = (
    <SettingAnchor settingKeys={settingKeys}>
      <Editor group={group} />
    </SettingAnchor>
  );

  if (!group.isCollapsed) return <Section title={title}>{content}</Section>;
  return (
    <Accordion
      title={title}
      value={
        editCount > 0 ? t('settingsPage.toolbar.changeCount', { count: editCount }) : undefined
      }
      isInitiallyExpanded={editCount > 0 || settingKeys.some((key) => key === targetKey)}
    >
      {content}
    </Accordion>
  );
}
