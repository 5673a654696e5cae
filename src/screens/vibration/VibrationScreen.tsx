import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { DownloadCard } from '../../components/flights/DownloadCard';
import { FlightGate } from '../../components/flights/FlightGate';
import { FlightHeading } from '../../components/flights/FlightHeading';
import { FlightLinks } from '../../components/flights/FlightLinks';
import { OtherModelWarning } from '../../components/flights/OtherModelWarning';
import { ModelScreen } from '../../components/ModelScreen';
import { Section } from '../../components/Section';
import { ErrorState, LoadingState } from '../../components/StateViews';
import { hasDownloadedBytes, type StoredLog } from '../../domain/blackbox/storedLog';
import { describeError } from '../../i18n/describeError';
import { formatQuantity } from '../../i18n/formatQuantity';
import type { ScreenProps } from '../../navigation/routes';
import { SpectrumPanel } from './SpectrumPanel';
import { SuggestionToolbar } from './SuggestionToolbar';
import { useDiagnosis } from './useDiagnosis';
import { useSuggestionActions } from './useSuggestionActions';
import { VerdictSection } from './VerdictSection';

export function VibrationScreen({ route }: ScreenProps<'Vibration'>) {
  const { t } = useTranslation();
  return (
    <FlightGate title={t('vibration.title')} logId={route.params.logId}>
      {(log) => <FlightVibration log={log} />}
    </FlightGate>
  );
}

function FlightVibration({ log }: { readonly log: StoredLog }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { analysis, peaks, finding, refresh } = useDiagnosis(log);
  const actions = useSuggestionActions(finding?.suggestion ?? null);
  const spectra = analysis.data?.spectra ?? [];
  const headSpeedRpm = spectra.length === 1 ? spectra[0]?.headSpeedRpm : null;
  const isOpening = !analysis.data && !analysis.failure && hasDownloadedBytes(log);

  return (
    <ModelScreen
      title={t('vibration.title')}
      backLabel={t('blackBox.title')}
      toolbar={
        actions && (
          <SuggestionToolbar actions={actions} isCurrent={refresh.status === 'confirmed'} />
        )
      }
    >
      <FlightHeading
        log={log}
        detail={
          headSpeedRpm ? t('vibration.steadyAt', { rpm: formatQuantity(headSpeedRpm) }) : undefined
        }
      >
        <Chip
          label={t('traces.title')}
          trailingIcon="chevron-right"
          onPress={() => navigation.navigate('Traces', { logId: log.id })}
        />
      </FlightHeading>
      <OtherModelWarning log={log} messageKey="vibration.otherModel" />
      {isOpening && <LoadingState message={t('flights.loading')} />}
      {analysis.failure && (
        <ErrorState message={describeError(analysis.failure.error)} onRetry={analysis.retry} />
      )}
      {analysis.data && (spectra.length > 0 || !finding) && (
        <SpectrumPanel spectra={spectra} peaks={peaks} verdict={finding?.verdict} />
      )}
      {actions && refresh.status === 'failed' && (
        <Banner
          tone="warning"
          title={t('vibration.suggestion.checkFailed')}
          message={describeError(refresh.error)}
          action={{ label: t('common.retry'), onPress: refresh.retry }}
        />
      )}
      {finding && <VerdictSection finding={finding} actions={actions} />}
      <DownloadCard log={log} isAwaitingVerdict={!finding} />
      <Section title={t('flightTune.more')}>
        <FlightLinks onOpen={(routeName) => navigation.navigate(routeName, { logId: log.id })} />
      </Section>
    </ModelScreen>
  );
}
