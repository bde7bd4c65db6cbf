import { signIn, signOut } from '@/store/authentication';
import { selectPatient } from '@/store/patient-selectors';
import { enqueueWrites } from '@/store/queue-actions';
import { getServerTime } from '@/store/selectors';
import { synchronize } from '@/store/sync';

import { buildAdministration, buildSnapshot, NOW, toEpoch } from '../support/builders';
import { buildErrorResponse, type FakeResponse } from '../support/fake-api';
import {
  buildActDraft,
  createDeferred,
  getDose,
  restartStore,
  settle,
  startStore,
} from '../support/store';

const SNAPSHOTS_ROUTE = 'GET /patient-snapshots';
const HENK = buildSnapshot({ id: 'patient-henk', name: 'Henk Bakker', administrations: [] });

test('downloads only the patients whose revision changed', async () => {
  const { store, api } = await startStore({ snapshots: [buildSnapshot(), HENK] });
  api.setSnapshot(HENK);

  await store.dispatch(synchronize());

  expect(api.getRequests(SNAPSHOTS_ROUTE).at(-1)?.params).toEqual({ id: ['patient-henk'] });
});

test('downloads at most 50 patients a request', async () => {
  const snapshots = Array.from({ length: 120 }, (_, index) =>
    buildSnapshot({ id: `patient-${index}` }),
  );

  const { api } = await startStore({ snapshots });

  expect(api.getRequests(SNAPSHOTS_ROUTE).map(({ params }) => params.id.length)).toEqual([
    50, 50, 20,
  ]);
});

test('evicts an unlisted patient from memory and storage', async () => {
  const { store, api, services } = await startStore({ snapshots: [buildSnapshot(), HENK] });
  api.snapshots = [buildSnapshot()];

  await store.dispatch(synchronize());

  expect(Object.keys(store.getState().patients)).toEqual(['patient-maria']);
  expect(services.bulkStorage.items.has('session/patient/patient-henk')).toBe(false);
});

test('keeps the cache when a Wi-Fi login page answers', async () => {
  const { store, api } = await startStore();
  api.setSnapshot(buildSnapshot());
  api.setResponse(SNAPSHOTS_ROUTE, 'wifiLoginPage');

  await store.dispatch(synchronize());

  expect(Object.keys(store.getState().patients)).toEqual(['patient-maria']);
});

test('does not replace a snapshot with a lower revision', async () => {
  const { store, api } = await startStore({ snapshots: [buildSnapshot({ revision: 5 })] });
  api.setSnapshot(buildSnapshot());
  api.setResponse(SNAPSHOTS_ROUTE, { body: [buildSnapshot({ revision: 4 })] });

  await store.dispatch(synchronize());

  expect(selectPatient(store.getState(), 'patient-maria')?.revision).toBe(5);
});

test('stops applying a sent write once the snapshot reaches its revision', async () => {
  const { store, api } = await startStore();
  await store.dispatch(enqueueWrites([buildActDraft()]));
  await settle();
  api.setSnapshot(buildSnapshot({ administrations: [buildAdministration({ version: 3 })] }));

  await store.dispatch(synchronize());

  expect(getDose(store)).toMatchObject({ status: 'due', reports: [] });
});

test('merges the triggers that arrive during a run into one further run', async () => {
  const { store, api } = await startStore();
  const response = createDeferred<FakeResponse>();
  api.setResponse('GET /patients', () => response.promise);
  void store.dispatch(synchronize());
  await settle();

  const triggers = [1, 2, 3].map(() => store.dispatch(synchronize()));
  response.resolve({ body: api.snapshots });
  await Promise.all(triggers);

  expect(api.getRequests('GET /patients')).toHaveLength(3);
});

test('discards a response to an earlier sign-in', async () => {
  const { store, api } = await startStore();
  const response = createDeferred<FakeResponse>();
  api.setSnapshot(HENK);
  api.setResponse(SNAPSHOTS_ROUTE, () => response.promise);
  const sync = store.dispatch(synchronize());
  await settle();
  await store.dispatch(signOut());
  await store.dispatch(signIn());

  response.resolve({ body: [HENK] });
  await sync;

  expect(store.getState().patients).toEqual({});
});

test('leaves the other patients’ views untouched by a write', async () => {
  const henk = { ...HENK, administrations: [buildAdministration({ id: 'dose-henk' })] };
  const { store, api } = await startStore({ snapshots: [buildSnapshot(), henk] });
  api.isReachable = false;
  const henkDraft = { ...buildActDraft(), patientId: henk.id, administrationId: 'dose-henk' };
  await store.dispatch(enqueueWrites([henkDraft]));
  const viewBefore = selectPatient(store.getState(), henk.id);

  await store.dispatch(enqueueWrites([buildActDraft()]));

  expect(selectPatient(store.getState(), henk.id)).toBe(viewBefore);
});

test('counts a network that does not answer as offline', async () => {
  const { store, api } = await startStore();
  api.setResponse('GET /patients', 'timeout');
  api.setResponse('GET /me', 'timeout');

  await store.dispatch(synchronize());

  expect(store.getState().connection.isOnline).toBe(false);
});

test('counts a server error as a failed sync while online', async () => {
  const { store, api } = await startStore();
  api.setResponse('GET /patients', buildErrorResponse(500, 'internal_error'));

  await store.dispatch(synchronize());

  expect(store.getState().connection).toMatchObject({ isOnline: true, hasSyncFailed: true });
});

