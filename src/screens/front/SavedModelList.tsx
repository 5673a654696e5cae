import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { screenContentStyle } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useSavedModels } from '../../state/phone/savedModels';
import type { NearbyDevice } from '../../state/session/useNearbyDevices';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { SavedModelRow } from './SavedModelRow';

/** About one screenful. */
const INITIAL_ROW_COUNT = 6;
const WINDOW_SCREEN_COUNT = 2;

interface SavedModelListProps {
  readonly header: ReactNode;
  readonly footer: ReactNode;
  readonly nearbyDevices: readonly NearbyDevice[];
  readonly onConnect: (device: NearbyDevice) => void;
}

/** The scrolling body of the front screen. */
export function SavedModelList({ header, footer, nearbyDevices, onConnect }: SavedModelListProps) {
  const styles = useStyles();
  const { models } = useSavedModels();

  return (
    <FlatList
      data={models}
      keyExtractor={(model) => model.id}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SCREEN_COUNT}
      contentContainerStyle={[screenContentStyle, styles.content]}
      ListHeaderComponent={<Stack gap="md">{header}</Stack>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      ListEmptyComponent={<NoSavedModels />}
      renderItem={({ item: model }) => (
        <Stack>
          <SavedModelRow
            model={model}
            nearbyDevice={nearbyDevices.find(
              ({ knownDevice }) => knownDevice?.modelId === model.id,
            )}
            onConnect={onConnect}
          />
        </Stack>
      )}
    />
  );
}

function NoSavedModels() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <Icon name="helicopter" color="textSecondary" />
      <Text color="textSecondary" style={styles.emptyText}>
        {t('front.models.empty')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: spacing.sm },
  footer: { marginTop: spacing.xs },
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
