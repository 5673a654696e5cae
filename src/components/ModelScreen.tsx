import { useTranslation } from 'react-i18next';
import { Screen, type ScreenProps } from './Screen';
import { ConnectionIndicator } from './session/ConnectionIndicator';
import { SessionBanners } from './session/SessionBanners';

/** The frame of every page of a workspace: it adds the connection state and the shared banners. */
export function ModelScreen(props: Omit<ScreenProps, 'indicator' | 'banners'>) {
  const { t } = useTranslation();
  return (
    <Screen
      backLabel={t('controls.home')}
      indicator={<ConnectionIndicator />}
      banners={<SessionBanners />}
      {...props}
    />
  );
}
