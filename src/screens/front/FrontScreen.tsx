import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Helicopter } from '../../components/illustrations/Helicopter';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Toolbar } from '../../components/Toolbar';
import { useLatestCallback } from '../../components/useLatestCallback';
import type { ScreenProps } from '../../navigation/routes';
import { useNearbyDevices, type NearbyDevice } from '../../state/session/useNearbyDevices';
import { BluetoothBanner } from './BluetoothBanner';
import { NearbyDeviceList } from './NearbyDeviceList';
import { SavedModelList } from './SavedModelList';

export function FrontScreen({ navigation }: ScreenProps<'Front'>) {
  const { t } = useTranslation();
  const { bluetoothState, devices } = useNearbyDevices(useIsFocused());
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const bluetoothProblem = bluetoothState === 'ready' ? null : bluetoothState;

  const connectDevice = useLatestCallback(({ deviceId, name }: NearbyDevice) => {
    setIsPickerVisible(false);
    navigation.navigate('Connect', { target: { kind: 'device', deviceId }, deviceName: name });
  });

  const header = (
    <>
      <Helicopter />
      {bluetoothProblem && <BluetoothBanner state={bluetoothProblem} />}
      <Section title={t('front.models.title')} />
    </>
  );
  const nearbySection = !bluetoothProblem && (
    <Section
      title={t('front.nearby.title')}
      trailing={
        <Text variant="caption" color="textSecondary">
          {t('front.nearby.scanning')}
        </Text>
      }
    >
      <NearbyDeviceList devices={devices} onConnect={connectDevice} />
    </Section>
  );

  return (
    <Screen
      variant="tab"
      isScrollable={false}
      title={t('common.appName')}
      actions={
        <IconButton
          icon="cog-outline"
          label={t('front.settings')}
          onPress={() => navigation.navigate('AppSettings')}
        />
      }
      toolbar={
        <Toolbar>
          <Button
            isFlexible
            variant="secondary"
            icon="play-circle-outline"
            label={t('front.demos')}
            onPress={() => navigation.navigate('DemoPicker')}
          />
          <Button
            isFlexible
            icon="bluetooth"
            label={t('front.connect')}
            onPress={() => setIsPickerVisible(true)}
          />
        </Toolbar>
      }
    >
      <SavedModelList
        header={header}
        footer={nearbySection}
        nearbyDevices={devices}
        onConnect={connectDevice}
      />
      <Sheet
        isVisible={isPickerVisible}
        title={t('front.nearby.choose')}
        onClose={() => setIsPickerVisible(false)}
      >
        {bluetoothProblem ? (
          <BluetoothBanner state={bluetoothProblem} />
        ) : (
          <NearbyDeviceList devices={devices} onConnect={connectDevice} />
        )}
      </Sheet>
    </Screen>
  );
}
