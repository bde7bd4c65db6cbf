import { expect, test } from '../support/fixtures';
import { createScenario } from '../support/scenario';

test('double check', async ({ openPhone, capture }) => {
  const scenario = await createScenario('double-check-approval');
  const dose = await scenario.getAdministration();
  const path = `/patient/${dose.patientId}/administration/${dose.id}`;
  const { page, goOffline, goOnline } = await openPhone(scenario.users.nurse, { path });
  const { page: inbox } = await openPhone(scenario.users.checker, { path: '/checks' });
  const press = (name, target = page) => target.getByRole('button', { name }).click();
  const captureWhenVisible = async (target, text, state) => {
    await expect(target.getByText(text).last()).toBeVisible();
    await capture(target, state);
  };

  await captureWhenVisible(inbox, 'No checks waiting', 'inbox-empty');
  await captureWhenVisible(page, 'Request double check', 'needed');
  await goOffline();
  await captureWhenVisible(page, 'A double check needs a connection', 'offline');
  await press('Already given? Report it');
  await captureWhenVisible(page, 'Report to my team', 'report');
  await press('Close');
  await goOnline();

  await press('Request double check');
  await page.getByRole('radio', { name: 'Noor Haddad' }).click();
  await press('Take photo');
  await captureWhenVisible(page, 'Retake', 'request');
  await press('Send request');
  await captureWhenVisible(page, 'Waiting for Noor Haddad', 'pending');

  await expect(inbox.getByRole('button', { name: /Enlarge/ })).toBeVisible();
  await capture(inbox, 'inbox');
  await press(/Enlarge/, inbox);
  await press('Zoom', inbox);
  await capture(inbox, 'photo');
  await press('Close', inbox);
  await press(/^Reject/, inbox);
  await inbox.getByRole('radio', { name: 'Wrong dose' }).click();
  await capture(inbox, 'reject');
  await press('Send rejection', inbox);
  await captureWhenVisible(page, 'Rejected by Noor Haddad', 'rejected');

  await scenario.console.ageCheck((await scenario.requestCheck(dose)).id);
  await captureWhenVisible(page, 'Double check expired', 'expired');
  await scenario.console.decideCheck((await scenario.requestCheck(dose)).id, 'approved');
  await captureWhenVisible(page, 'Approved by Noor Haddad', 'approved');
  await captureWhenVisible(inbox, 'Approved', 'inbox-earlier');
});

test('nobody on duty', async ({ openPhone, capture }) => {
  const scenario = await createScenario('double-check-approval');
  const dose = await scenario.getAdministration();
  await scenario.api.checker.patch('/me', { onDuty: false });
  await scenario.api.coordinator.patch('/me', { onDuty: false });
  const path = `/patient/${dose.patientId}/administration/${dose.id}/request-check`;
  const { page } = await openPhone(scenario.users.nurse, { path });

  await expect(page.getByText('No colleague is on duty')).toBeVisible();
  await capture(page, 'nobody-on-duty');
});

test('off duty', async ({ openPhone, capture }) => {
  const scenario = await createScenario('double-check-approval');
  await scenario.api.checker.patch('/me', { onDuty: false });
  const { page } = await openPhone(scenario.users.checker, { path: '/checks' });

  await expect(page.getByRole('heading', { name: 'You are off duty' })).toBeVisible();
  await capture(page, 'inbox-off-duty');
});

test('inbox with an announcement, offline', async ({ openPhone, capture }) => {
  const announcement = { title: 'Nothing by mouth', body: 'Until the swallow test tomorrow.' };
  const scenario = await createScenario({
    patients: [
      {
        orders: [{ drug: 'Oxycodone/naloxone', strength: '10/5 mg', highRisk: true }],
        announcements: [{ ...announcement, priority: 'important' }],
      },
    ],
  });
  await scenario.requestCheck(await scenario.getAdministration());
  const { page, goOffline } = await openPhone(scenario.users.checker, { path: '/checks' });
  await expect(page.getByText('Nothing by mouth')).toBeVisible();

  await goOffline();
  await expect(page.getByText('A double check needs a connection.')).toBeVisible();
  await capture(page, 'inbox-offline', { height: 1000 });
});
