import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface SectionProps {
  readonly title: string;
  readonly description?: string;
  /** A status or a small control at the right of the heading. */
  readonly trailing?: ReactNode;
  /** Omit for a heading alone, as in a list. */
  readonly children?: ReactNode;
}

export function Section({ title, description, trailing, children }: SectionProps) {
  return (
    <Stack style={styles.section}>
      <Row justify="space-between">
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </Row>
      {description !== undefined && <Text color="textSecondary">{description}</Text>}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
  title: { flexShrink: 1, marginBottom: 2 },
});
