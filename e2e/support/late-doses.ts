import { randomUUID } from 'node:crypto';

import { createScenario } from './scenario';

/** A missed high-risk dose whose approval was given 62 minutes ago. */
export async function createLapsedApproval() {
  const orders = [
    {
      drug: 'Insulin aspart',
      strength: '100 units/mL',
      dose: 8,
      unit: 'units',
      route: 'subcutaneous',
      highRisk: true,
      dueInMinutes: [-70],
    },
  ];
  const scenario = await createScenario({ patients: [{ orders }] });
  const dose = await scenario.getAdministration();
  const check = await scenario.requestCheck(dose);
  await scenario.console.decideCheck(check.id, 'approved');
  await scenario.console.ageCheck(check.id);
  await scenario.console.ageCheck(check.id);
  return { scenario, dose, check };
}

/** A weekly dose that is due now, under an order that replaces one already given today. */
export async function createReplacedWeeklyDose() {
  const order = { drug: 'Alendronic acid', strength: '70 mg', intervalDays: 7 };
  const scenario = await createScenario({ patients: [{ orders: [] }] });
  const { patient, api } = scenario;
  await scenario.console.sendOrder(patient.id, { ...order, dueInMinutes: [-30] });
  const givenDose = await scenario.getAdministration();
  await api.checker.post(`/administrations/${givenDose.id}/act`, {
    id: randomUUID(),
    version: givenDose.version,
    action: 'given',
    actedAt: givenDose.dueAt,
  });
  await scenario.console.stopOrder(givenDose.orderId);
  await scenario.console.sendOrder(patient.id, order);
  return scenario;
}
