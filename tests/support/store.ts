import type { Schemas } from '@/models/api';
import type { WriteDraft } from '@/models/queued-write';
import { createId } from '@/services/ids';
import { restoreSession, signIn } from '@/store/authentication';
import { selectPatient } from '@/store/patient-selectors';
import { createAppStore, type AppStore } from '@/store/store';
import { synchronize } from '@/store/sync';

import { NOW, toInstant } from './builders';
import { createFakePhone, type FakePhone, type PhoneOptions } from './fake-phone';

export const ACT_ROUTE = 'POST /administrations/administration-1/act';

/** "Given" on the default dose of the default patient. */
export function buildActDraft(body: Partial<Schemas['ActRequest']> = {}): WriteDraft {
  return {
    kind: 'act',
    patientId: 'patient-maria',
    administrationId: 'administration-1',
    body: { id: createId(), version: 1, action: 'given', actedAt: toInstant('12:04'), ...body },
  };
}

export function getDose(store: AppStore) {
  return selectPatient(store.getState(), 'patient-maria')?.administrations[0];
}

/** Lets all started work finish, after moving both of the phone's clocks by `elapsedMs`. */
export function settle(elapsedMs = 0) {
  return jest.advanceTimersByTimeAsync(elapsedMs);
}

export async function signInAndSync(store: AppStore) {
  await store.dispatch(signIn());
  await store.dispatch(synchronize());
}

/** A signed-in store with a complete cache, on a fake phone whose time is NOW. */
export async function startStore(options: PhoneOptions = {}) {
  jest.useFakeTimers({ now: NOW });
  const phone = createFakePhone(options);
  const store = createAppStore(phone.services);
  await signInAndSync(store);
  return { ...phone, phone, store };
}

/** A new process on the same storage. */
export async function restartStore(phone: FakePhone) {
  await settle();
  const store = createAppStore(phone.services);
  await store.dispatch(restoreSession());
  return store;
}

export function createDeferred<Value>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
