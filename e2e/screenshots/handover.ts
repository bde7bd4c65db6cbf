import { randomUUID } from 'node:crypto';

import { OXYCODONE, PARACETAMOL } from '../support/as-needed-orders';
import { expect, test } from '../support/fixtures';
import { getPatientPath } from '../support/paths';
import { createScenario } from '../support/scenario';

test('as-needed doses', async ({ openPhone, capture }) => {
  const orders = [PARACETAMOL, OXYCODONE, { dueInMinutes: [180] }];
  const scenario = await createScenario({ patients: [{ allergies: ['penicillin'], orders }] });
  const { page } = await openPhone(scenario.users.nurse, {
    path: `/patient/${scenario.patient.id}`,
  });
  const recordButton = page.getByRole('button', { name: /^Record a dose: Paracetamol/ });
  async function giveDose() {
    await page.getByRole('radio', { name: /^2\stablets$/ }).click();
    await page.getByRole('radio', { name: 'Pain' }).click();
    await page.getByRole('button', { name: 'Given', exact: true }).click();
  }

  await recordButton.click();
  await expect(page.getByRole('heading', { name: 'As-needed dose', exact: true })).toBeVisible();
  await capture(page, 'as-needed-form', { height: 1100 });

  await giveDose();
  await expect(page.getByText('Effect not noted yet')).toBeVisible();
  await capture(page, 'as-needed-today', { height: 1200 });

  await page.getByRole('button', { name: /Effect not noted yet/ }).click();
  await page.getByRole('button', { name: 'Note the effect' }).click();
  await capture(page, 'as-needed-effect');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await recordButton.click();
  await giveDose();
  await expect(page.getByRole('button', { name: 'Yes, sign as given' })).toBeVisible();
  await capture(page, 'as-needed-limit');
});

test('prepared as-needed dose', async ({ openPhone, capture }) => {
  const scenario = await createScenario({ patients: [{ orders: [OXYCODONE] }] });
  const { page } = await openPhone(scenario.users.nurse, { path: getPatientPath(scenario) });
  const recordButton = page.getByRole('button', { name: /^Record a dose: Oxycodone/ });
  await recordButton.click();
  await page.getByRole('radio', { name: 'Severe pain' }).click();
  await page.getByRole('button', { name: 'Continue to double check' }).click();
  await expect(page.getByRole('button', { name: 'Request double check' })).toBeEnabled();
  await page.getByRole('button', { name: 'Back' }).click();
  await recordButton.click();
  await expect(page.getByText('A dose is already prepared')).toBeVisible();
  await capture(page, 'as-needed-prepared');
});

test('absence', async ({ openPhone, capture }) => {
  const scenario = await createScenario('registering-an-administration');
  const { page } = await openPhone(scenario.users.nurse, {
    path: `/patient/${scenario.patient.id}/absence`,
  });
  await expect(page.getByText('No absence planned')).toBeVisible();
  await capture(page, 'absence-empty');

  await page.getByRole('button', { name: 'Add absence' }).click();
  await page.getByRole('radio', { name: 'In hospital' }).click();
  await page.getByRole('radio', { name: 'Choose a date' }).click();
  await page.getByRole('textbox', { name: /^Note/ }).fill('Admitted after a fall. Ward 4B.');
  await capture(page, 'absence-form');

  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Save' })).toBeHidden();
  await capture(page, 'absence-current');

  await page.getByRole('button', { name: /^Withdraw/ }).click();
  await capture(page, 'absence-withdraw');
  await page.getByRole('dialog').getByRole('button').last().click();

  await page.getByRole('button', { name: 'Record return' }).click();
  await capture(page, 'absence-return');
});

test('needs attention', async ({ openPhone, capture }) => {
  const insulin = { drug: 'Insulin aspart', strength: '100 units/mL', dose: 8, unit: 'units' };
  const scenario = await createScenario({
    patients: [
      { name: 'Maria Visser', orders: [{ ...insulin, highRisk: true, dueInMinutes: [-120] }] },
      {
        name: 'Hendrika van der Westhuizen-Oosterhuis',
        birthDate: '1938-11-02',
        orders: [{ dueInMinutes: [-240, -90, 0] }],
      },
    ],
  });
  const { id, version, dueAt } = await scenario.getAdministration();
  await scenario.api.checker.post(`/administrations/${id}/act`, {
    id: randomUUID(),
    version,
    action: 'report_given',
    actedAt: dueAt,
    note: 'Nobody was on duty to check it.',
  });
  const { page } = await openPhone(scenario.users.nurse, { path: '/round' });
  const summary = page.getByRole('button', { name: /need attention/ });
  await expect(summary).toBeVisible();
  await capture(page, 'attention-summary');

  await summary.click();
  await page
    .getByRole('button', { name: /^Acknowledge: / })
    .last()
    .click();
  await page.getByRole('radio', { name: 'Doctor informed' }).click();
  await capture(page, 'attention-acknowledge');

  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Handover notes' })).toBeVisible();
  await capture(page, 'attention-list', { height: 1400 });
});

test('administration chart', async ({ openPhone, capture }) => {
  const orders = [
    { dueInMinutes: [-240, 0, 360] },
    { drug: 'Phenprocoumon', doseSource: 'advice', highRisk: true, dueInMinutes: [360] },
    PARACETAMOL,
  ];
  const scenario = await createScenario({
    historyDays: 6,
    patients: [{ allergies: ['penicillin'], anticoagulant: true, inrHistory: [2.4, 2.7], orders }],
  });
  const { page, openPath, goOffline } = await openPhone(scenario.users.nurse, {
    path: `/patient/${scenario.patient.id}`,
  });
  await page.getByRole('button', { name: /^Record a dose: Paracetamol/ }).click();
  await page.getByRole('radio', { name: /^2\stablets$/ }).click();
  await page.getByRole('radio', { name: 'Pain' }).click();
  await page.getByRole('button', { name: 'Given', exact: true }).click();
  await expect(page.getByText('Effect not noted yet')).toBeVisible();
  await openPath(`/patient/${scenario.patient.id}/chart`);
  await expect(page.getByRole('heading', { name: 'Legend' })).toBeVisible();
  await capture(page, 'chart-week', { height: 1100 });

  await page.getByRole('button', { name: 'Export month as PDF' }).click();
  await capture(page, 'chart-export');

  await page.getByRole('button', { name: 'Close' }).click();
  await goOffline();
  await page.getByRole('button', { name: 'Previous week' }).click();
  await expect(page.getByText('This week could not be loaded')).toBeVisible();
  await capture(page, 'chart-offline');
});
