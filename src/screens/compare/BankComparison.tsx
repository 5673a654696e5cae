import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { screenContentStyle } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { isPartialBackup, type Backup } from '../../domain/backup/backup';
import { compareWithBackup } from '../../domain/backup/compareBackup';
import { getRateProfile } from '../../domain/rates/rateProfile';
import { listAddresses } from '../../domain/settings/catalog';
import { describeError } from '../../i18n/describeError';
import { useValuesRefresh } from '../../state/controller/useValuesRefresh';
import { useSavedValues } from '../../state/edits/edits';
import { useOpenModel } from '../../state/useWorkspace';
import { DifferenceCard } from './DifferenceCard';
import { RateComparison } from './RateComparison';

interface BankComparisonProps {
  readonly backup: Backup;
  readonly bank: number;
}

/** The rates of one bank, and the other differences in that bank and the global settings. */
export function BankComparison({ backup, bank }: BankComparisonProps) {
  const { t } = useTranslation();
  const { model, store } = useOpenModel();
  const { apiVersion, bankCounts } = model;
  const values = useSavedValues();
  const bankAddresses = useMemo(
    () => listAddresses(apiVersion, bankCounts).filter((address) => address.bank === bank),
    [apiVersion, bankCounts, bank],
  );
  const refresh = useValuesRefresh(bankAddresses);
  const { otherValues, groups } = useMemo(
    () => compareWithBackup(values, apiVersion, backup),
    [values, apiVersion, backup],
  );

  const ownName = useStore(store, (state) => state.name);
  const hasOwnName = ['', ownName].includes(backup.modelName);
  const otherName = hasOwnName ? t('compare.thisBackup') : backup.modelName;
  const ownProfile = getRateProfile(values, bank);
  const changeContext = { apiVersion, oldValues: values, newValues: otherValues };

  return (
    <FlatList
      data={groups.filter((group) => group.bank === null || group.bank === bank)}
      contentContainerStyle={screenContentStyle}
      ListHeaderComponent={
        <Stack gap="md">
          {refresh.status === 'failed' && (
            <Banner
              tone="warning"
              message={describeError(refresh.error)}
              action={{ label: t('common.retry'), onPress: refresh.retry }}
            />
          )}
          {!ownProfile && refresh.status === 'reading' && (
            <Banner isBusy message={t('restore.reading')} />
          )}
          {!ownProfile && refresh.status === 'cached' && <Banner message={t('compare.notRead')} />}
          {isPartialBackup(backup) && <Banner tone="warning" message={t('compare.partial')} />}
          <RateComparison
            ownName={ownName}
            otherName={otherName}
            ownProfile={ownProfile}
            otherProfile={getRateProfile(backup.values, bank)}
          />
          <Section title={t('compare.differences')} />
        </Stack>
      }
      ListEmptyComponent={<Text color="textSecondary">{t('compare.noDifferences')}</Text>}
      renderItem={({ item: group, index }) => (
        <DifferenceCard
          group={group}
          columns={[{ name: ownName }, { name: otherName }]}
          context={changeContext}
          isInitiallyExpanded={index === 0}
        />
      )}
    />
  );
}
