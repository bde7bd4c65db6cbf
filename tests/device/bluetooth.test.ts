import { PermissionsAndroid, Platform } from 'react-native';
import { BleError, BleErrorCode, BleManager, State } from 'react-native-ble-plx';

import { createBluetooth } from '@/device/bluetooth';

const SERVICE_UUID = '00001840-0000-1000-8000-00805f9b34fb';
const CHARACTERISTIC = { serviceUuid: SERVICE_UUID, uuid: '00002a52-0000-1000-8000-00805f9b34fb' };

// The manager is the boundary to native code. The library's enums and error class stay real.
jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

function createManager() {
  const subscription = { remove: jest.fn() };
  const manager = {
    onStateChange: jest.fn().mockReturnValue(subscription),
    startDeviceScan: jest.fn().mockResolvedValue(undefined),
    stopDeviceScan: jest.fn().mockResolvedValue(undefined),
    connectToDevice: jest.fn().mockResolvedValue({}),
    cancelDeviceConnection: jest.fn().mockResolvedValue({}),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn().mockResolvedValue({}),
    servicesForDevice: jest.fn().mockResolvedValue([{ uuid: SERVICE_UUID }]),
    characteristicsForDevice: jest
      .fn()
      .mockResolvedValue([{ uuid: CHARACTERISTIC.uuid.toUpperCase() }]),
    readCharacteristicForDevice: jest.fn(),
    writeCharacteristicWithResponseForDevice: jest.fn().mockResolvedValue({}),
    monitorCharacteristicForDevice: jest.fn().mockReturnValue(subscription),
  };
  jest
    .mocked(BleManager)
    .mockReset()
    .mockImplementation(() => manager as never);
  return { manager, subscription };
}

function createBleError(errorCode: BleErrorCode, details = {}) {
  const codes = { attErrorCode: null, iosErrorCode: null, androidErrorCode: null };
  return new BleError({ errorCode, reason: null, ...codes, ...details }, {} as never);
}

function createObserver() {
  return { onValue: jest.fn(), onError: jest.fn() };
}

function mockAndroid(apiLevel: number, results: Record<string, string> = {}) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  return jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue(results as never);
}

