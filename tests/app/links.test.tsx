import { screen } from '@testing-library/react-native';

import { redirectSystemPath } from '@/app/+native-intent';

import { buildSnapshot } from '../support/builders';
import { renderApp } from '../support/render-app';

const PATIENT_ID = '7b0e4c1a-52f4-4c0b-9d55-0d6c2f3a9e11';
const ANNOUNCEMENT_PUSH = { kind: 'announcement_posted', patientId: PATIENT_ID };
const snapshots = [buildSnapshot({ id: PATIENT_ID })];

async function pressSignIn(app: Awaited<ReturnType<typeof renderApp>>) {
  await app.user.press(screen.getByRole('button', { name: 'Sign in' }));
  await app.advanceTime(0);
}

test('a tapped notification opens its screen', async () => {
  const app = await renderApp({ snapshots });

  await app.openNotification(ANNOUNCEMENT_PUSH);

  expect(app.getPathname()).toBe(`/patient/${PATIENT_ID}`);
});

test('a notification that is tapped while signed out opens its screen after sign-in', async () => {
  const app = await renderApp({ snapshots, isSignedIn: false });
  await app.openNotification(ANNOUNCEMENT_PUSH);

  await pressSignIn(app);

  expect(app.getPathname()).toBe(`/patient/${PATIENT_ID}`);
});

test('a link that starts the app opens after sign-in', async () => {
  const app = await renderApp({
    route: '/patient/patient-maria?tab=medication',
    isSignedIn: false,
  });

  await pressSignIn(app);

  expect(app.getPathname()).toBe('/patient/patient-maria');
  expect(screen.getByRole('tab', { name: 'Medication' })).toBeSelected();
});

test('a link that arrives on the sign-in screen opens after sign-in', async () => {
  const app = await renderApp({ isSignedIn: false });
  await app.navigate('/sync');

  await pressSignIn(app);

  expect(app.getPathname()).toBe('/sync');
});

test('going back from a linked screen opens Patients', async () => {
  const app = await renderApp({ route: '/sync', isSignedIn: false });
  await pressSignIn(app);

  await app.user.press(screen.getByRole('button', { name: 'Back' }));

  expect(app.getPathname()).toBe('/patients');
});

test('an unknown link says so and leads back', async () => {
  const app = await renderApp({ route: '/no-such-screen' });
  expect(screen.getByText('This link does not work')).toBeOnTheScreen();

  await app.user.press(screen.getByRole('button', { name: 'Back to Roundwell' }));

  expect(app.getPathname()).toBe('/patients');
});

test.each([
  ['app.roundwell.mobile://sign-in?code=abc', null],
  ['app.roundwell.mobile://checks', 'app.roundwell.mobile://checks'],
])('the system link %s reaches the router as %s', (path, expectedPath) => {
  expect(redirectSystemPath({ path, initial: false })).toBe(expectedPath);
});
