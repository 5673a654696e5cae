import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ModelChangeRows } from '../../components/flights/ModelChangeRows';
import { Section } from '../../components/Section';
import { MissingValues, PageNotices } from '../../components/settings/PageNotices';
import { ErrorState } from '../../components/StateViews';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toast';
import { getSettingDef } from '../../domain/settings/catalog';
import type { ProposedChange } from '../../domain/tuning/proposeChange';
import { describeError } from '../../i18n/describeError';
import { formatSettingValue } from '../../i18n/settingValueText';
import { reloadTrials, useTuningState } from '../../state/tuningTrials';
import { useOpenModel } from '../../state/useWorkspace';
import type { ProposalState } from './useProposal';

export function ProposalSection({ state }: { readonly state: ProposalState }) {
  const { t } = useTranslation();
  return (
    <Section title={t('tuning.suggestedChange')}>
      <ProposalContent {...state} />
    </Section>
  );
}

function ProposalContent({ isComplete, proposal, refresh }: ProposalState) {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const { loadError } = useTuningState();

  if (loadError) {
    const retryLoad = () => void reloadTrials(openModel).catch(showErrorToast);
    return <ErrorState message={describeError(loadError)} onRetry={retryLoad} />;
  }
  if (!isComplete) return <Text color="textSecondary">{t('tuning.unanswered')}</Text>;
  if (!proposal) return <MissingValues refresh={refresh} />;
  if (proposal.kind === 'advice') {
    return (
      <Banner title={t('tuning.advice.title')} message={t(`tuning.advice.${proposal.adviceId}`)} />
    );
  }

  const [mainChange] = proposal.changes;
  return (
    <>
      <PageNotices refresh={refresh} />
      <Card>
        <Text>{t(`tuning.reasons.${proposal.reasonId}`)}</Text>
        <ModelChangeRows changes={proposal.changes} />
        {mainChange && <BoundNote change={mainChange} />}
      </Card>
    </>
  );
}

function BoundNote({ change }: { readonly change: ProposedChange }) {
  const { t } = useTranslation();
  const def = getSettingDef(useOpenModel().model.apiVersion, change.key);
  return (
    <Text variant="caption" color="textSecondary">
      {t('tuning.bound', {
        bound: formatSettingValue(def, change.boundValue),
        start: formatSettingValue(def, change.startValue),
      })}
    </Text>
  );
}
