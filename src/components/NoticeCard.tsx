import type { ReactNode } from 'react';
import type { ColorName } from '../theme/colors';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface NoticeCardProps {
  readonly icon: IconName;
  readonly color: ColorName;
  readonly title: string;
  readonly message: string;
  /** Details and buttons. */
  readonly children?: ReactNode;
}

/** A problem with its remedies, for which the one action of a `Banner` is too little. */
export function NoticeCard({ icon, color, title, message, children }: NoticeCardProps) {
  return (
    <Card>
      <Row gap="md">
        <Icon name={icon} color={color} />
        <Stack isFlexible>
          <Text role="heading" variant="label" color={color === 'danger' ? color : 'text'}>
            {title}
          </Text>
        </Stack>
      </Row>
      <Text color="textSecondary">{message}</Text>
      {children}
    </Card>
  );
}
