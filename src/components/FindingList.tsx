import { useNavigation } from '@react-navigation/native';
import { getCatalog } from '../domain/settings/catalog';
import type { Finding } from '../domain/setupCheck/checkSetup';
import { useOpenModel } from '../state/useWorkspace';
import { FindingRow } from './FindingRow';

/** Each finding opens the row that fixes it. */
export function FindingList({ findings }: { readonly findings: readonly Finding[] }) {
  const navigation = useNavigation();
  const catalog = getCatalog(useOpenModel().model.apiVersion);

  function getPressHandler({ settingKey, banks }: Finding) {
    const def = settingKey === null ? undefined : catalog.get(settingKey);
    if (!def) return undefined;
    const bank = def.bankKind ? banks[0] : undefined;
    return () =>
      navigation.navigate('SettingsPage', { pageId: def.page, settingKey: def.key, bank });
  }

  return findings.map((finding) => (
    <FindingRow key={finding.ruleId} finding={finding} onPress={getPressHandler(finding)} />
  ));
}
