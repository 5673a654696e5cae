import { useNavigation } from '@react-navigation/native';
import { chunk, partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Section';
import { Row, Stack } from '../../components/Stack';
import { Tile } from '../../components/Tile';
import { isApiVersionAtLeast } from '../../domain/apiVersion';
import { findSettingLocation } from '../../domain/settings/pages/settingLocation';
import type { PageId } from '../../domain/settings/settingDef';
import { listEdits } from '../../state/edits/edits';
import { isEditable } from '../../state/openModel';
import { useOptionalStore } from '../../state/useOptionalStore';
import { useWorkspace } from '../../state/useWorkspace';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { HOME_SECTIONS, type HomeTile } from './homeTiles';

function arrangeRows(tiles: readonly HomeTile[], columnCount: number): HomeTile[][] {
  const [featuredTiles, otherTiles] = partition(tiles, ({ isFeatured = false }) => isFeatured);
  return [...chunk(featuredTiles, 1), ...chunk(otherTiles, columnCount)];
}

export function TileSections() {
  const { t } = useTranslation();
  const { session, openModel } = useWorkspace();
  const columnCount = useHasLargeText() ? 1 : 2;
  const isApplicable = ({ requirement }: HomeTile) =>
    (requirement === 'board' ? session : openModel) !== null;

  return HOME_SECTIONS.filter(({ tiles }) => tiles.some(isApplicable)).map(
    ({ id, tiles, isSingleColumn }) => (
      <Section key={id} title={t(`home.sections.${id}`)}>
        {arrangeRows(tiles.filter(isApplicable), isSingleColumn ? 1 : columnCount).map(
          (rowTiles) => (
            <Row key={rowTiles[0]?.id} align="stretch">
              {rowTiles.map((tile) => (
                <Stack key={tile.id} isFlexible>
                  <GatedTile tile={tile} isFullWidth={rowTiles.length === 1} />
                </Stack>
              ))}
            </Row>
          ),
        )}
      </Section>
    ),
  );
}

function useDisabledReason({ requirement, minimumApiVersion }: HomeTile): string | null {
  const { t } = useTranslation();
  const { session, openModel } = useWorkspace();
  if (
    openModel &&
    minimumApiVersion &&
    !isApiVersionAtLeast(openModel.model.apiVersion, minimumApiVersion)
  ) {
    return t('home.needsNewerFirmware');
  }
  return requirement === 'connectedModel' && !session ? t('home.needsConnection') : null;
}

function useHasUnsavedEdits(pageId: PageId | undefined): boolean {
  const { openModel } = useWorkspace();
  const store = openModel && isEditable(openModel) ? openModel.editsStore : null;
  return useOptionalStore(store, (state) => {
    if (!state || !pageId) return false;
    return listEdits(state).some(({ key }) => findSettingLocation(key)?.pageId === pageId);
  });
}

interface HomeTileProps {
  readonly tile: HomeTile;
  readonly isFullWidth: boolean;
}

function GatedTile({ tile, isFullWidth }: HomeTileProps) {
  const disabledReason = useDisabledReason(tile);
  if (disabledReason === null) return <EnabledTile tile={tile} isFullWidth={isFullWidth} />;
  return (
    <Tile
      isDisabled
      isFullWidth={isFullWidth}
      icon={tile.icon}
      title={tile.getTitle()}
      summary={disabledReason}
    />
  );
}

function EnabledTile({ tile, isFullWidth }: HomeTileProps) {
  const navigation = useNavigation();
  const summary = tile.useSummary();
  const hasUnsavedEdits = useHasUnsavedEdits(tile.pageId);
  return (
    <Tile
      icon={tile.icon}
      title={tile.getTitle()}
      summary={summary}
      isFullWidth={isFullWidth}
      isFeatured={tile.isFeatured}
      hasUnsavedEdits={hasUnsavedEdits}
      onPress={() => tile.openScreen(navigation)}
    />
  );
}
