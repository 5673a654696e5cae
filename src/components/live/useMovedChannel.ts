import { useEffect, useEffectEvent } from 'react';
import { detectMovement, type MovementDetection } from '../../domain/radio/movementDetection';
import { CONTROL_CHANNEL_COUNT } from '../../domain/settings/identifiers/channels';
import { radioInputSource } from '../../state/controller/liveData';
import { useWorkspace } from '../../state/useWorkspace';

/**
 * Calls `onMove` for each movement of a stick or switch while the caller is mounted. With `aux`,
 * index 0 is AUX 1; with `receiver`, it is the first channel before the channel map.
 */
export function useMovedChannel(
  candidates: 'aux' | 'receiver',
  onMove: (index: number, pulseUs: number) => void,
): void {
  const link = useWorkspace().session?.link;
  const reportMove = useEffectEvent(onMove);

  useEffect(() => {
    if (!link) return;
    let detection: MovementDetection | null = null;
    return radioInputSource(link).store.subscribe(({ value }) => {
      // Every channel jumps when the signal returns, so that starts a new baseline.
      if (!value?.hasSignal) {
        detection = null;
        return;
      }
      const pulsesUs =
        candidates === 'aux'
          ? value.channelsUs.slice(CONTROL_CHANNEL_COUNT)
          : value.receiverChannelsUs;
      const previous = detection;
      detection = detectMovement(previous, pulsesUs);
      const { movedIndex } = detection;
      if (detection !== previous && movedIndex !== null) {
        reportMove(movedIndex, pulsesUs[movedIndex] ?? 0);
      }
    });
  }, [candidates, link]);
}
