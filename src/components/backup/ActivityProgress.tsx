import { useEffect } from 'react';
import { useBackupState } from '../../state/backup/backupStore';
import { useServices } from '../../state/useAppState';
import { ProgressCard } from '../ProgressCard';

/** Before this fraction, the elapsed time says too little about the rest. */
const MIN_ESTIMATE_FRACTION = 0.1;

interface ActivityProgressProps {
  readonly title: string;
  readonly detail: string;
  readonly onCancel?: () => void;
}

/** The progress of the running backup or restore. A screen lock would suspend it, so none occurs. */
export function ActivityProgress(props: ActivityProgressProps) {
  const services = useServices();
  const { clock } = services;
  const activity = useBackupState((state) => state.activity);
  const fraction = activity?.fraction ?? 0;
  const remainingMs =
    activity && fraction >= MIN_ESTIMATE_FRACTION
      ? ((clock.getTimeMs() - activity.startedAtMs) * (1 - fraction)) / fraction
      : null;

  useEffect(() => services.keepScreenAwake(), [services]);

  return <ProgressCard fraction={fraction} remainingMs={remainingMs} {...props} />;
}
