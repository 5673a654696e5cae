import { useEffect, useRef, useState } from 'react';
import {
  formatAddressId,
  parseAddressId,
  type SettingAddress,
} from '../../domain/settings/settingValues';
import { canReadController } from '../session/sessionState';
import { useOpenModel, useSessionState } from '../useWorkspace';
import { refreshValues } from './refreshValues';

export interface ValuesRefresh {
  /** `cached`: the values on screen, if any, are from an earlier connection or an earlier read. */
  readonly status: 'cached' | 'reading' | 'confirmed' | 'failed';
  readonly error: unknown;
  readonly retry: () => void;
}

interface ReadOutcome {
  readonly readId: string;
  readonly status: ValuesRefresh['status'];
  readonly error: unknown;
}

/** Reads the addresses from the controller when they change and after each reconnect. */
export function useValuesRefresh(addresses: readonly SettingAddress[]): ValuesRefresh {
  const openModel = useOpenModel();
  const connectionCount = useSessionState((state) =>
    canReadController(state) ? state.connectionCount : null,
  );
  const [retryCount, setRetryCount] = useState(0);
  const [outcome, setOutcome] = useState<ReadOutcome | null>(null);
  const lastRequestId = useRef<string | null>(null);

  const addressIds = addresses.map(formatAddressId).join(' ');
  const requestId = `${retryCount} ${addressIds}`;
  const readId = `${connectionCount ?? 0} ${requestId}`;

  useEffect(() => {
    // Reading another bank can block arming, which only an action of the pilot may do.
    const priority = lastRequestId.current === requestId ? 'background' : 'pilot';
    lastRequestId.current = requestId;
    if (connectionCount === null) return;

    const abortController = new AbortController();
    const { signal } = abortController;
    const finishRead = (status: ReadOutcome['status'], error: unknown = null) => {
      if (!signal.aborted) setOutcome({ readId, status, error });
    };
    refreshValues(openModel, addressIds.split(' ').filter(Boolean).map(parseAddressId), {
      priority,
      signal,
    }).then(
      (isComplete) => finishRead(isComplete ? 'confirmed' : 'cached'),
      (error: unknown) => finishRead('failed', error),
    );
    return () => abortController.abort();
  }, [openModel, addressIds, connectionCount, requestId, readId]);

  const retry = () => setRetryCount((count) => count + 1);
  if (connectionCount === null) return { status: 'cached', error: null, retry };
  if (outcome?.readId !== readId) return { status: 'reading', error: null, retry };
  return { status: outcome.status, error: outcome.error, retry };
}
