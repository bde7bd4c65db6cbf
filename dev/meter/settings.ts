export const BLUETOOTH_STATE_LABELS = {
  ready: 'On',
  prompting: 'Permission prompt open',
  denied: 'Permission denied',
  off: 'Off',
  locationOff: 'Location off',
  unsupported: 'Not supported',
} as const;

export const METER_SITUATION_LABELS = {
  result: 'Result',
  oldResult: 'Result of two hours ago',
  missingTime: 'Result without a time',
  resultBeforeControl: 'Result, then control solution',
  liveResult: 'Result from a meter without memory',
  controlSolution: 'Control solution',
  invalid: 'Invalid result',
  aboveRange: 'Above the meter’s range',
  meterFault: 'Meter fault',
  corruptData: 'Corrupt data',
  noRecords: 'Empty memory',
  noMeter: 'No meter nearby',
  connecting: 'Never finishes connecting',
  connectionLost: 'Connection lost',
  pairingRefused: 'Pairing refused',
  scanFailed: 'Search fails',
  unresponsive: 'Stops answering',
  readRefused: 'Refuses to be read',
  otherDevice: 'Measures something else',
} as const;

export type MeterSituation = keyof typeof METER_SITUATION_LABELS;

export type MeterSettings = {
  bluetoothState: keyof typeof BLUETOOTH_STATE_LABELS;
  situation: MeterSituation;
  /** The INR as the meter's display shows it, such as "2.7" or "2.75". Other text is sent as NaN. */
  value: string;
};

export const DEFAULT_METER_SETTINGS: MeterSettings = {
  bluetoothState: 'ready',
  situation: 'result',
  value: '2.7',
};
