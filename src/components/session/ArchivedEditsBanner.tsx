import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import type { OpenModel } from '../../state/openModel';
import { Banner } from '../Banner';

interface ArchivedEditsBannerProps {
  readonly openModel: OpenModel;
  readonly style: StyleProp<ViewStyle>;
}

export function ArchivedEditsBanner({ openModel, style }: ArchivedEditsBannerProps) {
  const { t } = useTranslation();
  const hasArchivedEdits = useStore(openModel.store, (state) => state.hasArchivedEdits);
  if (!hasArchivedEdits) return null;

  return (
    <Banner
      tone="warning"
      title={t('session.archivedEdits.title')}
      message={t('session.archivedEdits.message')}
      action={{
        label: t('controls.dismiss'),
        onPress: () => openModel.store.setState({ hasArchivedEdits: false }),
      }}
      style={style}
    />
  );
}
