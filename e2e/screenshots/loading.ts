import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';
import { getDosePath, getPatientPath } from '../support/paths';
import { createScenario } from '../support/scenario';

/** Keeps the API's headers, without which the app considers itself offline. */
async function respondWithError(route) {
  await route.fulfill({ response: await route.fetch(), status: 500, json: { code: 'internal' } });
}

/** Delays the responses to `url` until the returned function is called, and then fails them. */
async function delayFailure(page, url) {
  let resolveDelay;
  const delay = new Promise((resolve) => (resolveDelay = resolve));
  await page.route(url, (route) => delay.then(() => respondWithError(route)));
  return resolveDelay;
}

test('first download', async ({ openPhone, capture }) => {
  const scenario = await createScenario('registering-an-administration');
  const { page, signIn } = await openPhone();
  const failRequests = await delayFailure(page, '**/patient-snapshots?*');
  await signIn(scenario.users.nurse);
  await expect(page.getByRole('progressbar', { name: 'Loading patients' })).toBeVisible();
  await capture(page, 'patients');

  failRequests();
  await expect(page.getByText('Your patients could not be loaded')).toBeVisible();
  await capture(page, 'patients-failed');

  await page.getByRole('tab', { name: 'Checks' }).click();
  await expect(page.getByText('Your double checks could not be loaded')).toBeVisible();
  await capture(page, 'checks-failed');
});

test('older dose and failed sync', async ({ openPhone, capture }) => {
  const scenario = await createScenario('registering-an-administration');
  const { page, openPath } = await openPhone(scenario.users.nurse);
  await expect(page.getByText('Maria Visser')).toBeVisible();

  const administrationId = randomUUID();
  const failRequests = await delayFailure(page, `**/administrations/${administrationId}`);
  await openPath(`/patient/${scenario.patient.id}/administration/${administrationId}`);
  await expect(page.getByRole('progressbar', { name: 'Loading the dose' })).toBeVisible();
  await capture(page, 'dose');

  failRequests();
  await expect(page.getByText('This dose could not be loaded')).toBeVisible();
  await capture(page, 'dose-failed');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Round' }).click();
  await page.route('**/patient-snapshots?*', respondWithError);
  await scenario.console.sendOrder(scenario.patient.id, { drug: 'Omeprazole' });
  await expect(page.getByText('Sync failed').last()).toBeVisible();
  await capture(page, 'sync-failed');
});

test('requests that fail', async ({ openPhone, capture }) => {
  const scenario = await createScenario({
    patients: [{ anticoagulant: true, inrHistory: [2.4, 2.7], orders: [{ highRisk: true }] }],
  });
  const dose = await scenario.getAdministration();
  const { page, openPath } = await openPhone(scenario.users.nurse);
  await expect(page.getByText('Maria Visser')).toBeVisible();
  await page.route(
    /\/(checkers$|advice\?|administrations\?|administration-chart\?)/,
    respondWithError,
  );

  await openPath(`${getDosePath(dose)}/request-check`);
  await expect(page.getByText('Colleagues could not be loaded')).toBeVisible();
  await capture(page, 'checkers-failed');

  await openPath(getPatientPath(scenario, '/inr'));
  await expect(page.getByText('Earlier advice could not be loaded.')).toBeVisible();
  await capture(page, 'earlier-advice-failed', { height: 1200 });

  await openPath(getPatientPath(scenario, '/chart'));
  await expect(page.getByText('This week is incomplete')).toBeVisible();
  await capture(page, 'chart-incomplete');

  await page.getByRole('button', { name: 'Export month as PDF' }).click();
  await page.getByRole('button', { name: 'Share PDF' }).click();
  await expect(page.getByText('The PDF was not shared')).toBeVisible();
  await capture(page, 'export-failed');
});

test('photo that fails to load', async ({ openPhone, capture }) => {
  const scenario = await createScenario('double-check-approval');
  const path = `${getDosePath(await scenario.getAdministration())}/request-check`;
  const { page } = await openPhone(scenario.users.nurse, { path });
  const { page: inbox } = await openPhone(scenario.users.checker, { path: '/checks' });
  await inbox.route('**/photos/*', respondWithError);

  await page.getByRole('radio', { name: 'Noor Haddad' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByText('Retake')).toBeVisible();
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(inbox.getByText('The photo could not be loaded')).toBeVisible();
  await capture(inbox, 'photo-failed');
});