async function observeAvailability() {
  const listener = jest.fn();
  const stop = createBluetooth().observeAvailability(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { listener, stop };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('permission', () => {
  test('Android 12 asks for scan and connect, and not for the location', async () => {
    const requestMultiple = mockAndroid(31);

    await observeAvailability();

    expect(requestMultiple).toHaveBeenCalledWith([
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.BLUETOOTH_CONNECT',
    ]);
  });

  test('Android 11 asks for the location', async () => {
    const requestMultiple = mockAndroid(30);

    await observeAvailability();

    expect(requestMultiple).toHaveBeenCalledWith(['android.permission.ACCESS_FINE_LOCATION']);
  });

  test.each(['denied', 'never_ask_again'])(
    'one Android permission that is %s denies',
    async (result) => {
      mockAndroid(34, {
        'android.permission.BLUETOOTH_SCAN': 'granted',
        'android.permission.BLUETOOTH_CONNECT': result,
      });

      const { listener } = await observeAvailability();

      expect(listener.mock.calls).toEqual([['denied']]);
    },
  );

  test("a granted Android permission leads to the adapter's state", async () => {
    const { manager } = createManager();
    mockAndroid(30, { 'android.permission.ACCESS_FINE_LOCATION': 'granted' });
    const { listener } = await observeAvailability();

    manager.onStateChange.mock.lastCall[0](State.PoweredOn);

    expect(listener.mock.calls).toEqual([['ready']]);
  });

  test('the manager, which prompts on iOS, is not created at startup', () => {
    createManager();

    createBluetooth();

    expect(BleManager).not.toHaveBeenCalled();
  });
});

describe('adapter state', () => {
  test.each([
    [State.PoweredOn, [['ready']]],
    [State.PoweredOff, [['off']]],
    [State.Unauthorized, [['denied']]],
    [State.Unsupported, [['unsupported']]],
    [State.Unknown, []],
    [State.Resetting, []],
  ])('%s reports %j', async (state, expectedCalls) => {
    const { manager } = createManager();
    const { listener } = await observeAvailability();

    manager.onStateChange.mock.lastCall[0](state);

    expect(listener.mock.calls).toEqual(expectedCalls);
  });

  test('a state that stays unknown for a minute counts as off', async () => {
    createManager();
    const { listener } = await observeAvailability();

    jest.advanceTimersByTime(60_000);

    expect(listener.mock.calls).toEqual([['off']]);
  });

  test('stopping removes the subscription', async () => {
    const { subscription } = createManager();
    const { stop } = await observeAvailability();

    stop();

    expect(subscription.remove).toHaveBeenCalled();
  });
});

describe('scan', () => {
  test('reports a device with its decoded service data', () => {
    const { manager } = createManager();
    const observer = createObserver();
    createBluetooth().startScan(SERVICE_UUID, observer);
    const device = { id: 'AA', name: 'Meter', rssi: -60, serviceData: { [SERVICE_UUID]: 'ARIQ' } };

    manager.startDeviceScan.mock.lastCall[2](null, device);

    expect(observer.onValue).toHaveBeenCalledWith({
      peripheralId: 'AA',
      name: 'Meter',
      rssi: -60,
      serviceData: Uint8Array.of(0x01, 0x12, 0x10),
    });
  });

  test('reports that location services are off', () => {
    const { manager } = createManager();
    const observer = createObserver();
    createBluetooth().startScan(SERVICE_UUID, observer);

    manager.startDeviceScan.mock.lastCall[2](createBleError(BleErrorCode.LocationServicesDisabled));

    expect(observer.onError.mock.lastCall[0].code).toBe('locationOff');
  });

  test('ends when stopped', () => {
    const { manager } = createManager();

    createBluetooth().startScan(SERVICE_UUID, createObserver())();

    expect(manager.stopDeviceScan).toHaveBeenCalled();
  });
});

describe('GATT client', () => {
  test('connects with a timeout and lists characteristics in lowercase', async () => {
    const { manager } = createManager();

    const uuids = await createBluetooth().createClient('AA').connect();

    expect(manager.connectToDevice).toHaveBeenCalledWith('AA', { timeout: 15000 });
    expect(uuids).toEqual([CHARACTERISTIC.uuid]);
  });

  test('decodes a read value from base64', async () => {
    const { manager } = createManager();
    manager.readCharacteristicForDevice.mockResolvedValue({ value: 'AP+A' });

    const value = await createBluetooth().createClient('AA').read(CHARACTERISTIC);

    expect([...value]).toEqual([0x00, 0xff, 0x80]);
  });

  test('writes base64 with response', async () => {
    const { manager } = createManager();

    await createBluetooth().createClient('AA').write(CHARACTERISTIC, Uint8Array.of(0x07, 0x06));

    expect(manager.writeCharacteristicWithResponseForDevice).toHaveBeenCalledWith(
      'AA',
      SERVICE_UUID,
      CHARACTERISTIC.uuid,
      'BwY=',
    );
  });

  test.each([
    [{ attErrorCode: 5 }, 'notPaired'],
    [{ attErrorCode: 15 }, 'notPaired'],
    [{ androidErrorCode: 0x89 }, 'notPaired'],
    [{ androidErrorCode: 0xfd }, 'operationFailed'],
  ])('a read that fails with %j rejects as %s', async (details, code) => {
    const { manager } = createManager();
    const error = createBleError(BleErrorCode.CharacteristicReadFailed, details);
    manager.readCharacteristicForDevice.mockRejectedValue(error);

    await expect(createBluetooth().createClient('AA').read(CHARACTERISTIC)).rejects.toMatchObject({
      code,
    });
  });

  test('reports a lost connection to a subscriber', () => {
    const { manager } = createManager();
    const observer = createObserver();
    createBluetooth().createClient('AA').subscribe(CHARACTERISTIC, observer);

    manager.monitorCharacteristicForDevice.mock.lastCall[3](
      createBleError(BleErrorCode.DeviceDisconnected),
    );

    expect(observer.onError.mock.lastCall[0].code).toBe('disconnected');
  });

  test('does not report the cancellation that follows unsubscribing', () => {
    const { manager } = createManager();
    const observer = createObserver();
    createBluetooth().createClient('AA').subscribe(CHARACTERISTIC, observer)();

    manager.monitorCharacteristicForDevice.mock.lastCall[3](
      createBleError(BleErrorCode.OperationCancelled),
    );

    expect(observer.onError).not.toHaveBeenCalled();
  });

  test('cancels the connection on disconnect', () => {
    const { manager } = createManager();

    createBluetooth().createClient('AA').disconnect();

    expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('AA');
  });
});
