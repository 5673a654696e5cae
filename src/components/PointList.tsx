import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes } from '../theme/tokens';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface Point {
  readonly lead: string;
  readonly text: string;
}

interface PointListProps {
  readonly points: readonly Point[];
  readonly isNumbered?: boolean;
}

/** Instructions or definitions, each a short lead with its explanation. */
export function PointList({ points, isNumbered = false }: PointListProps) {
  const styles = useStyles();
  return (
    <Stack gap="md">
      {points.map(({ lead, text }, index) => (
        <Row key={lead} accessible gap="md" align="flex-start">
          {isNumbered && (
            <View style={styles.badge}>
              <Text variant="captionStrong" color="onAccent" maxFontSizeMultiplier={1.3}>
                {index + 1}
              </Text>
            </View>
          )}
          <View style={styles.texts}>
            <Text variant="bodyStrong">{lead}</Text>
            <Text color="textSecondary">{text}</Text>
          </View>
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  texts: { flex: 1 },
}));
