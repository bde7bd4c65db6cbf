import { expect, test } from '../support/fixtures';
import { createScenario } from '../support/scenario';

test('patient overview', async ({ openPhone, capture }) => {
  const scenario = await createScenario('full-team');
  const { page } = await openPhone(scenario.users.coordinator);
  await page.getByRole('button', { name: /^Maria Visser/ }).click();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  await capture(page, 'today', { height: 1400 });

  await page.getByRole('tab', { name: 'Medication' }).click();
  await expect(page.getByText('Only the pharmacy can change medication.')).toBeVisible();
  await capture(page, 'medication', { height: 1400 });
});

test('long names and warnings', async ({ openPhone, capture }) => {
  const scenario = await createScenario({
    patients: [
      {
        name: 'Wilhelmina van der Heijden-Oosterbroekhof',
        allergies: ['penicillin', 'sulfonamides', 'latex', 'acetylsalicylic acid'],
        anticoagulant: true,
        inrHistory: [2.4],
        adviceDosesMg: [1.5, 3],
        pendingInr: 4.2,
        announcements: [
          { title: 'Swallowing problems', body: 'Sit upright.', priority: 'important' },
        ],
        orders: [
          {
            drug: 'Beclometasone dipropionate with formoterol fumarate dihydrate',
            strength: '100/6 mcg',
            form: 'inhaler',
            dose: 2,
            unit: 'puff',
            route: 'inhalation',
            dueInMinutes: [-90, 0],
          },
          {
            drug: 'Phenprocoumon',
            strength: '3 mg',
            unit: 'mg',
            doseSource: 'advice',
            highRisk: true,
          },
        ],
      },
    ],
  });
  const { page } = await openPhone(scenario.users.nurse, {
    path: `/patient/${scenario.patient.id}`,
  });
  await expect(page.getByRole('button', { name: /^Phenprocoumon/ })).toBeVisible();
  await capture(page, 'warnings', { height: 1400 });
});
