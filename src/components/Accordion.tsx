import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { Card } from './Card';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Stack } from './Stack';

interface AccordionProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'value'> {
  /** `group` puts cards below the heading row; `card` puts text inside the heading's card. */
  readonly variant?: 'group' | 'card';
  /** Makes the accordion controlled. */
  readonly isExpanded?: boolean;
  readonly isInitiallyExpanded?: boolean;
  readonly onChange?: (isExpanded: boolean) => void;
  readonly children: ReactNode;
}

export function Accordion({
  variant = 'group',
  isExpanded: controlledIsExpanded,
  isInitiallyExpanded = false,
  onChange,
  children,
  ...rowProps
}: AccordionProps) {
  const [ownIsExpanded, setOwnIsExpanded] = useState(isInitiallyExpanded);
  const isExpanded = controlledIsExpanded ?? ownIsExpanded;

  function toggleExpansion() {
    setOwnIsExpanded(!isExpanded);
    onChange?.(!isExpanded);
  }

  const heading = (
    <ListRow
      aria-expanded={isExpanded}
      trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
      onPress={toggleExpansion}
      {...rowProps}
    />
  );

  if (variant === 'group') {
    return (
      <Stack>
        {heading}
        {isExpanded && children}
      </Stack>
    );
  }
  return (
    <Card style={styles.card}>
      {heading}
      {isExpanded && <View style={styles.body}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  body: { gap: spacing.sm, padding: spacing.md, paddingTop: 0 },
});
