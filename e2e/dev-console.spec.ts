import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Schemas } from '@/models/api';

import { createApiClient } from './support/api-client';
import { expect, test } from './support/fixtures';
import { createScenario, type Scenario } from './support/scenario';
import { stack } from './support/stack';

const CONSOLE_URL = `${stack.apiUrl}/dev/console/`;

async function openConsole(page: Page, scenario: Scenario) {
  await page.goto(CONSOLE_URL);
  await page.getByLabel('Organisation').selectOption(scenario.organisationId);
}

async function startCheck(page: Page, name: RegExp) {
  const [phoneWindow] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name }).click(),
  ]);
  return phoneWindow;
}

function sendInr(scenario: Scenario) {
  return scenario.api.nurse.post('/inr', {
    id: randomUUID(),
    patientId: scenario.patient.id,
    value: 2.7,
    measuredAt: new Date().toISOString(),
    source: 'manual',
  });
}

test.describe('dev console', () => {
  test('shows the steps of a prepared acceptance check', async ({ page }) => {
    await page.goto(CONSOLE_URL);

    await startCheck(page, /Linking a patient/);

    await expect(
      page.getByText('Tap “Link patient”, enter 118340, find the patient and link her.'),
    ).toBeVisible();
  });

  test('replaces the phone window when the next acceptance check starts', async ({ page }) => {
    await page.goto(CONSOLE_URL);
    const firstPhone = await startCheck(page, /Empty team/);

    const secondPhone = await startCheck(page, /Linking a patient/);

    await expect(secondPhone.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
    expect(firstPhone.isClosed()).toBe(true);
  });

  test('reads times that only a comma separates', async ({ page }) => {
    const scenario = await createScenario({ patients: [{}] });
    await openConsole(page, scenario);
    await expect(page.getByText('No active orders.')).toBeVisible();
    await page.getByLabel('Times').fill('08:00,20:00');

    await page.getByRole('button', { name: 'Send order' }).click();

    await expect(page.getByText('08:00, 20:00', { exact: true })).toBeVisible();
  });

  test('sends an order that is due now', async ({ page }) => {
    const scenario = await createScenario({ patients: [{}] });
    await openConsole(page, scenario);
    await expect(page.getByText('No active orders.')).toBeVisible();

    await page.getByRole('button', { name: 'Send order' }).click();

    await expect(page.getByRole('status')).toHaveText('The order is sent.');
    expect((await scenario.getAdministration('Doxycycline')).status).toBe('due');
  });

  test('stopping an order cancels its open dose', async ({ page }) => {
    const scenario = await createScenario({ patients: [{ orders: [{ drug: 'Ramipril' }] }] });
    await openConsole(page, scenario);

    await page.getByRole('button', { name: 'Stop Ramipril' }).click();

    await expect(page.getByRole('status')).toHaveText('The order is stopped.');
    expect((await scenario.getAdministration()).status).toBe('cancelled');
  });

  test('shows markup in a drug name as text', async ({ page }) => {
    const scenario = await createScenario({ patients: [{ orders: [{ drug: '<b>Iron</b>' }] }] });

    await openConsole(page, scenario);

    await expect(page.getByText('<b>Iron</b> 500 mg')).toBeVisible();
  });

  test('approves a check as the colleague', async ({ page }) => {
    const scenario = await createScenario('check-expiry');
    await openConsole(page, scenario);
    await expect(page.getByText('Insulin aspart for Maria Visser')).toBeVisible();

    await page.getByRole('button', { name: 'Approve' }).click();

    await expect(page.getByRole('status')).toHaveText('The check is approved.');
    expect((await scenario.getAdministration()).doubleChecks[0]?.status).toBe('approved');
  });

  test('ageing a check expires it and keeps it after an earlier one', async () => {
    const scenario = await createScenario('double-check-approval');
    const dose = await scenario.getAdministration();
    const rejectedCheck = await scenario.requestCheck(dose);
    await scenario.console.decideCheck(rejectedCheck.id, 'rejected', 'Wrong pen');
    const pendingCheck = await scenario.requestCheck(dose);

    await scenario.console.ageCheck(pendingCheck.id);

    const { doubleChecks } = await scenario.getAdministration();
    expect(doubleChecks.map(({ status }) => status)).toEqual(['rejected', 'expired']);
  });

  test('lists the mail of an account request', async ({ page }) => {
    const scenario = await createScenario('empty-team');
    const name = `Zoë ${randomUUID()}`;
    await openConsole(page, scenario);

    await createApiClient().post('/account-requests', {
      name,
      email: 'zoe@example.org',
      organisation: scenario.organisationName,
      team: 'Team Riverside',
    });

    await expect(page.getByRole('region', { name: 'Mail' })).toContainText(name);
  });
});

test.describe('simulated anticoagulation service', () => {
  test('accepts the signed observation', async () => {
    const scenario = await createScenario('manual-inr-entry');

    await sendInr(scenario);

    await expect
      .poll(scenario.console.listReceivedMessages)
      .toMatchObject([{ body: { valueQuantity: { value: 2.7 } } }]);
  });

  test('fails a delivery during an outage', async () => {
    const scenario = await createScenario('manual-inr-entry');
    await scenario.console.setProvidersFailing(true);

    await sendInr(scenario);

    await expect
      .poll(() =>
        scenario.api.nurse.get<Schemas['InrResponse'][]>(`/inr?patientId=${scenario.patient.id}`),
      )
      .toMatchObject([{ sendStatus: 'failed' }]);
  });
});

test.describe('scenarios', () => {
  for (const localHour of [0, 23]) {
    test(`the full team has a high-risk dose due at hour ${localHour}`, async () => {
      const scenario = await createScenario('full-team', { localHour });
      const query = scenario.patients.map(({ id }) => `id=${id}`).join('&');

      const snapshots = await scenario.api.nurse.get<Schemas['PatientSnapshot'][]>(
        `/patient-snapshots?${query}`,
      );

      const dueDrugs = snapshots
        .flatMap(({ administrations }) => administrations)
        .filter(({ status, dueAt }) => status === 'due' && Date.parse(dueAt) <= Date.now())
        .map(({ drug }) => drug);
      expect(dueDrugs).toContain('Insulin aspart');
    });
  }
});
