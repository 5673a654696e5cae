import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { ChangeList } from '../../components/settings/ChangeList';
import { Text } from '../../components/Text';
import type { LogHeader } from '../../domain/blackbox/decoder/logHeader';
import { compareFlightSettings, getLogRelease } from '../../operations/logs/flightTune';
import { useSavedValues } from '../../state/edits/edits';
import { useOpenModel } from '../../state/useWorkspace';

interface SettingChangesProps {
  readonly oldHeader: LogHeader;
  readonly newHeader: LogHeader;
}

export function SettingChanges({ oldHeader, newHeader }: SettingChangesProps) {
  const { t } = useTranslation();
  const { model } = useOpenModel();
  const savedValues = useSavedValues();
  const comparison = useMemo(
    () => compareFlightSettings(oldHeader, newHeader, model, savedValues),
    [oldHeader, newHeader, model, savedValues],
  );
  const describeRelease = (header: LogHeader) =>
    getLogRelease(header) ?? t('flightCompare.changes.unknownFirmware');
  const releases = { from: describeRelease(oldHeader), to: describeRelease(newHeader) };

  return (
    <Section title={t('flightCompare.changes.title')}>
      {releases.from !== releases.to && (
        <Banner
          tone="warning"
          title={t('flightCompare.changes.otherFirmware')}
          message={t('flightCompare.changes.otherFirmwareMessage', releases)}
        />
      )}
      {comparison.changes.length > 0 ? (
        <ChangeList {...comparison} isBankHidden />
      ) : (
        <ListRow icon="equal" title={t('flightCompare.changes.none')} />
      )}
      <Text variant="caption" color="textSecondary">
        {t('flightCompare.changes.scope')}
      </Text>
    </Section>
  );
}
