import { randomUUID } from 'node:crypto';

import { listMail } from './support/console-actions';
import { expect, test } from './support/fixtures';
import { createScenario } from './support/scenario';

const FAILURE_TEXT = 'Sign-in failed, try again.';

for (const choice of ['Unknown account', 'Deactivated account', 'Refuse sign-in']) {
  test(`sign-in fails after "${choice}" on the provider's page`, async ({ openPhone }) => {
    const phone = await openPhone();
    const providerPage = await phone.openSignInPage();

    await providerPage.getByRole('button', { name: choice }).click({ noWaitAfter: true });

    await expect(phone.page.getByText(FAILURE_TEXT)).toBeVisible();
  });
}

test('sign-in fails while the provider is unreachable', async ({ openPhone }) => {
  const { page } = await openPhone();
  await page.route('**/.well-known/openid-configuration', (route) => route.abort());

  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page.getByText(FAILURE_TEXT)).toBeVisible();
});

test('an account request reaches the administrator by mail', async ({ openPhone }) => {
  const { organisationName } = await createScenario('empty-team');
  const email = `${randomUUID()}@example.org`;
  const { page } = await openPhone();
  await page.getByRole('button', { name: 'Request account' }).click();
  await page.getByLabel('Name').fill('Zoë Smit');
  await page.getByLabel('Work email').fill(email);
  await page.getByLabel('Organisation').fill(organisationName);
  await page.getByLabel('Team').fill('Riverside');

  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible();
  await expect.poll(listMail).toContainEqual(
    expect.objectContaining({
      recipient: 'administrator@example.org',
      body: expect.stringContaining(email),
    }),
  );
});

async function signOut(page) {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
}

test('signing out takes the user off duty', async ({ openPhone }) => {
  const scenario = await createScenario('registering-an-administration');
  const { page } = await openPhone(scenario.users.nurse, { path: '/settings' });

  await signOut(page);

  await expect.poll(() => scenario.api.nurse.get('/me')).toMatchObject({ onDuty: false });
});

test('signing out removes the token and the cached patients', async ({ openPhone }) => {
  const scenario = await createScenario('registering-an-administration');
  const { page } = await openPhone(scenario.users.nurse, { path: '/settings' });
  const getStorageKeys = () => page.evaluate(() => Object.keys(sessionStorage).join());
  await expect.poll(getStorageKeys).toContain(scenario.patient.id);

  await signOut(page);

  await expect.poll(getStorageKeys).not.toMatch(/bulk:|token/);
});
