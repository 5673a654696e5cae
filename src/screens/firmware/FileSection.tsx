import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { describeError } from '../../i18n/describeError';
import { formatByteCount } from '../../i18n/flightText';
import type { FirmwareUpdate } from '../../state/firmware/firmwareUpdate';
import type { Session } from '../../state/session/session';
import { useServices } from '../../state/useAppState';

interface FileSectionProps {
  readonly session: Session;
  readonly update: FirmwareUpdate;
}

export function FileSection({ session, update }: FileSectionProps) {
  const { t } = useTranslation();
  const services = useServices();
  const { image, fileError } = useStore(update.store);
  const installedVersion = useStore(session.store, (state) => state.device.firmwareVersion);
  const simulation = session.hardware.getSimulationControls(session.deviceId);

  return (
    <Section title={t('firmware.file.title')}>
      {fileError !== null && (
        <Banner
          tone="warning"
          title={t('firmware.file.invalid')}
          message={describeError(fileError)}
        />
      )}
      <ListRow
        icon={image ? 'file-check-outline' : 'file-search-outline'}
        title={image?.fileName ?? t('firmware.file.choose')}
        subtitle={
          image
            ? t('firmware.file.chosen', { size: formatByteCount(image.bytes.length) })
            : t('firmware.file.chooseHint')
        }
        onPress={() => void update.chooseFile(() => services.pickFile())}
      />
      {simulation && !image && (
        <ListRow
          icon="flask-outline"
          title={t('firmware.file.sample')}
          subtitle={t('firmware.file.sampleHint')}
          onPress={() =>
            void update.chooseFile(() => Promise.resolve(simulation.createSampleFirmware()))
          }
        />
      )}
      {image?.version === installedVersion && (
        <Banner message={t('firmware.file.alreadyInstalled')} />
      )}
    </Section>
  );
}
