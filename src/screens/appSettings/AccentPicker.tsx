import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ACCENT_NAMES, type AccentName } from '../../domain/preferences';
import { getColors } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { radii, sizes } from '../../theme/tokens';

interface AccentPickerProps {
  readonly value: AccentName;
  readonly onChange: (accentName: AccentName) => void;
}

export function AccentPicker({ value, onChange }: AccentPickerProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const label = t('appSettings.appearance.accent');
  return (
    <Card>
      <Row isWrapping justify="space-between">
        <Text variant="label">{label}</Text>
        <Text color="textSecondary">{t(`appSettings.appearance.accents.${value}`)}</Text>
      </Row>
      <Row role="radiogroup" aria-label={label} justify="space-between">
        {ACCENT_NAMES.map((accentName) => (
          <Touchable
            key={accentName}
            role="radio"
            aria-label={t(`appSettings.appearance.accents.${accentName}`)}
            aria-checked={accentName === value}
            onPress={() => onChange(accentName)}
            style={[styles.swatch, { backgroundColor: getColors(scheme, accentName).accent }]}
          >
            {accentName === value && <Icon name="check-bold" color="onAccent" />}
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
});
