import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { ModelScreen } from '../../components/ModelScreen';
import { screenContentStyle } from '../../components/Screen';
import { Section } from '../../components/Section';
import { BankSelector } from '../../components/settings/BankSelector';
import { Stack } from '../../components/Stack';
import { ErrorState, LoadingState } from '../../components/StateViews';
import { Text } from '../../components/Text';
import { isPartialBackup, type Backup } from '../../domain/backup/backup';
import { compareWithBackup } from '../../domain/backup/compareBackup';
import { getRateProfile } from '../../domain/rates/rateProfile';
import { listAddresses } from '../../domain/settings/catalog';
import { describeError } from '../../i18n/describeError';
import type { ScreenProps } from '../../navigation/routes';
import { useBackup } from '../../state/backup/backupQueries';
import { useSavedValues } from '../../state/edits/edits';
import { useBankSelection } from '../../state/edits/useBankSelection';
import { useValuesRefresh } from '../../state/controller/useValuesRefresh';
import { useOpenModel } from '../../state/useWorkspace';
import { DifferenceCard } from './DifferenceCard';
import { RateComparison } from './RateComparison';

export function ComparisonScreen({ route }: ScreenProps<'Comparison'>) {
  const { t } = useTranslation();
  const { bankCounts } = useOpenModel().model;
  const { data: backup, failure, retry } = useBackup(route.params.backupId);
  const { selectedBank, activeBank, selectBank } = useBankSelection('rate', { editedBank: null });

  return (
    <ModelScreen
      title={t('compare.title')}
      backLabel={t('common.back')}
      isScrollable={false}
      pinned={
        <BankSelector
          bankCount={Math.max(bankCounts.pid, bankCounts.rate)}
          selectedBank={selectedBank}
          activeBank={activeBank}
          onChange={selectBank}
        />
      }
    >
      {failure && <ErrorState message={describeError(failure.error)} onRetry={retry} />}
      {!failure && !backup && <LoadingState message={t('backups.loading')} />}
      {backup && <BankComparison backup={backup} bank={selectedBank} />}
    </ModelScreen>
  );
}

function BankComparison({ backup, bank }: { readonly backup: Backup; readonly bank: number }) {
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
  const names = { ownName, otherName: hasOwnName ? t('compare.thisBackup') : backup.modelName };
  const ownProfile = getRateProfile(values, bank);
  const changeContext = { apiVersion, oldValues: values, newValues: otherValues };

  return (
    <FlatList
      data={groups.filter((group) => group.bank === null || group.bank === bank)}
      keyExtractor={(group) => group.id}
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
            names={names}
            ownProfile={ownProfile}
            otherProfile={getRateProfile(backup.values, bank)}
          />
          <Section title={t('compare.differences')} />
        </Stack>
      }
      ListEmptyComponent={<Text color="textSecondary">{t('compare.noDifferences')}</Text>}
      renderItem={({ item: group }) => (
        <DifferenceCard group={group} names={names} context={changeContext} />
      )}
    />
  );
}
