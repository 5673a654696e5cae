import { useTranslation } from 'react-i18next';
import { SettingCard } from '../../components/settings/SettingCard';
import { useSetting } from '../../components/settings/useSetting';
import { useSettingsEditor } from '../../components/settings/useSettingsEditor';
import { Row, Stack } from '../../components/Stack';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { SERVO_FLAGS } from '../../domain/bench/servoTypes';
import { formatSettingValue } from '../../i18n/settingValueText';
import { sizes, spacing } from '../../theme/tokens';

const FLAG_NAMES = ['reversed', 'geometryCorrection'] as const;

export function ServoFlagsCard({ servoNumber }: { readonly servoNumber: number }) {
  const { t } = useTranslation();
  const setting = useSetting(`servo.${servoNumber}.flags`);
  const { isReadOnly } = useSettingsEditor();
  if (!setting) return null;
  const flags = Number(setting.value);

  if (isReadOnly) {
    return (
      <SettingCard setting={setting}>
        <Text variant="button">{setting.valueText}</Text>
      </SettingCard>
    );
  }

  return (
    <SettingCard setting={setting}>
      {FLAG_NAMES.map((name) => (
        <Row key={name} style={{ minHeight: sizes.touchTarget - spacing.sm }}>
          <Stack isFlexible>
            <Text>{t(`servos.flags.${name}`)}</Text>
          </Stack>
          <Switch
            label={t(`servos.flags.${name}`)}
            isOn={(flags & SERVO_FLAGS[name]) !== 0}
            isDisabled={setting.isLocked}
            onChange={() => setting.setValue(flags ^ SERVO_FLAGS[name])}
          />
        </Row>
      ))}
      {setting.edit && (
        <Text variant="caption" color="textSecondary">
          {formatSettingValue(setting.savedDef, setting.savedValue)} → {setting.valueText}
        </Text>
      )}
    </SettingCard>
  );
}
