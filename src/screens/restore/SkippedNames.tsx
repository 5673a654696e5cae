import { groupBy, partition, uniq } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DividedRow } from '../../components/lists/DividedRow';
import { Text } from '../../components/Text';
import type { SkippedSetting } from '../../domain/backup/restore/skippedSetting';
import { getMinimumApiVersion } from '../../domain/settings/catalog';
import { PAGE_IDS } from '../../domain/settings/pages/pageLayouts';
import { findSettingLocation } from '../../domain/settings/pages/settingLocation';
import { i18n } from '../../i18n/i18n';
import { getPageTitle, getSettingText } from '../../i18n/settingText';

/** A longer list of firmware names shows only on request. */
const MAX_INITIAL_CLI_NAME_COUNT = 5;

interface SettingsProps {
  readonly settings: readonly SkippedSetting[];
}

/** One name per key, with its banks. */
function formatNames(settings: readonly SkippedSetting[], getName: (key: string) => string) {
  const names = Object.entries(groupBy(settings, ({ key }) => key)).map(([key, keySettings]) => {
    const name = getName(key);
    const banks = keySettings.flatMap(({ bank }) => (bank === null ? [] : [bank + 1]));
    const count = banks.length;
    if (count === 0) return name;
    return i18n.t('restore.skipped.inBanks', { name, count, banks: banks.join(', ') });
  });
  return names.join('\n');
}

/** The labels of the settings by page, then the settings that have only a firmware name. */
export function SkippedNames({ settings }: SettingsProps) {
  const [labelledSettings, cliSettings] = partition(
    settings,
    ({ key }) => getMinimumApiVersion(key) !== undefined,
  );

  return (
    <>
      {PAGE_IDS.map((pageId) => {
        const pageSettings = labelledSettings.filter(
          ({ key }) => (findSettingLocation(key)?.pageId ?? 'other') === pageId,
        );
        if (pageSettings.length === 0) return null;
        const names = formatNames(pageSettings, (key) => getSettingText(key).label);
        return <NameRow key={pageId} title={getPageTitle(pageId)} text={names} />;
      })}
      {cliSettings.length > 0 && <CliNames settings={cliSettings} />}
    </>
  );
}

function CliNames({ settings }: SettingsProps) {
  const { t } = useTranslation();
  const count = uniq(settings.map(({ key }) => key)).length;
  const [isExpanded, setIsExpanded] = useState(false);
  const title = t('restore.cli.title');

  if (isExpanded || count <= MAX_INITIAL_CLI_NAME_COUNT) {
    return <NameRow title={title} text={formatNames(settings, (key) => key)} />;
  }
  return (
    <>
      <NameRow title={title} text={t('restore.skipped.rareCount', { count })} />
      <Button
        variant="text"
        label={t('restore.skipped.showNames')}
        onPress={() => setIsExpanded(true)}
      />
    </>
  );
}

function NameRow({ title, text }: { readonly title: string; readonly text: string }) {
  return (
    <DividedRow>
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="caption" color="textSecondary">
        {text}
      </Text>
    </DividedRow>
  );
}
