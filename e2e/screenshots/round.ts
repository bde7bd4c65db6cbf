import { expect, test } from '../support/fixtures';
import { createScenario } from '../support/scenario';

test('round', async ({ openPhone, capture }) => {
  const scenario = await createScenario({
    patients: [
      {
        name: 'Fatima El Amrani',
        birthDate: '1949-09-09',
        allergies: [],
        orders: [
          { drug: 'Amoxicillin', form: 'capsule', unit: 'capsule', dueInMinutes: [-240, 0, 360] },
          { drug: 'Timolol', strength: '5 mg/mL', form: 'drops', unit: 'drop', route: 'left eye' },
        ],
      },
      {
        name: 'Maria Visser',
        orders: [
          {
            drug: 'Insulin aspart',
            strength: '100 units/mL',
            form: 'injection',
            dose: 8,
            unit: 'units',
            route: 'subcutaneous',
            highRisk: true,
          },
          { drug: 'Metformin', dueInMinutes: [0, 360] },
        ],
      },
    ],
  });
  const { page, goOffline } = await openPhone(scenario.users.nurse, { path: '/round' });
  const givenButton = page.getByRole('button', { name: /^Given: / }).first();
  await expect(givenButton).toBeVisible();
  await capture(page, 'now', { height: 1400 });

  await page.getByRole('button', { name: /^Not given: .* for Maria/ }).click();
  await expect(page.getByRole('radio', { name: 'Patient refused' })).toBeVisible();
  await capture(page, 'remaining-not-given');
  await page.getByRole('radio', { name: 'Patient refused' }).click();
  await page.getByRole('textbox', { name: /^Note/ }).fill('Feels sick');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('Discard what you entered?')).toBeVisible();
  await capture(page, 'discard');
  await page.getByRole('button', { name: 'Discard' }).click();

  await goOffline();
  await givenButton.click();
  await expect(page.getByText(/· waiting to send/)).toBeVisible();
  await page.getByRole('button', { name: /needs attention/ }).scrollIntoViewIfNeeded();
  await capture(page, 'offline');
});

test('finished round', async ({ openPhone, capture }) => {
  const scenario = await createScenario('registering-an-administration');
  const { page } = await openPhone(scenario.users.nurse, { path: '/round' });
  await page.getByRole('button', { name: /^Given: / }).click();
  await expect(page.getByText('Every dose is signed')).toBeVisible();
  await capture(page, 'finished');
});
