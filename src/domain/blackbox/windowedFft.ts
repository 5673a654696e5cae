import FFT from 'fft.js';

/** A Fourier transform of Hann-windowed stretches of a column. */
export class WindowedFft {
  /** The bins from 0 Hz to half the sample rate. */
  readonly binCount: number;
  /** The sum of the squared window. */
  readonly windowPower: number;
  private readonly fft: FFT;
  private readonly window: Float64Array;
  private readonly input: Float64Array;

  constructor(readonly size: number) {
    this.binCount = size / 2 + 1;
    this.fft = new FFT(size);
    this.window = Float64Array.from(
      { length: size },
      (_, index) => 0.5 - 0.5 * Math.cos((2 * Math.PI * index) / size),
    );
    this.windowPower = this.window.reduce((sum, weight) => sum + weight * weight, 0);
    this.input = new Float64Array(size);
  }

  createOutput(): Float64Array {
    return new Float64Array(2 * this.size);
  }

  /** Writes interleaved real and imaginary parts, after subtracting `offset` from each sample. */
  transformWindow(output: Float64Array, column: Int16Array, start: number, offset: number): void {
    const { input, window, size } = this;
    for (let index = 0; index < size; index++) {
      input[index] = ((column[start + index] ?? 0) - offset) * (window[index] ?? 0);
    }
    this.fft.realTransform(output, input);
  }

  /** Returns the real signal of a spectrum whose first `binCount` bins are filled. */
  invertSpectrum(spectrum: Float64Array): Float64Array {
    const output = this.createOutput();
    this.fft.completeSpectrum(spectrum);
    this.fft.inverseTransform(output, spectrum);
    return output.filter((_, index) => index % 2 === 0);
  }
}
