import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteRow, RenameRow } from '../../components/ActionRows';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { RenameModelDialog } from '../../components/RenameModelDialog';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { showErrorToast, showToast } from '../../components/toast';
import type { Model } from '../../domain/model';
import { deleteSavedModel } from '../../state/phone/savedModels';
import { useAppState } from '../../state/useAppState';
import type { NearbyDevice } from '../../state/session/useNearbyDevices';
import { openReview } from '../../state/session/workspace';
import { SavedModelWarning } from './SavedModelWarning';
import { useModelSummary } from './useModelSummary';

interface SavedModelRowProps {
  readonly model: Model;
  /** The model's board, while it is advertising. */
  readonly nearbyDevice: NearbyDevice | undefined;
  readonly onConnect: (device: NearbyDevice) => void;
}

/** Compares its props deeply, because each scan update and each connect creates equal ones. */
export const SavedModelRow = memo(function SavedModelRow({
  model,
  nearbyDevice,
  onConnect,
}: SavedModelRowProps) {
  const { t } = useTranslation();
  const app = useAppState();
  const navigation = useNavigation();
  const [overlay, setOverlay] = useState<'options' | 'rename' | 'delete' | null>(null);
  const subtitle = useModelSummary(model, nearbyDevice !== undefined);
  const { name } = model;

  const closeOverlay = () => setOverlay(null);

  function reviewModel() {
    closeOverlay();
    openReview(app, model).then(() => navigation.navigate('Model'), showErrorToast);
  }

  function deleteModel() {
    closeOverlay();
    deleteSavedModel(app, model.id).then(
      () => showToast(t('front.models.deleted', { name })),
      showErrorToast,
    );
  }

  return (
    <>
      <ListRow
        aria-label={name}
        aria-valuetext={subtitle}
        icon="helicopter"
        title={name}
        subtitle={subtitle}
        accessory={
          <IconButton
            icon="dots-vertical"
            label={t('front.models.options', { name })}
            onPress={() => setOverlay('options')}
          />
        }
        onPress={nearbyDevice ? () => onConnect(nearbyDevice) : reviewModel}
      />
      {/* A disconnect can still be clearing the record until the board advertises again. */}
      <SavedModelWarning key={nearbyDevice?.deviceId} model={model} />
      <Sheet
        isVisible={overlay === 'options'}
        title={name}
        subtitle={subtitle}
        onClose={closeOverlay}
      >
        <Stack>
          <ListRow
            aria-label={t('front.models.review')}
            icon="eye-outline"
            title={t('front.models.review')}
            subtitle={t('front.models.reviewHint')}
            onPress={reviewModel}
          />
          <RenameRow onPress={() => setOverlay('rename')} />
          <DeleteRow onPress={() => setOverlay('delete')} />
        </Stack>
      </Sheet>
      <RenameModelDialog
        isVisible={overlay === 'rename'}
        modelId={model.id}
        name={name}
        onClose={closeOverlay}
      />
      <ConfirmDialog
        isVisible={overlay === 'delete'}
        isDestructive
        title={t('front.models.deleteTitle', { name })}
        message={t('front.models.deleteMessage')}
        confirmLabel={t('common.delete')}
        cancelLabel={t('front.models.keep')}
        onConfirm={deleteModel}
        onCancel={closeOverlay}
      />
    </>
  );
}, isEqual);
