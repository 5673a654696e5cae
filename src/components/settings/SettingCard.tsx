import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatSettingValue } from '../../i18n/settingValueText';
import type { ColorName } from '../../theme/colors';
import { sizes } from '../../theme/tokens';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Stack';
import { Text } from '../Text';
import { SettingAnchor } from './SettingAnchor';
import { SettingFacts } from './SettingFacts';
import { SettingHeading } from './SettingHeading';
import { useOptionalSettingsPage } from './settingsPageContext';
import type { Setting } from './useSetting';

interface SettingCardProps {
  readonly setting: Setting;
  /** Shown in the heading: the value. */
  readonly trailing?: ReactNode;
  readonly accessory?: ReactNode;
  /** The control. */
  readonly children?: ReactNode;
}

/** The frame of one setting's control: label, help, modified dot, mismatch and restart notes. */
export function SettingCard({ setting, trailing, accessory, children }: SettingCardProps) {
  const { t } = useTranslation();
  const { def, savedDef, text, edit } = setting;
  const isGlobalAmongBanks = useOptionalSettingsPage()?.hasBanks && def.bankKind === null;

  return (
    <SettingAnchor settingKeys={[def.key]}>
      <Card>
        <SettingHeading
          {...text}
          helpDetails={<SettingFacts def={def} />}
          isModified={edit !== undefined}
          accessory={accessory}
        >
          {trailing}
        </SettingHeading>
        {children}
        {edit?.state === 'mismatch' && (
          <Note icon="alert-outline" color="warning">
            {t(`settingsPage.row.${edit.actualValue === null ? 'refused' : 'mismatch'}`, {
              requested: setting.valueText,
              actual: formatSettingValue(savedDef, edit.actualValue ?? setting.savedValue),
            })}
          </Note>
        )}
        {isGlobalAmongBanks && (
          <Note icon="layers-triple-outline" color="textSecondary">
            {t('settingsPage.row.appliesToEveryBank')}
          </Note>
        )}
        {edit && def.needsRestart && (
          <Note icon="restart" color="textSecondary">
            {t('settingsPage.row.needsRestart')}
          </Note>
        )}
      </Card>
    </SettingAnchor>
  );
}

interface NoteProps {
  readonly icon: IconName;
  readonly color: ColorName;
  readonly children: string;
}

function Note({ icon, color, children }: NoteProps) {
  return (
    <Row gap="xs" align="flex-start">
      <Icon name={icon} color={color} size={sizes.iconSmall} />
      <Text variant="caption" color={color} style={styles.note}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ note: { flex: 1 } });
