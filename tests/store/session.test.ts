import { restoreSession, signIn, signOut } from '@/store/authentication';
import { recordInput, suspendSession } from '@/store/idle-timeout';
import { sendRequest } from '@/store/request';
import { selectProfile } from '@/store/selectors';
import { profileReceived, teamSelected } from '@/store/slices/session';
import { toastShown } from '@/store/slices/toast';

import { buildProfile } from '../support/builders';
import { buildErrorResponse } from '../support/fake-api';
import { createDeferred, startStore } from '../support/store';

test('a 401 for a token that was renewed since does not end the session', async () => {
  const { store, api } = await startStore();
  const response = createDeferred();
  api.setResponse('GET /me', () => response.promise);
  const request = store.dispatch(sendRequest({ url: '/me' }));
  await store.dispatch(recordInput());
  await store.dispatch(suspendSession());

  response.resolve(buildErrorResponse(401, 'unauthenticated'));
  await Promise.allSettled([request]);

  expect(store.getState().session.status).toBe('signedIn');
});

test('a recreated root view does not replace the running session with the stored one', async () => {
  const { store } = await startStore();
  store.dispatch(teamSelected('team-hillside'));

  await store.dispatch(restoreSession());

  expect(store.getState().session.current?.selectedTeamId).toBe('team-hillside');
});

test('signing in deletes the patients that a failed wipe left behind', async () => {
  const { store, services } = await startStore();
  const { items, removeItem } = services.bulkStorage;
  await removeItem.withImplementation(
    () => Promise.reject(new Error('I/O error')),
    () => store.dispatch(signOut()),
  );

  await store.dispatch(signIn());

  expect([...items.keys()]).toEqual(['session/summary']);
});

test('a late profile of the previous user does not replace the current one', async () => {
  const { store } = await startStore();

  store.dispatch(profileReceived(buildProfile({ id: 'user-noor' })));

  expect(selectProfile(store.getState()).id).toBe('user-sam');
});

test('signing out removes a message that names a patient', async () => {
  const { store } = await startStore();
  store.dispatch(toastShown({ message: 'Maria Visser is linked', tone: 'success' }));

  await store.dispatch(signOut());

  expect(store.getState().toast).toBeNull();
});
