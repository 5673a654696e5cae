import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteRow } from '../../components/ActionRows';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FlightLinks, type FlightRouteName } from '../../components/flights/FlightLinks';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { showErrorToast, showToast } from '../../components/toast';
import {
  hasDownloadedBytes,
  isOnController,
  isWhollyDownloaded,
  type StoredLog,
} from '../../domain/blackbox/storedLog';
import { formatFlightDuration, getFlightTitle } from '../../i18n/flightText';
import { removeLog, shareLog } from '../../state/logs/logActions';
import { useServices } from '../../state/useAppState';
import { useOpenModel } from '../../state/useWorkspace';

interface FlightOptionsProps {
  readonly log: StoredLog;
  readonly onOpen: (routeName: FlightRouteName) => void;
  readonly onClose: () => void;
}

export function FlightOptions({ log, onOpen, onClose }: FlightOptionsProps) {
  const { t } = useTranslation();
  const services = useServices();
  const openModel = useOpenModel();
  const [isConfirming, setIsConfirming] = useState(false);
  const title = getFlightTitle(log);
  const isWhole = isWhollyDownloaded(log);

  function openView(routeName: FlightRouteName) {
    onClose();
    onOpen(routeName);
  }

  function shareFile() {
    onClose();
    shareLog(services, openModel, log).catch(showErrorToast);
  }

  function confirmDeletion() {
    onClose();
    removeLog(openModel, log).then(() => showToast(t('blackBox.options.deleted')), showErrorToast);
  }

  if (isConfirming) {
    return (
      <ConfirmDialog
        isVisible
        isDestructive
        title={t('blackBox.options.deleteTitle', { title })}
        message={t(`blackBox.options.${isOnController(log) ? 'deleteCopy' : 'deleteOnlyCopy'}`)}
        confirmLabel={t('common.delete')}
        cancelLabel={t('blackBox.options.keep')}
        onConfirm={confirmDeletion}
        onCancel={onClose}
      />
    );
  }
  return (
    <Sheet
      isVisible
      title={title}
      subtitle={formatFlightDuration(log.durationMs)}
      onClose={onClose}
    >
      <Stack>
        <ListRow
          icon="waveform"
          title={t('vibration.title')}
          onPress={() => openView('Vibration')}
        />
        <ListRow
          icon="chart-line-variant"
          title={t('traces.title')}
          onPress={() => openView('Traces')}
        />
        <FlightLinks onOpen={openView} />
        <ListRow
          icon="share-variant-outline"
          title={t('blackBox.options.share')}
          subtitle={isWhole ? undefined : t('blackBox.options.shareNeedsWholeLog')}
          trailing={null}
          isDisabled={!isWhole}
          onPress={shareFile}
        />
        {(hasDownloadedBytes(log) || !isOnController(log)) && (
          <DeleteRow title={t('blackBox.options.delete')} onPress={() => setIsConfirming(true)} />
        )}
      </Stack>
    </Sheet>
  );
}
