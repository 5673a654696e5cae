import { maxBy } from 'es-toolkit';
import type { Recording } from './liveCheck';

/** A channel that left its resting pulse and came back. */
export interface ChannelMove {
  /** After the channel map. */
  readonly channelIndex: number;
  readonly restUs: number;
  /** The pulse furthest from `restUs`. */
  readonly peakUs: number;
}

const MIN_MOVE_US = 250;
/** Wide enough for a collective stick, which has no spring to centre it. */
const RETURN_TOLERANCE_US = 120;

/**
 * Returns the largest move among `channelIndexes` from the last sample of `restRecording`, or null
 * until that channel is back. Waiting for the return means that a switch is off when it is saved.
 */
export function findChannelMove(
  restRecording: Recording | undefined,
  recording: Recording,
  channelIndexes: readonly number[],
): ChannelMove | null {
  const restPulsesUs = restRecording?.at(-1)?.channelsUs ?? [];
  const candidates = channelIndexes.flatMap((channelIndex) => {
    const restUs = restPulsesUs[channelIndex];
    if (restUs === undefined) return [];
    return recording.map(({ channelsUs }) => ({
      channelIndex,
      restUs,
      peakUs: channelsUs[channelIndex] ?? restUs,
    }));
  });
  const move = maxBy(candidates, ({ restUs, peakUs }) => Math.abs(peakUs - restUs));
  if (!move || Math.abs(move.peakUs - move.restUs) < MIN_MOVE_US) return null;

  const currentUs = recording.at(-1)?.channelsUs[move.channelIndex] ?? move.peakUs;
  return Math.abs(currentUs - move.restUs) <= RETURN_TOLERANCE_US ? move : null;
}
