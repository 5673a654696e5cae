import { maxBy } from 'es-toolkit';
import { getSwitchPosition } from './channelRange';

/** Larger than jitter and trim, and smaller than one click of a three-way switch. */
const MIN_MOVEMENT_US = 200;

export interface MovementDetection {
  /** Each channel's pulse when detection began, or when the channel last moved. */
  readonly restingPulsesUs: readonly number[];
  /** The index of the channel that moved most recently. */
  readonly movedIndex: number | null;
}

/** Adds a sample of the candidate channels. The first sample, with `previous` null, is the baseline. */
export function detectMovement(
  previous: MovementDetection | null,
  pulsesUs: readonly number[],
): MovementDetection {
  if (!previous) return { restingPulsesUs: pulsesUs, movedIndex: null };

  const channels = pulsesUs.map((pulseUs, index) => {
    const restingPulseUs = previous.restingPulsesUs[index] ?? pulseUs;
    const distanceUs = Math.abs(pulseUs - restingPulseUs);
    const hasMoved =
      distanceUs >= MIN_MOVEMENT_US &&
      getSwitchPosition(pulseUs) !== getSwitchPosition(restingPulseUs);
    return { index, distanceUs, hasMoved, restingPulseUs: hasMoved ? pulseUs : restingPulseUs };
  });
  const movedChannel = maxBy(
    channels.filter(({ hasMoved }) => hasMoved),
    ({ distanceUs }) => distanceUs,
  );
  if (!movedChannel) return previous;
  return {
    restingPulsesUs: channels.map(({ restingPulseUs }) => restingPulseUs),
    movedIndex: movedChannel.index,
  };
}
