import { useEffect, useState } from 'react';
import type { Clock, Unsubscribe } from '../../domain/clock';
import type { KnownDevice } from '../../domain/model';
import type { Advertisement, BluetoothState } from '../../link/bleTransport';
import type { FcLink } from '../../link/fcLink';
import { useSavedModels } from '../phone/savedModels';
import { useIsInForeground, useServices } from '../useAppState';

const PUBLISH_INTERVAL_MS = 1000;
const ADVERTISEMENT_EXPIRY_MS = 5000;

export interface NearbyDevice extends Advertisement {
  /** Undefined for a board that the app has never connected to. */
  readonly knownDevice: KnownDevice | undefined;
}

export interface NearbyDevices {
  /** Null until the phone reports it. */
  readonly bluetoothState: BluetoothState | null;
  /** In order of discovery, so that rows do not move under the user's thumb. */
  readonly devices: readonly NearbyDevice[];
}

/** Reports a new board at once, and signal changes and departures once per interval. */
function observeAdvertisements(
  link: FcLink,
  clock: Clock,
  listener: (advertisements: Advertisement[]) => void,
): Unsubscribe {
  const sightings = new Map<string, { advertisement: Advertisement; timeMs: number }>();
  let cancelTimer: Unsubscribe | undefined;

  function publishAdvertisements(): void {
    for (const [deviceId, { timeMs }] of sightings) {
      if (clock.getTimeMs() - timeMs > ADVERTISEMENT_EXPIRY_MS) sightings.delete(deviceId);
    }
    listener([...sightings.values()].map((sighting) => sighting.advertisement));
    cancelTimer?.();
    cancelTimer = clock.setTimer(publishAdvertisements, PUBLISH_INTERVAL_MS);
  }

  const stopScan = link.scan((advertisement) => {
    const isNew = !sightings.has(advertisement.deviceId);
    sightings.set(advertisement.deviceId, { advertisement, timeMs: clock.getTimeMs() });
    if (isNew) publishAdvertisements();
  });

  return () => {
    stopScan();
    cancelTimer?.();
    listener([]);
  };
}

/** Scans while `isEnabled` is true and the app is in the foreground. */
export function useNearbyDevices(isEnabled: boolean): NearbyDevices {
  const { hardware, clock } = useServices();
  const knownDevices = useSavedModels().devices;
  const isActive = useIsInForeground() && isEnabled;
  const [bluetoothState, setBluetoothState] = useState<BluetoothState | null>(null);
  const [advertisements, setAdvertisements] = useState<readonly Advertisement[]>([]);

  useEffect(() => hardware.link.observeBluetoothState(setBluetoothState), [hardware]);

  useEffect(() => {
    if (!isActive || bluetoothState !== 'ready') return;
    return observeAdvertisements(hardware.link, clock, setAdvertisements);
  }, [hardware, clock, isActive, bluetoothState]);

  const devices = advertisements.map((advertisement) => ({
    ...advertisement,
    knownDevice: knownDevices.find((device) => device.id === advertisement.deviceId),
  }));
  return { bluetoothState, devices };
}
