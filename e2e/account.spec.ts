import { randomUUID } from 'node:crypto';

import { listMail } from './support/console-actions';
import { expect, test } from './support/fixtures';
import { createScenario } from './support/scenario';

const FAILURE_TEXT = 'Sign-in failed, try again.';

for (const choice of ['Unknown account', 'Deactivated account', 'Refuse sign-in']) {
  test(`Sign-in fails after "${choice}" on the provider's page`, async ({ openPhone }) => {
    const phone = await openPhone();
    const providerPage = await phone.openSignInPage();

    await providerPage.getByRole('button', { name: choice }).click({ noWaitAfter: true });

    await expect(phone.page.getByText(FAILURE_TEXT)).toBeVisible();
  });
}

test('Sign-in fails while the provider is unreachable', async ({ openPhone }) => {
  const { page } = await openPhone();
  await page.route('**/.well-known/openid-configuration', (route) => route.abort());

  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page.getByText(FAILURE_TEXT)).toBeVisible();
});

test('An account request reaches the administrator by mail', async ({ openPhone }) => {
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
  await expect.poll(async () => JSON.stringify(await listMail())).toContain(email);
});

test('Signing out takes the user off duty and leaves no cache', async ({ openPhone }) => {
  const scenario = await createScenario('registering-an-administration');
  const { page } = await openPhone(scenario.users.nurse, { path: '/settings' });
  await page.getByRole('button', { name: 'Sign out' }).click();

  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await expect.poll(() => scenario.api.nurse.get('/me')).toMatchObject({ onDuty: false });
  await expect
    .poll(() => page.evaluate(() => Object.keys(sessionStorage).join()))
    .not.toContain('session');
});
