import { expect, test } from '../support/fixtures';
import { createScenario } from '../support/scenario';

test('patient list', async ({ openPhone, capture }) => {
  const scenario = await createScenario('full-team');
  const { page, goOffline } = await openPhone(scenario.users.coordinator);
  await expect(page.getByRole('button', { name: /, born / }).first()).toBeVisible();
  await capture(page, 'list');

  await goOffline();
  await page.getByRole('searchbox').fill('xyz');
  await expect(page.getByText('No patient found')).toBeVisible();
  await capture(page, 'no-match-offline');
});

test('linking', async ({ openPhone, capture }) => {
  const scenario = await createScenario('linking-a-patient');
  const { page } = await openPhone(scenario.users.coordinator);
  await expect(page.getByText('No patients linked to your team yet.')).toBeVisible();
  await capture(page, 'empty');

  await page.getByRole('button', { name: 'Link patient' }).click();
  await page.getByLabel('Care number').fill('000 000');
  await page.getByRole('button', { name: 'Find patient' }).click();
  await expect(page.getByText(/^No patient has this care number/)).toBeVisible();
  await capture(page, 'link-unknown');

  await page.getByLabel('Care number').fill(scenario.patient.careNumber);
  await page.getByRole('button', { name: 'Find patient' }).click();
  await expect(page.getByText('Is this the right patient?')).toBeVisible();
  await capture(page, 'link-confirm');

  await page.getByRole('button', { name: /^Link to/ }).click();
  await page.getByRole('button', { name: 'Link patient' }).click();
  await page.getByLabel('Care number').last().fill(scenario.patient.careNumber);
  await page.getByRole('button', { name: 'Find patient' }).click();
  await expect(page.getByText('Already linked to your team')).toBeVisible();
  await capture(page, 'link-already-linked');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Maria Visser/ }).click();
  await page.getByRole('button', { name: 'Unlink patient' }).click();
  await expect(page.getByText('Unlink Maria Visser?')).toBeVisible();
  await capture(page, 'unlink');
});

test('team switch', async ({ openPhone, capture }) => {
  const scenario = await createScenario('registering-an-administration');
  const { page, signIn } = await openPhone();
  const secondTeam = { id: crypto.randomUUID(), name: 'Night team', coordinatorPhone: null };
  await page.route('**/me', async (route) => {
    const response = await route.fetch();
    const profile = await response.json();
    await route.fulfill({ response, json: { ...profile, teams: [...profile.teams, secondTeam] } });
  });
  await signIn(scenario.users.nurse);

  await page.getByRole('button', { name: /switch team$/ }).click();
  await expect(page.getByRole('radio', { name: 'Night team' })).toBeVisible();
  await capture(page, 'team-switch');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
