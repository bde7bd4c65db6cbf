import { PARACETAMOL } from '../support/as-needed-orders';
import { expect, test } from '../support/fixtures';
import { getDosePath, getPatientPath } from '../support/paths';
import { createScenario } from '../support/scenario';

test('a dose that changes after its check was requested', async ({ openPhone, capture }) => {
  const order = { pharmacyRef: 'RX-1', drug: 'Oxycodone', strength: '5 mg', highRisk: true };
  const scenario = await createScenario({ patients: [{ orders: [order] }] });
  const dose = await scenario.getAdministration();
  await scenario.requestCheck(dose);
  const { page } = await openPhone(scenario.users.nurse, { path: getDosePath(dose) });

  const schedule = [dose.scheduledTime];
  await scenario.console.sendOrder(dose.patientId, { ...order, schedule, dose: 2 });
  await expect(page.getByText('The dose changed after the request')).toBeVisible();
  await capture(page, 'check-voided', { height: 1000 });
});

test('an as-needed order that changes under its form', async ({ openPhone, capture }) => {
  const order = { ...PARACETAMOL, pharmacyRef: 'RX-1' };
  const scenario = await createScenario({ patients: [{ orders: [order] }] });
  const { page } = await openPhone(scenario.users.nurse, { path: getPatientPath(scenario) });
  await page.getByRole('button', { name: /^Record a dose: Paracetamol/ }).click();

  await scenario.console.sendOrder(scenario.patient.id, { ...order, strength: '1000 mg' });
  await expect(page.getByText(/has just changed/)).toBeVisible();
  await capture(page, 'as-needed-changed', { height: 1000 });
});

test('advice that is late', async ({ openPhone, capture }) => {
  const orders = [{ drug: 'Phenprocoumon', strength: '3 mg', doseSource: 'advice' }];
  const scenario = await createScenario({
    patients: [{ anticoagulant: true, orders, inrHistory: [2.4, 2.7] }],
  });
  const { page, signIn, openPath } = await openPhone();
  await page.route('**/patient-snapshots*', async (route) => {
    const response = await route.fetch();
    const [snapshot] = await response.json();
    const { measurements } = snapshot.anticoagulation;
    const measuredAt = new Date(Date.now() - 48 * 3_600_000).toISOString();
    const adviceExpectedOn = measuredAt.slice(0, 10);
    const id = crypto.randomUUID();
    measurements.unshift({ ...measurements[0], id, value: 3.9, measuredAt, adviceExpectedOn });
    await route.fulfill({ response, json: [snapshot] });
  });
  await signIn(scenario.users.nurse);

  await openPath(`${getPatientPath(scenario)}/inr`);
  await expect(page.getByText('It should have arrived by now.', { exact: false })).toBeVisible();
  await capture(page, 'advice-late', { height: 1100 });
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a patient of another team', async ({ openPhone, capture }) => {
  const scenario = await createScenario('linking-a-patient');
  const { page } = await openPhone(scenario.users.coordinator, { path: '/link-patient' });
  const link = { linkedTeamId: crypto.randomUUID(), linkedTeamName: 'Team Hillside' };
  await page.route('**/patients/lookup', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...link } });
  });

  await page.getByLabel('Care number').fill(scenario.patient.careNumber);
  await page.getByRole('button', { name: 'Find patient' }).click();
  await expect(page.getByText(/Team Hillside/).first()).toBeVisible();
  await capture(page, 'linked-to-other-team');
});
