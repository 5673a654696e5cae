import { partition } from 'es-toolkit';
import { useMemo } from 'react';
import { isApiVersionAtLeast } from '../../domain/apiVersion';
import type { Model } from '../../domain/model';
import type { Workspace } from '../../state/appState';
import { useSavedModels } from '../../state/phone/savedModels';
import { useWorkspace } from '../../state/useWorkspace';
import { HOME_SECTIONS, type HomeTile } from '../home/homeTiles';
import type { SearchScope } from './searchEntries';
import { SYMPTOM_TILES } from './symptomTiles';

/**
 * The model that results open in: the open one, or else the most recent one. A session without a
 * flight controller has none, because opening a saved model would end that session.
 */
export function useSearchModel(): Model | undefined {
  const { session, openModel } = useWorkspace();
  const [mostRecentModel] = useSavedModels().models;
  return openModel?.model ?? (session ? undefined : mostRecentModel);
}

function createScope({ session, openModel }: Workspace, model: Model | undefined): SearchScope {
  const isRequirementMet: Record<HomeTile['requirement'], boolean> = {
    model: model !== undefined,
    connectedModel: model !== undefined && session !== null,
    board: session !== null,
  };
  const [supportedTiles, unsupportedTiles] = partition(
    [...HOME_SECTIONS.flatMap((section) => section.tiles), ...SYMPTOM_TILES],
    ({ minimumApiVersion }) =>
      !model || !minimumApiVersion || isApiVersionAtLeast(model.apiVersion, minimumApiVersion),
  );

  return {
    apiVersion: model?.apiVersion ?? null,
    values: openModel?.valuesStore.getState().values ?? {},
    rateBank: session?.store.getState().activeBanks?.rate ?? 0,
    tiles: supportedTiles.filter(({ requirement }) => isRequirementMet[requirement]),
    hiddenPageIds: unsupportedTiles.flatMap(({ pageId }) => pageId ?? []),
  };
}

/** Holds the values of the moment, so that background reads do not rebuild the index. */
export function useSearchScope(model: Model | undefined): SearchScope {
  const { session, openModel } = useWorkspace();
  return useMemo(() => createScope({ session, openModel }, model), [session, openModel, model]);
}
