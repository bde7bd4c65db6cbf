import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { getPatientPath } from './support/paths';
import { createScenario } from './support/scenario';

async function openChart(openPhone) {
  const scenario = await createScenario({
    historyDays: 6,
    patients: [{ orders: [{ dueInMinutes: [180] }] }],
  });
  const path = getPatientPath(scenario, '/chart');
  const { page } = await openPhone(scenario.users.nurse, { path });
  return page;
}

function getGivenCell(page) {
  return page.getByRole('button', { name: /^Metformin.*, Given,/ }).first();
}

test('a chart cell is a full touch target on a small phone', async ({ openPhone }) => {
  const page = await openChart(openPhone);

  await page.setViewportSize({ width: 320, height: 640 });

  await expect
    .poll(() => getGivenCell(page).boundingBox())
    .toMatchObject({ width: 44, height: 44 });
});

test('a chart cell opens its record', async ({ openPhone }) => {
  const page = await openChart(openPhone);

  await getGivenCell(page).click();

  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
});

test('the month is shared as a PDF', async ({ openPhone }) => {
  const page = await openChart(openPhone);

  await page.getByRole('button', { name: 'Export month as PDF' }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Share PDF' }).click(),
  ]);

  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-.*%%EOF\s*$/s);
});
