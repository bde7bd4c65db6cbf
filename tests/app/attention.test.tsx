import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getRequestBodies } from '../support/administration-screen';
import {
  buildAdministration,
  buildProfile,
  buildSnapshot,
  toEpoch,
  toInstant,
} from '../support/builders';
import { buildErrorResponse } from '../support/fake-api';
import { renderApp } from '../support/render-app';
import { chooseOption, getButton, pressButton } from '../support/screen';

const ACKNOWLEDGE = 'POST /acknowledgements';

const MISSED_DOSE = buildAdministration({ dueAt: toInstant('08:00') });
const HILLSIDE = { id: 'team-hillside', name: 'Hillside', coordinatorPhone: null };
const TWO_TEAM_PROFILE = buildProfile({ teams: [...buildProfile().teams, HILLSIDE] });
const FEED_REFUSAL = {
  id: 'refusal-1',
  pharmacyName: 'Canal Pharmacy',
  pharmacyPhone: '+31 20 555 0111',
  receivedAt: toInstant('11:00'),
};
const ACKNOWLEDGEMENT = {
  id: 'acknowledgement-1',
  kind: 'missed_dose',
  subjectId: 'administration-1',
  note: 'The doctor says to skip it.',
  userName: 'Noor Haddad',
  acknowledgedAt: toInstant('10:00'),
};

function openAttention(patient = {}, options = {}) {
  const snapshots = [buildSnapshot({ administrations: [MISSED_DOSE], ...patient })];
  return renderApp({ route: '/attention', snapshots, ...options });
}

describe('the Round tab', () => {
  test('counts the items by kind and opens the list', async () => {
    const app = await openAttention({ feedRefusals: [FEED_REFUSAL] }, { route: '/round' });

    await pressButton(app, '2 need attention, 1 missed dose · 1 failed pharmacy update');

    expect(app.getPathname()).toBe('/attention');
  });

  test('adds a dose when the clock makes it missed', async () => {
    const app = await renderApp({ route: '/round', now: toEpoch('12:59') });
    expect(screen.queryByText('1 needs attention')).toBeNull();

    await app.advanceTime(70_000);

    expect(screen.getByText('1 needs attention')).toBeOnTheScreen();
  });

  test('leads to the handover notes when nothing is open', async () => {
    await openAttention({ acknowledgements: [ACKNOWLEDGEMENT] }, { route: '/round' });

    expect(getButton(/^1 handover note/)).toBeOnTheScreen();
  });
});

describe('an item', () => {
  test('names the patient and the birth date', async () => {
    await openAttention();

    expect(screen.getByText('Maria Visser')).toBeOnTheScreen();
    expect(screen.getByText('14 Mar 1941')).toBeOnTheScreen();
  });

  test('opens its record', async () => {
    const app = await openAttention();

    await pressButton(app, /^Missed dose, Maria Visser, Metformin/);

    expect(app.getPathname()).toBe('/patient/patient-maria/administration/administration-1');
  });

  test('about a pharmacy update calls the pharmacy', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const app = await openAttention({ feedRefusals: [FEED_REFUSAL] });

    await pressButton(app, /^Call pharmacy/);

    expect(openUrl).toHaveBeenCalledWith('tel:+31205550111');
  });

  test('of another team shows on the Round tab', async () => {
    await openAttention(
      { teamId: 'team-hillside' },
      { profile: TWO_TEAM_PROFILE, route: '/round' },
    );

    expect(getButton(/^Hillside: 1 needs attention/)).toBeOnTheScreen();
  });

  test('of another team is one tap away', async () => {
    const app = await openAttention({ teamId: 'team-hillside' }, { profile: TWO_TEAM_PROFILE });

    await pressButton(app, /^Hillside: 1 needs attention/);

    expect(getButton(/^Missed dose, Maria Visser/)).toBeOnTheScreen();
  });
});

describe('acknowledging', () => {
  test('sends the kind, the subject and the note', async () => {
    const app = await openAttention();
    await pressButton(app, /^Acknowledge: Missed dose/);
    await chooseOption(app, 'Doctor informed');

    await pressButton(app, 'Save');

    expect(await getRequestBodies(app, ACKNOWLEDGE)).toMatchObject([
      { kind: 'missed_dose', subjectId: 'administration-1', note: 'Doctor informed' },
    ]);
  });

  test('needs a note that is not white space', async () => {
    const app = await openAttention();
    await pressButton(app, /^Acknowledge: Missed dose/);
    await app.user.paste(screen.getByLabelText('Note'), '  ');

    await pressButton(app, 'Save');

    expect(await screen.findByText(/^Say what was done/)).toBeOnTheScreen();
    expect(await getRequestBodies(app, ACKNOWLEDGE)).toEqual([]);
  });

  test('keeps the note if the phone cannot store it', async () => {
    const app = await openAttention();
    await pressButton(app, /^Acknowledge: Missed dose/);
    await chooseOption(app, 'Doctor informed');
    app.services.bulkStorage.setItem.mockRejectedValue(new Error('disk full'));

    await pressButton(app, 'Save');
    await app.advanceTime(1000);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Doctor informed');
  });

  test('offline removes the item at once', async () => {
    const app = await openAttention();
    await app.goOffline();
    await pressButton(app, /^Acknowledge: Missed dose/);
    await chooseOption(app, 'Doctor informed');

    await pressButton(app, 'Save');
    await app.advanceTime(500);

    expect(screen.getByText('Nothing needs attention')).toBeOnTheScreen();
  });
});

test('a handover note shows who wrote what and when', async () => {
  await openAttention({ acknowledgements: [ACKNOWLEDGEMENT] });

  expect(screen.getByText('The doctor says to skip it.')).toBeOnTheScreen();
  expect(screen.getByText('Noor Haddad · Today 10:00')).toBeOnTheScreen();
});

test('a failed download is not shown as all clear', async () => {
  await renderApp({
    route: '/attention',
    isSynced: false,
    prepare: ({ api }) => api.setResponse('GET /patients', buildErrorResponse(500, 'internal')),
  });

  expect(await screen.findByText('Your patients could not be loaded')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing needs attention')).toBeNull();
});

test('the Round tab shows the number of open items on the other tabs', async () => {
  await renderApp({
    route: '/patients',
    snapshots: [buildSnapshot({ administrations: [MISSED_DOSE] })],
  });

  expect(screen.getByLabelText('Round, 1 needs attention')).toBeOnTheScreen();
});
