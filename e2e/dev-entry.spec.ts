import { expect, test } from './support/fixtures';
import { getPatientPath } from './support/paths';
import { startPhone } from './support/phone';
import { createScenario } from './support/scenario';

test.describe('dev panel', () => {
  test('the offline switch survives a reload', async ({ openPhone }) => {
    const { page } = await openPhone();
    await page.getByRole('button', { name: 'Dev panel' }).click();
    await page.getByRole('radio', { name: 'Offline' }).click();

    await page.reload();

    await expect(page.getByRole('button', { name: 'Dev panel, no signal' })).toBeVisible();
  });

  test('an emitted push arrives through the worker and opens its screen', async ({ openPhone }) => {
    const scenario = await createScenario({
      patients: [{ anticoagulant: true, inrHistory: [2.5] }],
    });
    const { page } = await openPhone(scenario.users.nurse);
    await page.getByRole('button', { name: 'Dev panel' }).click();

    await page.getByRole('button', { name: 'Emit advice' }).click();
    await page.getByRole('button', { name: /^Open notification/ }).click();

    await expect(page).toHaveURL(getPatientPath(scenario, '/advice'));
  });
});

test('the identity provider signs a second tab in as another user', async ({ openPhone }) => {
  const scenario = await createScenario('registering-an-administration');
  const { page } = await openPhone(scenario.users.nurse);
  const secondPhone = await startPhone(page.context(), scenario.users.emptyTeamUser, {});

  await page.reload();

  await expect(secondPhone.page.getByText('Team Hillside')).toBeVisible();
  await expect(page.getByText('Team Riverside')).toBeVisible();
});
