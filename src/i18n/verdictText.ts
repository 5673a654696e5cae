import type { NamedPeak } from '../domain/blackbox/vibration/peakNames';
import type { Verdict } from '../domain/blackbox/vibration/verdict';
import { formatQuantity } from './formatQuantity';
import { i18n } from './i18n';

/** Returns "Tail rotor", "Main ×2" or "Motor (alias)". */
export function getPeakName({ source, lines: [line] }: NamedPeak): string {
  if (!line || source === 'frame' || source === 'unknown') {
    return i18n.t(`vibration.peaks.sources.${source}`);
  }
  const name =
    line.harmonic === 1
      ? i18n.t(`vibration.peaks.sources.${source}`)
      : i18n.t(`vibration.peaks.harmonics.${source}`, { harmonic: line.harmonic });
  return line.isAlias ? i18n.t('vibration.peaks.alias', { name }) : name;
}

function getPeakWords(peak: NamedPeak) {
  const frequency = Math.round(peak.frequencyHz);
  return {
    subject: i18n.t(`vibration.peaks.subjects.${peak.source}`, { frequency }),
    axis: i18n.t(`flights.axes.${peak.axis}`).toLowerCase(),
    raw: formatQuantity(peak.amplitudeDps),
    order: formatQuantity(peak.order ?? 0, 2),
  };
}

function listFindingSentences(verdict: Verdict): string[] {
  switch (verdict.kind) {
    case 'insufficientData':
      return [i18n.t(`vibration.insufficientData.${verdict.reason}`)];
    case 'settingsChanged':
    case 'noChange':
      return [i18n.t(`vibration.${verdict.kind}`)];
    case 'lowerLowPass':
      return [i18n.t('vibration.lowerLowPass', { noise: formatQuantity(verdict.noiseDps, 1) })];
    case 'mechanical':
      return [
        i18n.t('vibration.mechanical.finding', getPeakWords(verdict.peak)),
        i18n.t(`vibration.mechanical.${verdict.peak.source}`),
      ];
    case 'checkGearRatios':
      return [
        i18n.t(`vibration.checkGearRatios.${verdict.evidence}`, getPeakWords(verdict.peak)),
        i18n.t('vibration.checkGearRatios.advice', getPeakWords(verdict.peak)),
      ];
    default:
      return [i18n.t(`vibration.${verdict.kind}`, getPeakWords(verdict.peak))];
  }
}

export function describeVerdict(verdict: Verdict): string {
  const sentences = listFindingSentences(verdict);
  if ('withheldReason' in verdict && verdict.withheldReason) {
    sentences.push(i18n.t(`vibration.withheld.${verdict.withheldReason}`));
  }
  return sentences.join(' ');
}

export function getVerdictTitle(verdict: Verdict): string {
  if (!('changes' in verdict)) return i18n.t(`vibration.titles.${verdict.kind}`);
  return i18n.t(`vibration.titles.${verdict.withheldReason ? 'withheld' : 'suggestion'}`);
}
