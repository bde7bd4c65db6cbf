import { signOut } from '@/store/authentication';
import { acknowledgeEntry, enqueueWrites } from '@/store/queue-actions';
import { selectRefusedEntries, selectWaitingEntries } from '@/store/selectors';
import { synchronize } from '@/store/sync';

import {
  buildAdministration,
  buildGivenAdministration,
  buildProfile,
  buildSnapshot,
  toInstant,
} from '../support/builders';
import { buildErrorResponse, type FakeResponse } from '../support/fake-api';
import {
  ACT_ROUTE,
  buildActDraft,
  createDeferred,
  getDose,
  restartStore,
  settle,
  signInAndSync,
  startStore,
} from '../support/store';

const GIVEN_BY_NOOR = buildGivenAdministration({
  actedBy: 'user-noor',
  actedByName: 'Noor Haddad',
});
const CONFLICT = buildErrorResponse(409, 'version_conflict', { current: GIVEN_BY_NOOR });
const POSTPONE = { action: 'postpone', postponeMinutes: 15 } as const;

async function startOfflineStore() {
  const context = await startStore();
  context.api.isReachable = false;
  return context;
}

async function reconnect({ api, store }: Awaited<ReturnType<typeof startStore>>) {
  await settle();
  api.isReachable = true;
  await store.dispatch(synchronize());
}

describe('storing a write', () => {
  test('does not confirm or show a write before it is on disk', async () => {
    const { store, services } = await startOfflineStore();
    services.bulkStorage.setItem.mockReturnValueOnce(new Promise(() => {}));
    const onConfirmed = jest.fn();

    void store.dispatch(enqueueWrites([buildActDraft()])).then(onConfirmed);
    await settle();

    expect(onConfirmed).not.toHaveBeenCalled();
    expect(getDose(store)?.status).toBe('due');
  });

  test('shows a stored write as unsent after a restart', async () => {
    const { store, phone } = await startOfflineStore();

    await store.dispatch(enqueueWrites([buildActDraft()]));

    expect(getDose(await restartStore(phone))).toMatchObject({ status: 'given', isUnsent: true });
  });

  test('tells the user when storage fails', async () => {
    const { store, services } = await startStore();
    services.bulkStorage.setItem.mockRejectedValue(new Error('database or disk is full'));

    const isStored = await store.dispatch(enqueueWrites([buildActDraft()]));

    expect(isStored).toBe(false);
    expect(store.getState().toast?.message).toMatch(/^Not saved/);
  });

  test('keeps no write of a batch whose last write could not be stored', async () => {
    const { store, services, phone } = await startOfflineStore();
    const { setItem } = services.bulkStorage;
    setItem
      .mockImplementationOnce(setItem.getMockImplementation())
      .mockRejectedValueOnce(new Error('database or disk is full'));

    await store.dispatch(enqueueWrites([buildActDraft(POSTPONE), buildActDraft()]));

    expect((await restartStore(phone)).getState().queue.entries).toEqual([]);
  });

  test('keeps the other writes when one entry is damaged', async () => {
    const { store, services, phone } = await startOfflineStore();
    await store.dispatch(enqueueWrites([buildActDraft(POSTPONE), buildActDraft({ id: 'intact' })]));
    const damagedId = store.getState().queue.entries[0]!.id;

    services.bulkStorage.items.set(`queue/user-sam/${damagedId}`, 'v1:AAAA');

    expect((await restartStore(phone)).getState().queue).toMatchObject({
      entries: [{ draft: { body: { id: 'intact' } } }],
      unreadableEntryIds: [damagedId],
    });
  });
});

