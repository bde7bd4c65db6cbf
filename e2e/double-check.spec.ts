import { expect, test } from './support/fixtures';
import { getDosePath, getPatientPath } from './support/paths';
import { createScenario } from './support/scenario';

// Longer than the app's 30-second poll.
const POLL_TIMEOUT_MS = 45_000;

async function openDose(openPhone, scenario, options = {}) {
  const path = getDosePath(await scenario.getAdministration());
  return openPhone(scenario.users.nurse, { path, ...options });
}

async function requestCheck(page, { hasPhoto = false } = {}) {
  await page.getByRole('button', { name: 'Request double check' }).click();
  await page.getByRole('radio', { name: 'Noor Haddad' }).click();
  if (hasPhoto) await takePhoto(page);
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('Waiting for Noor Haddad')).toBeVisible();
}

async function takePhoto(page) {
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByRole('button', { name: 'Retake' })).toBeVisible();
}

for (const { suffix, connection, timeout } of [
  { suffix: '', connection: {}, timeout: undefined },
  {
    suffix: ', with socket and push blocked',
    connection: { isSocketBlocked: true, isPushBlocked: true },
    timeout: POLL_TIMEOUT_MS,
  },
]) {
  test(`Acceptance check 5: Double check approval${suffix}`, async ({ openPhone }) => {
    test.slow();
    const scenario = await createScenario('double-check-approval');
    const nurse = await openDose(openPhone, scenario, connection);
    const checker = await openPhone(scenario.users.checker, { path: '/checks', ...connection });
    const givenButton = nurse.page.getByRole('button', { name: 'Given', exact: true });
    await expect(givenButton).toBeDisabled();

    await requestCheck(nurse.page);
    await checker.page.getByRole('button', { name: /^Approve/ }).click({ timeout });

    await expect(givenButton).toBeEnabled({ timeout });
  });

  test(`Acceptance check 6: Self-check blocked${suffix}`, async ({ openPhone }) => {
    const scenario = await createScenario('self-check-blocked');
    const { page } = await openDose(openPhone, scenario, connection);

    await page.getByRole('button', { name: 'Request double check' }).click();

    await expect(page.getByRole('radio')).toHaveText([/Anna Jansen/, /Noor Haddad/]);
  });

  test(`Acceptance check 7: Check expiry${suffix}`, async ({ openPhone }) => {
    test.slow();
    const scenario = await createScenario('check-expiry');
    const nurse = await openDose(openPhone, scenario, connection);
    const checker = await openPhone(scenario.users.checker, { path: '/checks', ...connection });
    await expect(checker.page.getByRole('button', { name: /^Approve/ })).toBeVisible();

    await scenario.console.ageCheck((await scenario.getAdministration()).doubleChecks[0].id);

    await expect(nurse.page.getByText('Double check expired')).toBeVisible({ timeout });
    await expect(checker.page.getByText('Expired', { exact: true })).toBeVisible({ timeout });
    expect(await scenario.getAdministration()).toMatchObject({
      doubleChecks: [{ status: 'expired' }],
    });
  });
}

test('the checker sees the photo of the prepared dose', async ({ openPhone }) => {
  const scenario = await createScenario('double-check-approval');
  const nurse = await openDose(openPhone, scenario);
  await requestCheck(nurse.page, { hasPhoto: true });

  const { page } = await openPhone(scenario.users.checker, { path: '/checks' });

  const photo = page.getByRole('button', { name: /Enlarge the photo/ }).locator('img');
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});

test('a rejection reaches the requester with its note', async ({ openPhone }) => {
  const scenario = await createScenario('check-expiry');
  const nurse = await openDose(openPhone, scenario);
  const { page } = await openPhone(scenario.users.checker, { path: '/checks' });

  await page.getByRole('button', { name: /^Reject/ }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('That is 18 units.');
  await page.getByRole('button', { name: 'Send rejection' }).click();

  await expect(nurse.page.getByText('That is 18 units.')).toBeVisible();
});

test('tapping the notification opens the inbox', async ({ openPhone }) => {
  const scenario = await createScenario('double-check-approval');
  const checker = await openPhone(scenario.users.checker);
  await scenario.requestCheck(await scenario.getAdministration());

  await checker.tapNotification();

  await expect(checker.page.getByRole('button', { name: /^Approve/ })).toBeVisible();
});

test('a dose given without a check is reported to the team', async ({ openPhone }) => {
  const scenario = await createScenario('double-check-approval');
  const nurse = await openDose(openPhone, scenario);
  const path = getPatientPath(scenario);
  const colleague = await openPhone(scenario.users.checker, { path });

  await nurse.page.getByRole('button', { name: 'Already given? Report it' }).click();
  await nurse.page.getByRole('button', { name: 'Report to my team' }).click();

  await expect(
    colleague.page.getByText('Reported as given without a double check. Do not repeat.'),
  ).toBeVisible();
});
