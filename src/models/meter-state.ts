import type { UnusableResultKind } from './ghs/decode-latest-inr-result';
import { findResultOwner, type MeterResult } from './meter-reading';
import type { PatientView } from './patient-view';

const STRONG_SIGNAL_RSSI = -70;

export type NearbyMeter = { id: string; name: string; rssi: number | null };

export type MeterProblem =
  | UnusableResultKind
  | 'denied'
  | 'off'
  | 'locationOff'
  | 'unsupported'
  | 'scanFailed'
  | 'noMeter'
  | 'disconnected'
  | 'notPaired'
  | 'timeout'
  | 'operationFailed';

export type MeterState =
  | { kind: 'requestingPermission' }
  | { kind: 'scanning'; meters: NearbyMeter[]; isFinished: boolean }
  | { kind: 'connecting'; meter: NearbyMeter }
  | { kind: 'problem'; problem: MeterProblem }
  | { kind: 'alreadyStored'; owner: { id: string; name: string } }
  | MeterResult;

export function refuseStoredResult(state: MeterState, patients: PatientView[]): MeterState {
  const owner = state.kind === 'result' ? findResultOwner(state, patients) : undefined;
  return owner ? { kind: 'alreadyStored', owner: { id: owner.id, name: owner.name } } : state;
}

/** Keeps the order of discovery, so that no row moves under the user's finger. */
export function upsertMeter(meters: NearbyMeter[], meter: NearbyMeter): NearbyMeter[] {
  const isKnown = meters.some(({ id }) => id === meter.id);
  return isKnown
    ? meters.map((known) => (known.id === meter.id ? meter : known))
    : [...meters, meter];
}

/** True if the attempt has ended without a result, and another one can succeed. */
export function canRestart(state: MeterState): boolean {
  if (state.kind === 'scanning') return state.isFinished;
  if (state.kind === 'problem') return state.problem !== 'unsupported';
  return state.kind === 'alreadyStored';
}

export function describeSignal({ rssi }: NearbyMeter): string {
  if (rssi === null) return 'Nearby';
  return rssi >= STRONG_SIGNAL_RSSI ? 'Strong signal' : 'Weak signal';
}
