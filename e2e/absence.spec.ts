import { expect, test } from './support/fixtures';
import { createScenario } from './support/scenario';

test('an absence cancels the coming doses until the patient returns', async ({ openPhone }) => {
  const scenario = await createScenario({ patients: [{ orders: [{ dueInMinutes: [180] }] }] });
  const { page } = await openPhone(scenario.users.nurse, {
    path: `/patient/${scenario.patient.id}/absence`,
  });

  await page.getByRole('button', { name: 'Add absence' }).click();
  await page.getByRole('radio', { name: 'In hospital' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(() => scenario.getAdministration())
    .toMatchObject({ status: 'cancelled', cancellationCause: 'hospital' });

  await page.getByRole('button', { name: 'Record return' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('No absence planned')).toBeVisible();
  expect(await scenario.getAdministration()).toMatchObject({ status: 'due' });
});
