import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Button } from '../Button';

interface UndoButtonProps {
  /** Names the change, for screen readers. */
  readonly accessibilityHint: string;
  readonly isBusy: boolean;
  readonly isDisabled: boolean;
  readonly onPress: () => void;
}

/** For the heading row of a card. Its label ends at the card's padding. */
export function UndoButton(props: UndoButtonProps) {
  const { t } = useTranslation();
  return <Button variant="text" label={t('history.undo')} style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: { marginRight: -spacing.sm, marginVertical: -spacing.xs, paddingHorizontal: spacing.sm },
});
