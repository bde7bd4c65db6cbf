import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';
import { getDosePath } from '../support/paths';
import { createScenario } from '../support/scenario';

function failStorageWrites(page) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('quota exceeded');
    };
  });
}

test('a dose that a colleague gave', async ({ openPhone, capture }) => {
  const scenario = await createScenario('registering-an-administration');
  const { id, patientId, version, dueAt } = await scenario.getAdministration();
  const signature = { id: randomUUID(), version, action: 'given', actedAt: dueAt };
  await scenario.api.checker.post(`/administrations/${id}/act`, signature);
  const path = `/patient/${patientId}/administration/${id}`;
  const { page } = await openPhone(scenario.users.nurse, { path });
  const reportButton = page.getByRole('button', { name: 'Did you give it too? Report it' });
  await expect(reportButton).toBeVisible();
  await capture(page, 'given-by-colleague');

  await reportButton.click();
  await page.getByLabel('Given at').fill('2099-01-01T08:00');
  await page.getByRole('button', { name: 'Report to my team' }).click();
  await expect(page.getByText('The time cannot be in the future.')).toBeVisible();
  await capture(page, 'future-time');
});

test('a phone without free space', async ({ openPhone, capture }) => {
  const scenario = await createScenario('registering-an-administration');
  const { id, patientId } = await scenario.getAdministration();
  const path = `/patient/${patientId}/administration/${id}`;
  const { page } = await openPhone(scenario.users.nurse, { path });
  await page.getByRole('button', { name: 'Not given' }).click();
  await page.getByRole('radio', { name: 'Patient refused' }).click();
  await failStorageWrites(page);

  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/^Not saved/).last()).toBeVisible();
  await capture(page, 'storage-failed');
});

test('a confirmation on a phone without free space', async ({ openPhone, capture }) => {
  const scenario = await createScenario({ patients: [{ orders: [{ dueInMinutes: [240] }] }] });
  const path = getDosePath(await scenario.getAdministration());
  const { page } = await openPhone(scenario.users.nurse, { path });
  await page.getByRole('button', { name: /^Given/ }).click();
  await failStorageWrites(page);

  await page.getByRole('button', { name: 'Yes, sign as given' }).click();
  await expect(page.getByRole('dialog').getByText(/^Not saved/)).toBeVisible();
  await capture(page, 'storage-failed-in-dialog');
});
