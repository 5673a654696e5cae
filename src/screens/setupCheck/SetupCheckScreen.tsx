import { partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Accordion } from '../../components/Accordion';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FindingList } from '../../components/FindingList';
import { OverrideBanner } from '../../components/hold/OverrideBanner';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ModelScreen } from '../../components/ModelScreen';
import { Section } from '../../components/Section';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Toolbar } from '../../components/Toolbar';
import { isStop } from '../../domain/setupCheck/checkSetup';
import { describeError } from '../../i18n/describeError';
import type { ScreenProps } from '../../navigation/routes';
import { useBackupState } from '../../state/backup/backupStore';
import {
  getSetupCheckStore,
  refreshSetupCheck,
  useSetupReport,
} from '../../state/controller/setupCheck';
import { useOpenModel, useWriteLock } from '../../state/useWorkspace';
import { sizes } from '../../theme/tokens';
import { PassedRules, UncheckedRules } from './RuleLists';
import { useSetupVerdict, VERDICT_SYMBOLS, type SetupVerdict } from './setupVerdict';

export function SetupCheckScreen({ navigation }: ScreenProps<'SetupCheck'>) {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const writeLock = useWriteLock();
  const report = useSetupReport();
  const { isReading, readError } = useStore(getSetupCheckStore(openModel));
  const isBackupReading = useBackupState((state) => state.activity !== null);
  const isBusy = isReading || isBackupReading;
  const verdict = useSetupVerdict(report);
  const [stops, warnings] = partition(report.findings, isStop);
  const { uncheckedRules, passedRuleIds } = report;
  const isUncalibrated = stops.some(({ ruleId }) => ruleId === 'swashCalibration');

  const toolbar = writeLock !== 'review' && (
    <Toolbar>
      <Button
        isFlexible
        variant="secondary"
        icon="refresh"
        label={t(isBusy ? 'setupCheck.reading' : 'setupCheck.checkAgain')}
        isBusy={isBusy}
        isDisabled={writeLock !== null}
        onPress={() => void refreshSetupCheck(openModel)}
      />
    </Toolbar>
  );

  return (
    <ModelScreen title={t('setupCheck.title')} toolbar={toolbar}>
      <OverrideBanner />
      {readError !== null && <Banner tone="warning" message={describeError(readError)} />}
      <VerdictCard verdict={verdict} />
      {isUncalibrated && writeLock !== 'review' && (
        <ListRow
          icon="auto-fix"
          title={t('setupCheck.wizard.title')}
          subtitle={t('setupCheck.wizard.subtitle')}
          onPress={() => navigation.navigate('Wizard')}
        />
      )}
      {stops.length > 0 && (
        <Section title={t('setupCheck.levels.stop')}>
          <FindingList findings={stops} />
        </Section>
      )}
      {warnings.length > 0 && (
        <Section title={t('setupCheck.levels.warn')}>
          <FindingList findings={warnings} />
        </Section>
      )}
      {uncheckedRules.length > 0 && verdict !== 'reading' && (
        <Section title={t('setupCheck.unchecked')}>
          <UncheckedRules rules={uncheckedRules} />
        </Section>
      )}
      {!report.isBankSwitchKnown && verdict !== 'reading' && (
        <Banner message={t('setupCheck.assumedBanks')} />
      )}
      {passedRuleIds.length > 0 && (
        <Accordion variant="card" title={t('setupCheck.passed')} value={`${passedRuleIds.length}`}>
          <PassedRules ruleIds={passedRuleIds} />
        </Accordion>
      )}
    </ModelScreen>
  );
}

function VerdictCard({ verdict }: { readonly verdict: SetupVerdict }) {
  const { t } = useTranslation();
  const { icon, color } = VERDICT_SYMBOLS[verdict];
  return (
    <Card>
      <Row accessible gap="md">
        <Icon name={icon} color={color} size={sizes.iconLarge} />
        <Stack gap="xs" isFlexible>
          <Text variant="section">{t(`setupCheck.verdicts.${verdict}.title`)}</Text>
          <Text color="textSecondary">{t(`setupCheck.verdicts.${verdict}.message`)}</Text>
        </Stack>
      </Row>
    </Card>
  );
}
