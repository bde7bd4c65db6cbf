import { fireEvent, screen } from '@testing-library/react-native';

import { signOut } from '@/store/authentication';

import { buildProfile, toInstant } from '../support/builders';
import { buildErrorResponse } from '../support/fake-api';
import { renderApp } from '../support/render-app';
import { createDeferred } from '../support/store';

const OFF_DUTY_PROFILE = buildProfile({ onDuty: false, onDutyUntil: null });

function getDutySwitch() {
  return screen.getByLabelText('On duty');
}

// Testing Library's switch matchers know only the iOS component. Android's calls its value `on`.
function isDutySwitchOn() {
  const { value, on } = getDutySwitch().props;
  return value ?? on;
}

test('shows the user’s name, role, organisation and team', async () => {
  await renderApp({ route: '/settings', profile: buildProfile({ isCoordinator: true }) });

  for (const text of ['Sam de Wit', 'Team coordinator', 'Riverside Care', 'Riverside']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

describe('duty', () => {
  test('the switch takes the user off duty', async () => {
    const app = await renderApp({ route: '/settings' });

    await fireEvent(getDutySwitch(), 'valueChange', false);
    await app.advanceTime(0);

    expect(app.api.getRequests('PATCH /me')[0]?.body).toEqual({ onDuty: false });
    expect(isDutySwitchOn()).toBe(false);
  });

  test('the switch returns to its position when saving fails', async () => {
    const app = await renderApp({ route: '/settings' });
    app.api.setResponse('PATCH /me', buildErrorResponse(500, 'internal_error'));

    await fireEvent(getDutySwitch(), 'valueChange', false);

    expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
    await app.advanceTime(100);
    expect(isDutySwitchOn()).toBe(true);
  });

  test('the switch says why it is disabled offline', async () => {
    const app = await renderApp({ route: '/settings' });

    await app.goOffline();

    expect(screen.getByText('Changing this needs a connection.')).toBeOnTheScreen();
  });

  test('the switch is off once duty has lapsed', async () => {
    await renderApp({
      route: '/settings',
      profile: buildProfile({ onDutyUntil: toInstant('12:00') }),
    });

    expect(isDutySwitchOn()).toBe(false);
  });

  test('the offer after sign-in puts the user on duty', async () => {
    const app = await renderApp({ profile: OFF_DUTY_PROFILE });

    await app.user.press(screen.getByRole('button', { name: 'Go on duty' }));

    expect(await screen.findByText('You are on duty')).toBeOnTheScreen();
    expect(screen.queryByText('Starting your shift?')).not.toBeOnTheScreen();
  });

  test('a declined offer stays away after a restart', async () => {
    const app = await renderApp({ profile: OFF_DUTY_PROFILE });
    await app.user.press(screen.getByRole('button', { name: 'Not now' }));
    await app.setAppState('background');

    await app.restart();

    expect(screen.queryByText('Starting your shift?')).not.toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('revokes the session and opens Sign-in', async () => {
    const app = await renderApp({ route: '/settings' });
    await app.user.press(screen.getByRole('button', { name: 'Sign out' }));

    await app.user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
    await app.advanceTime(0);

    expect(app.api.getRequests('POST /auth/sign-out')[0]?.token).toBe('token-1');
    expect(app.getPathname()).toBe('/sign-in');
  });

  test('shows no message about a request that it interrupts', async () => {
    const app = await renderApp({ profile: OFF_DUTY_PROFILE });
    const response = createDeferred();
    app.api.setResponse('PATCH /me', () => response.promise);
    await app.user.press(screen.getByRole('button', { name: 'Go on duty' }));
    await app.dispatch(signOut());

    response.resolve({ body: buildProfile() });
    await app.advanceTime(100);

    expect(app.getState().toast).toBeNull();
  });

  test('warns first about unsent records', async () => {
    const app = await renderApp({
      route: '/patient/patient-maria/administration/administration-1',
    });
    await app.goOffline();
    await app.user.press(screen.getByRole('button', { name: /^Given/ }));
    await app.navigate('/settings');

    await app.user.press(screen.getByRole('button', { name: 'Sign out' }));

    expect(screen.getByText('1 record has not been sent')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign out anyway' })).toBeOnTheScreen();
  });
});
