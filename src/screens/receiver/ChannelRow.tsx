import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dot } from '../../components/Dot';
import { Row, Stack } from '../../components/Stack';
import { spacing } from '../../theme/tokens';
import { useIsCompact } from '../../theme/useIsCompact';

interface ChannelRowProps {
  readonly isModified: boolean;
  readonly bar: ReactNode;
  readonly field: ReactNode;
}

/** A channel's live bar beside the field that configures it. */
export function ChannelRow({ isModified, bar, field }: ChannelRowProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const Layout = isCompact ? Stack : Row;
  return (
    <Layout gap={isCompact ? 'xs' : 'md'} style={isCompact && { marginTop: spacing.sm }}>
      <Row isFlexible={!isCompact}>
        {isModified && <Dot label={t('settingsPage.row.modified')} />}
        <Stack isFlexible>{bar}</Stack>
      </Row>
      <Stack isFlexible={!isCompact}>{field}</Stack>
    </Layout>
  );
}
