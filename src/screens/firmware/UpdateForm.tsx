import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ModelScreen } from '../../components/ModelScreen';
import { Text } from '../../components/Text';
import { Toolbar } from '../../components/Toolbar';
import { describeError } from '../../i18n/describeError';
import type { FirmwareUpdate } from '../../state/firmware/firmwareUpdate';
import type { Session } from '../../state/session/session';
import { BoardCard } from './BoardCard';
import { FileSection } from './FileSection';
import { PreconditionSection } from './PreconditionSection';

interface UpdateFormProps {
  readonly session: Session;
  readonly update: FirmwareUpdate;
}

export function UpdateForm({ session, update }: UpdateFormProps) {
  const { t } = useTranslation();
  const { image, refusal } = useStore(update.store);
  const isConnected = useStore(session.store, (state) => state.connectionState === 'connected');
  const [isConfirmingImage, setIsConfirmingImage] = useState(false);

  function startUpdate() {
    setIsConfirmingImage(false);
    void update.startUpdate();
  }

  return (
    <ModelScreen
      title={t('firmware.screenTitle')}
      pinned={
        refusal !== null && (
          <Banner tone="danger" title={t('firmware.refused')} message={describeError(refusal)} />
        )
      }
      toolbar={
        <Toolbar>
          <Button
            isFlexible
            icon="update"
            label={t('firmware.update')}
            isDisabled={!image || !isConnected}
            onPress={image?.version === null ? () => setIsConfirmingImage(true) : startUpdate}
          />
        </Toolbar>
      }
    >
      <BoardCard session={session} image={image} />
      <FileSection session={session} update={update} />
      <PreconditionSection session={session} update={update} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('firmware.scope')}
      </Text>
      <ConfirmDialog
        isDestructive
        isVisible={isConfirmingImage}
        title={t('firmware.file.foreignTitle')}
        message={t('firmware.file.foreignMessage')}
        confirmLabel={t('firmware.file.foreignConfirm')}
        onConfirm={startUpdate}
        onCancel={() => setIsConfirmingImage(false)}
      />
    </ModelScreen>
  );
}
