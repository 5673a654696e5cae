import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { ApiVersion } from '../../domain/apiVersion';
import { adjustmentTable, listUsedSlots } from '../../domain/radio/adjustments';
import { isModeRowUsed, listModeRows } from '../../domain/radio/modeRanges';
import type { SettingValues } from '../../domain/settings/settingValues';
import { getAdjustmentName, getAuxChannelName, getModeName } from '../../i18n/radioText';
import { useEditedValues } from '../../state/edits/useEditedValues';
import { useOpenModel } from '../../state/useWorkspace';
import { Banner } from '../Banner';

function listFunctionNames(values: SettingValues, auxChannel: number, apiVersion: ApiVersion) {
  const modeNames = listModeRows(values)
    .filter(({ row }) => isModeRowUsed(row) && row.linked_mode_id === 0)
    .filter(({ row }) => row.aux_channel === auxChannel)
    .map(({ row }) => getModeName(row.mode_id, apiVersion));
  const adjustmentNames = listUsedSlots(values)
    .flatMap((slot) => adjustmentTable.getRow(values, slot) ?? [])
    .filter((row) => row.adjust_channel === auxChannel)
    .map((row) => getAdjustmentName(row.function, apiVersion));
  return uniq([...modeNames, ...adjustmentNames]);
}

/** Names what a channel controls already, among the switches and adjustments that have been read. */
export function ChannelUseWarning({ auxChannel }: { readonly auxChannel: number }) {
  const { t } = useTranslation();
  const { apiVersion } = useOpenModel().model;
  const names = useEditedValues((values) => listFunctionNames(values, auxChannel, apiVersion));
  if (names.length === 0) return null;
  return (
    <Banner
      tone="warning"
      message={t('radio.finder.inUse', {
        channel: getAuxChannelName(auxChannel),
        names: names.join(t('settingWords.listSeparator')),
      })}
    />
  );
}
