import { upsertMeter, type MeterState, type NearbyMeter } from '@/models/meter-state';

import { BluetoothError, type Bluetooth, type BluetoothAvailability } from '../bluetooth';
import type { MeterDriver, ReadOptions } from './meter-driver';

const SCAN_TIMEOUT_MS = 30_000;

type SessionOptions = ReadOptions & {
  bluetooth: Bluetooth;
  driver: MeterDriver;
  onStateChange(state: MeterState): void;
};

export type MeterSession = {
  /** Does nothing unless meters are listed. */
  selectMeter(meter: NearbyMeter): void;
  /** Ends a running scan before its timeout. */
  finishScan(): void;
  /** Ends the scan or the connection. No state change follows. */
  stop(): void;
};

/** One attempt to read a meter: permission, scan, connection and result. */
export function startMeterSession(options: SessionOptions): MeterSession {
  const { bluetooth, driver } = options;
  let state: MeterState = { kind: 'requestingPermission' };
  let availability: BluetoothAvailability | undefined;
  /** Ends the running scan or connection. */
  let stopCurrentActivity: (() => void) | undefined;

  function setState(nextState: MeterState) {
    state = nextState;
    options.onStateChange(state);
  }

  function stopActivity() {
    stopCurrentActivity?.();
    stopCurrentActivity = undefined;
  }

  function startScan() {
    setState({ kind: 'scanning', meters: [], isFinished: false });
    const timer = setTimeout(finishScan, SCAN_TIMEOUT_MS);
    const stopScan = bluetooth.startScan(driver.serviceUuid, {
      onValue(advertisement) {
        if (state.kind !== 'scanning' || !driver.canBeInrMeter(advertisement)) return;
        const { peripheralId: id, name, rssi } = advertisement;
        const meters = upsertMeter(state.meters, { id, name: name ?? 'INR meter', rssi });
        setState({ ...state, meters });
      },
      onError({ code }) {
        if (state.kind !== 'scanning') return;
        stopActivity();
        setState({ kind: 'problem', problem: code === 'operationFailed' ? 'scanFailed' : code });
      },
    });
    stopCurrentActivity = () => {
      clearTimeout(timer);
      stopScan();
    };
  }

  function finishScan() {
    if (state.kind !== 'scanning') return;
    stopActivity();
    if (state.meters.length > 0) setState({ ...state, isFinished: true });
    else setState({ kind: 'problem', problem: 'noMeter' });
  }

  async function readMeter(meter: NearbyMeter) {
    stopActivity();
    const client = bluetooth.createClient(meter.id);
    let isCancelled = false;
    stopCurrentActivity = () => {
      isCancelled = true;
      client.disconnect();
    };
    setState({ kind: 'connecting', meter });

    const reading = await driver.readLatestResult(client, options).catch((error: unknown) => ({
      kind: error instanceof BluetoothError ? error.code : ('operationFailed' as const),
    }));
    if (isCancelled) return;
    // The reading no longer depends on Bluetooth, and must stay on screen if that is switched off.
    stopObservingAvailability();
    setState(reading.kind === 'result' ? reading : { kind: 'problem', problem: reading.kind });
  }

  const stopObservingAvailability = bluetooth.observeAvailability((nextAvailability) => {
    if (nextAvailability === availability) return;
    availability = nextAvailability;
    stopActivity();
    if (availability === 'ready') startScan();
    else setState({ kind: 'problem', problem: availability });
  });

  return {
    selectMeter(meter) {
      if (state.kind === 'scanning') void readMeter(meter);
    },
    finishScan,
    stop() {
      stopObservingAvailability();
      stopActivity();
    },
  };
}
