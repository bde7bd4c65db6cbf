import { fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/models/time';

import { buildAdministration, buildDoubleCheck, buildSnapshot, INSULIN } from '../support/builders';
import { buildErrorResponse } from '../support/fake-api';
import { renderApp } from '../support/render-app';

const DOSE_ROUTE = '/patient/patient-maria/administration/administration-1';
const WARNING_TITLE = 'Are you still there?';

async function renderWithUnsentRecord() {
  const app = await renderApp({ route: DOSE_ROUTE });
  await app.goOffline();
  await app.user.press(screen.getByRole('button', { name: /^Given/ }));
  await app.advanceTime(0);
  return app;
}

describe('idle timeout', () => {
  test('warns a minute before sign-out and counts down', async () => {
    const app = await renderApp({ route: '/settings' });

    await app.skipTime(14 * MINUTE_MS);
    await app.advanceTime(18_000);

    expect(screen.getByText('42 seconds')).toBeOnTheScreen();
  });

  test('stays signed in when the user answers the warning', async () => {
    const app = await renderApp({ route: '/settings' });
    await app.skipTime(14 * MINUTE_MS);

    await app.user.press(screen.getByRole('button', { name: 'Stay signed in' }));
    await app.skipTime(2 * MINUTE_MS);

    expect(screen.queryByText(WARNING_TITLE)).not.toBeOnTheScreen();
    expect(app.getPathname()).toBe('/settings');
  });

  test('shows the warning inside an open dialog, which covers the screen', async () => {
    const app = await renderApp({ route: '/settings' });
    await app.user.press(screen.getByRole('button', { name: 'Sign out' }));

    await app.skipTime(14 * MINUTE_MS + 5_000);

    expect(screen.getAllByText(WARNING_TITLE, { includeHiddenElements: true })).toHaveLength(2);
  });

  test('counts a touch outside any control as input', async () => {
    const app = await renderApp({ route: '/settings' });
    await app.skipTime(13 * MINUTE_MS);

    await fireEvent(screen.getByText('Sam de Wit'), 'startShouldSetResponderCapture');
    await app.skipTime(3 * MINUTE_MS);

    expect(app.getPathname()).toBe('/settings');
  });

  test('counts typing as input', async () => {
    const app = await renderApp();
    await app.skipTime(13 * MINUTE_MS);

    await fireEvent(screen.getByRole('searchbox'), 'change');
    await app.skipTime(3 * MINUTE_MS);

    expect(app.getPathname()).toBe('/patients');
  });

  test('signs out after 15 minutes, says why, and leaves no patient on screen', async () => {
    const app = await renderApp({ route: DOSE_ROUTE });

    await app.skipTime(15 * MINUTE_MS);

    expect(screen.getByText('The app was not used for 15 minutes.')).toBeOnTheScreen();
    expect(
      screen.queryByText('Maria Visser', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  test('signs out on return from the background, where no timer ran', async () => {
    const app = await renderApp();
    await app.setAppState('background');
    jest.setSystemTime(Date.now() + 16 * MINUTE_MS);

    await app.setAppState('active');

    expect(app.getPathname()).toBe('/sign-in');
  });

  test('opens Patients for the next user, not the screen on which the session ended', async () => {
    const app = await renderApp({ route: DOSE_ROUTE });
    await app.skipTime(15 * MINUTE_MS);

    await app.user.press(screen.getByRole('button', { name: 'Sign in' }));
    await app.advanceTime(0);

    expect(app.getPathname()).toBe('/patients');
  });

  test('asks to sign in again when the server rejects the token', async () => {
    const app = await renderApp();
    app.api.setResponse('GET /patients', buildErrorResponse(401, 'unauthenticated'));

    await app.sync();

    expect(screen.getByText('Your session ended. Sign in again to continue.')).toBeOnTheScreen();
  });
});

describe('unsent records', () => {
  test('are counted on the sign-in screen and in a notification after expiry', async () => {
    const app = await renderWithUnsentRecord();

    await app.restart({ delayMs: 16 * MINUTE_MS });

    expect(screen.getByText('1 record has not been sent')).toBeOnTheScreen();
    expect(app.services.notifier.scheduleReminder).toHaveBeenLastCalledWith({
      title: '1 record has not been sent',
      body: 'Whoever recorded it needs to sign in on this phone.',
      delaySeconds: 1,
    });
  });

  test('schedule their reminder when the app goes to the background', async () => {
    const app = await renderWithUnsentRecord();

    await app.setAppState('background');

    expect(app.services.notifier.scheduleReminder).toHaveBeenLastCalledWith(
      expect.objectContaining({ delaySeconds: 900 }),
    );
  });

  test('cancel their reminder once they are sent', async () => {
    const app = await renderWithUnsentRecord();
    await app.setAppState('background');
    app.services.notifier.cancelReminder.mockClear();

    await app.goOnline();

    expect(app.services.notifier.cancelReminder).toHaveBeenCalled();
  });
});

describe('privacy', () => {
  test('turns on the platform’s app-switcher protection', async () => {
    const app = await renderApp();

    expect(app.services.screenPrivacy.enable).toHaveBeenCalledTimes(1);
  });

  test('covers the screen while the app is not active', async () => {
    const app = await renderApp();

    await app.setAppState('inactive');

    expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
  });
});

describe('the Checks tab', () => {
  const check = buildDoubleCheck({ checkerId: 'user-sam', requestedBy: 'user-noor' });
  const snapshots = [
    buildSnapshot({
      administrations: [buildAdministration({ ...INSULIN, doubleChecks: [check] })],
    }),
  ];

  test('counts the checks that wait for the user', async () => {
    await renderApp({ snapshots });

    expect(screen.getByLabelText('Checks, 1 waiting')).toBeOnTheScreen();
  });

  test('stops counting a check when it expires', async () => {
    const app = await renderApp({ snapshots, now: Date.parse(check.expiresAt) - 5_000 });

    await app.advanceTime(5_000);

    expect(screen.getByLabelText('Checks')).toBeOnTheScreen();
  });
});
