import { range } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { AuxRangeBar } from '../../components/live/AuxRangeBar';
import { SwitchSheet } from '../../components/live/SwitchSheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SettingHeading } from '../../components/settings/SettingHeading';
import { usePageEdits } from '../../components/settings/usePageEdits';
import { useSettingsEditor } from '../../components/settings/useSettingsEditor';
import { Text } from '../../components/Text';
import { MAPPED_CELLS } from '../../domain/radio/adjustments';
import { findBankSwitchRow, listBankBands } from '../../domain/radio/bankSwitch';
import type { SettingKey } from '../../domain/settings/settingValues';
import { getAuxChannelName } from '../../i18n/radioText';
import { prepareBankSwitch } from '../../state/edits/adjustmentEdits';
import { useEditedValues } from '../../state/edits/useEditedValues';
import { useOpenModel } from '../../state/useWorkspace';
import { getBankSwitchKind } from './getBankSwitchKind';
import { useSlotEdit } from './useSlotEdit';

const MIN_BANK_COUNT = 2;
const USUAL_BANK_COUNT = 3;

export function BankSwitchCard({ settingKeys }: { readonly settingKeys: readonly SettingKey[] }) {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const { isLocked } = useSettingsEditor();
  const { isReading, canRead, applySlotEdit } = useSlotEdit();
  const row = useEditedValues(findBankSwitchRow);
  const kind = useEditedValues(getBankSwitchKind);
  const isModified = usePageEdits(settingKeys, (edits) => edits.length > 0);
  /** The bank count being chosen; null while the sheet is closed. */
  const [bankCount, setBankCount] = useState<number | null>(null);
  const maxBankCount = Math.min(...Object.values(openModel.model.bankCounts));
  const title = t('adjustments.bankSwitch.label');

  return (
    <Card>
      <SettingHeading
        label={title}
        term={t('adjustments.bankSwitch.term')}
        help={t('adjustments.bankSwitch.help')}
        isModified={isModified}
      />
      <Text color="textSecondary">
        {t(`adjustments.bankSwitch.summaries.${kind}`, {
          channel: row ? getAuxChannelName(row.adjust_channel) : '',
          lastBank: row?.max ?? '',
        })}
      </Text>
      {row && (
        <AuxRangeBar label={title} auxChannel={row.adjust_channel} bands={listBankBands(row)} />
      )}
      {openModel.session && (
        <Button
          variant="secondary"
          icon="gesture-tap"
          label={t(`adjustments.bankSwitch.${kind === 'none' ? 'setUp' : 'change'}`)}
          isBusy={isReading}
          isDisabled={isLocked || !canRead}
          onPress={() => setBankCount(Math.min(row?.max ?? USUAL_BANK_COUNT, maxBankCount))}
        />
      )}
      {bankCount !== null && (
        <SwitchSheet
          title={title}
          prompt={t('adjustments.bankSwitch.prompt')}
          initialValue={row ? { auxChannel: row.adjust_channel, position: 'low' } : undefined}
          bands={listBankBands({ ...MAPPED_CELLS, max: bankCount })}
          onConfirm={({ auxChannel }) =>
            void applySlotEdit(prepareBankSwitch(openModel, { auxChannel, bankCount }))
          }
          onClose={() => setBankCount(null)}
        >
          <Text variant="label">{t('adjustments.bankSwitch.bankCount')}</Text>
          <SegmentedControl
            label={t('adjustments.bankSwitch.bankCount')}
            options={range(MIN_BANK_COUNT, maxBankCount + 1).map((count) => ({
              value: count,
              label: String(count),
              accessibilityLabel: t('adjustments.bankSwitch.banks', { count }),
            }))}
            value={bankCount}
            onChange={setBankCount}
          />
          <Text variant="caption" color="textSecondary">
            {t('adjustments.bankSwitch.caution')}
          </Text>
        </SwitchSheet>
      )}
    </Card>
  );
}
