import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Services } from '../services';
import type { AppState } from './appState';

export const AppStateContext = createContext<AppState | null>(null);

export function useAppState(): AppState {
  const appState = use(AppStateContext);
  if (!appState) throw new Error('useAppState requires an AppStateContext provider');
  return appState;
}

export function useServices(): Services {
  return useAppState().services;
}

export function useIsInForeground(): boolean {
  return useStore(useAppState().foregroundStore, (state) => state.isInForeground);
}
