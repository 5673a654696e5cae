import { useEffect, useEffectEvent, useState } from 'react';
import type { ConnectStep } from '../../link/fcLink';
import { useAppState } from '../../state/useAppState';
import type { ConnectTarget } from '../../state/session/endpoint';
import { connectWorkspace } from '../../state/session/workspace';

interface Attempt {
  readonly target: ConnectTarget;
  /** Wakes a silent flight controller before connecting. */
  readonly shouldWake?: boolean;
}

interface AttemptProgress {
  readonly step: ConnectStep;
  /** Null while the attempt runs. */
  readonly failure: { readonly error: unknown } | null;
}

const INITIAL_PROGRESS: AttemptProgress = { step: 'bluetooth', failure: null };

/** Connects on mount and on each `startAttempt`. Unmounting cancels the attempt. */
export function useConnectAttempt(initialTarget: ConnectTarget, onConnected: () => void) {
  const app = useAppState();
  const [attempt, setAttempt] = useState<Attempt>({ target: initialTarget });
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const handleConnected = useEffectEvent(onConnected);

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;

    async function runAttempt({ target, shouldWake }: Attempt) {
      if (shouldWake && target.kind === 'device') {
        await app.services.hardware.link.wakeController(target.deviceId);
        if (signal.aborted) return;
      }
      const onStep = (step: ConnectStep) => setProgress({ step, failure: null });
      await connectWorkspace(app, target, { signal, onStep });
      if (!signal.aborted) handleConnected();
    }

    runAttempt(attempt).catch((error: unknown) => {
      setProgress(({ step }) => ({ step, failure: { error } }));
    });
    return () => abortController.abort();
  }, [app, attempt]);

  function startAttempt(nextAttempt: Attempt) {
    setProgress(INITIAL_PROGRESS);
    setAttempt(nextAttempt);
  }

  return { ...progress, startAttempt };
}
