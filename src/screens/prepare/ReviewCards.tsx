import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { startPreparing } from '../../state/edits/prepareChanges';
import { useAppState } from '../../state/useAppState';
import { useNearbyDevices } from '../../state/session/useNearbyDevices';
import { useOpenModel } from '../../state/useWorkspace';

/** What Model home offers without a connection. Renders nothing while there is a session. */
export function ReviewCards() {
  const { t } = useTranslation();
  const app = useAppState();
  const { session, isPreparing, valuesStore } = useOpenModel();
  const hasValues = useStore(valuesStore, ({ values }) => Object.keys(values).length > 0);
  if (session) return null;

  return (
    <>
      <InRangeBanner />
      {hasValues && !isPreparing && (
        <ListRow
          icon="playlist-edit"
          aria-label={t('prepare.start')}
          title={t('prepare.start')}
          subtitle={t('prepare.startHint')}
          onPress={() => startPreparing(app)}
        />
      )}
    </>
  );
}

function InRangeBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { model, store } = useOpenModel();
  const name = useStore(store, (state) => state.name);
  const { devices } = useNearbyDevices(useIsFocused());
  const device = devices.find(({ knownDevice }) => knownDevice?.modelId === model.id);
  if (!device) return null;

  // Removing the Model route closes the workspace, so it must go before the connection starts.
  const params = { target: { kind: 'device', deviceId: device.deviceId }, deviceName: device.name };
  const routes = [{ name: 'Front' }, { name: 'Connect', params }];
  const connectModel = () => navigation.dispatch(CommonActions.reset({ index: 1, routes }));

  return (
    <Banner
      tone="success"
      icon="bluetooth"
      title={t('prepare.inRange', { name })}
      message={t('prepare.inRangeMessage')}
      action={{ label: t('front.connect'), onPress: connectModel }}
    />
  );
}
