import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { FlightGate } from '../../components/flights/FlightGate';
import type { StoredLog } from '../../domain/blackbox/storedLog';
import type { ScreenProps } from '../../navigation/routes';
import { findTuneRefusal, getLogRelease } from '../../operations/logs/flightTune';
import { useOpenModel } from '../../state/useWorkspace';
import { RestorableTune } from './RestorableTune';
import { TuneFrame } from './TuneFrame';

export function FlightTuneScreen({ route }: ScreenProps<'FlightTune'>) {
  const { t } = useTranslation();
  const { model } = useOpenModel();

  function renderTune(log: StoredLog) {
    const refusal = findTuneRefusal(log.header, model);
    if (!refusal) return <RestorableTune log={log} />;
    return (
      <TuneFrame log={log}>
        <Banner
          tone="warning"
          title={t('flightTune.refusalTitle')}
          message={t(`flightTune.refusals.${refusal}`, {
            logRelease: getLogRelease(log.header) ?? '',
            modelRelease: model.firmwareVersion,
          })}
        />
      </TuneFrame>
    );
  }

  return (
    <FlightGate title={t('flightTune.title')} logId={route.params.logId}>
      {renderTune}
    </FlightGate>
  );
}
