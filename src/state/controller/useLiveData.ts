import { CONTROL_CHANNEL_COUNT } from '../../domain/settings/identifiers/channels';
import { radioInputSource, type LiveSource, type LiveState } from './liveData';
import { useOptionalStore } from '../useOptionalStore';
import { useWorkspace } from '../useWorkspace';

const STOPPED_STATE = { status: 'stopped', value: null } as const;

/** Selects from a feed that the screen polls with `useLivePolling`. The result must be a stable value. */
export function useLiveSelection<Value, Selection>(
  source: LiveSource<Value>,
  select: (state: LiveState<Value>) => Selection,
): Selection {
  const { session } = useWorkspace();
  const store = session && source(session.link).store;
  return useOptionalStore(store, (state) => select(state ?? STOPPED_STATE));
}

export function useLiveData<Value>(source: LiveSource<Value>): LiveState<Value> {
  return useLiveSelection(source, (state) => state);
}

/** `channelIndex` counts after the channel map. Null without a signal from the transmitter. */
export function useChannelPulse(channelIndex: number): number | null {
  return useLiveSelection(radioInputSource, ({ value }) =>
    value?.hasSignal ? (value.channelsUs[channelIndex] ?? null) : null,
  );
}

export function useAuxPulse(auxChannel: number): number | null {
  return useChannelPulse(CONTROL_CHANNEL_COUNT + auxChannel);
}
