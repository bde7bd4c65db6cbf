import { expect, test } from './support/fixtures';
import { getDosePath, getPatientPath } from './support/paths';
import { createScenario } from './support/scenario';

async function openEditor(openPhone, scenario) {
  const path = getPatientPath(scenario, '?tab=announcements');
  const { page } = await openPhone(scenario.users.coordinator, { path });
  await page.getByRole('button', { name: 'New announcement' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Swallowing problems');
  await page.getByRole('textbox', { name: 'Message' }).fill('Give with thickened water.');
  return page;
}

test("an important announcement reaches a nurse's open dose", async ({ openPhone }) => {
  const scenario = await createScenario('registering-an-administration');
  const path = getDosePath(await scenario.getAdministration());
  const nurse = await openPhone(scenario.users.nurse, { path });
  const page = await openEditor(openPhone, scenario);

  await page.getByRole('radio', { name: /^Important/ }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await nurse.page.getByRole('button', { name: 'Mark as read: Swallowing problems' }).click();

  await expect(page.getByText('Read by 1 of 2 teammates')).toBeVisible();
});

test('the author sees that a shared announcement arrived', async ({ openPhone }) => {
  const page = await openEditor(openPhone, await createScenario('registering-an-administration'));

  await page.getByRole('switch', { name: /Share with linked providers/ }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Arrived', { exact: true }).first()).toBeVisible();
});
