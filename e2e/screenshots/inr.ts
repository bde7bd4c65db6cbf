import { expect, test } from '../support/fixtures';
import { createScenario } from '../support/scenario';

const ORDERS = [{ drug: 'Phenprocoumon', strength: '3 mg', doseSource: 'advice', tabletMg: 3 }];
const HISTORY = {
  anticoagulant: true,
  orders: ORDERS,
  inrHistory: [2.4, 2.8, 3.4, 2.9, 2.3, 1.7, 2.2, 2.6, 2.5, 3.1, 2.8, 2.7],
  adviceDosesMg: [1.5, 3, 1.5, 2.25, 0, 3, 4.5],
};

test('history', async ({ openPhone, capture }) => {
  const scenario = await createScenario({ patients: [HISTORY] });
  const { page } = await openPhone(scenario.users.coordinator, {
    path: `/patient/${scenario.patient.id}/inr`,
  });
  const earlierAdvice = page.getByRole('button', { name: /replaced/ }).first();
  await expect(earlierAdvice).toBeVisible();
  await capture(page, 'history', { height: 1600 });

  await earlierAdvice.click();
  await expect(page.getByText('Do not give these doses')).toBeVisible();
  await capture(page, 'earlier-advice');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: /^INR 2\.7.*Sent$/ }).click();
  await capture(page, 'measurement');

  await page.getByRole('button', { name: 'Wrong patient? Retract' }).click();
  await capture(page, 'retraction');

  await page.getByRole('button', { name: 'Retract', exact: true }).click();
  await expect(page.getByText(/^Retracted today/)).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await capture(page, 'retracted');
});

test('manual entry', async ({ openPhone, capture }) => {
  const scenario = await createScenario({
    patients: [
      { anticoagulant: true, orders: ORDERS, name: 'Wilhelmina van den Heuvel-Oosterhuizen' },
    ],
  });
  const { page } = await openPhone(scenario.users.nurse, {
    path: `/patient/${scenario.patient.id}/inr`,
  });
  await expect(page.getByRole('heading', { name: 'No INR values yet.' })).toBeVisible();
  await capture(page, 'empty');

  await page.getByRole('button', { name: 'Manual entry' }).click();
  await capture(page, 'manual');

  await page.getByLabel('INR value').fill('9.5');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByText(/must be between/)).toBeVisible();
  await capture(page, 'manual-out-of-range');

  await page.getByLabel('INR value').fill('5,2');
  await page.getByRole('checkbox', { name: 'Bleeding' }).click();
  await capture(page, 'manual-high');

  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await capture(page, 'manual-confirmation');

  await page.getByRole('button', { name: 'Send 5.2' }).click();
  await expect(page.getByText(/^Expected to/)).toBeVisible();
  await capture(page, 'pending');
});

test('unsent values', async ({ openPhone, capture }) => {
  const scenario = await createScenario({ patients: [HISTORY] });
  const patientPath = `/patient/${scenario.patient.id}`;
  const phone = await openPhone(scenario.users.nurse, { path: `${patientPath}/inr/manual` });
  const { page } = phone;
  await scenario.console.setProvidersFailing(true);
  await page.getByLabel('INR value').fill('3.9');
  await phone.goOffline();
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByText('Waiting to send', { exact: true })).toBeVisible();
  await capture(page, 'offline', { height: 1500 });

  await phone.goOnline();
  await expect(page.getByRole('button', { name: /^Send again/ })).toBeVisible();
  await capture(page, 'failed', { height: 1500 });

  await phone.openPath(`${patientPath}/advice`);
  await expect(page.getByRole('heading', { name: 'Dosing advice' })).toBeVisible();
  await capture(page, 'advice-newer-inr');
});

test('advice', async ({ openPhone, capture }) => {
  const scenario = await createScenario('advice-arrival');
  const { page } = await openPhone(scenario.users.nurse, {
    path: `/patient/${scenario.patient.id}/advice`,
  });
  await expect(page.getByRole('heading', { name: 'No dosing advice' })).toBeVisible();
  await capture(page, 'advice-pending');

  await scenario.console.postAdvice(scenario.patient.id, HISTORY.adviceDosesMg);
  await expect(page.getByText('Half a tablet of 3 mg')).toBeVisible();
  await capture(page, 'advice-new');

  await page.getByRole('button', { name: 'Read', exact: true }).click();
  await expect(page.getByText('Read by Sam de Wit')).toBeVisible();
  await capture(page, 'advice-read', { height: 1300 });

  await scenario.console.postAdvice(scenario.patient.id, [0, 1.5]);
  await expect(page.getByText('Do not give today').last()).toBeVisible();
  await capture(page, 'advice-zero');
});

test('overview card', async ({ openPhone, capture }) => {
  const scenario = await createScenario({
    patients: [{ ...HISTORY, orders: [{}], pendingInr: 3.6 }],
  });
  const { page } = await openPhone(scenario.users.nurse, {
    path: `/patient/${scenario.patient.id}`,
  });
  await expect(page.getByText('INR 3.6', { exact: true })).toBeVisible();
  await capture(page, 'overview-card', { height: 1000 });
});
