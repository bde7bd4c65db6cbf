import { expect, test } from '../support/fixtures';
import { createScenario } from '../support/scenario';

const announcements = [
  { title: 'Key is in the safe by the side door', body: 'Her daughter changed the code.' },
  {
    title: 'Swallowing problems',
    body: 'Give tablets one at a time with thickened water, and keep her upright for ten minutes.',
    priority: 'important',
    shared: true,
  },
];

test('announcements', async ({ openPhone, capture }) => {
  const scenario = await createScenario({
    patients: [{ orders: [{}], announcements }, { name: 'Henk Bakker' }],
  });
  const [path, emptyPath] = scenario.patients.map(({ id }) => `/patient/${id}?tab=announcements`);
  const nurse = await openPhone(scenario.users.nurse, { path });
  await expect(nurse.page.getByText('Swallowing problems')).toBeVisible();
  await capture(nurse.page, 'unread');

  const { page, openPath } = await openPhone(scenario.users.coordinator, { path });
  await expect(page.getByText('Swallowing problems')).toBeVisible();
  await capture(page, 'author');
  await page.getByRole('button', { name: 'Edit: Swallowing problems' }).click();
  await capture(page, 'editor');
  await page.getByRole('button', { name: 'Delete announcement' }).click();
  await capture(page, 'delete');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await openPath(emptyPath);
  await expect(page.getByText('No announcements')).toBeVisible();
  await capture(page, 'empty');
  await page.getByRole('button', { name: 'New announcement' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Give the announcement a title.')).toBeVisible();
  await capture(page, 'editor-errors');

  await page.getByRole('textbox', { name: 'Title' }).fill('Hearing aid');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Discard what you entered?')).toBeVisible();
  await capture(page, 'discard');
});
