import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useSavedModels } from '../../state/savedModels';
import type { NearbyDevice } from '../../state/useNearbyDevices';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { SavedModelRow } from './SavedModelRow';

interface SavedModelListProps {
  readonly nearbyDevices: readonly NearbyDevice[];
  readonly onConnect: (device: NearbyDevice) => void;
}

export function SavedModelList({ nearbyDevices, onConnect }: SavedModelListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { models } = useSavedModels();

  if (models.length === 0) {
    return (
      <View style={styles.empty}>
        <Icon name="helicopter" color="textSecondary" />
        <Text color="textSecondary" style={styles.emptyText}>
          {t('front.models.empty')}
        </Text>
      </View>
    );
  }
  return models.map((model) => (
    <SavedModelRow
      key={model.id}
      model={model}
      nearbyDevice={nearbyDevices.find(({ knownDevice }) => knownDevice?.modelId === model.id)}
      onConnect={onConnect}
    />
  ));
}

const useStyles = createThemedStyles(({ colors }) => ({
  empty: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radii.card,
  },
  emptyText: { flex: 1 },
}));