describe('a change that names a patient and a revision', () => {
  const MARIA_CHANGE = { id: 'patient-maria', revision: 2 };
  const HENK_CHANGE = { id: 'patient-henk', revision: 2 };

  /** Both patients are cached at revision 1, and the server has revision 2. */
  async function startOutdatedStore() {
    const snapshots = [buildSnapshot({ revision: 1 }), { ...HENK, revision: 1 }];
    const { store, api, services } = await startStore({ snapshots });
    snapshots.forEach(api.setSnapshot);
    const initialRequestCount = api.getRequests().length;
    return {
      store,
      api,
      services,
      getRevision: (patientId: string) => selectPatient(store.getState(), patientId)?.revision,
      listNewRequests: () =>
        api
          .getRequests()
          .slice(initialRequestCount)
          .map(({ url, params }) => ({ url, params })),
    };
  }

  test('takes one request, for that patient', async () => {
    const { store, listNewRequests } = await startOutdatedStore();

    await store.dispatch(synchronize(HENK_CHANGE));

    expect(listNewRequests()).toEqual([
      { url: '/patient-snapshots', params: { id: ['patient-henk'] } },
    ]);
  });

  test('takes no request when the phone has that revision', async () => {
    const { store, listNewRequests } = await startOutdatedStore();

    await store.dispatch(synchronize({ id: 'patient-henk', revision: 1 }));

    expect(listNewRequests()).toEqual([]);
  });

  test('shares a request with the changes that arrive with it', async () => {
    const { store, listNewRequests } = await startOutdatedStore();
    const changes = [HENK_CHANGE, MARIA_CHANGE, { ...HENK_CHANGE, revision: 3 }];

    await Promise.all(changes.map((change) => store.dispatch(synchronize(change))));

    expect(listNewRequests()).toEqual([
      { url: '/patient-snapshots', params: { id: ['patient-henk', 'patient-maria'] } },
    ]);
  });

  test('does not narrow a full sync that is requested with it', async () => {
    const { store, getRevision } = await startOutdatedStore();

    await Promise.all([store.dispatch(synchronize(HENK_CHANGE)), store.dispatch(synchronize())]);

    expect(getRevision('patient-maria')).toBe(2);
  });

  test('is downloaded when it arrives during a download of an older revision', async () => {
    const { store, api, getRevision } = await startOutdatedStore();
    const response = createDeferred<FakeResponse>();
    api.setResponse(SNAPSHOTS_ROUTE, () => response.promise);
    void store.dispatch(synchronize(HENK_CHANGE));
    await settle();
    api.setResponse(SNAPSHOTS_ROUTE, undefined);
    api.setSnapshot(HENK);

    const sync = store.dispatch(synchronize({ id: 'patient-henk', revision: 3 }));
    response.resolve({ body: [{ ...HENK, revision: 2 }] });
    await sync;

    expect(getRevision('patient-henk')).toBe(3);
  });

  test('is downloaded with the next change after its request failed', async () => {
    const { store, api, getRevision } = await startOutdatedStore();
    api.setResponse(SNAPSHOTS_ROUTE, buildErrorResponse(500, 'internal_error'));
    await store.dispatch(synchronize(HENK_CHANGE));
    api.setResponse(SNAPSHOTS_ROUTE, undefined);

    await store.dispatch(synchronize(MARIA_CHANGE));

    expect(getRevision('patient-henk')).toBe(2);
  });

  test('evicts that patient from memory and storage when the server omits them', async () => {
    const { store, api, services } = await startOutdatedStore();
    api.snapshots = [];

    await store.dispatch(synchronize(HENK_CHANGE));

    expect(Object.keys(store.getState().patients)).toEqual(['patient-maria']);
    expect(services.bulkStorage.items.has('session/patient/patient-henk')).toBe(false);
  });

  test('does not count as a complete download', async () => {
    const { store } = await startOutdatedStore();
    await settle(10_000);

    await store.dispatch(synchronize(HENK_CHANGE));

    expect(store.getState().connection.lastSyncedAt).toBe(NOW);
  });

  test('is discarded when its response belongs to an earlier sign-in', async () => {
    const { store, api } = await startOutdatedStore();
    const response = createDeferred<FakeResponse>();
    api.setResponse(SNAPSHOTS_ROUTE, () => response.promise);
    const sync = store.dispatch(synchronize(HENK_CHANGE));
    await settle();
    await store.dispatch(signOut());
    await store.dispatch(signIn());

    response.resolve({ body: [HENK] });
    await sync;

    expect(store.getState().patients).toEqual({});
  });
});

describe('server time', () => {
  test('corrects a phone that is two hours fast, also after an offline restart', async () => {
    const { store, api, phone } = await startStore();
    api.clockOffsetMs = -2 * 3_600_000;
    await store.dispatch(synchronize());
    api.isReachable = false;

    const restartedStore = await restartStore(phone);

    expect(getServerTime(restartedStore.getState())).toBe(toEpoch('10:05'));
  });

  test('is not distorted by a response that was delayed', async () => {
    const { store, api } = await startStore();
    api.http.interceptors.response.use((response) => {
      jest.setSystemTime(NOW + 600_000);
      return response;
    });

    await store.dispatch(synchronize());

    expect(store.getState().clock.offsetMs).toBe(0);
  });
});
