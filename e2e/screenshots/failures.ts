import { expect, test } from '../support/fixtures';
import { getDosePath, getPatientPath } from '../support/paths';
import { createScenario } from '../support/scenario';

function failRequests(page, urlPattern) {
  return page.route(urlPattern, (route) =>
    route.request().isNavigationRequest() ? route.fallback() : route.fulfill({ status: 503 }),
  );
}

function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

test('a check request that fails', async ({ openPhone, capture }) => {
  const scenario = await createScenario('double-check-approval');
  const path = `${getDosePath(await scenario.getAdministration())}/request-check`;
  const { page, openPath, denyCamera } = await openPhone(scenario.users.nurse);
  await failRequests(page, '**/checkers');
  await openPath(path);
  await expect(page.getByText('Colleagues could not be loaded')).toBeVisible();
  await capture(page, 'checkers');

  await page.unroute('**/checkers');
  await pressButton(page, 'Try again');
  await denyCamera();
  await pressButton(page, 'Take photo');
  await expect(page.getByText('Roundwell may not use the camera')).toBeVisible();
  await capture(page, 'camera-denied', { height: 1000 });

  await failRequests(page, '**/double-checks');
  await page.getByRole('radio', { name: 'Noor Haddad' }).click();
  await pressButton(page, 'Send request');
  await expect(page.getByText('Not sent')).toBeVisible();
  await capture(page, 'check-request');
});

test('a rejection that fails', async ({ openPhone, capture }) => {
  const scenario = await createScenario('double-check-approval');
  await scenario.requestCheck(await scenario.getAdministration());
  const { page } = await openPhone(scenario.users.checker, { path: '/checks' });
  await failRequests(page, '**/decide');

  await pressButton(page, /^Reject/);
  await page.getByRole('radio', { name: 'Wrong dose' }).click();
  await pressButton(page, 'Send rejection');
  await expect(page.getByText('Not sent')).toBeVisible();
  await capture(page, 'rejection');
});

test('a retraction that fails', async ({ openPhone, capture }) => {
  const scenario = await createScenario({ patients: [{ anticoagulant: true, inrHistory: [2.7] }] });
  const path = `${getPatientPath(scenario)}/inr`;
  const { page } = await openPhone(scenario.users.coordinator, { path });
  await failRequests(page, '**/retract');

  await pressButton(page, /^INR 2\.7.*Sent$/);
  await pressButton(page, 'Wrong patient? Retract');
  await pressButton(page, /^Retract$/);
  await expect(page.getByText('The value was not retracted')).toBeVisible();
  await capture(page, 'retraction');
});

test('an absence that cannot be withdrawn', async ({ openPhone, capture }) => {
  const scenario = await createScenario('registering-an-administration');
  const path = `${getPatientPath(scenario)}/absence`;
  const { page } = await openPhone(scenario.users.nurse, { path });
  await pressButton(page, 'Add absence');
  await page.getByRole('radio', { name: 'In hospital' }).click();
  await pressButton(page, 'Save');
  await pressButton(page, /^Withdraw/);
  await failRequests(page, '**/absences/**');

  await pressButton(page, 'Yes, withdraw it');
  await expect(page.getByText('Not withdrawn')).toBeVisible();
  await capture(page, 'absence-withdrawal');
});

test('a chart export that fails', async ({ openPhone, capture }) => {
  const scenario = await createScenario('registering-an-administration');
  const path = `${getPatientPath(scenario)}/chart`;
  const { page } = await openPhone(scenario.users.nurse, { path });
  await failRequests(page, /administration-chart/);

  await pressButton(page, 'Export month as PDF');
  await pressButton(page, /PDF/);
  await expect(page.getByText('The PDF was not shared')).toBeVisible();
  await capture(page, 'chart-export');
});
