import { useCallback, useEffect, useState } from 'react';
import type { Services } from '../services';
import { createAppState, type AppState } from './appState';

type AppStartup =
  | { readonly status: 'starting' }
  | { readonly status: 'ready'; readonly app: AppState }
  | { readonly status: 'failed'; readonly error: unknown; readonly retry: () => void };

/** Opens the phone's storage and creates the app's state. */
export function useAppStartup(services: Services): AppStartup {
  const [startup, setStartup] = useState<AppStartup>({ status: 'starting' });

  const startApp = useCallback(
    function startApp() {
      createAppState(services).then(
        (app) => setStartup({ status: 'ready', app }),
        (error: unknown) => setStartup({ status: 'failed', error, retry: startApp }),
      );
    },
    [services],
  );
  useEffect(startApp, [startApp]);

  return startup;
}