describe('replay', () => {
  test('sends each write once and in order', async () => {
    const context = await startOfflineStore();
    await context.store.dispatch(enqueueWrites([buildActDraft({ id: 'first', ...POSTPONE })]));
    await context.store.dispatch(enqueueWrites([buildActDraft({ id: 'second', version: 2 })]));

    await reconnect(context);
    await (await restartStore(context.phone)).dispatch(synchronize());

    expect(context.api.getRequests(ACT_ROUTE).map(({ body }) => body.id)).toEqual([
      'first',
      'second',
    ]);
  });

  test('keeps the order through a restart, however storage lists its keys', async () => {
    const { store, services, phone } = await startOfflineStore();
    const { items, getAllKeys } = services.bulkStorage;
    await store.dispatch(enqueueWrites([buildActDraft(POSTPONE), buildActDraft()]));
    getAllKeys.mockImplementation(async () => [...items.keys()].reverse());

    const { entries } = (await restartStore(phone)).getState().queue;

    expect(entries.map(({ draft }) => draft.body.action)).toEqual(['postpone', 'given']);
  });

  test('sends Given after Postpone with the version that Postpone produced', async () => {
    const context = await startOfflineStore();
    context.api.setResponse(ACT_ROUTE, { body: { patientRevision: 2, eventVersion: 7 } });
    await context.store.dispatch(enqueueWrites([buildActDraft(POSTPONE)]));
    await context.store.dispatch(enqueueWrites([buildActDraft({ version: 2 })]));

    await reconnect(context);

    expect(context.api.getRequests(ACT_ROUTE).map(({ body }) => body.version)).toEqual([1, 7]);
  });

  test('keeps the version that a predecessor produced through a restart', async () => {
    const { store, api, phone } = await startStore();
    const receipt = { body: { patientRevision: 2, eventVersion: 2 } };
    api.setResponse(ACT_ROUTE, ({ body }) => (body.action === 'postpone' ? receipt : 'timeout'));
    await store.dispatch(enqueueWrites([buildActDraft(POSTPONE), buildActDraft()]));

    await (await restartStore(phone)).dispatch(synchronize());

    expect(api.getRequests(ACT_ROUTE).map(({ body }) => body.version)).toEqual([1, 2, 2]);
  });

  test('keeps the base version of a write whose predecessor was refused', async () => {
    const context = await startOfflineStore();
    context.api.setResponse(ACT_ROUTE, CONFLICT);
    await context.store.dispatch(enqueueWrites([buildActDraft(POSTPONE)]));
    await context.store.dispatch(enqueueWrites([buildActDraft({ version: 2 })]));

    await reconnect(context);

    expect(context.api.getRequests(ACT_ROUTE).map(({ body }) => body.version)).toEqual([1, 1]);
  });

  test('does not take the version that a report returned', async () => {
    const context = await startOfflineStore();
    await context.store.dispatch(enqueueWrites([buildActDraft({ action: 'report_given' })]));
    await context.store.dispatch(enqueueWrites([buildActDraft(POSTPONE)]));

    await reconnect(context);

    expect(context.api.getRequests(ACT_ROUTE).map(({ body }) => body.version)).toEqual([1, 1]);
  });

  test.each<[string, FakeResponse]>([
    ['a timeout', 'timeout'],
    ['a network error', 'networkError'],
    ['408', buildErrorResponse(408, 'request_timeout')],
    ['429', buildErrorResponse(429, 'rate_limited')],
    ['500', buildErrorResponse(500, 'internal_error')],
    ['a 403 without an error code', { status: 403, body: 'Blocked' }],
    ['a Wi-Fi login page', 'wifiLoginPage'],
  ])('pauses on %s and drops nothing', async (_name, response) => {
    const { store, api } = await startStore();
    api.setResponse(ACT_ROUTE, response);

    await store.dispatch(enqueueWrites([buildActDraft(POSTPONE), buildActDraft()]));
    await settle();

    expect(api.getRequests(ACT_ROUTE)).toHaveLength(1);
    expect(selectWaitingEntries(store.getState())).toHaveLength(2);
  });

  test('keeps a write through a 401 and sends it after the next sign-in', async () => {
    const { store, api } = await startStore();
    api.setResponse(ACT_ROUTE, buildErrorResponse(401, 'unauthenticated'));
    await store.dispatch(enqueueWrites([buildActDraft()]));
    await settle();
    api.setResponse(ACT_ROUTE, undefined);

    await signInAndSync(store);

    expect(api.getRequests(ACT_ROUTE).map(({ token }) => token)).toEqual(['token-1', 'token-2']);
  });

  test('still shows a sent write after a restart that came before the next snapshot', async () => {
    const { store, phone } = await startStore();

    await store.dispatch(enqueueWrites([buildActDraft()]));

    expect(getDose(await restartStore(phone))).toMatchObject({ status: 'given', isUnsent: false });
  });
});

