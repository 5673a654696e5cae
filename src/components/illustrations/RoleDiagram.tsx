import { View } from 'react-native';
import { Icon } from '../Icon';
import { Helicopter } from './Helicopter';
import { ROLE_ICONS } from '../roleIcons';
import type { DeviceRole } from '../../domain/hardware';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../theme/tokens';

const DRAWING_HEIGHT = 56;

/** What the board connects in each role: the phone at the left, its target at the right. */
export function RoleDiagram({ role }: { readonly role: DeviceRole }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.diagram}>
      <Icon name="cellphone" size={32} />
      <Icon name="bluetooth" color="textSecondary" size={sizes.iconSmall} />
      <View style={styles.wire} />
      <View style={styles.board}>
        <Icon name={role === 'simInterface' ? 'usb' : ROLE_ICONS[role]} color="onAccent" />
      </View>
      <View style={styles.wire} />
      <View style={styles.target}>
        {role === 'simInterface' ? (
          <View style={styles.monitor}>
            <View style={styles.display}>
              <Helicopter height={32} />
            </View>
            <View style={styles.stand} />
          </View>
        ) : (
          <Helicopter height={DRAWING_HEIGHT} isActive={role === 'receiver'} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  diagram: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: DRAWING_HEIGHT + 2 * spacing.md,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.page,
  },
  wire: {
    flex: 1,
    height: 2,
    marginHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  board: { padding: spacing.sm, borderRadius: radii.card, backgroundColor: colors.accent },
  target: { width: '44%' },
  monitor: { alignItems: 'center', gap: 2, paddingHorizontal: spacing.sm },
  display: {
    alignSelf: 'stretch',
    padding: spacing.sm,
    borderWidth: 2,
    borderColor: colors.textSecondary,
    borderRadius: radii.card,
  },
  stand: {
    width: sizes.iconLarge,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
}));
