import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CheckboxRow } from '../../components/CheckboxRow';
import { ModelChangeRows } from '../../components/flights/ModelChangeRows';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { Verdict } from '../../domain/blackbox/vibration/verdict';
import { replacesCustomNotches } from '../../domain/filters/presetChanges';
import { describeVerdict, getVerdictTitle } from '../../i18n/verdictText';
import { BoundedChangeRow } from './BoundedChangeRow';
import type { Finding } from './useDiagnosis';
import type { SuggestionActions } from './useSuggestionActions';

interface VerdictSectionProps {
  readonly finding: Finding;
  /** Null unless the verdict suggests a change. */
  readonly actions: SuggestionActions | null;
}

export function VerdictSection({ finding, actions }: VerdictSectionProps) {
  const { t } = useTranslation();
  const { verdict, shouldCheckTracking } = finding;
  const namesTracking = verdict.kind === 'mechanical' && verdict.peak.source === 'main';
  return (
    <>
      {actions ? <Suggestion actions={actions} /> : <Advice verdict={verdict} />}
      {shouldCheckTracking && !namesTracking && (
        <Banner tone="warning" message={t('vibration.trackingNote')} />
      )}
    </>
  );
}

function Suggestion({ actions }: { readonly actions: SuggestionActions }) {
  const { t } = useTranslation();
  const { verdict, state } = actions.suggestion;
  const isApplied = state === 'applied';
  return (
    <Section
      title={isApplied ? t('vibration.titles.applied') : getVerdictTitle(verdict)}
      trailing={isApplied && <Icon name="check-circle" color="success" />}
    >
      <Card>
        <Text>
          {isApplied ? t('vibration.suggestion.appliedMessage') : describeVerdict(verdict)}
        </Text>
        {verdict.changes.map((change) => (
          <BoundedChangeRow key={change.key} change={change} />
        ))}
        {!isApplied && replacesCustomNotches(verdict.changes) && (
          <Text variant="bodyStrong">{t('vibration.suggestion.replacesCustomNotches')}</Text>
        )}
        {state === 'undone' && (
          <Text variant="caption" color="textSecondary" align="center">
            {t('vibration.suggestion.undoneNote')}
          </Text>
        )}
      </Card>
      {actions.needsInspection && !isApplied && (
        <CheckboxRow
          title={t('vibration.suggestion.inspected')}
          isChecked={actions.isInspected}
          onChange={actions.setIsInspected}
        />
      )}
    </Section>
  );
}

function getRelatedPage(verdict: Verdict) {
  if (verdict.kind === 'checkGearRatios') return 'motor';
  if (verdict.kind === 'insufficientData') {
    return verdict.reason === 'steadyFlight' ? null : 'blackbox';
  }
  return 'changes' in verdict ? 'filters' : null;
}

function Advice({ verdict }: { readonly verdict: Verdict }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pageId = getRelatedPage(verdict);

  return (
    <Section title={getVerdictTitle(verdict)} trailing={<VerdictIcon kind={verdict.kind} />}>
      <Card>
        <Text>{describeVerdict(verdict)}</Text>
        {verdict.kind === 'settingsChanged' && <ModelChangeRows changes={verdict.differences} />}
        {pageId && (
          <Button
            variant="secondary"
            label={t(`vibration.links.${pageId}`)}
            onPress={() => navigation.navigate('SettingsPage', { pageId })}
          />
        )}
      </Card>
    </Section>
  );
}

function VerdictIcon({ kind }: Pick<Verdict, 'kind'>) {
  if (kind === 'noChange') return <Icon name="check-circle" color="success" />;
  if (kind === 'mechanical') return <Icon name="wrench" color="danger" />;
  return kind === 'checkGearRatios' && <Icon name="alert-outline" color="warning" />;
}
