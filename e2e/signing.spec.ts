import { expect, test } from './support/fixtures';
import { getDosePath, getPatientPath } from './support/paths';
import { recordPostBodies } from './support/requests';
import { createScenario } from './support/scenario';

async function openDose(openPhone, scenario) {
  const dose = await scenario.getAdministration();
  const phone = await openPhone(scenario.users.nurse, { path: getPatientPath(scenario) });
  await phone.page
    .getByRole('button', { name: /^Metformin 500/ })
    .first()
    .click();
  await expect(phone.page.getByRole('heading', { name: 'Administration' })).toBeVisible();
  return { ...phone, dose };
}

test('Acceptance check 3: Registering an administration', async ({ openPhone }) => {
  const scenario = await createScenario('registering-an-administration');
  const { page } = await openDose(openPhone, scenario);

  await page.getByRole('button', { name: 'Given', exact: true }).click();

  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Metformin.*, Given, \d\d:\d\d · Sam de Wit/ }),
  ).toBeVisible();
  expect(await scenario.getAdministration()).toMatchObject({
    status: 'given',
    actedBy: scenario.users.nurse.id,
    actedAt: expect.any(String),
  });
});

test('Acceptance check 4: Reason required', async ({ openPhone }) => {
  const scenario = await createScenario('reason-required');
  const { page } = await openDose(openPhone, scenario);
  const sentBodies = recordPostBodies(page, /\/act$/);

  await page.getByRole('button', { name: 'Not given', exact: true }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('A reason is required.')).toBeVisible();
  // Records are sent in order, so one without a reason would have gone before this one.
  await page.getByRole('radio', { name: 'Patient refused' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(() => sentBodies).toMatchObject([{ action: 'not_given', reason: 'refused' }]);
});

test('the longest postponement moves the due time by an hour', async ({ openPhone }) => {
  const scenario = await createScenario('registering-an-administration');
  const { page, dose } = await openDose(openPhone, scenario);

  await page.getByRole('button', { name: 'Postpone', exact: true }).click();
  await page.getByRole('radio').last().click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(async () => Date.parse((await scenario.getAdministration()).dueAt))
    .toBe(Date.parse(dose.dueAt) + 3_600_000);
});

test('a missed dose takes a late entry', async ({ openPhone }) => {
  const scenario = await createScenario({ patients: [{ orders: [{ dueInMinutes: [-120] }] }] });
  const { page } = await openDose(openPhone, scenario);

  await page.getByRole('button', { name: 'Given', exact: true }).click();
  await page.getByRole('radio', { name: 'Visit ran late' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(() => scenario.getAdministration())
    .toMatchObject({ status: 'given', note: 'Visit ran late' });
});

test('a correction keeps both entries in the history', async ({ openPhone }) => {
  const scenario = await createScenario('registering-an-administration');
  const { page, openPath, dose } = await openDose(openPhone, scenario);
  await page.getByRole('button', { name: 'Given', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  await openPath(getDosePath(dose));

  await page.getByRole('button', { name: 'Correct this entry' }).click();
  await page.getByRole('radio', { name: 'It was not given' }).click();
  await page.getByRole('radio', { name: 'Patient refused' }).click();
  await page.getByRole('radio', { name: 'Tapped the wrong button' }).click();
  await page.getByRole('button', { name: 'Save correction' }).click();

  await expect(page.getByText('Corrected to not given')).toBeVisible();
  expect(await scenario.api.nurse.get(`/administrations/${dose.id}/events`)).toMatchObject([
    { kind: 'given' },
    { kind: 'corrected', status: 'not_given' },
  ]);
});
