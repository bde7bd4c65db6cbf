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

test('absence and refused pharmacy update', async ({ openPhone, capture }) => {
  const scenario = await createScenario({ patients: [{ orders: [{ dueInMinutes: [180] }] }] });
  const { id, careNumber } = scenario.patient;
  await scenario.api.nurse.post(`/patients/${id}/absences`, {
    id: crypto.randomUUID(),
    kind: 'hospital',
    startsAt: new Date(),
  });
  const incompleteMessage = { patient: { careNumber }, orders: [{ drug: 'Metformin' }] };
  await expect(scenario.api.pharmacy.post('/feed/orders', incompleteMessage)).rejects.toThrow();
  const { page } = await openPhone(scenario.users.nurse, { path: `/patient/${id}` });

  await expect(page.getByText(/^A pharmacy update could not be processed/)).toBeVisible();
  await capture(page, 'banners', { height: 1000 });
});

test('thirty orders', async ({ openPhone, capture }) => {
  const drugs = ['Metformin', 'Furosemide', 'Bisoprolol', 'Omeprazole', 'Sertraline', 'Ramipril'];
  const orders = [-240, -120, 0, 240, 480].flatMap((offset, index) =>
    drugs.map((drug) => ({ drug, strength: `${5 * (index + 1)} mg`, dueInMinutes: [offset] })),
  );
  const scenario = await createScenario({ historyDays: 0, patients: [{ orders }] });
  const { page } = await openPhone(scenario.users.nurse, {
    path: `/patient/${scenario.patient.id}`,
  });
  await expect(page.getByText('All 6 remaining doses')).toBeVisible();
  await capture(page, 'thirty-orders-today', { height: 1600 });

  await page.getByRole('tab', { name: 'Medication' }).click();
  await expect(page.getByText(/^Every day at/).first()).toBeVisible();
  await capture(page, 'thirty-orders-medication');
});

test('no medication', async ({ openPhone, capture }) => {
  const scenario = await createScenario({ patients: [{ allergies: null, orders: [] }] });
  const { page, openPath } = await openPhone(scenario.users.nurse, { path: '/round' });
  await expect(page.getByText('No doses to give today')).toBeVisible();
  await capture(page, 'round-empty');

  await openPath(`/patient/${scenario.patient.id}`);
  await expect(page.getByText('No doses scheduled today')).toBeVisible();
  await capture(page, 'today-empty');

  await page.getByRole('tab', { name: 'Medication' }).click();
  await expect(page.getByText('No active medication')).toBeVisible();
  await capture(page, 'medication-empty');

  await openPath(`/patient/${scenario.patient.id}/chart`);
  await expect(page.getByText('No doses in this week')).toBeVisible();
  await capture(page, 'chart-empty');

  await openPath('/attention');
  await expect(page.getByText('Nothing needs attention')).toBeVisible();
  await capture(page, 'attention-empty');
});

test('links that are out of date', async ({ openPhone, capture }) => {
  const scenario = await createScenario('registering-an-administration');
  const patientPath = `/patient/${scenario.patient.id}`;
  const { page, openPath } = await openPhone(scenario.users.nurse, {
    path: `${patientPath}/as-needed/${crypto.randomUUID()}`,
  });
  await expect(page.getByText('This order is not active')).toBeVisible();
  await capture(page, 'order-inactive');

  await openPath(`${patientPath}/announcement`);
  await expect(page.getByText('You can’t edit this')).toBeVisible();
  await capture(page, 'announcement-forbidden');

  await openPath(`/patient/${crypto.randomUUID()}`);
  await expect(page.getByText('This patient is not available').last()).toBeVisible();
  await capture(page, 'unavailable');
});
