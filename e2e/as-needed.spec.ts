import { OXYCODONE, PARACETAMOL } from './support/as-needed-orders';
import { expect, test } from './support/fixtures';
import { getPatientPath } from './support/paths';
import { createScenario } from './support/scenario';

test('an as-needed dose that was given offline reaches the server with its effect', async ({
  openPhone,
}) => {
  const scenario = await createScenario({ patients: [{ orders: [PARACETAMOL] }] });
  const path = getPatientPath(scenario);
  const { page, goOffline, goOnline } = await openPhone(scenario.users.nurse, { path });
  await page.getByRole('button', { name: /^Record a dose: Paracetamol/ }).click();
  await goOffline();

  await page.getByRole('radio', { name: /^2\stablets$/ }).click();
  await page.getByRole('radio', { name: 'Pain' }).click();
  await page.getByRole('button', { name: 'Given', exact: true }).click();
  await page.getByRole('button', { name: /Effect not noted yet/ }).click();
  await page.getByRole('button', { name: 'Note the effect' }).click();
  await page.getByRole('radio', { name: 'Helped', exact: true }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await goOnline();

  await expect
    .poll(() => scenario.api.checker.get(`/patients/${scenario.patient.id}/administrations`))
    .toMatchObject([{ status: 'given', dose: 2, indication: 'Pain', effect: 'Helped' }]);
});

test('a high-risk as-needed dose is given after its double check', async ({ openPhone }) => {
  const scenario = await createScenario({ patients: [{ orders: [OXYCODONE] }] });
  const { page } = await openPhone(scenario.users.nurse, {
    path: getPatientPath(scenario),
  });
  await page.getByRole('button', { name: /^Record a dose: Oxycodone/ }).click();
  await page.getByRole('radio', { name: 'Severe pain' }).click();
  await page.getByRole('button', { name: 'Continue to double check' }).click();
  await expect(page.getByRole('button', { name: 'Request double check' })).toBeEnabled();

  const check = await scenario.requestCheck(await scenario.getAdministration());
  await scenario.console.decideCheck(check.id, 'approved');
  await page.getByRole('button', { name: 'Given', exact: true }).click();

  await expect
    .poll(() => scenario.getAdministration())
    .toMatchObject({ status: 'given', doubleCheckId: check.id });
});
