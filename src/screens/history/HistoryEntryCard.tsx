import { upperFirst } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { CliChangeRows } from '../../components/backup/CliChangeRows';
import { UndoButton } from '../../components/backup/UndoButton';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { ChangeRows } from '../../components/settings/ChangeRows';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { ChangeSource, HistoryEntry } from '../../domain/history';
import { mergeChanges, type SettingValues } from '../../domain/settings/settingValues';
import { formatMoment } from '../../i18n/formatMoment';
import { useOpenModel } from '../../state/useWorkspace';

const INITIAL_ROW_COUNT = 3;

const SOURCE_ICONS: Record<ChangeSource, IconName> = {
  save: 'content-save-outline',
  prepared: 'playlist-check',
  copyBank: 'content-copy',
  filterSuggestion: 'filter-outline',
  tuning: 'tune-vertical',
  calibration: 'angle-acute',
  wizard: 'auto-fix',
  restore: 'backup-restore',
  undo: 'undo',
  external: 'laptop',
};

interface HistoryEntryCardProps {
  readonly entry: HistoryEntry;
  /** The values that decided the units before the entry. */
  readonly unitValues: SettingValues;
  readonly isUndoing: boolean;
  readonly isUndoDisabled: boolean;
  readonly onUndo: () => void;
}

export function HistoryEntryCard({
  entry,
  unitValues,
  isUndoing,
  isUndoDisabled,
  onUndo,
}: HistoryEntryCardProps) {
  const { t } = useTranslation();
  const { model, clock } = useOpenModel();
  const { source, apiVersion, changes, cli } = entry;
  const context = useMemo(
    () => ({ apiVersion, oldValues: unitValues, newValues: mergeChanges(unitValues, changes) }),
    [apiVersion, unitValues, changes],
  );
  const title = t(`history.sources.${source}`);
  const moment = formatMoment(entry.createdAtMs, clock.getTimeMs());
  const isExternal = source === 'external';
  const canUndo = !cli && apiVersion === model.apiVersion;

  return (
    <Card>
      <Row gap="md">
        <Icon name={SOURCE_ICONS[source]} color={isExternal ? 'warning' : 'accent'} />
        <Stack gap="xs" isFlexible>
          <Text role="heading" variant="label">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {isExternal ? t('history.externalMoment', { moment }) : upperFirst(moment)}
          </Text>
        </Stack>
        {canUndo && (
          <UndoButton
            accessibilityHint={`${title}, ${moment}`}
            isBusy={isUndoing}
            isDisabled={isUndoDisabled}
            onPress={onUndo}
          />
        )}
      </Row>
      <ChangeRows changes={changes} context={context} initialCount={INITIAL_ROW_COUNT} />
      {cli && <CliChangeRows {...cli} />}
      {!canUndo && (
        <Text variant="caption" color="textSecondary">
          {t(cli ? 'history.commandLine' : 'history.otherFirmware')}
        </Text>
      )}
    </Card>
  );
}
