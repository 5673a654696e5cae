import { VirtualClock } from '../../dev/fakes/virtualClock';
import { createBleTransport } from './bleTransport';

const SERVICE_UUID = '8e400001-f315-4f60-9fb8-838830daea50';
const REQUEST_UUID = '8e400002-f315-4f60-9fb8-838830daea50';

function createScriptedTransport(permission = 'granted') {
  const createSubscription = () => ({ remove: jest.fn() });
  const manager = {
    onStateChange: jest.fn(createSubscription),
    startDeviceScan: jest.fn(async () => undefined),
    stopDeviceScan: jest.fn(async () => undefined),
    connectToDevice: jest.fn(async () => ({ mtu: 23 })),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => ({ mtu: 23 })),
    requestMTUForDevice: jest.fn(async () => ({ mtu: 247 })),
    monitorCharacteristicForDevice: jest.fn(createSubscription),
    onDeviceDisconnected: jest.fn(createSubscription),
    writeCharacteristicWithResponseForDevice: jest.fn(async () => undefined),
    writeCharacteristicWithoutResponseForDevice: jest.fn(async () => undefined),
    cancelDeviceConnection: jest.fn(async () => undefined),
  };
  const observePermissionGrant = jest.fn(() => jest.fn());
  const clock = new VirtualClock();
  const transport = createBleTransport({
    clock,
    observePermissionGrant,
    scanOptions: {},
    getManager: () => manager,
    requestPermission: async () => permission,
  });
  return { clock, manager, transport, observePermissionGrant };
}

async function connectScriptedTransport() {
  const { manager, transport } = createScriptedTransport();
  const listener = { onNotification: jest.fn(), onDisconnect: jest.fn() };
  const connection = await transport.connect('board', listener, new AbortController().signal);
  return {
    manager,
    listener,
    connection,
    notifyMonitor: manager.monitorCharacteristicForDevice.mock.calls[0][3],
    notifyDisconnect: manager.onDeviceDisconnected.mock.calls[0][1],
  };
}

describe('state', () => {
  test('reports a refused permission without using the manager', async () => {
    const { manager, transport } = createScriptedTransport('blocked');

    const state = await new Promise((resolve) => transport.observeState(resolve));

    expect(state).toBe('blocked');
    expect(manager.onStateChange).not.toHaveBeenCalled();
  });

  test('reports the adapter once a refused permission is granted in the settings', async () => {
    const { manager, transport, observePermissionGrant } = createScriptedTransport('blocked');
    const states = [];
    transport.observeState((state) => states.push(state));
    await Promise.resolve();

    observePermissionGrant.mock.calls[0][0]();
    manager.onStateChange.mock.calls[0][0]('PoweredOn');

    expect(states).toEqual(['blocked', 'ready']);
  });

  test('reports the lasting states of the adapter', async () => {
    const { manager, transport } = createScriptedTransport();
    const states = [];
    transport.observeState((state) => states.push(state));
    await Promise.resolve();

    ['Unknown', 'PoweredOff', 'Resetting', 'PoweredOn', 'Unauthorized'].forEach(
      manager.onStateChange.mock.calls[0][0],
    );

    expect(states).toEqual(['off', 'ready', 'blocked']);
  });
});

describe('scan', () => {
  test('reports the name of the latest scan response', () => {
    const { manager, transport } = createScriptedTransport();
    const listener = jest.fn();
    transport.scan(listener);

    const reportDevice = manager.startDeviceScan.mock.calls[0][2];
    reportDevice(null, { id: 'board', name: 'Untitled', localName: 'Goblin', rssi: -60 });

    expect(listener).toHaveBeenCalledWith({ deviceId: 'board', name: 'Goblin', rssiDbm: -60 });
  });

  test('starts again after a failure', async () => {
    const { clock, manager, transport } = createScriptedTransport();
    transport.scan(jest.fn());

    manager.startDeviceScan.mock.calls[0][2](new Error('Scan throttled'), null);
    await clock.advanceBy(3000);

    expect(manager.startDeviceScan).toHaveBeenCalledTimes(2);
  });

  test('does not start again once the last listener has left', async () => {
    const { clock, manager, transport } = createScriptedTransport();
    const stopScan = transport.scan(jest.fn());
    manager.startDeviceScan.mock.calls[0][2](new Error('Scan throttled'), null);

    stopScan();
    await clock.advanceBy(3000);

    expect(manager.startDeviceScan).toHaveBeenCalledTimes(1);
  });

  test('stops only when the last listener leaves', () => {
    const { manager, transport } = createScriptedTransport();
    const [stopFirst, stopSecond] = [transport.scan(jest.fn()), transport.scan(jest.fn())];

    stopFirst();
    expect(manager.stopDeviceScan).not.toHaveBeenCalled();
    stopSecond();

    expect(manager.stopDeviceScan).toHaveBeenCalledTimes(1);
  });
});

describe('connection', () => {
  test('takes the write size from the exchanged MTU', async () => {
    const { connection } = await connectScriptedTransport();

    expect(connection.maxWriteBytes).toBe(244);
  });

  test('disconnects when the setup fails midway', async () => {
    const { manager, transport } = createScriptedTransport();
    manager.requestMTUForDevice.mockRejectedValue(new Error('GATT error'));

    const connecting = transport.connect('board', {}, new AbortController().signal);

    await expect(connecting).rejects.toThrow('GATT error');

    expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('board');
  });

  test('an abort cancels the wait for the device', () => {
    const { manager, transport } = createScriptedTransport();
    manager.connectToDevice.mockReturnValue(new Promise(() => undefined));
    const abortController = new AbortController();
    void transport.connect('board', {}, abortController.signal);

    abortController.abort();

    expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('board');
  });

  test('writes binary data as base64 to the request characteristic', async () => {
    const { manager, connection } = await connectScriptedTransport();

    await connection.write(Uint8Array.of(0xa5, 0x00, 0xff, 0x00), 'withoutResponse');

    expect(manager.writeCharacteristicWithoutResponseForDevice).toHaveBeenCalledWith(
      'board',
      SERVICE_UUID,
      REQUEST_UUID,
      'pQD/AA==',
    );
  });

  test.each([
    ['pQD/AA==', [0xa5, 0x00, 0xff, 0x00]],
    ['', []],
  ])('decodes the notification "%s"', async (value, expectedBytes) => {
    const { listener, notifyMonitor } = await connectScriptedTransport();

    notifyMonitor(null, { value });

    expect(listener.onNotification).toHaveBeenCalledWith(Uint8Array.from(expectedBytes));
  });

  test('reports a drop once, though the monitor fails too', async () => {
    const { listener, notifyMonitor, notifyDisconnect } = await connectScriptedTransport();

    notifyMonitor(new Error('Device disconnected'), null);
    notifyDisconnect(null);

    expect(listener.onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('does not report its own disconnect as a drop', async () => {
    const { listener, connection, notifyMonitor } = await connectScriptedTransport();

    await connection.disconnect();
    notifyMonitor(new Error('Operation was cancelled'), null);

    expect(listener.onDisconnect).not.toHaveBeenCalled();
  });
});
