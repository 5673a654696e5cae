import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Card } from './Card';
import { ProgressBar } from './ProgressBar';
import { Spinner } from './Spinner';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface ProgressCardProps {
  readonly title: string;
  /** From 0 to 1; null when the progress is unknown. */
  readonly fraction: number | null;
  readonly detail?: string;
  readonly remainingMs?: number | null;
  readonly cancelLabel?: string;
  readonly onCancel?: () => void;
}

function formatRemainingTime(t: TFunction, remainingMs: number): string {
  const seconds = Math.max(1, Math.ceil(remainingMs / 1000));
  if (seconds < 60) return t('controls.secondsLeft', { seconds });
  return t('controls.minutesLeft', { minutes: Math.round(seconds / 60) });
}

export function ProgressCard({
  title,
  fraction,
  detail,
  remainingMs = null,
  cancelLabel,
  onCancel,
}: ProgressCardProps) {
  const { t } = useTranslation();
  const remainingTime = remainingMs === null ? undefined : formatRemainingTime(t, remainingMs);
  const caption = [detail, remainingTime].filter(Boolean).join(' · ');

  return (
    <Card>
      <Row>
        <Stack isFlexible>
          <Text variant="label">{title}</Text>
        </Stack>
        {fraction === null ? (
          <Spinner />
        ) : (
          <Text variant="value">
            {t('controls.percent', { percent: Math.floor(fraction * 100) })}
          </Text>
        )}
      </Row>
      {fraction !== null && <ProgressBar label={title} fraction={fraction} />}
      {caption !== '' && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
      {onCancel && (
        <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
      )}
    </Card>
  );
}
