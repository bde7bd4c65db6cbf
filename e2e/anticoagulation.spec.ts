import type { Page } from '@playwright/test';

import type { Advice, InrMeasurement } from '@/models/api';

import { expect, test } from './support/fixtures';
import { getPatientPath } from './support/paths';
import { recordPostBodies } from './support/requests';
import { createScenario, type Scenario } from './support/scenario';

function listMeasurements({ api, patient }: Scenario) {
  return api.nurse.get<InrMeasurement[]>(`/inr?patientId=${patient.id}`);
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function sendManualValue(page: Page, valueText: string) {
  await getButton(page, 'Manual entry').click();
  await page.getByLabel('INR value').fill(valueText);
  await getButton(page, 'Send').click();
}

test('Acceptance check 8: Manual INR entry', async ({ openPhone }) => {
  const scenario = await createScenario('manual-inr-entry');
  const phone = await openPhone(scenario.users.nurse, { path: getPatientPath(scenario, '/inr') });
  const { page } = phone;
  await expect(page.getByRole('heading', { name: 'No INR values yet.' })).toBeVisible();

  await sendManualValue(page, '2.7');

  await expect(getButton(page, /^INR 2\.7, Today .*, Sent$/)).toBeVisible();
  await expect(page.getByText('Expected today.')).toBeVisible();
  expect(await listMeasurements(scenario)).toMatchObject([{ value: 2.7, sendStatus: 'sent' }]);
  await phone.openPath('/patients');
  await expect(getButton(page, /Maria Visser/).first()).toContainText('Advice pending');
});

test('Acceptance check 9: Out-of-range INR', async ({ openPhone }) => {
  const scenario = await createScenario('out-of-range-inr');
  const { page } = await openPhone(scenario.users.nurse, {
    path: getPatientPath(scenario, '/inr'),
  });
  const sentBodies = recordPostBodies(page, /\/inr$/);

  await sendManualValue(page, '9.5');

  await expect(page.getByText(/The INR must be between 0\.8 and 8\.0\./)).toBeVisible();
  // Records are sent in order, so 9.5 would have gone before this value.
  await page.getByLabel('INR value').fill('2.7');
  await getButton(page, 'Send').click();
  await expect.poll(() => sentBodies).toMatchObject([{ value: 2.7 }]);
});

test('Acceptance check 10: Advice arrival', async ({ openPhone }) => {
  const scenario = await createScenario('advice-arrival');
  const { page, tapNotification } = await openPhone(scenario.users.nurse);
  await expect(page.getByText('Advice pending')).toBeVisible();

  await scenario.console.postAdvice(scenario.patient.id, [1.5, 3]);
  expect(await tapNotification()).toContain('New dosing advice');
  await expect(page.getByText('Half a tablet of 3 mg')).toBeVisible();
  await getButton(page, 'Read').click();

  await expect(page.getByText('Read by Sam de Wit')).toBeVisible();
  await expect
    .poll(() => scenario.api.nurse.get<Advice[]>(`/advice?patientId=${scenario.patient.id}`))
    .toMatchObject([{ readBy: scenario.users.nurse.id }]);
});

test('Acceptance check 12: Bluetooth denied', async ({ openPhone }) => {
  const scenario = await createScenario('bluetooth-denied');
  const { page, setMeter } = await openPhone(scenario.users.nurse, {
    path: getPatientPath(scenario, '/inr'),
  });
  await setMeter({ bluetoothState: 'denied' });

  await getButton(page, 'Measure').click();

  await expect(page.getByText(/Roundwell needs permission to find the meter/)).toBeVisible();
  await getButton(page, 'Manual entry').click();
  await expect(page.getByLabel('INR value')).toBeVisible();
});

test("a meter's result leads to a signed evening dose", async ({ openPhone }) => {
  const scenario = await createScenario('manual-inr-entry', { localHour: 18 });
  const phone = await openPhone(scenario.users.nurse, { path: getPatientPath(scenario, '/inr') });
  const { page } = phone;

  await test.step('read the meter and send its result', async () => {
    await phone.setMeter({ value: '3.14' });
    await getButton(page, 'Measure').click();
    await getButton(page, /INR meter 4471/).click();
    await getButton(page, 'Confirm and send').click();
    await expect(getButton(page, /^INR 3\.1, Today .*, Sent$/)).toBeVisible();
    expect(await scenario.console.listReceivedMessages()).toMatchObject([
      { body: { valueQuantity: { value: 3.1 }, device: { identifier: { value: 'RW-4471' } } } },
    ]);
  });

  await test.step('read the advice', async () => {
    await scenario.console.postAdvice(scenario.patient.id, [1.5, 3]);
    await getButton(page, /New advice/).click();
    await getButton(page, 'Read').click();
  });

  await test.step('sign the advised dose in the round, with a double check', async () => {
    const check = await scenario.requestCheck(await scenario.getAdministration());
    await scenario.console.decideCheck(check.id, 'approved');
    await phone.openPath('/round');
    await getButton(page, /^Phenprocoumon.*1\.5\smg/).click();
    await getButton(page, 'Given').click();
  });

  await expect
    .poll(() => scenario.getAdministration())
    .toMatchObject({ status: 'given', dose: 1.5, actedBy: scenario.users.nurse.id });
});

test('"Send again" delivers a failed value once', async ({ openPhone }) => {
  const scenario = await createScenario('manual-inr-entry');
  const { page } = await openPhone(scenario.users.nurse, {
    path: getPatientPath(scenario, '/inr'),
  });
  await scenario.console.setProvidersFailing(true);
  await sendManualValue(page, '2,7');
  // An earlier recovery would let a background retry deliver the value first.
  await page.route('**/inr/*/resend', async (route) => {
    await scenario.console.setProvidersFailing(false);
    await route.continue();
  });

  await getButton(page, 'Send again: INR 2.7').click();

  await expect(getButton(page, /^INR 2\.7, Today .*, Sent$/)).toBeVisible();
  expect(await scenario.console.listReceivedMessages()).toHaveLength(1);
});

test('retracting a value removes the dose that was advised for it', async ({ openPhone }) => {
  const scenario = await createScenario('advice-arrival');
  await scenario.console.postAdvice(scenario.patient.id, [1.5, 3]);
  const { page, openPath } = await openPhone(scenario.users.coordinator, {
    path: getPatientPath(scenario, '/inr'),
  });

  await getButton(page, /^INR 2\.7, Today/).click();
  await getButton(page, 'Wrong patient? Retract').click();
  await getButton(page, 'Retract').click();
  await expect(page.getByText(/^Retracted today/)).toBeVisible();
  await getButton(page, 'Close').click();

  await openPath('/round');
  await expect(
    page
      .getByText(/No dosing advice/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  expect(await scenario.getAdministration()).toMatchObject({ dose: null });
});
