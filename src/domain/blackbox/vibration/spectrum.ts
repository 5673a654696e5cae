import { meanBy } from 'es-toolkit';

import { computeMean, getWindowSize, listWindowStarts } from '../columnWindows';
import { type Axis, type Flight, isPossiblyAirborne } from '../flight';
import { findSteadySegments, groupByHeadSpeed } from '../steadyFlight';
import type { YieldIfDue } from '../../timeSlicer';
import { WindowedFft } from '../windowedFft';
import { computeFloor, findPeaks, type Peak, type PowerSpectrum } from './peaks';

/** A verdict needs this many segments at one head speed: about 11 seconds. */
export const VERDICT_SEGMENT_COUNT = 20;
const MIN_SEGMENT_COUNT = 4;
const MIN_SECONDARY_SEGMENT_COUNT = 8;
const MAX_SPECTRUM_COUNT = 3;
/** Lower content is flight motion or control oscillation. */
const MIN_PEAK_HZ = 10;
const MIN_PEAK_ORDER = 0.75;

export interface AxisSpectrum {
  /** Null when the log lacks the signal. */
  readonly raw: PowerSpectrum | null;
  readonly filtered: PowerSpectrum | null;
  /** Found in `raw`, or without it in `filtered`. */
  readonly peaks: readonly Peak[];
}

interface SegmentGroup {
  /** Null when the log holds no head speed; the spectrum then covers the whole log. */
  readonly headSpeedRpm: number | null;
  readonly starts: readonly number[];
}

/** The average spectrum of the flight at one head speed. Bin `n` is at `n * binWidthHz`. */
export interface Spectrum {
  readonly sampleRateHz: number;
  readonly fftSize: number;
  readonly binWidthHz: number;
  readonly segmentCount: number;
  readonly headSpeedRpm: number | null;
  /** Null unless the log holds the speed of a tail motor. */
  readonly tailSpeedRpm: number | null;
  readonly axes: Readonly<Record<Axis, AxisSpectrum>>;
}

export interface SpectrumOptions {
  /** By default, segments on the ground are left out when enough airborne ones remain. */
  readonly shouldIncludeGround?: boolean;
}

/** Returns the segments of each steady head speed, the largest group first. */
export async function selectSegmentGroups(
  flight: Flight,
  yieldIfDue: YieldIfDue,
  { shouldIncludeGround = false }: SpectrumOptions = {},
): Promise<SegmentGroup[]> {
  const size = getWindowSize(flight.sampleRateHz);
  if (!flight.columns.headSpeed) {
    return [{ headSpeedRpm: null, starts: listWindowStarts(flight, size, size / 2) }];
  }
  const segments = await findSteadySegments(flight, yieldIfDue);
  const airborneGroups = groupByHeadSpeed(
    segments.filter(({ start }) => isPossiblyAirborne(flight, start + size / 2)),
  );
  const hasEnoughAirborne = (airborneGroups[0]?.members.length ?? 0) >= VERDICT_SEGMENT_COUNT;
  const groups =
    hasEnoughAirborne && !shouldIncludeGround ? airborneGroups : groupByHeadSpeed(segments);
  return groups.map((group) => ({
    headSpeedRpm: group.headSpeedRpm,
    starts: group.members.map(({ start }) => start),
  }));
}

/** Welch's method: the mean of the segments' one-sided power spectra. */
async function computePowerSpectrum(
  column: Int16Array | undefined,
  starts: readonly number[],
  fft: WindowedFft,
  yieldIfDue: YieldIfDue,
): Promise<PowerSpectrum | null> {
  if (!column) return null;
  const { size, binCount } = fft;
  const sums = new Float64Array(binCount);
  const output = fft.createOutput();
  for (const start of starts) {
    fft.transformWindow(output, column, start, computeMean(column, start, start + size));
    for (let bin = 0; bin < binCount; bin++) {
      const real = output[2 * bin] ?? 0;
      const imaginary = output[2 * bin + 1] ?? 0;
      sums[bin] = (sums[bin] ?? 0) + real * real + imaginary * imaginary;
    }
    await yieldIfDue();
  }
  const scale = 2 / (size * fft.windowPower * starts.length);
  // The bins at 0 Hz and at half the sample rate have no mirror image to add.
  const power = sums.map((sum, bin) => (bin === 0 || bin === size / 2 ? 0.5 : 1) * sum * scale);
  return { power, floor: computeFloor(power) };
}

export function getMinPeakHz(headSpeedRpm: number | null): number {
  return Math.max(MIN_PEAK_HZ, (MIN_PEAK_ORDER * (headSpeedRpm ?? 0)) / 60);
}

async function computeSpectrum(
  { columns, sampleRateHz }: Flight,
  { headSpeedRpm, starts }: SegmentGroup,
  yieldIfDue: YieldIfDue,
): Promise<Spectrum> {
  const fft = new WindowedFft(getWindowSize(sampleRateHz));
  const binWidthHz = sampleRateHz / fft.size;
  const minPeakHz = getMinPeakHz(headSpeedRpm);

  const computeAxis = async (axis: Axis): Promise<AxisSpectrum> => {
    const raw = await computePowerSpectrum(columns[`${axis}RawGyro`], starts, fft, yieldIfDue);
    const filtered = await computePowerSpectrum(columns[`${axis}Gyro`], starts, fft, yieldIfDue);
    const source = raw ?? filtered;
    const peaks = source ? findPeaks(source, raw && filtered, binWidthHz, minPeakHz) : [];
    return { raw, filtered, peaks };
  };
  const { tailSpeed } = columns;
  return {
    sampleRateHz,
    fftSize: fft.size,
    binWidthHz,
    segmentCount: starts.length,
    headSpeedRpm,
    // A small tail motor exceeds the column's signed range; the firmware's value is unsigned.
    tailSpeedRpm: tailSpeed ? meanBy(starts, (start) => (tailSpeed[start] ?? 0) & 0xffff) : null,
    axes: {
      roll: await computeAxis('roll'),
      pitch: await computeAxis('pitch'),
      yaw: await computeAxis('yaw'),
    },
  };
}

/** One spectrum per flown head speed, the longest first. Empty without gyro or steady flight. */
export async function computeSpectra(
  flight: Flight,
  yieldIfDue: YieldIfDue,
  options: SpectrumOptions = {},
): Promise<Spectrum[]> {
  if (!flight.columns.rollRawGyro && !flight.columns.rollGyro) return [];
  const groups = (await selectSegmentGroups(flight, yieldIfDue, options))
    .filter(
      ({ starts }, index) =>
        starts.length >= (index === 0 ? MIN_SEGMENT_COUNT : MIN_SECONDARY_SEGMENT_COUNT),
    )
    .slice(0, MAX_SPECTRUM_COUNT);
  const spectra: Spectrum[] = [];
  for (const group of groups) spectra.push(await computeSpectrum(flight, group, yieldIfDue));
  return spectra;
}

/** For charts: °/s per bin, scaled so that a steady line's height is about its amplitude. */
export function toAmplitudes({ power }: PowerSpectrum): Float64Array {
  const hannNoiseBandwidthBins = 1.5;
  return power.map((value) => Math.sqrt(2 * hannNoiseBandwidthBins * value));
}
