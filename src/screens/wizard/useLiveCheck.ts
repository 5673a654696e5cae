import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useLivePolling } from '../../components/live/useLivePolling';
import {
  addSample,
  INITIAL_CHECK_STATE,
  type LiveCheck,
} from '../../domain/wizard/checks/liveCheck';
import type { LiveStatus } from '../../link/hardwareCalls';
import { liveStatusSource } from '../../state/controller/liveData';
import { useLiveSelection } from '../../state/controller/useLiveData';
import { useServices } from '../../state/useAppState';
import { useSessionState, useWorkspace } from '../../state/useWorkspace';

/** Polls the controller and runs each reading through the check. */
export function useLiveCheck(check: LiveCheck) {
  const services = useServices();
  const link = useWorkspace().session?.link;
  const feedStore = link && liveStatusSource(link).store;
  const isTransmitterOff = useSessionState((state) => state?.device.transmitter === 'off');
  const [state, setState] = useState(INITIAL_CHECK_STATE);
  const isLive = useLiveSelection(liveStatusSource, ({ status }) => status === 'live');
  useLivePolling(liveStatusSource);
  // The builder does not touch the phone during a check, and a locked phone stops the polling.
  useFocusEffect(useCallback(() => services.keepScreenAwake(), [services]));

  function addReading(reading: LiveStatus | null | undefined, isConfirmed: boolean) {
    if (!reading) return;
    const sample = { ...reading, isTransmitterOff };
    setState((oldState) => addSample(check, oldState, sample, isConfirmed));
  }

  const onReading = useEffectEvent((reading: LiveStatus | null) => addReading(reading, false));
  useEffect(() => feedStore?.subscribe(({ value }) => onReading(value)), [feedStore]);

  return {
    state,
    isLive,
    confirmPosition: () => addReading(feedStore?.getState().value, true),
    resetCheck: () => setState(INITIAL_CHECK_STATE),
  };
}
