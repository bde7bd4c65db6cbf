import { expect, test } from './support/fixtures';
import { createScenario } from './support/scenario';

function createRoundScenario() {
  const orders = [{ drug: 'Metformin' }, { drug: 'Furosemide' }, { drug: 'Omeprazole' }];
  return createScenario({ patients: [{ name: 'Maria Visser', orders }] });
}

test('Given on a row signs that dose with one tap', async ({ openPhone }) => {
  const scenario = await createRoundScenario();
  const { page } = await openPhone(scenario.users.nurse, { path: '/round' });

  await page.getByRole('button', { name: /^Given: Metformin/ }).click();

  await expect
    .poll(() => scenario.getAdministration('Metformin'))
    .toMatchObject({ status: 'given', actedBy: scenario.users.nurse.id });
});

test('Not given applies to the rest of a patient’s round', async ({ openPhone }) => {
  const scenario = await createRoundScenario();
  const { page } = await openPhone(scenario.users.nurse, { path: '/round' });
  await page.getByRole('button', { name: /^Given: Metformin/ }).click();

  await page.getByRole('button', { name: /^Not given: 2 remaining doses/ }).click();
  await page.getByRole('radio', { name: 'Patient refused' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  const getDoses = () =>
    Promise.all(
      ['Metformin', 'Furosemide', 'Omeprazole'].map((drug) => scenario.getAdministration(drug)),
    );
  await expect
    .poll(getDoses)
    .toMatchObject([{ status: 'given' }, { reason: 'refused' }, { reason: 'refused' }]);
});

test('Postpone applies to the rest of a patient’s round', async ({ openPhone }) => {
  const scenario = await createRoundScenario();
  const { page } = await openPhone(scenario.users.nurse, { path: '/round' });

  await page.getByRole('button', { name: /^Postpone: 3 remaining doses/ }).click();
  await page.getByRole('radio').last().click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /, Postponed/ })).toHaveCount(3);
  await expect
    .poll(() => scenario.getAdministration('Omeprazole'))
    .toMatchObject({ status: 'postponed' });
});
