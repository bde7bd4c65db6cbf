import { expect, test } from '../support/fixtures';
import { createLapsedApproval, createReplacedWeeklyDose } from '../support/late-doses';
import { createScenario } from '../support/scenario';

const LONG_DRUG = 'Beclometasone dipropionate with formoterol fumarate dihydrate';

async function openDoses(openPhone, patient) {
  const scenario = await createScenario({ patients: [{ allergies: ['penicillin'], ...patient }] });
  const phone = await openPhone(scenario.users.nurse);
  const openDose = async (drug) => {
    const dose = await scenario.getAdministration(drug);
    await phone.openPath(`/patient/${dose.patientId}/administration/${dose.id}`);
    await expect(phone.page.getByRole('heading', { name: drug })).toBeVisible();
  };
  const press = (name) => phone.page.getByRole('button', { name, exact: true }).click();
  const choose = (name) => phone.page.getByRole('radio', { name }).click();
  return { ...phone, openDose, press, choose };
}

test('signing', async ({ openPhone, capture }) => {
  const { page, openDose, press, choose } = await openDoses(openPhone, {
    orders: [
      { drug: 'Metformin', instructions: 'With or just after food.' },
      { drug: 'Furosemide', strength: '40 mg', dueInMinutes: [-150] },
      { drug: 'Simvastatin', strength: '20 mg', dueInMinutes: [240] },
    ],
  });
  await openDose('Metformin');
  await capture(page, 'due');
  await press('Postpone');
  await choose(/1\sh later/);
  await capture(page, 'postpone');
  await press('Close');
  await press('Not given');
  await press('Save');
  await expect(page.getByText('A reason is required.')).toBeVisible();
  await capture(page, 'reason-required');
  await press('Close');

  await openDose('Simvastatin');
  await press('Given');
  await expect(page.getByText('More than an hour early')).toBeVisible();
  await capture(page, 'early');
  await press('Cancel');

  await openDose('Furosemide');
  await capture(page, 'missed');
  await press('Given');
  await choose('Visit ran late');
  await capture(page, 'late-entry');
  await press('Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await openDose('Furosemide');
  await press('Correct this entry');
  await choose('It was not given');
  await choose('Patient refused');
  await choose('Tapped the wrong button');
  await capture(page, 'correction', { height: 1400 });
  await press('Save correction');
  await expect(page.getByText('Corrected to not given')).toBeVisible();
  await capture(page, 'history', { height: 1100 });
});

test('warnings and long texts', async ({ openPhone, capture }) => {
  const { page, openDose, press } = await openDoses(openPhone, {
    name: 'Wilhelmina Alexandra van den Heuvel-Okoro',
    allergies: ['penicillin', 'sulfonamides', 'latex'],
    anticoagulant: true,
    announcements: [
      { title: 'Swallowing problems', body: 'Give with thickened water.', priority: 'important' },
    ],
    orders: [
      { drug: LONG_DRUG, strength: '100/6 mcg', dose: 2, unit: 'puff', route: 'inhalation' },
      { drug: 'Phenprocoumon', strength: '3 mg', unit: 'mg', doseSource: 'advice' },
    ],
  });
  await openDose(LONG_DRUG);
  await capture(page, 'long-texts');
  await openDose('Phenprocoumon');
  await capture(page, 'no-advice');
  await press('Given');
  await expect(page.getByLabel('Dose advised by phone')).toBeVisible();
  await capture(page, 'dose-by-phone');
});

test('a lapsed approval', async ({ openPhone, capture }) => {
  const { scenario, dose } = await createLapsedApproval();
  const path = `/patient/${dose.patientId}/administration/${dose.id}`;
  const { page } = await openPhone(scenario.users.nurse, { path });
  const signButton = page.getByRole('button', { name: 'Given while approved? Sign it' });
  await expect(signButton).toBeVisible();
  await capture(page, 'approval-lapsed', { height: 1000 });
  await signButton.click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/The double check was valid until/)).toBeVisible();
  await capture(page, 'approval-lapsed-time');
});

test('a dose that comes too soon', async ({ openPhone, capture }) => {
  const scenario = await createReplacedWeeklyDose();
  const path = `/patient/${scenario.patient.id}`;
  const { page } = await openPhone(scenario.users.nurse, { path });
  await page.getByRole('button', { name: /^Alendronic acid.*Last given/ }).click();
  await expect(page.getByText('Sooner than its schedule allows')).toBeVisible();
  await capture(page, 'too-soon');
  await page.getByRole('button', { name: 'Given', exact: true }).click();
  await expect(page.getByText('Sign as given?')).toBeVisible();
  await capture(page, 'too-soon-confirmation');
});
