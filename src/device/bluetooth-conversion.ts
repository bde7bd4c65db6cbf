import { BleATTErrorCode, BleAndroidErrorCode, BleError, BleErrorCode } from 'react-native-ble-plx';

import { BluetoothError, type BluetoothErrorCode } from '@/services/bluetooth';

const ERROR_CODES: Partial<Record<BleErrorCode, BluetoothErrorCode>> = {
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'denied',
  [BleErrorCode.BluetoothPoweredOff]: 'off',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
  [BleErrorCode.OperationTimedOut]: 'timeout',
  [BleErrorCode.OperationCancelled]: 'disconnected',
  [BleErrorCode.DeviceConnectionFailed]: 'disconnected',
  [BleErrorCode.DeviceDisconnected]: 'disconnected',
  [BleErrorCode.DeviceNotConnected]: 'disconnected',
  [BleErrorCode.DeviceNotFound]: 'disconnected',
};

function isPairingError(error: BleError): boolean {
  return (
    error.attErrorCode === BleATTErrorCode.InsufficientAuthentication ||
    error.attErrorCode === BleATTErrorCode.InsufficientEncryption ||
    error.androidErrorCode === BleAndroidErrorCode.AuthFail
  );
}

export function convertBleError(error: unknown): BluetoothError {
  if (!(error instanceof BleError)) return new BluetoothError('operationFailed', String(error));
  const code = isPairingError(error) ? 'notPaired' : ERROR_CODES[error.errorCode];
  return new BluetoothError(code ?? 'operationFailed', error.message);
}
