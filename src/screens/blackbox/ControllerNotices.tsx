import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { FastTelemetryOffer } from '../../components/flights/FastTelemetryOffer';
import { estimateDownloadMs } from '../../domain/blackbox/download/downloadTime';
import { formatEstimate } from '../../i18n/flightText';
import { useStorageProblem } from './useStorageProblem';

const TYPICAL_SEARCH_BYTES = 15_000;
/** Eleven seconds of a 1 kHz log. */
const TYPICAL_VERDICT_BYTES = 450_000;

/** Says why flights cannot be downloaded, or only slowly. */
export function ControllerNotices() {
  const { t } = useTranslation();
  const problem = useStorageProblem();
  const canDownload = problem === null || problem === 'full';
  const consequence = t('blackBox.search.slowLink', {
    searchDuration: formatEstimate(estimateDownloadMs(TYPICAL_SEARCH_BYTES, 'crsfStandard')),
    verdictDuration: formatEstimate(estimateDownloadMs(TYPICAL_VERDICT_BYTES, 'crsfStandard')),
  });

  return (
    <>
      {problem && (
        <Banner
          tone={problem === 'full' || problem === 'noDevice' ? 'warning' : 'info'}
          title={t(`blackBox.storage.${problem}.title`)}
          message={t(`blackBox.storage.${problem}.message`)}
        />
      )}
      {canDownload && <FastTelemetryOffer consequence={consequence} />}
    </>
  );
}
