import { expect, test } from './support/fixtures';
import { createScenario } from './support/scenario';

test('Acceptance check 1: Empty team', async ({ openPhone }) => {
  const scenario = await createScenario('empty-team');

  const { page } = await openPhone(scenario.users.emptyTeamUser);

  await expect(page.getByText('No patients linked to your team yet.')).toBeVisible();
});

test('Acceptance check 2: Linking a patient', async ({ openPhone }) => {
  const scenario = await createScenario('linking-a-patient');
  const { page } = await openPhone(scenario.users.coordinator);

  await page.getByRole('button', { name: 'Link patient' }).click();
  await page.getByLabel('Care number').fill(scenario.patient.careNumber);
  await page.getByRole('button', { name: 'Find patient' }).click();
  await page.getByRole('button', { name: /^Link to/ }).click();
  await page.getByRole('button', { name: /^Maria Visser/ }).click();

  await expect(page.getByRole('heading', { name: /^08:00/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Metformin.*, Due/ })).toBeVisible();
});

test('an unlinked patient leaves the team’s list', async ({ openPhone }) => {
  const scenario = await createScenario('registering-an-administration');
  const { page } = await openPhone(scenario.users.coordinator);

  await page.getByRole('button', { name: /^Maria Visser/ }).click();
  await page.getByRole('button', { name: 'Unlink patient' }).click();
  await page.getByRole('button', { name: 'Unlink', exact: true }).click();

  await expect(page.getByText('No patients linked to your team yet.')).toBeVisible();
});

test('search finds a name without its accents', async ({ openPhone }) => {
  const scenario = await createScenario({
    patients: [{ name: 'Zoë Müller' }, { name: 'Henk Bakker' }],
  });
  const { page } = await openPhone(scenario.users.nurse);

  await page.getByRole('searchbox').fill('zoe muller');

  await expect(page.getByRole('button', { name: /, born / })).toHaveText([/Zoë Müller/]);
});
