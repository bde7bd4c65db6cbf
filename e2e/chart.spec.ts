import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { createScenario } from './support/scenario';

function createChartScenario() {
  return createScenario({ historyDays: 6, patients: [{ orders: [{ dueInMinutes: [180] }] }] });
}

test('a chart cell is a full touch target on a small phone and opens its record', async ({
  openPhone,
}) => {
  const scenario = await createChartScenario();
  const { page } = await openPhone(scenario.users.nurse, {
    path: `/patient/${scenario.patient.id}/chart`,
  });
  await page.setViewportSize({ width: 320, height: 640 });
  const cell = page.getByRole('button', { name: /^Metformin.*, Given,/ }).first();
  await expect.poll(() => cell.boundingBox()).toMatchObject({ width: 44, height: 44 });

  await cell.click();

  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
});

test('the month is shared as a PDF', async ({ openPhone }) => {
  const scenario = await createChartScenario();
  const { page } = await openPhone(scenario.users.nurse, {
    path: `/patient/${scenario.patient.id}/chart`,
  });

  await page.getByRole('button', { name: 'Export month as PDF' }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Share PDF' }).click(),
  ]);

  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-.*%%EOF\s*$/s);
});
