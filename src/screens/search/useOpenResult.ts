import { useState } from 'react';
import { Keyboard } from 'react-native';
import { showErrorToast } from '../../components/toast';
import type { Model } from '../../domain/model';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../state/useAppState';
import { useWorkspace } from '../../state/useWorkspace';
import { openReview } from '../../state/session/workspace';
import type { SearchResult, SettingResult } from './searchEntries';

/** Opens a result on its page, in Review if need be. Without a `model`, it opens the help. */
export function useOpenResult(
  navigation: ScreenProps<'Search'>['navigation'],
  model: Model | undefined,
) {
  const app = useAppState();
  const { openModel } = useWorkspace();
  const [helpResult, setHelpResult] = useState<SettingResult | null>(null);

  async function navigateToResult(result: SearchResult): Promise<void> {
    if (model && !openModel) await openReview(app, model);

    // Back leads from every page to Model home. If it is not in the stack, it replaces Search.
    navigation.popTo('Model');
    if (result.kind === 'tile') result.tile.openScreen(navigation);
    else navigation.navigate('SettingsPage', { pageId: result.pageId, settingKey: result.key });
  }

  function openResult(result: SearchResult): void {
    Keyboard.dismiss();
    if (result.kind === 'setting' && !model) setHelpResult(result);
    else navigateToResult(result).catch(showErrorToast);
  }

  return { openResult, helpResult, closeHelp: () => setHelpResult(null) };
}
