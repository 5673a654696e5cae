import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ModelScreen } from '../../components/ModelScreen';
import { RenameModelDialog } from '../../components/RenameModelDialog';
import { Row } from '../../components/Stack';
import type { OpenModel } from '../../state/openModel';
import { useSessionState, useWorkspace } from '../../state/useWorkspace';
import { spacing } from '../../theme/tokens';
import { HOME_CARDS } from './homeCards';
import { StatusChips } from './StatusChips';
import { TileSections } from './TileSections';
import { useSummaryRefresh } from './useSummaryRefresh';

export function HomeScreen() {
  const { openModel } = useWorkspace();
  const deviceName = useSessionState((state) => state?.device.name ?? '');
  return openModel ? <ModelHome openModel={openModel} /> : <HomePage title={deviceName} />;
}

function ModelHome({ openModel }: { readonly openModel: OpenModel }) {
  const name = useStore(openModel.store, (state) => state.name);
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <>
      <SummaryRefresher />
      <HomePage title={name} onRename={() => setIsRenaming(true)} />
      <RenameModelDialog
        isVisible={isRenaming}
        modelId={openModel.model.id}
        name={name}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}

/** Renders on every change of focus, which the tiles must not. */
function SummaryRefresher() {
  useSummaryRefresh();
  return null;
}

interface HomePageProps {
  readonly title: string;
  readonly onRename?: () => void;
}

function HomePage({ title, onRename }: HomePageProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session, openModel } = useWorkspace();
  const cards = HOME_CARDS.filter(
    ({ requirement }) => requirement === (openModel ? 'model' : 'board'),
  );

  // The navigator closes the workspace when its route is removed.
  const leaveWorkspace = () => navigation.dispatch(StackActions.popTo('Front'));

  function getLeaveLabel(): string {
    if (!session) return t('home.closeReview');
    return session.isDemo ? t('home.exitDemo') : t('home.disconnect');
  }

  return (
    <ModelScreen
      variant="tab"
      title={title}
      actions={<IconButton icon="logout" label={t('home.leave')} onPress={leaveWorkspace} />}
    >
      <StatusChips />
      {cards.map(({ id, Card }) => (
        <Card key={id} />
      ))}
      <TileSections />
      <Row isWrapping style={styles.footer}>
        {onRename && (
          <Button
            isFlexible
            variant="secondary"
            icon="pencil-outline"
            label={t('common.rename')}
            onPress={onRename}
          />
        )}
        <Button
          isFlexible
          variant="secondary"
          icon="logout"
          label={getLeaveLabel()}
          onPress={leaveWorkspace}
        />
      </Row>
    </ModelScreen>
  );
}

const styles = StyleSheet.create({ footer: { marginTop: spacing.md } });
