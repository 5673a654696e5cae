import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { showErrorToast } from '../../components/toast';
import type { Model } from '../../domain/model';
import { useAppState } from '../../state/useAppState';
import type { NearbyDevice } from '../../state/session/useNearbyDevices';
import { openReview } from '../../state/session/workspace';
import { SavedModelOptions } from './SavedModelOptions';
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
  const [areOptionsVisible, setAreOptionsVisible] = useState(false);
  const subtitle = useModelSummary(model, nearbyDevice !== undefined);
  const { name } = model;

  function reviewModel() {
    setAreOptionsVisible(false);
    openReview(app, model).then(() => navigation.navigate('Model'), showErrorToast);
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
            onPress={() => setAreOptionsVisible(true)}
          />
        }
        onPress={nearbyDevice ? () => onConnect(nearbyDevice) : reviewModel}
      />
      {/* A disconnect can still be clearing the record until the board advertises again. */}
      <SavedModelWarning key={nearbyDevice?.deviceId} model={model} />
      {areOptionsVisible && (
        <SavedModelOptions
          model={model}
          summary={subtitle}
          onReview={reviewModel}
          onClose={() => setAreOptionsVisible(false)}
        />
      )}
    </>
  );
}, isEqual);
