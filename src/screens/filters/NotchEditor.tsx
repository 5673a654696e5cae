import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { AxisSelector } from '../../components/flights/AxisSelector';
import type { GroupEditorProps } from '../../components/settings/SettingGroups';
import { useSettingsPage } from '../../components/settings/settingsPageContext';
import { usePageEdits } from '../../components/settings/usePageEdits';
import { useSettingsEditor } from '../../components/settings/useSettingsEditor';
import { Text } from '../../components/Text';
import {
  CUSTOM_PRESET,
  getNotchKeys,
  getNotchValues,
  listNotches,
  NOTCH_AXES,
  NOTCH_INDEXES,
  PRESET_KEY,
  type NotchAxis,
  type RpmNotch,
} from '../../domain/filters/rpmNotches';
import type { SettingKey } from '../../domain/settings/settingValues';
import { useEditedValues } from '../../state/edits/useEditedValues';
import { useOpenModel } from '../../state/useWorkspace';
import { CustomNotchRow, PresetNotchRow } from './NotchRows';

/** A narrow notch on the main rotor's first harmonic. */
const NEW_NOTCH: RpmNotch = { source: 11, q: 80, centre: 0 };

function findNotchIndex(axis: NotchAxis, key: SettingKey | undefined): number | undefined {
  return NOTCH_INDEXES.find((index) =>
    Object.values(getNotchKeys(axis, index)).includes(key ?? ''),
  );
}

export function NotchEditor({ group }: GroupEditorProps) {
  const { t } = useTranslation();
  const { targetKey } = useSettingsPage();
  const { editValues, isLocked } = useSettingsEditor();
  const { apiVersion } = useOpenModel().model;
  const [axis, setAxis] = useState(
    () =>
      NOTCH_AXES.find((candidate) => findNotchIndex(candidate, targetKey) !== undefined) ?? 'roll',
  );
  const isCustom = useEditedValues((values) => values[PRESET_KEY] === CUSTOM_PRESET);
  const notches = useEditedValues((values) => listNotches(values, axis, apiVersion));
  const customiseAction = {
    label: t('filters.notches.customise'),
    onPress: () => editValues({ [PRESET_KEY]: CUSTOM_PRESET }),
  };

  return (
    <>
      {!isCustom && (
        <Banner
          message={t('filters.notches.fromPreset')}
          action={isLocked ? undefined : customiseAction}
        />
      )}
      <AxisSelector axis={axis} onChange={setAxis} />
      {isCustom ? (
        <CustomNotches key={axis} axis={axis} notches={notches} group={group} />
      ) : (
        notches.map((notch, index) => (
          <PresetNotchRow key={index} axis={axis} index={index} notch={notch} />
        ))
      )}
    </>
  );
}

interface CustomNotchesProps extends GroupEditorProps {
  readonly axis: NotchAxis;
  readonly notches: readonly RpmNotch[];
}

/** Lists the notches that are used, edited or asked for by Search. */
function CustomNotches({ axis, notches, group }: CustomNotchesProps) {
  const { t } = useTranslation();
  const { targetKey } = useSettingsPage();
  const { editValues, isLocked, isReadOnly } = useSettingsEditor();
  const [expandedIndex, setExpandedIndex] = useState(() => findNotchIndex(axis, targetKey));
  const editedIndexes = usePageEdits(
    group.rows.map(({ key }) => key),
    (edits) => edits.map(({ key }) => findNotchIndex(axis, key)),
  );
  const freeIndex = notches.findIndex(({ source }) => source === 0);
  const shownNotches = notches
    .map((notch, index) => ({ notch, index, isModified: editedIndexes.includes(index) }))
    .filter(
      ({ notch, index, isModified }) => notch.source !== 0 || isModified || index === expandedIndex,
    );

  function addNotch() {
    editValues(getNotchValues(axis, freeIndex, NEW_NOTCH));
    setExpandedIndex(freeIndex);
  }

  return (
    <>
      {shownNotches.length === 0 && <Text color="textSecondary">{t('filters.notches.empty')}</Text>}
      {shownNotches.map((row) => (
        <CustomNotchRow
          key={row.index}
          {...row}
          axis={axis}
          isExpanded={row.index === expandedIndex}
          onExpandedChange={(isExpanded) => setExpandedIndex(isExpanded ? row.index : undefined)}
        />
      ))}
      {!isReadOnly && freeIndex >= 0 && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('filters.notches.add')}
          isDisabled={isLocked}
          onPress={addNotch}
        />
      )}
    </>
  );
}
