import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { AuxRangeBar } from '../../components/live/AuxRangeBar';
import type { RangeBand } from '../../components/live/RangeBar';
import { SwitchSheet } from '../../components/live/SwitchSheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TableRowCard } from '../../components/settings/TableRowCard';
import { useSetting } from '../../components/settings/useSetting';
import { useSettingsEditor } from '../../components/settings/useSettingsEditor';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import {
  adjustmentTable,
  computeMappedValue,
  findAdjustmentProblem,
  getEnableRange,
  KNOB_CELLS,
  STEPPED_CELLS,
  UNUSED_FUNCTION_ID,
  type AdjustmentRow,
} from '../../domain/radio/adjustments';
import { isBankFunction } from '../../domain/radio/bankSwitch';
import { isPulseInRange } from '../../domain/radio/channelRange';
import { ALWAYS_ENABLED_CHANNEL } from '../../domain/settings/identifiers/adjustmentFunctions';
import type { SettingDef } from '../../domain/settings/settingDef';
import { getAuxChannelName } from '../../i18n/radioText';
import { formatSettingNumber, formatSettingValue } from '../../i18n/settingValueText';
import { useSavedValues } from '../../state/edits/edits';
import { useEditedValues } from '../../state/edits/useEditedValues';
import { useAuxPulse } from '../../state/controller/useLiveData';

type Column = keyof AdjustmentRow;

/** The columns that differ between a mapped and a stepped adjustment. */
const KIND_COLUMNS = ['step', 'range1_start', 'range1_end', 'range2_start', 'range2_end'] as const;

function listDetailColumns(row: AdjustmentRow): Column[] {
  const stepColumns: Column[] = row.step === 0 ? [] : ['range2_start', 'range2_end', 'step'];
  const enableColumns: Column[] =
    row.enable_channel === ALWAYS_ENABLED_CHANNEL ? [] : ['enable_start', 'enable_end'];
  return [
    ...(['min', 'max', 'adjust_channel', 'range1_start', 'range1_end'] as const),
    ...stepColumns,
    'enable_channel',
    ...enableColumns,
  ];
}

function listBands(row: AdjustmentRow, valueDef: SettingDef): RangeBand[] {
  const formatNumber = (value: number) => formatSettingNumber(valueDef, value);
  const firstRange = { start: row.range1_start, end: row.range1_end };
  if (row.step === 0) {
    return [{ ...firstRange, label: `${formatNumber(row.min)} → ${formatNumber(row.max)}` }];
  }
  return [
    { ...firstRange, label: formatNumber(-row.step) },
    { start: row.range2_start, end: row.range2_end, label: `+${formatNumber(row.step)}` },
  ];
}

export function AdjustmentCard({ slot }: { readonly slot: number }) {
  const { t } = useTranslation();
  const { editValues, isLocked } = useSettingsEditor();
  const row = useEditedValues((values) => adjustmentTable.getRow(values, slot));
  const savedRow = adjustmentTable.getRow(useSavedValues(), slot);
  const functionSetting = useSetting(adjustmentTable.getKey(slot, 'function'));
  const valueDef = useSetting(adjustmentTable.getKey(slot, 'max'))?.def;
  const [isSelectingSwitch, setIsSelectingSwitch] = useState(false);
  if (!functionSetting) return null;
  if (!row || !valueDef) {
    return <ListRow title={functionSetting.valueText} subtitle={t('adjustments.unread')} />;
  }

  const { def, savedValue } = functionSetting;
  const isRemoved = row.function === UNUSED_FUNCTION_ID;
  const savedState = isRemoved ? 'removed' : 'saved';
  const name = formatSettingValue(def, isRemoved ? savedValue : row.function);
  const problem = findAdjustmentProblem(row);
  const bands = listBands(row, valueDef);
  const editCells = (cells: Partial<AdjustmentRow>) =>
    editValues(adjustmentTable.createValues(slot, cells));

  const selectKind = (isStepped: boolean) => {
    if (isStepped === (row.step !== 0)) return;
    // Returning to the saved kind restores the saved ranges, which the pilot may have fine-tuned.
    const isSavedKind = savedRow?.function === row.function && isStepped === (savedRow.step !== 0);
    if (isSavedKind) editCells(pick(savedRow, KIND_COLUMNS));
    else editCells(isStepped ? STEPPED_CELLS : KNOB_CELLS);
  };

  return (
    <TableRowCard
      title={name}
      subtitle={t('adjustments.summary', {
        channel: getAuxChannelName(row.adjust_channel),
        min: formatSettingNumber(valueDef, row.min),
        max: formatSettingValue(valueDef, row.max),
      })}
      warning={problem && t(`adjustments.problems.${problem}`)}
      settingKeys={adjustmentTable.listKeys(slot)}
      detailKeys={listDetailColumns(row).map((column) => adjustmentTable.getKey(slot, column))}
      state={savedValue === UNUSED_FUNCTION_ID ? 'added' : savedState}
      removalValues={adjustmentTable.createValues(slot, { function: UNUSED_FUNCTION_ID })}
      onSelectSwitch={() => setIsSelectingSwitch(true)}
    >
      <LiveValue row={row} valueDef={valueDef} />
      <AuxRangeBar label={name} auxChannel={row.adjust_channel} bands={bands} />
      {row.enable_channel !== ALWAYS_ENABLED_CHANNEL && (
        <AuxRangeBar
          label={t('adjustments.enabledBy', { channel: getAuxChannelName(row.enable_channel) })}
          isLabelShown
          auxChannel={row.enable_channel}
          bands={[{ ...getEnableRange(row), color: 'success' }]}
        />
      )}
      <SegmentedControl
        isOnCard
        label={t('adjustments.kind', { name })}
        options={[
          { value: 'mapped', label: t('adjustments.mapped') },
          { value: 'stepped', label: t('adjustments.stepped') },
        ]}
        value={row.step === 0 ? 'mapped' : 'stepped'}
        isDisabled={isLocked}
        onChange={(kind) => selectKind(kind === 'stepped')}
      />
      {row.step === 0 && !isBankFunction(row.function) && (
        <Text variant="caption" color="textSecondary">
          {t('adjustments.overridesSaved')}
        </Text>
      )}
      {isSelectingSwitch && (
        <SwitchSheet
          title={name}
          prompt={t('adjustments.prompt')}
          initialValue={{ auxChannel: row.adjust_channel, position: 'high' }}
          bands={bands}
          onConfirm={({ auxChannel }) => editCells({ adjust_channel: auxChannel })}
          onClose={() => setIsSelectingSwitch(false)}
        />
      )}
    </TableRowCard>
  );
}

interface LiveValueProps {
  readonly row: AdjustmentRow;
  readonly valueDef: SettingDef;
}

/** The value that the knob's present position selects. */
function LiveValue({ row, valueDef }: LiveValueProps) {
  const pulseUs = useAuxPulse(row.adjust_channel);
  const enablePulseUs = useAuxPulse(row.enable_channel);
  const isEnabled =
    row.enable_channel === ALWAYS_ENABLED_CHANNEL ||
    (enablePulseUs !== null && isPulseInRange(enablePulseUs, getEnableRange(row)));
  const value = pulseUs !== null && isEnabled ? computeMappedValue(row, pulseUs) : null;
  if (value === null) return null;
  return (
    <Row>
      <Chip isOnCard icon="access-point" label={formatSettingValue(valueDef, value)} />
    </Row>
  );
}
