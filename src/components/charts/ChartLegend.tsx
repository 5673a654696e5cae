import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { Dot } from '../Dot';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Text } from '../Text';

export interface LegendItem {
  readonly label: string;
  readonly color: ColorName;
  readonly isDashed?: boolean;
}

export function ChartLegend({ items }: { readonly items: readonly LegendItem[] }) {
  return (
    <Row isWrapping gap="xs" style={{ columnGap: spacing.md }}>
      {items.map(({ label, color, isDashed }) => (
        <Row key={label} gap="xs">
          {isDashed ? (
            <Icon name="dots-horizontal" color={color} size={spacing.lg} />
          ) : (
            <Dot color={color} />
          )}
          <Text variant="caption">{label}</Text>
        </Row>
      ))}
    </Row>
  );
}
