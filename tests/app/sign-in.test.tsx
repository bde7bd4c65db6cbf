import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../support/fake-api';
import { renderApp } from '../support/render-app';

function getSignInButton() {
  return screen.getByRole('button', { name: 'Sign in' });
}

test('opens Sign-in when nobody is signed in', async () => {
  const app = await renderApp({ isSignedIn: false });

  expect(app.getPathname()).toBe('/sign-in');
});

test('opens Patients after signing in', async () => {
  const app = await renderApp({ isSignedIn: false });

  await app.user.press(getSignInButton());

  expect(await screen.findByText('Maria Visser')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/patients');
});

test('continues a stored session without signing in again', async () => {
  const app = await renderApp();

  expect(app.getPathname()).toBe('/patients');
});

test('says that sign-in failed when the identity provider refuses', async () => {
  const app = await renderApp({ isSignedIn: false });
  app.services.identityProvider.authenticate.mockRejectedValue(new Error('access_denied'));

  await app.user.press(getSignInButton());

  expect(await screen.findByText('Sign-in failed, try again.')).toBeOnTheScreen();
});

test('says that sign-in failed when the server does not know the account', async () => {
  const app = await renderApp({ isSignedIn: false });
  app.api.setResponse('POST /auth/sign-in', buildErrorResponse(401, 'sign_in_failed'));

  await app.user.press(getSignInButton());

  expect(await screen.findByText('Sign-in failed, try again.')).toBeOnTheScreen();
});

test('shows no failure when the user closes the sign-in page', async () => {
  const app = await renderApp({ isSignedIn: false });
  app.services.identityProvider.authenticate.mockResolvedValue(null);

  await app.user.press(getSignInButton());
  await app.advanceTime(0);

  expect(screen.queryByText('Sign-in failed, try again.')).not.toBeOnTheScreen();
  expect(getSignInButton()).toBeEnabled();
});

test('says that signing in needs a connection while offline', async () => {
  const app = await renderApp({ isSignedIn: false });

  await app.goOffline();

  expect(screen.getByText('Signing in needs a connection.')).toBeOnTheScreen();
});
