import { range } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useIsTransmitterOff } from '../../components/live/useIsTransmitterOff';
import { useSettingsPage } from '../../components/settings/settingsPageContext';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toast';
import { getNumber, type SettingAddress } from '../../domain/settings/settingValues';
import { formatMoment } from '../../i18n/formatMoment';
import { formatQuantity } from '../../i18n/formatQuantity';
import { useEditedValues } from '../../state/edits/useEditedValues';
import { useOldestReadTime } from '../../state/controller/useOldestReadTime';
import { refreshValues } from '../../state/controller/refreshValues';
import { useOpenModel, useSessionState, useWriteLock } from '../../state/useWorkspace';
import { applyOpacity } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { opacities, radii, spacing } from '../../theme/tokens';

export const HEAD_SPEED_KEY = 'gov_headspeed';
const MAX_BAR_HEIGHT = 56;

/** Reading another bank selects it on the controller, so it happens only when the pilot asks. */
function useReadAllBanks(addresses: readonly SettingAddress[]) {
  const openModel = useOpenModel();
  const connectionCount = useSessionState((state) => state?.connectionCount);
  const [readConnectionCount, setReadConnectionCount] = useState<number | null>(null);
  const [isReading, setIsReading] = useState(false);

  async function readAllBanks() {
    setIsReading(true);
    try {
      const isComplete = await refreshValues(openModel, addresses, { priority: 'pilot' });
      if (isComplete) setReadConnectionCount(connectionCount ?? null);
    } catch (error) {
      showErrorToast(error);
    }
    setIsReading(false);
  }

  return { readAllBanks, isReading, areAllRead: readConnectionCount === connectionCount };
}

export function HeadSpeedCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { model, session, clock } = useOpenModel();
  const { bank: selectedBank } = useSettingsPage();
  const isLocked = useWriteLock() !== null;
  const isTransmitterOff = useIsTransmitterOff();
  const addresses = range(model.bankCounts.pid).map((bank) => ({ key: HEAD_SPEED_KEY, bank }));
  const headSpeeds = useEditedValues((values) =>
    addresses.map(({ key, bank }) => getNumber(values, key, bank)),
  );
  const readTimeMs = useOldestReadTime(addresses.filter(({ bank }) => bank !== selectedBank));
  const { readAllBanks, isReading, areAllRead } = useReadAllBanks(addresses);
  const hasOutdatedBanks = session !== null && !areAllRead;
  const maxRpm = Math.max(1, ...headSpeeds.map((rpm) => rpm ?? 0));
  const ageText =
    readTimeMs === null
      ? t('governor.headSpeeds.neverRead')
      : t('governor.headSpeeds.lastRead', { moment: formatMoment(readTimeMs, clock.getTimeMs()) });

  return (
    <Card>
      <Row justify="space-between">
        <Text role="heading" variant="label" style={styles.title}>
          {t('governor.headSpeeds.title')}
        </Text>
        {hasOutdatedBanks && (
          <Button
            variant="text"
            label={t('governor.headSpeeds.readAll')}
            aria-label={t('governor.headSpeeds.readAllLabel')}
            isBusy={isReading}
            isDisabled={isLocked}
            onPress={() => void readAllBanks()}
            style={styles.readButton}
          />
        )}
      </Row>
      <Row align="flex-end" gap="xs">
        {headSpeeds.map((rpm, bank) => (
          <HeadSpeedBar
            key={bank}
            bank={bank}
            rpm={rpm}
            maxRpm={maxRpm}
            isSelected={bank === selectedBank}
            isOutdated={hasOutdatedBanks && bank !== selectedBank}
          />
        ))}
      </Row>
      {hasOutdatedBanks && (
        <Text variant="caption" color="textSecondary">
          {isTransmitterOff ? ageText : `${ageText} ${t('governor.headSpeeds.readAllHint')}`}
        </Text>
      )}
    </Card>
  );
}

interface HeadSpeedBarProps {
  readonly bank: number;
  readonly rpm: number | undefined;
  readonly maxRpm: number;
  readonly isSelected: boolean;
  readonly isOutdated: boolean;
}

function HeadSpeedBar({ bank, rpm, maxRpm, isSelected, isOutdated }: HeadSpeedBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const height = ((rpm ?? 0) / maxRpm) * MAX_BAR_HEIGHT;
  const labelKey = isOutdated && rpm !== undefined ? 'lastReadBar' : 'bar';
  const value =
    rpm === undefined
      ? t('governor.headSpeeds.unread')
      : `${formatQuantity(rpm)} ${t('governor.headSpeeds.unit')}`;

  return (
    <Stack
      accessible
      aria-label={t(`governor.headSpeeds.${labelKey}`, { number: bank + 1, value })}
      isFlexible
      gap="xs"
      align="center"
    >
      <Text
        adjustsFontSizeToFit
        numberOfLines={1}
        variant="captionStrong"
        color={isOutdated ? 'textSecondary' : 'text'}
      >
        {rpm === undefined ? '—' : formatQuantity(rpm)}
      </Text>
      <View
        style={[
          styles.bar,
          { height },
          isSelected && styles.selected,
          isOutdated && styles.outdated,
        ]}
      />
      <Text variant="captionStrong" color={isSelected ? 'accent' : 'textSecondary'}>
        {bank + 1}
      </Text>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  title: { flexShrink: 1 },
  // The touch target extends into the card's padding.
  readButton: {
    marginVertical: -spacing.lg,
    marginRight: -spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  bar: {
    alignSelf: 'stretch',
    minHeight: spacing.xs,
    marginHorizontal: spacing.xs,
    borderRadius: radii.card / 2,
    backgroundColor: applyOpacity(colors.accent, opacities.disabled),
  },
  selected: { backgroundColor: colors.accent },
  outdated: { backgroundColor: colors.divider },
}));
