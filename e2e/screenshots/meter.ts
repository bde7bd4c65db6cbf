import type { MeterSettings } from '../../dev/meter/settings';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { createScenario } from '../support/scenario';

/** The name of a state, the settings that cause it, and a text that identifies it. */
type MeterCase = [string, Partial<MeterSettings>, string];

const METER_TIMEOUT_MS = 40_000;

const SEARCH_CASES: MeterCase[] = [
  ['permission', { bluetoothState: 'prompting' }, 'Allow Bluetooth'],
  ['denied', { bluetoothState: 'denied' }, 'Bluetooth is not allowed'],
  ['off', { bluetoothState: 'off' }, 'Bluetooth is off'],
  ['location-off', { bluetoothState: 'locationOff' }, 'Location is off'],
  ['unsupported', { bluetoothState: 'unsupported' }, 'This phone cannot read meters'],
  ['found', { bluetoothState: 'ready' }, 'Strong signal'],
  ['scanning', { situation: 'noMeter' }, 'Looking for meters'],
  ['scan-failed', { situation: 'scanFailed' }, 'The search did not start'],
  ['no-meter', { situation: 'noMeter' }, 'No meter found.'],
];

const PROBLEM_CASES: MeterCase[] = [
  ['connecting', { situation: 'connecting' }, 'Reading the meter'],
  ['connection-lost', { situation: 'connectionLost' }, 'Connection lost'],
  ['not-paired', { situation: 'pairingRefused' }, 'The meter is not paired'],
  ['control-solution', { situation: 'controlSolution' }, 'This is a control test'],
  ['invalid', { situation: 'invalid' }, 'The result is not valid'],
  ['above-range', { situation: 'aboveRange' }, 'The INR is above 8.0'],
  ['meter-fault', { situation: 'meterFault' }, 'The meter reports a problem'],
  ['corrupt-data', { situation: 'corruptData' }, 'The result did not arrive intact'],
  ['no-records', { situation: 'noRecords' }, 'The meter has no results'],
  ['timeout', { situation: 'unresponsive' }, 'The meter stopped answering'],
  ['read-failed', { situation: 'readRefused' }, 'The meter could not be read'],
  ['no-inr', { situation: 'otherDevice' }, 'This device has no INR result'],
  ['below-range', { situation: 'result', value: '0.6' }, 'The INR is below 0.8'],
];

const RESULT_CASES: MeterCase[] = [
  ['result-old-high', { situation: 'oldResult', value: '4.75' }, 'It is sent as 4.8.'],
  ['result-without-time', { situation: 'missingTime', value: '2.7' }, 'Time unknown'],
  [
    'result-before-control',
    { situation: 'resultBeforeControl' },
    'The last test was a control test',
  ],
  ['result', { situation: 'result', value: '2.7' }, 'Serial number RW-4471'],
];

async function openMeasure(phone: Phone, settings: Partial<MeterSettings>) {
  await phone.setMeter(settings);
  await phone.page.getByRole('button', { name: 'Measure', exact: true }).click();
}

function goBack({ page }: Phone) {
  return page.getByRole('button', { name: 'Back' }).click();
}

function selectMeter({ page }: Phone) {
  return page.getByRole('button', { name: /INR meter 4471/ }).click();
}

test('search', async ({ openPhone, capture }) => {
  test.slow();
  const { users, patient } = await createScenario('manual-inr-entry');
  const phone = await openPhone(users.nurse, { path: `/patient/${patient.id}/inr` });

  for (const [state, settings, text] of SEARCH_CASES) {
    await openMeasure(phone, settings);
    await expect(phone.page.getByText(text)).toBeVisible({ timeout: METER_TIMEOUT_MS });
    await capture(phone.page, state);
    await goBack(phone);
  }
});

test('readings', async ({ openPhone, capture }) => {
  test.slow();
  const { users, patient } = await createScenario('manual-inr-entry');
  const phone = await openPhone(users.nurse, { path: `/patient/${patient.id}/inr` });

  for (const [state, settings, text] of [...PROBLEM_CASES, ...RESULT_CASES]) {
    await openMeasure(phone, settings);
    await selectMeter(phone);
    await expect(phone.page.getByText(text)).toBeVisible({ timeout: METER_TIMEOUT_MS });
    await capture(phone.page, state);
    await goBack(phone);
  }
});

test('stored result', async ({ openPhone, capture }) => {
  const { users, patients } = await createScenario({
    patients: [{ anticoagulant: true }, { anticoagulant: true, name: 'Jan Bakker' }],
  });
  const phone = await openPhone(users.nurse, { path: `/patient/${patients[0]?.id}/inr/measure` });
  await selectMeter(phone);
  await phone.page.getByRole('button', { name: 'Confirm and send' }).click();
  await expect(phone.page.getByRole('heading', { name: 'Measurements' })).toBeVisible();

  await phone.openPath(`/patient/${patients[1]?.id}/inr/measure`);
  await selectMeter(phone);
  await expect(phone.page.getByText('This result is another patient’s')).toBeVisible();
  await capture(phone.page, 'stored-for-another-patient');
});
