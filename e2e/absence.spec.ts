import { expect, test } from './support/fixtures';
import { getPatientPath } from './support/paths';
import { createScenario } from './support/scenario';

async function addHospitalStay(openPhone) {
  const scenario = await createScenario({ patients: [{ orders: [{ dueInMinutes: [180] }] }] });
  const path = getPatientPath(scenario, '/absence');
  const { page } = await openPhone(scenario.users.nurse, { path });
  await page.getByRole('button', { name: 'Add absence' }).click();
  await page.getByRole('radio', { name: 'In hospital' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Record return' })).toBeVisible();
  return { scenario, page };
}

test('an absence cancels the coming doses', async ({ openPhone }) => {
  const { scenario } = await addHospitalStay(openPhone);

  expect(await scenario.getAdministration()).toMatchObject({
    status: 'cancelled',
    cancellationCause: 'hospital',
  });
});

test('a return makes the coming doses due again', async ({ openPhone }) => {
  const { scenario, page } = await addHospitalStay(openPhone);

  await page.getByRole('button', { name: 'Record return' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('No absence planned')).toBeVisible();
  expect(await scenario.getAdministration()).toMatchObject({ status: 'due' });
});
