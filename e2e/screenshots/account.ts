import { expect, test } from '../support/fixtures';
import { advancePhoneClock, getOfflineBanner, signGivenOffline } from '../support/offline';
import { createScenario } from '../support/scenario';

test('sign-in and account request', async ({ openPhone, capture }) => {
  const phone = await openPhone();
  const { page } = phone;
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await capture(page, 'sign-in');

  await page.getByRole('button', { name: 'Request account' }).click();
  await page.getByLabel('Name').fill('Zoë Smit');
  await page.getByLabel('Work email').fill('zoe.smit@example');
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('Enter your team.')).toBeVisible();
  await capture(page, 'request-account-invalid');

  await page.getByLabel('Work email').fill('zoe.smit@example.org');
  await page.getByLabel('Organisation').fill('Riverside Care');
  await page.getByLabel('Team').fill('Riverside');
  await phone.goOffline();
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('Your request was not sent')).toBeVisible();
  await capture(page, 'request-account-failed');

  await phone.goOnline();
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('Request sent')).toBeVisible();
  await capture(page, 'request-account-sent');

  await phone.openPath('/no-such-screen');
  await expect(page.getByText('This link does not work')).toBeVisible();
  await capture(page, 'not-found');
});

test('settings and the end of a session', async ({ openPhone, capture }) => {
  const scenario = await createScenario('offline-queue');
  await scenario.api.nurse.patch('/me', { onDuty: false });
  const phone = await openPhone(scenario.users.nurse);
  const { page } = phone;
  await expect(page.getByText('Maria Visser')).toBeVisible();
  await capture(page, 'duty-offer');

  await page.getByRole('button', { name: 'Go on duty' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('switch', { name: 'On duty' })).toBeChecked();
  await expect(page.getByText('You are on duty')).toBeHidden();
  await capture(page, 'settings');

  await signGivenOffline(phone, await scenario.getAdministration());
  await phone.openPath('/settings');
  await expect(page.getByText('Metformin signed as given')).toBeHidden();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign out anyway' })).toBeVisible();
  await capture(page, 'sign-out-with-unsent-record');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await advancePhoneClock(page, 14);
  await expect(page.getByRole('alertdialog').first()).toBeVisible();
  await capture(page, 'idle-warning');

  await advancePhoneClock(page, 1);
  await expect(page.getByText('You were signed out')).toBeVisible();
  await capture(page, 'signed-out');

  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('Sign-in failed, try again.')).toBeVisible();
  await capture(page, 'sign-in-failed');
});

test('sync', async ({ openPhone, capture }) => {
  const scenario = await createScenario({
    patients: [
      {
        name: 'Maria Visser',
        orders: [
          { drug: 'Metformin' },
          { drug: 'Amoxicillin/clavulanic acid dispersible', strength: '500/125 mg' },
        ],
      },
    ],
  });
  const phone = await openPhone(scenario.users.nurse, { path: '/sync' });
  const { page } = phone;
  await expect(page.getByText(/^Last updated/)).toBeVisible();
  await capture(page, 'sync-complete');
  await page.getByRole('button', { name: 'Back' }).click();

  const dose = await scenario.getAdministration('Metformin');
  await signGivenOffline(phone, dose);
  await signGivenOffline(
    phone,
    await scenario.getAdministration('Amoxicillin/clavulanic acid dispersible'),
  );
  await getOfflineBanner(page).click();
  await expect(page.getByText('2 records', { exact: true })).toBeVisible();
  await capture(page, 'sync-waiting');

  const request = {
    id: crypto.randomUUID(),
    version: dose.version,
    action: 'given',
    actedAt: new Date(),
  };
  await scenario.api.checker.post(`/administrations/${dose.id}/act`, request);
  await phone.goOnline();
  await expect(page.getByText(/^Noor Haddad recorded/)).toBeVisible();
  await capture(page, 'sync-refused');
});

test('error boundary', async ({ openPhone, capture }) => {
  const scenario = await createScenario('offline-queue');
  const phone = await openPhone();
  await phone.page.route('**/patient-snapshots?*', async (route) => {
    const response = await route.fetch();
    const [snapshot] = await response.json();
    await route.fulfill({ response, json: [{ ...snapshot, announcements: null }] });
  });
  await phone.signIn(scenario.users.nurse);

  await expect(phone.page.getByText('Something went wrong')).toBeVisible();
  await capture(phone.page, 'error');
});

test('privacy cover', async ({ openPhone, capture }) => {
  const scenario = await createScenario('offline-queue');
  const { page } = await openPhone(scenario.users.nurse);
  await expect(page.getByText('Maria Visser')).toBeVisible();

  // In a browser, AppState follows the document's visibility.
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(page.getByTestId('privacy-cover')).toBeVisible();
  await capture(page, 'privacy-cover');
});

test('damaged record', async ({ openPhone, capture }) => {
  const scenario = await createScenario('offline-queue');
  const phone = await openPhone(scenario.users.nurse);
  const { page } = phone;
  await signGivenOffline(phone, await scenario.getAdministration());

  await page.evaluate((authorId) => {
    const keys = Object.keys(sessionStorage).filter((key) => key.includes(`queue/${authorId}/`));
    keys.forEach((key) => sessionStorage.setItem(key, 'damaged'));
  }, scenario.users.nurse.id);
  await page.goto('/patients');
  const banner = page.getByRole('button', { name: /^1 record was not accepted/ });
  await expect(banner).toBeVisible();
  await capture(page, 'record-not-accepted');

  await banner.click();
  await expect(page.getByText(/is damaged/)).toBeVisible();
  await capture(page, 'sync-damaged');
});
