import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { BluetoothState } from '../../link/bleTransport';
import { useServices } from '../../state/useAppState';

export function BluetoothBanner({ state }: { readonly state: Exclude<BluetoothState, 'ready'> }) {
  const { t } = useTranslation();
  const services = useServices();
  const phone = services.phoneModelName ?? t('front.bluetooth.thisPhone');
  const settingsAction = {
    label: t('front.bluetooth.openSettings'),
    onPress: () => services.openSystemSettings(state === 'off' ? 'bluetooth' : 'app'),
  };

  return (
    <Banner
      tone="warning"
      icon="bluetooth-off"
      title={t(`front.bluetooth.${state}.title`)}
      message={t(`front.bluetooth.${state}.message`, { phone })}
      action={state === 'unsupported' ? undefined : settingsAction}
    />
  );
}