describe('a refusal', () => {
  test('does not stop the writes after it', async () => {
    const { store, api } = await startStore();
    api.setResponse(ACT_ROUTE, CONFLICT);
    const readAdvice = { kind: 'readAdvice', patientId: 'patient-maria', adviceId: 'a1' } as const;

    await store.dispatch(enqueueWrites([buildActDraft(), readAdvice]));
    await settle();

    expect(api.getRequests('POST /advice/a1/read')).toHaveLength(1);
  });

  test('shows the server’s record before the next snapshot arrives', async () => {
    const { store, api } = await startStore();
    api.setResponse(ACT_ROUTE, CONFLICT);

    await store.dispatch(enqueueWrites([buildActDraft()]));
    await settle();

    expect(getDose(store)?.actedByName).toBe('Noor Haddad');
  });

  test('does not replace a newer record with the one that it carries', async () => {
    const reopenedDose = buildAdministration({ version: 3 });
    const snapshots = [buildSnapshot({ administrations: [reopenedDose] })];
    const { store, api } = await startStore({ snapshots });
    api.setResponse(ACT_ROUTE, CONFLICT);

    await store.dispatch(enqueueWrites([buildActDraft()]));
    await settle();

    expect(getDose(store)?.version).toBe(3);
  });

  test('outlives sign-out with ids and no names', async () => {
    const { store, api } = await startStore();
    api.setResponse(ACT_ROUTE, CONFLICT);
    await store.dispatch(enqueueWrites([buildActDraft()]));
    await settle();

    await store.dispatch(signOut());
    await signInAndSync(store);

    expect(selectRefusedEntries(store.getState())[0]?.refusal).toEqual({
      code: 'version_conflict',
      status: 409,
      current: {
        status: 'given',
        dueAt: toInstant('12:00'),
        actedAt: toInstant('12:00'),
        actedBy: 'user-noor',
      },
    });
  });

  test('does not count as unsent after sign-out', async () => {
    const { store, api } = await startStore();
    api.setResponse(ACT_ROUTE, CONFLICT);
    await store.dispatch(enqueueWrites([buildActDraft()]));
    await settle();

    await store.dispatch(signOut());

    expect(store.getState().session.storedRecordCount).toBe(0);
  });

  test('is deleted once it is acknowledged', async () => {
    const { store, api, phone } = await startStore();
    api.setResponse(ACT_ROUTE, CONFLICT);
    await store.dispatch(enqueueWrites([buildActDraft()]));
    await settle();

    await store.dispatch(acknowledgeEntry(store.getState().queue.entries[0]!.id));

    expect((await restartStore(phone)).getState().queue.entries).toEqual([]);
  });
});

describe('on a shared phone', () => {
  const NOOR = buildProfile({ id: 'user-noor', name: 'Noor Haddad' });

  test('a colleague neither sees nor sends the previous user’s write', async () => {
    const { store, api } = await startOfflineStore();
    await store.dispatch(enqueueWrites([buildActDraft()]));
    await store.dispatch(signOut());
    await settle();
    Object.assign(api, { isReachable: true, profile: NOOR });

    await signInAndSync(store);

    expect(getDose(store)?.status).toBe('due');
    expect(api.getRequests(ACT_ROUTE)).toEqual([]);
  });

  test('a late refusal of the previous user’s write does not reach a colleague', async () => {
    const { store, api } = await startStore();
    const response = createDeferred<FakeResponse>();
    api.setResponse(ACT_ROUTE, () => response.promise);
    await store.dispatch(enqueueWrites([buildActDraft()]));
    await settle();
    await store.dispatch(signOut());
    api.profile = NOOR;
    const signedIn = signInAndSync(store);
    await settle();

    response.resolve(CONFLICT);
    await signedIn;

    expect(store.getState()).toMatchObject({ toast: null, queue: { entries: [] } });
  });

  test('a write that is being stored when the session ends is kept for its author', async () => {
    const { store } = await startOfflineStore();

    const isStored = store.dispatch(enqueueWrites([buildActDraft()]));
    await store.dispatch(signOut());

    expect(await isStored).toBe(true);
    expect(store.getState().session.storedRecordCount).toBe(1);
  });
});
