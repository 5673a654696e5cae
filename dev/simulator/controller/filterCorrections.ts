import { getRecords, getU16, getU8, encode16, set16 } from '../bytes';
import { Msp } from '../messageIds';
import { GYRO_RATE_HZ, RECORD_SIZES, type Configuration } from './configuration';

interface AxisNotches {
  readonly sources: readonly number[];
  readonly qFactors: readonly number[];
  readonly centres?: readonly number[];
}

/** The notches of roll, pitch and yaw. */
type NotchPreset = readonly AxisNotches[];

const PRESETS_12_8: readonly NotchPreset[] = [
  Array<AxisNotches>(3).fill({ sources: [11, 12, 21], qFactors: [80, 40, 50] }),
  [
    { sources: [11, 12, 13, 14, 21, 22], qFactors: [80, 30, 80, 60, 60, 50] },
    { sources: [11, 12, 13, 14, 21, 22], qFactors: [80, 30, 80, 60, 60, 50] },
    { sources: [11, 12, 13, 14, 21, 22], qFactors: [80, 40, 80, 80, 60, 50] },
  ],
  [
    {
      sources: [11, 12, 12, 12, 13, 14, 15, 16, 21, 22, 10],
      qFactors: [60, 30, 30, 30, 80, 60, 80, 80, 60, 50, 80],
      centres: [0, 0, -66, 66],
    },
    {
      sources: [11, 12, 12, 12, 13, 14, 15, 16, 21, 10],
      qFactors: [60, 30, 30, 30, 80, 60, 80, 80, 60, 80],
      centres: [0, 0, -66, 66],
    },
    { sources: [11, 12, 13, 14, 21, 22, 10], qFactors: [80, 40, 80, 80, 60, 40, 80] },
  ],
];

const STRONG_CYCLIC_NOTCHES_12_9: AxisNotches = {
  sources: [11, 12, 12, 13, 14, 15, 16, 21, 22, 10],
  qFactors: [50, 30, 30, 80, 50, 80, 80, 60, 50, 80],
  centres: [0, -33, 33],
};

const PRESETS_12_9: readonly NotchPreset[] = [
  [
    { sources: [11, 12, 14, 21], qFactors: [80, 40, 60, 50] },
    { sources: [11, 12, 14, 21], qFactors: [80, 40, 60, 50] },
    { sources: [11, 12, 21], qFactors: [80, 40, 50] },
  ],
  [
    { sources: [11, 12, 13, 14, 21, 22, 10], qFactors: [80, 30, 80, 60, 60, 50, 80] },
    { sources: [11, 12, 13, 14, 21, 22, 10], qFactors: [80, 30, 80, 60, 60, 50, 80] },
    { sources: [11, 12, 13, 14, 21, 22, 10], qFactors: [80, 40, 80, 80, 60, 50, 80] },
  ],
  [
    STRONG_CYCLIC_NOTCHES_12_9,
    STRONG_CYCLIC_NOTCHES_12_9,
    { sources: [11, 12, 13, 14, 21, 22, 10], qFactors: [80, 40, 80, 80, 50, 40, 80] },
  ],
];

const FILTER_OFFSETS = {
  lowPasses: [
    { type: 1, cutoff: 2 },
    { type: 4, cutoff: 5 },
  ],
  notches: [
    { centre: 7, cutoff: 9 },
    { centre: 11, cutoff: 13 },
  ],
  dynamicMin: 15,
  dynamicMax: 17,
  rpmPreset: 25,
} as const;

/** A preset overwrites the notch table; without one, incomplete notches are cleared. */
export function correctRpmNotches(configuration: Configuration): void {
  const presetNumber = getU8(configuration.getPayload(Msp.filterConfig), FILTER_OFFSETS.rpmPreset);
  const preset = (configuration.isAtLeast('12.9') ? PRESETS_12_9 : PRESETS_12_8)[presetNumber - 1];
  for (const axis of [0, 1, 2]) {
    const table = configuration.getPayload(Msp.rpmNotches, axis);
    const notches = preset?.[axis];
    getRecords(table, RECORD_SIZES.rpmNotch).forEach((record, index) => {
      if (notches) {
        const centre = encode16(notches.centres?.[index] ?? 0);
        record.set([notches.sources[index] ?? 0, ...centre, notches.qFactors[index] ?? 0]);
      } else if (record[0] === 0 || record[3] === 0) {
        record.fill(0);
      }
    });
  }
}

export function correctGyroFilters(configuration: Configuration): void {
  const filters = configuration.getPayload(Msp.filterConfig);
  const pidDenominator = Math.max(1, getU8(configuration.getPayload(Msp.advancedConfig), 1));
  const limitHz = Math.round((0.45 * GYRO_RATE_HZ) / pidDenominator);
  const { lowPasses, notches, dynamicMin, dynamicMax } = FILTER_OFFSETS;

  for (const { type, cutoff } of lowPasses) {
    set16(filters, cutoff, Math.min(getU16(filters, cutoff), limitHz));
    if (getU16(filters, cutoff) === 0) filters[type] = 0;
  }
  for (const { centre, cutoff } of notches) {
    set16(filters, centre, Math.min(getU16(filters, centre), limitHz));
    if (getU16(filters, cutoff) > limitHz) set16(filters, cutoff, 0);
    if (getU16(filters, cutoff) >= getU16(filters, centre)) set16(filters, centre, 0);
  }
  const staticHz = getU16(filters, lowPasses[0].cutoff);
  if (getU16(filters, dynamicMin) > staticHz || getU16(filters, dynamicMax) < staticHz) {
    filters.fill(0, dynamicMin, dynamicMax + 2);
  }
}
