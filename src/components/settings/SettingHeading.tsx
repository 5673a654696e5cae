import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { useIsCompact } from '../../theme/useIsCompact';
import { Dot } from '../Dot';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { Row } from '../Stack';
import { Text } from '../Text';
import { SettingLabel } from './SettingLabel';

interface SettingHeadingProps {
  readonly label: string;
  readonly term: string;
  readonly help: string;
  /** Shown in the help sheet, below `help`. */
  readonly helpDetails?: ReactNode;
  readonly isModified: boolean;
  /** A switch or a read-only value, which is narrow enough to stay beside the label. */
  readonly accessory?: ReactNode;
  /** The value; moves below the label when the screen is narrow. */
  readonly children?: ReactNode;
}

/** The first line of a setting's card: modified dot, label, value and help button. */
export function SettingHeading({
  label,
  term,
  help,
  helpDetails,
  isModified,
  accessory,
  children,
}: SettingHeadingProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const showHelp = useCallback(() => setIsHelpVisible(true), []);

  return (
    <>
      <Row gap="xs">
        <Row isFlexible>
          {isModified && <Dot label={t('settingsPage.row.modified')} />}
          <SettingLabel isStacked label={label} term={term} />
        </Row>
        {accessory}
        {!isCompact && children}
        <IconButton
          icon="help-circle-outline"
          color="textSecondary"
          label={t('settingsPage.row.help', { label })}
          onPress={showHelp}
          style={styles.helpButton}
        />
      </Row>
      {isCompact && children && <Row justify="center">{children}</Row>}
      <Sheet
        isVisible={isHelpVisible}
        title={label}
        subtitle={term}
        onClose={() => setIsHelpVisible(false)}
      >
        <Text>{help}</Text>
        {helpDetails}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the card's padding.
  helpButton: { marginVertical: -spacing.sm, marginLeft: -spacing.sm, marginRight: -spacing.sm },
});
