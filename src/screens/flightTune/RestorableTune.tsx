import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { OtherModelWarning } from '../../components/flights/OtherModelWarning';
import { BankSelector } from '../../components/settings/BankSelector';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Toolbar } from '../../components/Toolbar';
import { findClosestBanks } from '../../domain/blackbox/headerSettings';
import type { StoredLog } from '../../domain/blackbox/storedLog';
import type { BankKind, BankPair } from '../../domain/settings/settingValues';
import { describeError } from '../../i18n/describeError';
import { getFlightTitle } from '../../i18n/flightText';
import { planTuneRestore } from '../../operations/logs/flightTune';
import { useSavedValue, useSavedValues } from '../../state/edits/edits';
import { useValuesRefresh } from '../../state/controller/useValuesRefresh';
import { useActiveBank, useOpenModel, useWriteLock } from '../../state/useWorkspace';
import { TuneFrame } from './TuneFrame';

const BANK_KINDS = ['pid', 'rate'] as const;

export function RestorableTune({ log }: { readonly log: StoredLog }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { apiVersion, bankCounts } = useOpenModel().model;
  const savedValues = useSavedValues();
  const writeLock = useWriteLock();
  // Guessed once, so that the target never moves while more banks are read.
  const [banks, setBanks] = useState<BankPair>(() =>
    findClosestBanks(log.header, savedValues, apiVersion, bankCounts),
  );
  const ratesTypeAddress = { key: 'rates_type', bank: banks.rate };
  const refresh = useValuesRefresh([ratesTypeAddress]);
  const ratesType = useSavedValue(ratesTypeAddress);
  const { values, includesRates } = planTuneRestore(log.header, apiVersion, banks, savedValues);
  const isBankKnown = ratesType !== undefined && ['cached', 'confirmed'].includes(refresh.status);

  function openRestore() {
    const title = t('flightTune.restoreTitle', { title: getFlightTitle(log) });
    navigation.navigate('Restore', { source: { kind: 'values', title, values } });
  }

  const toolbar = (
    <Toolbar>
      <Button
        isFlexible
        label={t(writeLock === 'review' ? 'flightTune.needsConnection' : 'flightTune.action')}
        trailingIcon={writeLock ? 'lock' : 'backup-restore'}
        isBusy={refresh.status === 'reading'}
        isDisabled={writeLock !== null || !isBankKnown}
        onPress={openRestore}
      />
    </Toolbar>
  );

  return (
    <TuneFrame log={log} toolbar={toolbar}>
      <Text color="textSecondary">{t('flightTune.description')}</Text>
      <OtherModelWarning log={log} messageKey="flightTune.otherModel" />
      {BANK_KINDS.map((kind) => (
        <TargetBank
          key={kind}
          kind={kind}
          bank={banks[kind]}
          onChange={(bank) => setBanks({ ...banks, [kind]: bank })}
        />
      ))}
      {isBankKnown && !includesRates && (
        <Banner
          title={t('flightTune.ratesLeftOut.title')}
          message={t('flightTune.ratesLeftOut.message')}
        />
      )}
      {refresh.status === 'failed' && (
        <Banner
          tone="warning"
          title={t('flightTune.readFailed')}
          message={describeError(refresh.error)}
          action={{ label: t('common.retry'), onPress: refresh.retry }}
        />
      )}
      <Text variant="caption" color="textSecondary">
        {t('flightTune.bankHint')}
      </Text>
    </TuneFrame>
  );
}

interface TargetBankProps {
  readonly kind: BankKind;
  readonly bank: number;
  readonly onChange: (bank: number) => void;
}

function TargetBank({ kind, bank, onChange }: TargetBankProps) {
  const { t } = useTranslation();
  const { bankCounts } = useOpenModel().model;
  const activeBank = useActiveBank(kind);
  const isLocked = useWriteLock() !== null;
  const label = t(`flightTune.banks.${kind}`);

  return (
    <Stack gap="xs">
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <BankSelector
        label={label}
        bankCount={bankCounts[kind]}
        selectedBank={bank}
        activeBank={activeBank}
        isDisabled={isLocked}
        onChange={onChange}
      />
    </Stack>
  );
}
