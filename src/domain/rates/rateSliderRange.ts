import type { RateAxis, RateParameter, RatesType } from './rateProfile';

type WireRange = readonly [min: number, max: number];

type AxisRanges = Readonly<Record<'cyclic' | 'yaw' | 'collective', WireRange>>;

/** Up to 600 °/s of cyclic and 900 °/s of yaw, and 6° to 16° of collective. */
const TOP_SPEED_RANGES: AxisRanges = { cyclic: [10, 60], yaw: [15, 90], collective: [24, 64] };
const CENTRE_SPEED_RANGES: AxisRanges = { cyclic: [4, 50], yaw: [4, 70], collective: [16, 64] };

const SLIDER_RANGES: Partial<Record<RatesType, Partial<Record<RateParameter, AxisRanges>>>> = {
  RACEFLIGHT: { rcRate: CENTRE_SPEED_RANGES },
  ACTUAL: { rcRate: CENTRE_SPEED_RANGES, superRate: TOP_SPEED_RANGES },
  QUICK: { superRate: TOP_SPEED_RANGES },
  ROTORFLIGHT: { rcRate: { cyclic: [20, 120], yaw: [30, 180], collective: [48, 128] } },
};

/** Returns the range that pilots use, in wire units; undefined if that is the whole range. */
export function getRateSliderRange(
  type: RatesType,
  axis: RateAxis,
  parameter: RateParameter,
): WireRange | undefined {
  return SLIDER_RANGES[type]?.[parameter]?.[axis === 'roll' || axis === 'pitch' ? 'cyclic' : axis];
}
