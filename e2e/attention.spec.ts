import { expect, test } from './support/fixtures';
import { createScenario } from './support/scenario';

test('an acknowledged missed dose becomes a handover note for a colleague', async ({
  openPhone,
}) => {
  const scenario = await createScenario({ patients: [{ orders: [{ dueInMinutes: [-90] }] }] });
  const { page } = await openPhone(scenario.users.nurse, { path: '/round' });

  await page.getByRole('button', { name: '1 needs attention, 1 missed dose' }).click();
  await page.getByRole('button', { name: /^Acknowledge: Missed dose/ }).click();
  await page.getByRole('textbox', { name: /^Note/ }).fill('The doctor says to skip it.');
  await page.getByRole('button', { name: 'Save' }).click();

  const colleague = await openPhone(scenario.users.checker, { path: '/attention' });
  await expect(colleague.page.getByText('The doctor says to skip it.')).toBeVisible();
  await expect(
    colleague.page.getByRole('heading', { name: 'Nothing needs attention' }),
  ).toBeVisible();
});
