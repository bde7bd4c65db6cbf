import { Buffer } from 'node:buffer';

import { api } from '@/store/api';
import { signOut } from '@/store/authentication';
import { enqueueWrites } from '@/store/queue-actions';

import { buildAnnouncement, buildSnapshot } from '../support/builders';
import type { FakePhone } from '../support/fake-phone';
import { buildActDraft, restartStore, settle, startStore } from '../support/store';

const PRIVATE_TEXT =
  /Maria|Visser|118340|1941-03-14|Metformin|penicillin|Swallowing|Sam de Wit|with yoghurt/;

/** Every key and value as stored, and each value decoded from base64. */
function readRawStorage({ services }: FakePhone) {
  return [...services.bulkStorage.items, ...services.secureStorage.items]
    .flatMap(([key, value]) => [
      key,
      value,
      Buffer.from(value.replace(/^v\d+:/, ''), 'base64').toString(),
    ])
    .join('\n');
}

async function startStoreWithUnsentRecord() {
  const snapshot = buildSnapshot({
    allergies: ['penicillin'],
    announcements: [buildAnnouncement()],
  });
  const context = await startStore({ snapshots: [snapshot] });
  context.api.isReachable = false;
  await context.store.dispatch(enqueueWrites([buildActDraft({ note: 'Taken with yoghurt' })]));
  await settle();
  return context;
}

test('holds no readable patient data while signed in', async () => {
  const { phone } = await startStoreWithUnsentRecord();

  const rawStorage = readRawStorage(phone);

  expect(rawStorage).toContain('session/patient/patient-maria');
  expect(rawStorage).not.toMatch(PRIVATE_TEXT);
});

test('holds only the encrypted record and its key after sign-out', async () => {
  const { store, services, phone } = await startStoreWithUnsentRecord();

  await store.dispatch(signOut());

  expect([...services.bulkStorage.items.keys()]).toEqual([
    expect.stringMatching(/^queue\/user-sam\//),
  ]);
  expect([...services.secureStorage.items.keys()]).toEqual(['queue.key']);
  expect(readRawStorage(phone)).not.toMatch(PRIVATE_TEXT);
});

test('holds no patient data in memory after sign-out', async () => {
  const { store, phone } = await startStore();
  const { endpoints } = api.injectEndpoints({
    endpoints: (build) => ({ listPatients: build.query({ query: () => ({ url: '/patients' }) }) }),
  });
  await store.dispatch(endpoints.listPatients.initiate(undefined));
  phone.api.isReachable = false;
  await store.dispatch(enqueueWrites([buildActDraft({ note: 'Taken with yoghurt' })]));

  await store.dispatch(signOut());

  expect(JSON.stringify(store.getState())).not.toMatch(PRIVATE_TEXT);
});

test('deletes photos and shared files at sign-out', async () => {
  const { store, services } = await startStore();

  await store.dispatch(signOut());

  expect(services.fileCache.clear).toHaveBeenCalledTimes(1);
});

test('does not restore a session whose cache could not be deleted', async () => {
  const { store, services, phone } = await startStore();
  services.bulkStorage.removeItem.mockRejectedValue(new Error('I/O error'));

  await store.dispatch(signOut());

  expect((await restartStore(phone)).getState().session.status).toBe('signedOut');
});

test('does not accept a record that was copied to another name', async () => {
  const { store, services, phone } = await startStoreWithUnsentRecord();
  const { items } = services.bulkStorage;
  const key = `queue/user-sam/${store.getState().queue.entries[0]!.id}`;
  items.set('queue/user-sam/copy', items.get(key)!);

  expect((await restartStore(phone)).getState().queue.unreadableEntryIds).toEqual(['copy']);
});

test('leaves a record in an unknown format on disk and reports it', async () => {
  const { store, services, phone } = await startStoreWithUnsentRecord();
  const { items } = services.bulkStorage;
  const { id } = store.getState().queue.entries[0]!;
  const newerValue = items.get(`queue/user-sam/${id}`)!.replace('v1:', 'v2:');
  items.set(`queue/user-sam/${id}`, newerValue);

  const restartedStore = await restartStore(phone);

  expect(restartedStore.getState().queue.unreadableEntryIds).toEqual([id]);
  expect(items.get(`queue/user-sam/${id}`)).toBe(newerValue);
});

test('reports a record whose read fails, without locking its author out', async () => {
  const { services, phone } = await startStoreWithUnsentRecord();
  const { items, getItem } = services.bulkStorage;
  getItem.mockImplementation(async (key) => {
    if (key.startsWith('queue/')) throw new Error('I/O error');
    return items.get(key) ?? null;
  });

  expect((await restartStore(phone)).getState().queue.unreadableEntryIds).toHaveLength(1);
});

test('does not replace the queue’s key while the keychain is unavailable', async () => {
  const { services, phone } = await startStoreWithUnsentRecord();
  const { items, getItem } = services.secureStorage;
  const queueKey = items.get('queue.key');
  getItem.mockImplementation(async (key) => {
    if (key === 'queue.key') throw new Error('User interaction is not allowed');
    return items.get(key) ?? null;
  });

  await restartStore(phone);

  expect(items.get('queue.key')).toBe(queueKey);
});

test('stores a record once the keychain is available again', async () => {
  const { store, services } = await startStore();
  services.secureStorage.getItem.mockRejectedValueOnce(
    new Error('User interaction is not allowed'),
  );

  const firstResult = await store.dispatch(enqueueWrites([buildActDraft()]));
  const secondResult = await store.dispatch(enqueueWrites([buildActDraft()]));

  expect([firstResult, secondResult]).toEqual([false, true]);
});

test('restores the other patients when one entry is damaged', async () => {
  const snapshots = [buildSnapshot(), buildSnapshot({ id: 'patient-henk' })];
  const { services, phone } = await startStore({ snapshots });
  services.bulkStorage.items.set('session/patient/patient-maria', 'v1:not base64');

  expect(Object.keys((await restartStore(phone)).getState().patients)).toEqual(['patient-henk']);
});
