import { act, screen } from '@testing-library/react-native';

import { DOSE_ROUTE } from '../support/administration-screen';
import { buildGivenAdministration, buildSnapshot, toEpoch, toInstant } from '../support/builders';
import { buildErrorResponse } from '../support/fake-api';
import { renderApp } from '../support/render-app';
import { getOpenModal, pressButton } from '../support/screen';
import { ACT_ROUTE } from '../support/store';

const SERVER_ERROR = buildErrorResponse(500, 'internal_error');

async function renderAfterOfflineGiven() {
  const app = await renderApp({ route: DOSE_ROUTE });
  await app.goOffline();
  await pressButton(app, /^Given/);
  await app.navigate('/settings');
  return app;
}

async function renderAfterConflict() {
  const app = await renderAfterOfflineGiven();
  const current = buildGivenAdministration({
    actedBy: 'user-noor',
    actedByName: 'Noor Haddad',
    actedAt: toInstant('12:02'),
  });
  app.api.setResponse(ACT_ROUTE, buildErrorResponse(409, 'version_conflict', { current }));
  await app.goOnline();
  await pressButton(app, /1 record was not accepted/);
  return app;
}

describe('offline', () => {
  test('the banner offers a retry', async () => {
    await renderAfterOfflineGiven();

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('the banner shows the waiting records and the last update', async () => {
    await renderAfterOfflineGiven();

    expect(screen.getByRole('button', { name: /You are offline/ })).toHaveTextContent(
      /1 record is waiting\. Last updated 12:05\./,
    );
  });

  test('the Sync screen lists a waiting record', async () => {
    const app = await renderAfterOfflineGiven();

    await pressButton(app, /You are offline/);

    expect(screen.getByText('Metformin 500 mg, due 12:00')).toBeOnTheScreen();
    expect(screen.getByText('Given · 12:05')).toBeOnTheScreen();
  });

  test('Try again sends the waiting record', async () => {
    const app = await renderAfterOfflineGiven();
    await app.navigate('/sync');
    app.api.isReachable = true;

    await pressButton(app, 'Try again');

    expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
  });

  test('a patient opens after a restart across midnight', async () => {
    const app = await renderApp({ now: toEpoch('23:55') });
    await app.goOffline();

    await app.restart({ route: '/patient/patient-maria', delayMs: 600_000 });

    expect(screen.getByText('Maria Visser')).toBeOnTheScreen();
    expect(screen.getByText('Last updated yesterday 23:55.')).toBeOnTheScreen();
  });

  test('Given uses the server’s time on a phone that is two hours fast', async () => {
    const app = await renderApp({
      route: DOSE_ROUTE,
      now: toEpoch('14:05'),
      prepare: ({ api }) => (api.clockOffsetMs = -2 * 3_600_000),
    });

    await pressButton(app, /^Given/);

    expect(app.api.getRequests(ACT_ROUTE)[0]?.body.actedAt).toMatch(/^2027-01-12T11:05/);
  });
});

describe('a refused record', () => {
  test('says who recorded what and when', async () => {
    await renderAfterConflict();

    expect(
      screen.getByText('Noor Haddad recorded this dose as given (12:02). That record stands.'),
    ).toBeOnTheScreen();
  });

  test('leaves the list when it is acknowledged', async () => {
    const app = await renderAfterConflict();

    await pressButton(app, /^Understood/);

    expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
  });

  test('opens its dose', async () => {
    const app = await renderAfterConflict();

    await pressButton(app, /^Open Maria Visser/);

    expect(app.getPathname()).toBe(DOSE_ROUTE);
  });
});

test('a damaged record is reported', async () => {
  await renderApp({
    route: '/sync',
    prepare: ({ services }) => services.bulkStorage.items.set('queue/user-sam/entry', 'v1:AAAA'),
  });

  expect(screen.getByText(/is damaged and can’t be sent/)).toBeOnTheScreen();
});

test('a failed sync offers a retry', async () => {
  const app = await renderApp({ route: '/settings' });
  app.api.setResponse('GET /patients', SERVER_ERROR);
  await app.sync();
  app.api.setResponse('GET /patients', undefined);

  await pressButton(app, 'Retry');

  expect(screen.queryByText('Sync failed')).not.toBeOnTheScreen();
});

function receiveSocketMessage(app, message) {
  return act(async () => app.sockets[0]!.onmessage({ data: JSON.stringify(message) }));
}

test('a socket event brings the patient that it names', async () => {
  const app = await renderApp();
  await receiveSocketMessage(app, { type: 'ready' });
  await app.sync();
  const henk = buildSnapshot({ id: 'patient-henk', name: 'Henk Bakker', administrations: [] });
  app.api.setSnapshot(henk);

  await receiveSocketMessage(app, { type: 'patient_changed', patientId: henk.id, revision: 1 });

  expect(await screen.findByText('Henk Bakker')).toBeOnTheScreen();
});

test.each([
  ['a socket that connects', (app) => receiveSocketMessage(app, { type: 'ready' })],
  ['a push', (app) => act(async () => app.emitPush({ data: {}, isOpened: false }))],
  ['a return to the foreground', (app) => app.setAppState('active')],
  ['the 30-second poll', (app) => app.advanceTime(30_000)],
])('%s brings the server’s changes', async (_name, trigger) => {
  const app = await renderApp();
  app.api.setSnapshot(
    buildSnapshot({ id: 'patient-henk', name: 'Henk Bakker', administrations: [] }),
  );

  await trigger(app);

  expect(await screen.findByText('Henk Bakker')).toBeOnTheScreen();
});

test('the push token is registered once the phone is online', async () => {
  const app = await renderApp({ prepare: ({ api }) => (api.isReachable = false) });

  await app.goOnline();

  expect(app.api.getRequests('PUT /me/push-token').map(({ body }) => body)).toEqual([
    { token: 'push-token', platform: 'ios' },
  ]);
});

test('signing out warns first about a record that was not accepted', async () => {
  const app = await renderAfterConflict();
  await app.navigate('/settings');

  await pressButton(app, 'Sign out');

  expect(getOpenModal().getByText('1 record was not accepted')).toBeOnTheScreen();
});

test.each(['/patients', '/round', '/checks', '/attention', '/patient/patient-maria'])(
  'a failed first download offers one retry on %s',
  async (route) => {
    await renderApp({
      route,
      isSynced: false,
      prepare: ({ api }) => api.setResponse('GET /patients', SERVER_ERROR),
    });

    expect(await screen.findAllByRole('button', { name: /Try again|Retry/ })).toHaveLength(1);
  },
);
