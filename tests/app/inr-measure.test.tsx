import { fireEvent, screen } from '@testing-library/react-native';

import type { MeterSettings } from '../../dev/meter/settings';
import { buildAnticoagulatedSnapshot } from '../support/anticoagulation-builders';
import { toEpoch, toInstant } from '../support/builders';
import { renderApp } from '../support/render-app';

async function renderMeasure(settings: Partial<MeterSettings> = {}) {
  const snapshots = [
    buildAnticoagulatedSnapshot(),
    buildAnticoagulatedSnapshot({}, { id: 'patient-jan', name: 'Jan Bakker' }),
  ];
  const app = await renderApp({ route: '/patient/patient-maria/inr', snapshots });
  app.meter.updateSettings(settings);

  async function pressButton(name: string | RegExp) {
    await app.user.press(screen.getByRole('button', { name }));
    await app.advanceTime(500);
  }
  const getSentBodies = () => app.api.getRequests('POST /inr').map(({ body }) => body);
  await pressButton('Measure');
  return { ...app, pressButton, getSentBodies };
}

async function readMeter(settings: Partial<MeterSettings> = {}) {
  const app = await renderMeasure(settings);
  await app.pressButton(/INR meter 4471/);
  await app.advanceTime(1000);
  return app;
}

describe('before the scan', () => {
  test.each([
    ['prompting', 'Allow Bluetooth'],
    ['denied', 'Bluetooth is not allowed'],
    ['off', 'Bluetooth is off'],
    ['locationOff', 'Location is off'],
    ['unsupported', 'This phone cannot read meters'],
  ] as const)('state %s says "%s"', async (bluetoothState, title) => {
    await renderMeasure({ bluetoothState });

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('a denied permission offers manual entry', async () => {
    const app = await renderMeasure({ bluetoothState: 'denied' });

    await app.pressButton('Manual entry');

    expect(app.getPathname()).toBe('/patient/patient-maria/inr/manual');
  });

  test("a denied permission links to the phone's settings", async () => {
    const app = await renderMeasure({ bluetoothState: 'denied' });

    await app.pressButton('Open settings');

    expect(app.meter.getActivity().settingsOpenCount).toBe(1);
  });
});

describe('scan and connection', () => {
  test('says "No meter found." after 30 seconds', async () => {
    const app = await renderMeasure({ situation: 'noMeter' });

    await app.advanceTime(30_000);

    expect(screen.getByText('No meter found.')).toBeOnTheScreen();
  });

  test('"Try again" scans again', async () => {
    const app = await readMeter({ situation: 'connectionLost' });

    await app.pressButton('Try again');

    expect(screen.getByRole('button', { name: /INR meter 4471/ })).toBeOnTheScreen();
  });

  test.each(['Back', 'Manual entry'])('"%s" ends the scan', async (name) => {
    const app = await renderMeasure();

    await app.pressButton(name);

    expect(app.meter.getActivity().isScanning).toBe(false);
  });

  test('a screen that opens on top ends the scan', async () => {
    const app = await renderMeasure();

    await app.navigate('/patient/patient-maria/advice');

    expect(app.meter.getActivity().isScanning).toBe(false);
  });

  test('leaving the app ends the scan', async () => {
    const app = await renderMeasure();

    await app.setAppState('background');

    expect(app.meter.getActivity().isScanning).toBe(false);
  });

  test('"Back" ends a connection', async () => {
    const app = await readMeter({ situation: 'connecting' });

    await app.pressButton('Back');

    expect(app.meter.getActivity().isConnected).toBe(false);
  });

  test.each([
    ['connecting', 'Reading the meter'],
    ['connectionLost', 'Connection lost'],
    ['pairingRefused', 'The meter is not paired'],
    ['controlSolution', 'This is a control test'],
    ['invalid', 'The result is not valid'],
    ['aboveRange', 'The INR is above 8.0'],
    ['meterFault', 'The meter reports a problem'],
    ['corruptData', 'The result did not arrive intact'],
    ['noRecords', 'The meter has no results'],
  ] as const)('situation %s says "%s" and offers nothing to send', async (situation, title) => {
    await readMeter({ situation });

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Confirm and send' })).not.toBeOnTheScreen();
  });

  test('a result out of range offers a call to the service', async () => {
    await readMeter({ value: '8.1' });

    expect(screen.getByRole('button', { name: 'Call the service: INR Service' })).toBeOnTheScreen();
  });
});

describe('a result', () => {
  test("shows its time and serial number with the patient's name", async () => {
    await readMeter();

    expect(screen.getByText('Maria Visser')).toBeOnTheScreen();
    expect(screen.getByText('Today 12:05')).toBeOnTheScreen();
    expect(screen.getByText('Serial number RW-4471')).toBeOnTheScreen();
  });

  test('is not sent before it is confirmed', async () => {
    const app = await readMeter();

    expect(app.getSentBodies()).toEqual([]);
  });

  test('is sent once confirmed', async () => {
    const app = await readMeter();

    await app.pressButton('Confirm and send');

    expect(app.getSentBodies()).toMatchObject([
      { patientId: 'patient-maria', value: 2.7, source: 'meter', meterSerial: 'RW-4471' },
    ]);
  });

  test('with two decimals is shown in full', async () => {
    await readMeter({ value: '2.75' });

    expect(screen.getByText('2.75')).toBeOnTheScreen();
    expect(screen.getByText('It is sent as 2.8.')).toBeOnTheScreen();
  });

  test('above 4.5 before rounding needs a second confirmation', async () => {
    const app = await readMeter({ value: '4.54' });
    await app.pressButton('Confirm and send');

    await app.pressButton('Send 4.54');

    expect(app.getSentBodies()).toMatchObject([{ value: 4.5 }]);
  });

  test('that is over 30 minutes old needs confirmation', async () => {
    const app = await readMeter({ situation: 'oldResult' });

    await app.pressButton('Confirm and send');

    expect(screen.getByText('This result is over 30 minutes old')).toBeOnTheScreen();
    expect(app.getSentBodies()).toEqual([]);
  });

  test('without a time is sent with the time that the user confirmed', async () => {
    const app = await readMeter({ situation: 'missingTime' });
    await fireEvent(screen.getByLabelText('Time of the test'), 'valueChange', toEpoch('11:55'));
    await app.pressButton('Confirm and send');

    await app.pressButton('Yes, that is correct');

    expect(app.getSentBodies()).toMatchObject([{ measuredAt: toInstant('11:55') }]);
  });

  test('that is both old and high is sent after both confirmations', async () => {
    const app = await readMeter({ situation: 'oldResult', value: '5.2' });
    await app.pressButton('Confirm and send');

    await app.pressButton('Yes, that is correct');
    await app.advanceTime(500);
    await app.pressButton('Send 5.2');

    expect(app.getSentBodies()).toMatchObject([{ value: 5.2, isHighValueConfirmed: true }]);
  });

  test('that precedes a control test says so', async () => {
    await readMeter({ situation: 'resultBeforeControl' });

    expect(screen.getByText('The last test was a control test')).toBeOnTheScreen();
  });

  test.each([
    ['patient-jan', 'This result is another patient’s'],
    ['patient-maria', 'This result is already saved'],
  ])('that was stored for Maria is refused for %s', async (patientId, title) => {
    const app = await readMeter();
    await app.pressButton('Confirm and send');
    await app.navigate(`/patient/${patientId}/inr/measure`);

    await app.pressButton(/INR meter 4471/);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });
});

test('a listed meter comes with the prompt to choose it', async () => {
  await renderMeasure();

  expect(screen.getByText('Choose the meter')).toBeOnTheScreen();
});

test('a scan that cannot start says so', async () => {
  await renderMeasure({ situation: 'scanFailed' });

  expect(screen.getByText('The search did not start')).toBeOnTheScreen();
});

test.each([
  ['unresponsive', 'The meter stopped answering'],
  ['readRefused', 'The meter could not be read'],
  ['otherDevice', 'This device has no INR result'],
] as const)('a meter in situation %s ends in "%s"', async (situation, title) => {
  const app = await readMeter({ situation });

  await app.advanceTime(10_000);

  expect(screen.getByText(title)).toBeOnTheScreen();
});
