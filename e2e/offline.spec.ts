import { expect, test } from './support/fixtures';
import { advancePhoneClock, getOfflineBanner, signGivenOffline } from './support/offline';
import { getDosePath } from './support/paths';
import { createScenario } from './support/scenario';

test('Acceptance check 11: Offline queue', async ({ openPhone }) => {
  const scenario = await createScenario('offline-queue');
  const phone = await openPhone(scenario.users.nurse);

  await signGivenOffline(phone, await scenario.getAdministration());

  await expect(getOfflineBanner(phone.page)).toContainText('1 record is waiting');
  expect(await scenario.getAdministration()).toMatchObject({ status: 'due' });

  await phone.goOnline();

  await expect(getOfflineBanner(phone.page)).toBeHidden();
  await expect
    .poll(() => scenario.getAdministration())
    .toMatchObject({ status: 'given', actedBy: scenario.users.nurse.id });
});

test('a restart while offline keeps the patients and the queued record', async ({ openPhone }) => {
  const scenario = await createScenario('offline-queue');
  const phone = await openPhone(scenario.users.nurse);
  await signGivenOffline(phone, await scenario.getAdministration());

  await phone.page.reload();

  await expect(phone.page.getByText('Maria Visser').filter({ visible: true })).toBeVisible();
  await expect(getOfflineBanner(phone.page)).toContainText('1 record is waiting');
  await phone.goOnline();
  await expect.poll(() => scenario.getAdministration()).toMatchObject({ status: 'given' });
});

test('of two phones that give one dose, the second is told who was first', async ({
  openPhone,
}) => {
  const scenario = await createScenario('offline-queue');
  const dose = await scenario.getAdministration();
  const nursePhone = await openPhone(scenario.users.nurse);
  const colleaguePhone = await openPhone(scenario.users.checker);
  await signGivenOffline(nursePhone, dose);
  await signGivenOffline(colleaguePhone, dose);
  await colleaguePhone.goOnline();
  await expect.poll(() => scenario.getAdministration()).toMatchObject({ status: 'given' });

  await nursePhone.goOnline();

  await nursePhone.page.getByRole('button', { name: /1 record was not accepted/ }).click();
  await expect(
    nursePhone.page.getByText(/^Noor Haddad recorded this dose as given \(\d\d:\d\d\)/),
  ).toBeVisible();
  await colleaguePhone.openPath(getDosePath(dose));
  await expect(
    colleaguePhone.page
      .getByText(/Possible double dose/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  expect(await scenario.getAdministration()).toMatchObject({
    actedBy: scenario.users.checker.id,
    reports: [{ userId: scenario.users.nurse.id }],
  });
});

test('idle expiry keeps queued records until their author signs in', async ({ openPhone }) => {
  const scenario = await createScenario({
    patients: [{ orders: [{ drug: 'Metformin' }, { drug: 'Omeprazole' }] }],
  });
  const listStatuses = async () => [
    (await scenario.getAdministration('Metformin')).status,
    (await scenario.getAdministration('Omeprazole')).status,
  ];
  const phone = await openPhone(scenario.users.nurse);
  await signGivenOffline(phone, await scenario.getAdministration('Metformin'));
  await signGivenOffline(phone, await scenario.getAdministration('Omeprazole'));
  await expect(getOfflineBanner(phone.page)).toContainText('2 records are waiting');

  await advancePhoneClock(phone.page, 16);

  await expect(phone.page.getByText('The app was not used for 15 minutes.')).toBeVisible();
  await phone.page.reload();
  await expect(phone.page.getByText('2 records have not been sent')).toBeVisible();
  await phone.goOnline();
  expect(await listStatuses()).toEqual(['due', 'due']);

  await phone.signIn(scenario.users.nurse);

  await expect.poll(listStatuses).toEqual(['given', 'given']);
});
