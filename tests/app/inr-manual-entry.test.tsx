import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildAnticoagulatedSnapshot } from '../support/anticoagulation-builders';
import { toEpoch, toInstant } from '../support/builders';
import { renderApp } from '../support/render-app';

const INR_PATH = '/patient/patient-maria/inr';

async function renderEntry(valueText = '') {
  const snapshots = [
    buildAnticoagulatedSnapshot(),
    buildAnticoagulatedSnapshot({}, { id: 'patient-jan', name: 'Jan Bakker' }),
  ];
  const app = await renderApp({ route: INR_PATH, snapshots });
  await app.user.press(screen.getByRole('button', { name: 'Manual entry' }));
  await fireEvent.changeText(screen.getByLabelText('INR value'), valueText);

  async function pressButton(name: string) {
    await app.user.press(screen.getByRole('button', { name }));
    await app.advanceTime(500);
  }
  const getSentBodies = () => app.api.getRequests('POST /inr').map(({ body }) => body);
  return { ...app, pressButton, getSentBodies };
}

test('opens the decimal keyboard', async () => {
  await renderEntry();

  expect(screen.getByLabelText('INR value')).toHaveProp('inputMode', 'decimal');
});

test('sends a value with a comma, unshared by default', async () => {
  const app = await renderEntry('2,7');

  await app.pressButton('Send');

  expect(app.getSentBodies()).toMatchObject([
    { patientId: 'patient-maria', value: 2.7, source: 'manual', isSharedWithPharmacy: false },
  ]);
});

test('returns to the INR screen after sending', async () => {
  const app = await renderEntry('2.7');

  await app.pressButton('Send');

  expect(app.getPathname()).toBe(INR_PATH);
});

test('sends the chosen time', async () => {
  const app = await renderEntry('2.7');
  await fireEvent(screen.getByLabelText('Time of the test'), 'valueChange', toEpoch('09:40'));

  await app.pressButton('Send');

  expect(app.getSentBodies()).toMatchObject([{ measuredAt: toInstant('09:40') }]);
});

test('sends remarks, the note and the choice to share', async () => {
  const app = await renderEntry('2.7');
  await app.user.press(screen.getByRole('checkbox', { name: 'New medicine' }));
  await fireEvent.changeText(screen.getByLabelText('Note'), ' Amoxicillin ');
  await fireEvent(screen.getByLabelText('Share with the pharmacy'), 'valueChange', true);

  await app.pressButton('Send');

  expect(app.getSentBodies()).toMatchObject([
    { remarks: ['new_medicine'], note: 'Amoxicillin', isSharedWithPharmacy: true },
  ]);
});

test("refuses 9.5 and gives the service's number", async () => {
  const app = await renderEntry('9.5');

  await app.pressButton('Send');

  expect(
    screen.getByText(/between 0\.8 and 8\.0.*service now: \+31 20 555 0122/),
  ).toBeOnTheScreen();
  expect(app.getSentBodies()).toEqual([]);
});

test('sends a refused value once it is corrected', async () => {
  const app = await renderEntry('27');
  await app.pressButton('Send');
  await fireEvent.changeText(screen.getByLabelText('INR value'), '2.7');

  await app.pressButton('Send');

  expect(app.getSentBodies()).toMatchObject([{ value: 2.7 }]);
});

test('refuses a time in the future', async () => {
  const app = await renderEntry('2.7');
  await fireEvent(screen.getByLabelText('Time of the test'), 'valueChange', toEpoch('12:30'));

  await app.pressButton('Send');

  expect(screen.getByText('The time cannot be in the future.')).toBeOnTheScreen();
  expect(app.getSentBodies()).toEqual([]);
});

test('sends a time that was refused once it has passed', async () => {
  const app = await renderEntry('2.7');
  await fireEvent(screen.getByLabelText('Time of the test'), 'valueChange', toEpoch('12:06'));
  await app.pressButton('Send');
  await app.advanceTime(60_000);

  await app.pressButton('Send');

  expect(app.getSentBodies()).toMatchObject([{ measuredAt: toInstant('12:06') }]);
});

test('warns of a value below 1.5', async () => {
  await renderEntry('1.4');

  expect(screen.getByText('Low INR: below 1.5')).toBeOnTheScreen();
});

test('sends 4.6 after its confirmation', async () => {
  const app = await renderEntry('4.6');
  await app.pressButton('Send');

  await app.pressButton('Send 4.6');

  expect(app.getSentBodies()).toMatchObject([{ value: 4.6, isHighValueConfirmed: true }]);
});

test('keeps 4.6 unsent when its confirmation is declined', async () => {
  const app = await renderEntry('4.6');
  await app.pressButton('Send');

  await app.pressButton('Check again');

  expect(screen.getByLabelText('INR value')).toHaveDisplayValue('4.6');
  expect(app.getSentBodies()).toEqual([]);
});

test('sends once after a double tap', async () => {
  const app = await renderEntry('2.7');
  const button = screen.getByRole('button', { name: 'Send' });

  await fireEvent.press(button);
  await fireEvent.press(button);
  await app.advanceTime(500);

  expect(app.getSentBodies()).toHaveLength(1);
});

test('lists a value that was entered offline as waiting', async () => {
  const app = await renderEntry('2.7');
  await app.goOffline();

  await app.pressButton('Send');

  expect(
    screen.getByRole('button', { name: 'INR 2.7, Today 12:05, Waiting to send' }),
  ).toBeOnTheScreen();
});

test('keeps the value when the phone cannot store it', async () => {
  const app = await renderEntry('2.7');
  app.services.bulkStorage.setItem.mockRejectedValue(new Error('Disk is full'));

  await app.pressButton('Send');

  expect(screen.getByLabelText('INR value')).toHaveDisplayValue('2.7');
});

test('asks before discarding a typed value', async () => {
  const app = await renderEntry('2.7');

  await app.pressButton('Back');

  expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
});

test("does not carry a draft to another patient's form", async () => {
  const app = await renderEntry('2.7');

  await app.navigate('/patient/patient-jan/inr/manual');

  expect(screen.getByText('Jan Bakker')).toBeOnTheScreen();
  expect(screen.getByLabelText('INR value')).toHaveDisplayValue('');
});

test('drops the draft when a link changes the patient of the open screen', async () => {
  await renderEntry('2.7');

  await act(() => router.setParams({ patientId: 'patient-jan' }));

  expect(screen.getByText('Jan Bakker')).toBeOnTheScreen();
  expect(screen.getByLabelText('INR value')).toHaveDisplayValue('');
});
