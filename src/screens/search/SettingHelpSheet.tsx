import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { SettingResult } from './searchEntries';

interface SettingHelpSheetProps {
  readonly result: SettingResult;
  readonly onClose: () => void;
}

/** A setting's help without a model, and so without a firmware version to take limits from. */
export function SettingHelpSheet({ result, onClose }: SettingHelpSheetProps) {
  const { t } = useTranslation();
  const { key, text, location } = result;

  return (
    <Sheet isVisible title={text.label} subtitle={text.term} onClose={onClose}>
      <Text>{text.help}</Text>
      <Stack>
        <ListRow icon="map-marker-outline" title={location} subtitle={t('search.help.page')} />
        <ListRow icon="console" title={key} subtitle={t('search.help.cliName')} />
      </Stack>
      <Text variant="caption" color="textSecondary">
        {t('search.help.connectHint')}
      </Text>
    </Sheet>
  );
}
