import { useTranslation } from 'react-i18next';
import type { StoredLog } from '../../domain/blackbox/storedLog';
import { useSavedValue } from '../../state/edits/edits';
import { Banner } from '../Banner';

interface OtherModelWarningProps {
  readonly log: StoredLog;
  readonly messageKey: 'vibration.otherModel' | 'flightTune.otherModel';
}

/** An imported file can come from any helicopter. */
export function OtherModelWarning({ log, messageKey }: OtherModelWarningProps) {
  const { t } = useTranslation();
  const controllerName = useSavedValue({ key: 'name', bank: null });
  const name = log.header.craftName;
  if (!name || controllerName === undefined || name === controllerName) return null;
  return <Banner tone="warning" message={t(messageKey, { name })} />;
}
