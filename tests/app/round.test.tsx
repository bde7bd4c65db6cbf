import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildAdministration,
  buildGivenAdministration,
  buildSnapshot,
  toInstant,
} from '../support/builders';
import { buildErrorResponse } from '../support/fake-api';
import { renderApp } from '../support/render-app';
import { chooseOption, getButton, pressButton } from '../support/screen';

const fullDay = [
  buildGivenAdministration({
    id: 'morning',
    orderId: 'order-omeprazole',
    drug: 'Omeprazole',
    dueAt: toInstant('08:00'),
  }),
  buildAdministration({ id: 'noon' }),
  buildAdministration({ id: 'evening', drug: 'Simvastatin', dueAt: toInstant('21:00') }),
];

const noonRound = [
  buildGivenAdministration({ id: 'calcium', orderId: 'order-calcium', drug: 'Calcium' }),
  buildAdministration({ id: 'metformin' }),
  buildAdministration({ id: 'furosemide', orderId: 'order-furosemide', drug: 'Furosemide' }),
];

function renderRound(administrations, overrides = {}) {
  return renderApp({
    route: '/round',
    snapshots: [buildSnapshot({ administrations, ...overrides })],
  });
}

function listActions(app) {
  return app.api
    .getRequests()
    .filter(({ url }) => url.endsWith('/act'))
    .map(({ url, body }) => ({ url, ...body }));
}

test('opens with only the current round expanded', async () => {
  await renderRound(fullDay);

  expect(screen.getByText('Metformin 500 mg')).toBeOnTheScreen();
  expect(screen.queryByText(/Omeprazole|Simvastatin/)).toBeNull();
});

test('a signed round within the hour starts collapsed', async () => {
  await renderRound([buildGivenAdministration({ dueAt: toInstant('11:30') })]);

  expect(screen.getByRole('button', { name: /^11:30.*1 given, Show doses/ })).toBeOnTheScreen();
});

test('says what is left and what is done', async () => {
  await renderRound(fullDay);

  expect(screen.getByText('2 left today · 1 signed')).toBeOnTheScreen();
});

test('expands the next round when nothing is due now', async () => {
  await renderRound([buildAdministration({ dueAt: toInstant('21:00') })]);

  expect(screen.getByText('Metformin 500 mg')).toBeOnTheScreen();
});

test('expands a later round on request', async () => {
  const app = await renderRound(fullDay);

  await app.user.press(screen.getByRole('button', { name: /^21:00/ }));

  expect(screen.getByText('Simvastatin 500 mg')).toBeOnTheScreen();
});

test('reaches a missed dose with one press on the earlier rounds', async () => {
  const app = await renderRound([buildAdministration({ dueAt: toInstant('08:00') })]);

  await app.user.press(screen.getByRole('button', { name: /^Earlier rounds.*1 missed/ }));

  expect(screen.getByRole('button', { name: /^Metformin.*Missed/ })).toBeOnTheScreen();
});

test('shows the birth date and allergies above a patient’s doses', async () => {
  await renderRound(fullDay, { allergies: ['penicillin'] });

  expect(screen.getByText('14 Mar 1941')).toBeOnTheScreen();
  expect(screen.getByText('Allergy: penicillin')).toBeOnTheScreen();
});

test('Given on a row signs only that dose', async () => {
  const app = await renderRound(noonRound);

  await app.user.press(screen.getByRole('button', { name: /^Given: Furosemide/ }));
  await app.advanceTime(100);

  expect(listActions(app)).toMatchObject([
    { url: '/administrations/furosemide/act', action: 'given' },
  ]);
});

test('a dose signed offline is marked as waiting', async () => {
  const app = await renderRound(fullDay);
  await app.goOffline();

  await app.user.press(screen.getByRole('button', { name: /^Given: Metformin/ }));

  expect(await screen.findByText('12:05 · waiting to send')).toBeOnTheScreen();
});

test('Not given records one event for each remaining dose', async () => {
  const app = await renderRound(noonRound);

  await app.user.press(screen.getByRole('button', { name: /^Not given: 2 remaining doses/ }));
  await app.user.press(screen.getByRole('radio', { name: 'Patient refused' }));
  await app.user.press(screen.getByRole('button', { name: 'Save' }));
  await app.advanceTime(1000);

  expect(listActions(app)).toMatchObject([
    { url: '/administrations/metformin/act', action: 'not_given', reason: 'refused' },
    { url: '/administrations/furosemide/act', action: 'not_given', reason: 'refused' },
  ]);
});

test('a sheet that was dismissed while it closed reopens without the discard question', async () => {
  const app = await renderRound(noonRound);
  app.api.setResponse(
    'POST /administrations/metformin/act',
    buildErrorResponse(409, 'version_conflict'),
  );
  await pressButton(app, /^Not given: 2 remaining doses/);
  await chooseOption(app, 'Other');
  await app.user.paste(screen.getByLabelText('Note'), 'Asleep');
  await fireEvent.press(getButton('Save'));
  await fireEvent.press(getButton('Close'));
  await app.advanceTime(1000);

  await pressButton(app, /^Not given: 1 remaining dose/);

  expect(getButton('Save')).toBeOnTheScreen();
});

test('Postpone moves each remaining dose', async () => {
  const app = await renderRound(noonRound);

  await app.user.press(screen.getByRole('button', { name: /^Postpone: 2 remaining doses/ }));
  await app.user.press(screen.getByRole('radio', { name: /^Until 12:30/ }));
  await app.user.press(screen.getByRole('button', { name: 'Save' }));
  await app.advanceTime(1000);

  expect(listActions(app)).toMatchObject([
    { url: '/administrations/metformin/act', postponeMinutes: 30 },
    { url: '/administrations/furosemide/act', postponeMinutes: 30 },
  ]);
});

test('says when every dose is signed', async () => {
  await renderRound([buildGivenAdministration()]);

  expect(screen.getByText('Every dose is signed')).toBeOnTheScreen();
});

test('does not call the day done while a dose is missed', async () => {
  await renderRound([buildAdministration({ dueAt: toInstant('08:00') })]);

  expect(screen.queryByText('Every dose is signed')).toBeNull();
});

test('says when no doses are scheduled', async () => {
  await renderRound([]);

  expect(screen.getByText('No doses to give today')).toBeOnTheScreen();
});
