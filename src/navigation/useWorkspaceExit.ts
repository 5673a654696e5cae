import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/toast';
import { useIsWriting } from '../state/edits/useIsWriting';
import { closeWorkspace } from '../state/session/workspace';
import { useAppState } from '../state/useAppState';
import type { ScreenProps } from './routes';

/** Closes the workspace when its route is removed, or keeps the route while a save is written. */
export function useWorkspaceExit(navigation: ScreenProps<'Model'>['navigation']): void {
  const { t } = useTranslation();
  const app = useAppState();
  const isWriting = useIsWriting();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (isWriting) {
          event.preventDefault();
          showToast(t('saveFlow.stayConnected'), 'info');
        } else {
          void closeWorkspace(app);
        }
      }),
    [app, isWriting, navigation, t],
  );
}
