import { MINUTE_MS } from '@/models/time';
import { checkSession, recordInput, resumeSession, suspendSession } from '@/store/idle-timeout';
import { enqueueWrites } from '@/store/queue-actions';
import { getServerTime } from '@/store/selectors';
import type { AppStore } from '@/store/store';
import { synchronize } from '@/store/sync';

import { NOW, toInstant } from '../support/builders';
import { buildErrorResponse } from '../support/fake-api';
import {
  ACT_ROUTE,
  buildActDraft,
  restartStore,
  settle,
  signInAndSync,
  startStore,
} from '../support/store';

const RENEW_ROUTE = 'POST /auth/renew';

function getStatus(store: AppStore) {
  return store.getState().session.status;
}

async function checkAfter(store: AppStore, elapsedMs: number) {
  await settle(elapsedMs);
  await store.dispatch(checkSession());
}

/** Moves only the wall clock, as sleep and the phone's settings do. */
function shiftWallClock(milliseconds: number) {
  jest.setSystemTime(Date.now() + milliseconds);
}

describe('idle expiry', () => {
  test.each([
    [15 * MINUTE_MS - 1, 'signedIn'],
    [15 * MINUTE_MS, 'signedOut'],
  ])('after %i ms without input the session is %s', async (elapsedMs, expectedStatus) => {
    const { store } = await startStore();

    await checkAfter(store, elapsedMs);

    expect(getStatus(store)).toBe(expectedStatus);
  });

  test('input restarts the 15 minutes, offline too', async () => {
    const { store, api } = await startStore();
    api.isReachable = false;
    await settle(14 * MINUTE_MS);

    await store.dispatch(recordInput());
    await checkAfter(store, 14 * MINUTE_MS);

    expect(getStatus(store)).toBe('signedIn');
  });

  test('a sync is not input', async () => {
    const { store } = await startStore();
    await settle(14 * MINUTE_MS);

    await store.dispatch(synchronize());
    await checkAfter(store, MINUTE_MS);

    expect(getStatus(store)).toBe('signedOut');
  });

  test('input after the deadline does not revive the session', async () => {
    const { store } = await startStore();
    await settle(16 * MINUTE_MS);

    await store.dispatch(recordInput());

    expect(getStatus(store)).toBe('signedOut');
  });

  test('time that the phone slept counts on resume', async () => {
    const { store } = await startStore();
    shiftWallClock(15 * MINUTE_MS);

    await store.dispatch(resumeSession());

    expect(getStatus(store)).toBe('signedOut');
  });

  test('idle time before and after a restart adds up', async () => {
    const { store, phone } = await startStore();
    await checkAfter(store, 10 * MINUTE_MS);
    shiftWallClock(5 * MINUTE_MS);

    expect(getStatus(await restartStore(phone))).toBe('signedOut');
  });

  test('leaves the user on duty', async () => {
    const { store, api } = await startStore();

    await checkAfter(store, 15 * MINUTE_MS);

    expect(api.getRequests('POST /auth/sign-out')).toEqual([]);
  });

  test('two records survive expiry and a restart, and are sent with their own times', async () => {
    const { store, api, phone } = await startStore();
    api.isReachable = false;
    const postponement = {
      action: 'postpone',
      postponeMinutes: 5,
      actedAt: toInstant('12:01'),
    } as const;
    await store.dispatch(enqueueWrites([buildActDraft(postponement)]));
    await store.dispatch(
      enqueueWrites([buildActDraft({ version: 2, actedAt: toInstant('12:04') })]),
    );
    await settle(16 * MINUTE_MS);
    const restartedStore = await restartStore(phone);
    api.isReachable = true;

    await signInAndSync(restartedStore);

    expect(api.getRequests(ACT_ROUTE).map(({ body }) => body.actedAt)).toEqual([
      toInstant('12:01'),
      toInstant('12:04'),
    ]);
  });
});

describe('a changed clock', () => {
  test('the server’s offset does not shorten the session', async () => {
    const { store, api } = await startStore();
    api.clockOffsetMs = 120 * MINUTE_MS;

    await store.dispatch(synchronize());
    await checkAfter(store, MINUTE_MS);

    expect(getStatus(store)).toBe('signedIn');
  });

  test('setting it back while the app runs does not extend the session', async () => {
    const { store } = await startStore();
    shiftWallClock(-60 * MINUTE_MS);

    await checkAfter(store, 15 * MINUTE_MS);

    expect(getStatus(store)).toBe('signedOut');
  });

  test('setting it back while the app runs neither signs out nor moves server time', async () => {
    const { store } = await startStore();
    shiftWallClock(-60 * MINUTE_MS);

    await checkAfter(store, 5_000);

    expect(getStatus(store)).toBe('signedIn');
    expect(getServerTime(store.getState())).toBe(NOW + 5_000);
  });

  test('setting it back while the app is closed ends the session', async () => {
    const { phone } = await startStore();
    shiftWallClock(-MINUTE_MS);

    expect(getStatus(await restartStore(phone))).toBe('signedOut');
  });
});

describe('token renewal', () => {
  test('does not happen without input', async () => {
    const { store, api } = await startStore();

    await checkAfter(store, 10 * MINUTE_MS);

    expect(api.getRequests(RENEW_ROUTE)).toEqual([]);
  });

  test('follows input, and the new token survives a restart', async () => {
    const { store, phone } = await startStore();
    await settle(MINUTE_MS);

    await store.dispatch(recordInput());

    expect((await restartStore(phone)).getState().session.token).toBe('token-2');
  });

  test('waits for its interval, and then covers the input that came meanwhile', async () => {
    const { store, api } = await startStore();
    await settle(10_000);
    await store.dispatch(recordInput());
    const countBeforeInterval = api.getRequests(RENEW_ROUTE).length;

    await checkAfter(store, 20_000);

    expect([countBeforeInterval, api.getRequests(RENEW_ROUTE).length]).toEqual([0, 1]);
  });

  test('does not wait for its interval when the app goes to the background', async () => {
    const { store, api } = await startStore();
    await store.dispatch(recordInput());

    await store.dispatch(suspendSession());

    expect(api.getRequests(RENEW_ROUTE)).toHaveLength(1);
  });

  test('is repeated after it failed offline', async () => {
    const { store, api } = await startStore();
    api.isReachable = false;
    await settle(MINUTE_MS);
    await store.dispatch(recordInput());
    api.isReachable = true;

    await checkAfter(store, 30_000);

    expect(store.getState().session.token).toBe('token-2');
  });

  test('ends the session when the token has expired', async () => {
    const { store, api } = await startStore();
    api.setResponse(RENEW_ROUTE, buildErrorResponse(401, 'unauthenticated'));
    await settle(MINUTE_MS);

    await store.dispatch(recordInput());

    expect(store.getState().session.signOutReason).toBe('tokenRejected');
  });
});
