import type { PatientSnapshot, Profile } from '@/models/api';
import type { LiveSocket, PushMessage, Services } from '@/services/services';

import { createSimulatedMeter } from '../../dev/meter/simulated-meter';
import { buildProfile, buildSnapshot } from './builders';
import { createFakeApi } from './fake-api';

export type PhoneOptions = { profile?: Profile; snapshots?: PatientSnapshot[] };
export type FakePhone = ReturnType<typeof createFakePhone>;

function createMemoryStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: jest.fn(async (key: string) => items.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => void items.set(key, value)),
    removeItem: jest.fn(async (key: string) => void items.delete(key)),
    getAllKeys: jest.fn(async () => [...items.keys()]),
  };
}

export function createFakeSocket() {
  const socket = {
    onopen: null as any,
    onmessage: null as any,
    onclose: null as any,
    onerror: null,
    send: jest.fn(),
    close: jest.fn(),
  };
  return socket satisfies LiveSocket;
}

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** In-memory services, whose functions are Jest mocks, and the controls that a test needs. */
export function createFakePhone({
  profile = buildProfile(),
  snapshots = [buildSnapshot()],
}: PhoneOptions = {}) {
  const api = createFakeApi({ profile, snapshots });
  const meter = createSimulatedMeter();
  const network = createEmitter<boolean>();
  const push = createEmitter<PushMessage>();
  const sockets: ReturnType<typeof createFakeSocket>[] = [];
  const photo = {
    dataUri: 'data:image/jpeg;base64,/9j/2Q==',
    formPart: new Blob(['photo'], { type: 'image/jpeg' }),
    discard: jest.fn(),
  };

  const services = {
    http: api.http,
    openLiveSocket() {
      sockets.push(createFakeSocket());
      return sockets.at(-1)!;
    },
    network,
    secureStorage: createMemoryStorage(),
    bulkStorage: createMemoryStorage(),
    identityProvider: {
      authenticate: jest.fn().mockResolvedValue({ idToken: 'id-token', nonce: 'nonce' }),
    },
    push: {
      register: jest.fn(async (onToken) => onToken({ token: 'push-token', platform: 'ios' })),
      onReceive: push.subscribe,
    },
    notifier: {
      scheduleReminder: jest.fn().mockResolvedValue(undefined),
      cancelReminder: jest.fn().mockResolvedValue(undefined),
    },
    bluetooth: meter.bluetooth,
    camera: { capturePhoto: jest.fn().mockResolvedValue({ kind: 'captured', photo }) },
    fileSharing: { sharePdf: jest.fn().mockResolvedValue(undefined) },
    fileCache: { clear: jest.fn() },
    DateTimePicker: (() => null) as Services['DateTimePicker'],
    screenPrivacy: { enable: jest.fn().mockResolvedValue(undefined) },
  } satisfies Services;

  function setConnected(isConnected: boolean) {
    api.isReachable = isConnected;
    network.emit(isConnected);
  }

  return { api, services, meter: meter.control, photo, sockets, setConnected, emitPush: push.emit };
}
