import { partition, union } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Accordion } from '../../components/Accordion';
import { RadioSignalNotice } from '../../components/live/LiveNotice';
import { useSettingsPage } from '../../components/settings/settingsPageContext';
import { Text } from '../../components/Text';
import { adjustmentTable, listUsedSlots } from '../../domain/radio/adjustments';
import { listBankSlots } from '../../domain/radio/bankSwitch';
import { useSavedValues } from '../../state/edits/edits';
import { useEditedValues } from '../../state/edits/useEditedValues';
import { useOpenModel } from '../../state/useWorkspace';
import { AddAdjustmentButton } from './AddAdjustmentButton';
import { AdjustmentCard } from './AdjustmentCard';
import { BankSwitchCard } from './BankSwitchCard';
import { getBankSwitchKind } from './getBankSwitchKind';

export function AdjustmentsEditor() {
  const { t } = useTranslation();
  const { targetKey } = useSettingsPage();
  const savedValues = useSavedValues();
  const slots = union(useEditedValues(listUsedSlots), listUsedSlots(savedValues));
  const allBankSlots = union(useEditedValues(listBankSlots), listBankSlots(savedValues));
  const [bankSlots, tuningSlots] = partition(
    slots.sort((first, second) => first - second),
    (slot) => allBankSlots.includes(slot),
  );
  const bankKeys = bankSlots.flatMap(adjustmentTable.listKeys);
  const isBankSwitchCustom = useEditedValues(getBankSwitchKind) === 'custom';
  /** Null until the pilot opens or closes the bank rows. */
  const [areBankRowsExpanded, setAreBankRowsExpanded] = useState<boolean | null>(null);
  const isConnected = useOpenModel().session !== null;
  const renderCard = (slot: number) => <AdjustmentCard key={slot} slot={slot} />;

  return (
    <>
      <RadioSignalNotice />
      <BankSwitchCard settingKeys={bankKeys} />
      {bankSlots.length > 0 && (
        <Accordion
          title={t('adjustments.bankRows')}
          isExpanded={
            areBankRowsExpanded ?? (isBankSwitchCustom || bankKeys.some((key) => key === targetKey))
          }
          onChange={setAreBankRowsExpanded}
        >
          {bankSlots.map(renderCard)}
        </Accordion>
      )}
      {tuningSlots.map(renderCard)}
      {isConnected && tuningSlots.length === 0 && (
        <Text color="textSecondary">{t('adjustments.empty')}</Text>
      )}
      {/* A free slot must be read from the controller first. */}
      {isConnected ? (
        <AddAdjustmentButton />
      ) : (
        <Text color="textSecondary">{t('adjustments.needsConnection')}</Text>
      )}
    </>
  );
}
