import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Stack } from './Stack';
import { Text } from './Text';

interface ConfirmDialogProps {
  readonly isVisible: boolean;
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
  readonly children?: ReactNode;
}

/** The prominent button is the safe one: it cancels. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  if (!isVisible) return null;
  return (
    <Dialog title={title} onDismiss={onCancel}>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {children}
      <Stack>
        <Button label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        <Button
          variant={isDestructive ? 'danger' : 'secondary'}
          label={confirmLabel}
          onPress={onConfirm}
        />
      </Stack>
    </Dialog>
  );
}
