/** `locationOff` occurs on Android 11 and earlier, where scanning needs location services. */
export type BluetoothAvailability = 'ready' | 'denied' | 'off' | 'locationOff' | 'unsupported';

export type BluetoothErrorCode =
  | Exclude<BluetoothAvailability, 'ready'>
  | 'disconnected'
  | 'notPaired'
  | 'timeout'
  | 'operationFailed';

export class BluetoothError extends Error {
  readonly code: BluetoothErrorCode;

  constructor(code: BluetoothErrorCode, message: string) {
    super(message);
    this.name = 'BluetoothError';
    this.code = code;
  }
}

/** Every UUID in this interface is in lowercase 128-bit form. */
export type GattCharacteristic = { serviceUuid: string; uuid: string };

export type Advertisement = {
  peripheralId: string;
  name: string | null;
  rssi: number | null;
  /** The service data of the service that the scan filters on. */
  serviceData: Uint8Array | null;
};

export type Observer<Value> = {
  onValue(value: Value): void;
  onError(error: BluetoothError): void;
};

/** One connection to one peripheral. Its promises reject with a `BluetoothError`. */
export type GattClient = {
  /** Connects, discovers services and resolves with the UUIDs of all characteristics. */
  connect(): Promise<string[]>;
  read(characteristic: GattCharacteristic): Promise<Uint8Array>;
  /** Writes with response. */
  write(characteristic: GattCharacteristic, value: Uint8Array): Promise<void>;
  /** Observes notifications or indications. A lost connection is reported to `onError`. */
  subscribe(characteristic: GattCharacteristic, observer: Observer<Uint8Array>): () => void;
  /** Ends the connection or the attempt to connect. Safe to call repeatedly. */
  disconnect(): void;
};

/** The GATT central. A method that starts an activity returns the function that stops it. */
export type Bluetooth = {
  /** Asks for permission if needed, then reports the availability and every change to it. */
  observeAvailability(listener: (availability: BluetoothAvailability) => void): () => void;
  /** Reports the same peripheral repeatedly. */
  startScan(serviceUuid: string, observer: Observer<Advertisement>): () => void;
  createClient(peripheralId: string): GattClient;
  /** Opens the app's page in the phone's settings. */
  openSettings(): Promise<void>;
};
