import { expect, test } from './support/fixtures';
import { createLapsedApproval, createReplacedWeeklyDose } from './support/late-doses';
import { getDosePath, getPatientPath } from './support/paths';

test('a dose given under an approval that has lapsed is signed with it', async ({ openPhone }) => {
  const { scenario, dose, check } = await createLapsedApproval();
  const { page } = await openPhone(scenario.users.nurse, { path: getDosePath(dose) });

  await page.getByRole('button', { name: 'Given while approved? Sign it' }).click();
  await page.getByRole('radio', { name: 'Given on time, signed late' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(() => scenario.getAdministration())
    .toMatchObject({ status: 'given', doubleCheckId: check.id, reports: [] });
});

test('a weekly dose under a replacing order warns of the one just given', async ({ openPhone }) => {
  const scenario = await createReplacedWeeklyDose();
  const { page } = await openPhone(scenario.users.nurse, { path: getPatientPath(scenario) });

  await page.getByRole('button', { name: /^Alendronic acid.*Last given/ }).click();

  await expect(page.getByText('Sooner than its schedule allows')).toBeVisible();
});
