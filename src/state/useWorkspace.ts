import { createContext, use } from 'react';
import type { BankKind } from '../domain/settings/settingValues';
import { EMPTY_WORKSPACE, type Workspace } from './appState';
import type { OpenModel } from './openModel';
import { getWriteLock, type SessionState, type WriteLock } from './session/sessionState';
import { useOptionalStore } from './useOptionalStore';

export const WorkspaceContext = createContext<Workspace>(EMPTY_WORKSPACE);

export function useWorkspace(): Workspace {
  return use(WorkspaceContext);
}

/** For the screens of a model; the navigator renders them only while one is open. */
export function useOpenModel(): OpenModel {
  const { openModel } = useWorkspace();
  if (!openModel) throw new Error('useOpenModel requires an open model');
  return openModel;
}

/** The selector receives null when there is no session. Its result must be a stable value. */
export function useSessionState<Selection>(
  select: (state: SessionState | null) => Selection,
): Selection {
  return useOptionalStore(useWorkspace().session?.store ?? null, select);
}

export function useWriteLock(): WriteLock | null {
  return useSessionState(getWriteLock);
}

/** The bank that the model flies on. Null in Review. */
export function useActiveBank(bankKind: BankKind): number | null {
  return useSessionState((state) => state?.activeBanks?.[bankKind] ?? null);
}
