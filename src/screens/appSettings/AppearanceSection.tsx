import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toast';
import { THEME_MODES, type Preferences } from '../../domain/preferences';
import { updatePreferences, usePreferences } from '../../state/phone/preferences';
import { useAppState } from '../../state/useAppState';
import { useIsCompact } from '../../theme/useIsCompact';
import { AccentPicker } from './AccentPicker';

const THEME_ICONS = {
  system: 'cellphone',
  dark: 'weather-night',
  light: 'white-balance-sunny',
} as const;

export function AppearanceSection() {
  const { t } = useTranslation();
  const app = useAppState();
  const isCompact = useIsCompact();
  const { themeMode, accentName, isHapticsEnabled } = usePreferences();

  function changePreferences(changes: Partial<Preferences>) {
    updatePreferences(app, changes).catch(showErrorToast);
  }

  return (
    <Section title={t('appSettings.appearance.title')}>
      <Card>
        <Text variant="label">{t('appSettings.appearance.theme')}</Text>
        <SegmentedControl
          isOnCard
          label={t('appSettings.appearance.theme')}
          options={THEME_MODES.map((mode) => ({
            value: mode,
            label: t(`appSettings.appearance.themes.${mode}`),
            icon: isCompact ? undefined : THEME_ICONS[mode],
          }))}
          value={themeMode}
          onChange={(mode) => changePreferences({ themeMode: mode })}
        />
        <Text variant="caption" color="textSecondary">
          {t('appSettings.appearance.themeHint')}
        </Text>
      </Card>
      <AccentPicker
        value={accentName}
        onChange={(name) => changePreferences({ accentName: name })}
      />
      <SwitchRow
        icon="vibrate"
        title={t('appSettings.appearance.haptics')}
        subtitle={t('appSettings.appearance.hapticsHint')}
        isOn={isHapticsEnabled}
        onChange={(isOn) => changePreferences({ isHapticsEnabled: isOn })}
      />
    </Section>
  );
}
