import { useTranslation } from 'react-i18next';
import type { Finding } from '../../domain/setupCheck/checkSetup';
import { getFindingText } from '../../i18n/findingText';
import { ConfirmDialog } from '../ConfirmDialog';
import { Icon } from '../Icon';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';

interface FindingsDialogProps {
  readonly findings: readonly Finding[];
  readonly onAnswer: (isConfirmed: boolean) => void;
}

/** Asks before a write that would introduce "Stop" findings. */
export function FindingsDialog({ findings, onAnswer }: FindingsDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t('setupCheck.confirmation.title')}
      message={t('setupCheck.confirmation.message')}
      confirmLabel={t('setupCheck.confirmation.confirm')}
      cancelLabel={t('setupCheck.confirmation.cancel')}
      onConfirm={() => onAnswer(true)}
      onCancel={() => onAnswer(false)}
    >
      {findings.map(getFindingText).map(({ title, detail }) => (
        <Row key={title} accessible gap="md" align="flex-start">
          <Icon name="alert-octagon" color="danger" />
          <Stack gap="xs" isFlexible>
            <Text variant="label">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          </Stack>
        </Row>
      ))}
    </ConfirmDialog>
  );
}
