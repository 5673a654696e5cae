import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { AuxRangeBar } from '../../components/live/AuxRangeBar';
import { SwitchSheet } from '../../components/live/SwitchSheet';
import { TableRowCard } from '../../components/settings/TableRowCard';
import { useSettingsEditor } from '../../components/settings/useSettingsEditor';
import { isPulseInRange, listCoveredPositions } from '../../domain/radio/channelRange';
import {
  ARM_MODE_ID,
  findModeProblem,
  getModeRange,
  getSwitchCells,
  isModeRowUsed,
  modeTable,
  type ModeRow,
} from '../../domain/radio/modeRanges';
import { formatChannelRange, getAuxChannelName, getModeName } from '../../i18n/radioText';
import { useSavedValues } from '../../state/edits/edits';
import { useEditedValues } from '../../state/edits/useEditedValues';
import { useAuxPulse } from '../../state/controller/useLiveData';
import { useOpenModel } from '../../state/useWorkspace';

function listDetailColumns(row: ModeRow): (keyof ModeRow)[] {
  const isLinked = row.linked_mode_id !== 0;
  if (isLinked) return ['logic', 'linked_mode_id'];
  const columns = ['aux_channel', 'range_start', 'range_end', 'logic'] as const;
  return row.mode_id === ARM_MODE_ID ? [...columns] : [...columns, 'linked_mode_id'];
}

export function ModeCard({ index, row }: { readonly index: number; readonly row: ModeRow }) {
  const { t } = useTranslation();
  const { apiVersion } = useOpenModel().model;
  const { editValues } = useSettingsEditor();
  const savedRow = modeTable.getRow(useSavedValues(), index) ?? row;
  const problem = useEditedValues((values) => findModeProblem(values, row));
  const [isSelectingSwitch, setIsSelectingSwitch] = useState(false);

  const isRemoved = isEqual(row, modeTable.emptyRow);
  const savedState = isRemoved ? 'removed' : 'saved';
  const name = getModeName((isRemoved ? savedRow : row).mode_id, apiVersion);
  const isLinked = row.linked_mode_id !== 0;
  const range = getModeRange(row);
  const savedRange = getModeRange(savedRow);
  const positions = listCoveredPositions(range);
  const position = positions.length === 1 ? positions[0] : undefined;
  const rangeText = position ? t(`switches.positions.${position}`) : formatChannelRange(range);
  const subtitle = isLinked
    ? t('switches.follows', { name: getModeName(row.linked_mode_id, apiVersion) })
    : `${getAuxChannelName(row.aux_channel)} · ${rangeText}`;

  return (
    <TableRowCard
      title={name}
      subtitle={subtitle}
      status={!isLinked && <SwitchState row={row} />}
      warning={problem && t(`switches.problems.${problem}`)}
      settingKeys={modeTable.listKeys(index)}
      detailKeys={listDetailColumns(row).map((column) => modeTable.getKey(index, column))}
      state={isModeRowUsed(savedRow) ? savedState : 'added'}
      removalValues={modeTable.createValues(index, modeTable.emptyRow)}
      onSelectSwitch={() => setIsSelectingSwitch(true)}
    >
      {!isLinked && (
        <AuxRangeBar
          label={name}
          auxChannel={row.aux_channel}
          bands={[{ ...range, label: t('switches.on') }]}
          savedRange={isEqual(range, savedRange) ? undefined : savedRange}
        />
      )}
      {isSelectingSwitch && (
        <SwitchSheet
          title={name}
          prompt={t('switches.prompt')}
          initialValue={
            isLinked ? undefined : { auxChannel: row.aux_channel, position: position ?? 'high' }
          }
          onConfirm={(choice) => editValues(modeTable.createValues(index, getSwitchCells(choice)))}
          onClose={() => setIsSelectingSwitch(false)}
        />
      )}
    </TableRowCard>
  );
}

function SwitchState({ row }: { readonly row: ModeRow }) {
  const { t } = useTranslation();
  const pulseUs = useAuxPulse(row.aux_channel);
  if (pulseUs === null) return null;
  return isPulseInRange(pulseUs, getModeRange(row)) ? (
    <Chip isFilled color="success" label={t('switches.on')} />
  ) : (
    <Chip isOnCard color="textSecondary" label={t('switches.off')} />
  );
}
