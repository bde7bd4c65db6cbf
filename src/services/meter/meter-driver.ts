import type { MeterReading } from '@/models/meter-reading';

import type { Advertisement, GattClient } from '../bluetooth';

export type ReadOptions = {
  /** Returns the server-corrected time. */
  getNow(): number;
  timeZone: string;
};

/** The protocol of one family of meters. */
export type MeterDriver = {
  /** The advertised service that a scan filters on. */
  serviceUuid: string;
  /** False only if the advertisement shows that the peripheral measures something else. */
  canBeInrMeter(advertisement: Advertisement): boolean;
  /** Connects, reads and disconnects. Rejects with a `BluetoothError`. */
  readLatestResult(client: GattClient, options: ReadOptions): Promise<MeterReading>;
};
