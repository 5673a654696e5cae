import { orderBy, range } from 'es-toolkit';

const FLOOR_HALF_WIDTH_BINS = 20;
/** 6 dB. */
const MIN_PEAK_TO_FLOOR_RATIO = 10 ** 0.6;
const MIN_BAND_HALF_WIDTH_BINS = 2;
const BAND_HALF_WIDTH_RATIO = 0.02;
const MIN_AMPLITUDE_DPS = 0.2;

export interface PowerSpectrum {
  /** (°/s)² in each bin. */
  readonly power: Float64Array;
  /** The running median of `power`. */
  readonly floor: Float64Array;
}

export interface Peak {
  readonly frequencyHz: number;
  /** The peak amplitude of the equivalent sinusoid. */
  readonly amplitudeDps: number;
  /** The same band after the filters; null unless the log holds both gyro signals. */
  readonly filteredAmplitudeDps: number | null;
  /** The width at half power. */
  readonly widthHz: number;
}

/** Mirrors the spectrum at both ends, as sampling does, so that every median has the same width. */
export function computeFloor(power: Float64Array): Float64Array {
  const padded = Float64Array.of(
    ...power.slice(1, FLOOR_HALF_WIDTH_BINS + 1).reverse(),
    ...power,
    ...power.slice(-FLOOR_HALF_WIDTH_BINS - 1, -1).reverse(),
  );
  return power.map((_, bin) => {
    const neighbors = padded.slice(bin, bin + 2 * FLOOR_HALF_WIDTH_BINS + 1).sort();
    return neighbors[FLOOR_HALF_WIDTH_BINS] ?? 0;
  });
}

/** The bins that hold a peak's power; `end` is exclusive. */
interface Band {
  readonly bin: number;
  readonly center: number;
  readonly start: number;
  readonly end: number;
}

function getBand(power: Float64Array, bin: number): Band {
  const center = interpolateBin(power, bin);
  const halfWidth = Math.max(MIN_BAND_HALF_WIDTH_BINS, Math.round(center * BAND_HALF_WIDTH_RATIO));
  return { bin, center, start: Math.max(bin - halfWidth, 0), end: bin + halfWidth + 1 };
}

function measureAmplitude({ power, floor }: PowerSpectrum, { start, end }: Band): number {
  const excessPower = power
    .subarray(start, end)
    .reduce((sum, value, index) => sum + value - (floor[start + index] ?? 0), 0);
  return Math.sqrt(2 * Math.max(excessPower, 0));
}

/** Fits a parabola to the logarithm of three bins. */
function interpolateBin(power: Float64Array, bin: number): number {
  const [left = 0, center = 0, right = 0] = power.subarray(bin - 1, bin + 2).map(Math.log);
  const shift = (0.5 * (left - right)) / (left - 2 * center + right);
  return Number.isFinite(shift) ? bin + shift : bin;
}

function measureWidthBins(power: Float64Array, bin: number): number {
  const halfPower = (power[bin] ?? 0) / 2;
  let first = bin;
  let last = bin;
  while ((power[first - 1] ?? 0) > halfPower) first--;
  while ((power[last + 1] ?? 0) > halfPower) last++;
  return last - first + 1;
}

function isProminentMaximum({ power, floor }: PowerSpectrum, bin: number): boolean {
  const value = power[bin] ?? 0;
  return (
    value > (power[bin - 1] ?? 0) &&
    value >= (power[bin + 1] ?? 0) &&
    value >= (floor[bin] ?? 0) * MIN_PEAK_TO_FLOOR_RATIO
  );
}

function doBandsOverlap(first: Band, second: Band): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Returns the peaks of `spectrum` above `minFrequencyHz`, largest first. */
export function findPeaks(
  spectrum: PowerSpectrum,
  filteredSpectrum: PowerSpectrum | null,
  binWidthHz: number,
  minFrequencyHz: number,
): Peak[] {
  const { power } = spectrum;
  const candidateBins = range(1, power.length - 1).filter(
    (bin) => bin * binWidthHz > minFrequencyHz && isProminentMaximum(spectrum, bin),
  );
  const bands: Band[] = [];
  for (const bin of candidateBins.sort((a, b) => (power[b] ?? 0) - (power[a] ?? 0))) {
    const band = getBand(power, bin);
    if (!bands.some((higherBand) => doBandsOverlap(band, higherBand))) bands.push(band);
  }
  const peaks = bands
    .map((band) => ({
      frequencyHz: band.center * binWidthHz,
      amplitudeDps: measureAmplitude(spectrum, band),
      filteredAmplitudeDps: filteredSpectrum && measureAmplitude(filteredSpectrum, band),
      widthHz: measureWidthBins(power, band.bin) * binWidthHz,
    }))
    .filter(({ amplitudeDps }) => amplitudeDps >= MIN_AMPLITUDE_DPS);
  return orderBy(peaks, ['amplitudeDps'], ['desc']);
}
