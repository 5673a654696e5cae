import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteRow, RenameRow } from '../../components/ActionRows';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { RenameModelDialog } from '../../components/RenameModelDialog';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { showErrorToast, showToast } from '../../components/toast';
import type { Model } from '../../domain/model';
import { deleteSavedModel } from '../../state/phone/savedModels';
import { useAppState } from '../../state/useAppState';

interface SavedModelOptionsProps {
  readonly model: Model;
  readonly summary: string;
  readonly onReview: () => void;
  readonly onClose: () => void;
}

/** The sheet of a model's options, and the dialogs that it leads to. */
export function SavedModelOptions({
  model: { id, name },
  summary,
  onReview,
  onClose,
}: SavedModelOptionsProps) {
  const { t } = useTranslation();
  const app = useAppState();
  const [overlay, setOverlay] = useState<'options' | 'rename' | 'delete'>('options');

  function deleteModel() {
    onClose();
    deleteSavedModel(app, id).then(
      () => showToast(t('front.models.deleted', { name })),
      showErrorToast,
    );
  }

  return (
    <>
      <Sheet isVisible={overlay === 'options'} title={name} subtitle={summary} onClose={onClose}>
        <Stack>
          <ListRow
            aria-label={t('front.models.review')}
            icon="eye-outline"
            title={t('front.models.review')}
            subtitle={t('front.models.reviewHint')}
            onPress={onReview}
          />
          <RenameRow onPress={() => setOverlay('rename')} />
          <DeleteRow onPress={() => setOverlay('delete')} />
        </Stack>
      </Sheet>
      <RenameModelDialog
        isVisible={overlay === 'rename'}
        modelId={id}
        name={name}
        onClose={onClose}
      />
      <ConfirmDialog
        isVisible={overlay === 'delete'}
        isDestructive
        title={t('front.models.deleteTitle', { name })}
        message={t('front.models.deleteMessage')}
        confirmLabel={t('common.delete')}
        cancelLabel={t('front.models.keep')}
        onConfirm={deleteModel}
        onCancel={onClose}
      />
    </>
  );
}
