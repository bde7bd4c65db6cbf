import { screen } from '@testing-library/react-native';

import {
  buildAdministration,
  buildAnnouncement,
  buildGivenAdministration,
  buildMeasurement,
  buildProfile,
  buildSnapshot,
  toInstant,
} from '../support/builders';
import { buildErrorResponse } from '../support/fake-api';
import { renderApp } from '../support/render-app';

const route = '/patients';
const zoe = buildSnapshot({ id: 'patient-zoe', name: 'Zoë Müller', careNumber: '204881' });

function renderPatient(overrides = {}) {
  return renderApp({ route, snapshots: [buildSnapshot(overrides)] });
}

test('a team without patients sees the empty text', async () => {
  await renderApp({ route, snapshots: [] });

  expect(screen.getByText('No patients linked to your team yet.')).toBeOnTheScreen();
});

test('a nurse is not offered linking', async () => {
  await renderPatient();

  expect(screen.queryByRole('button', { name: 'Link patient' })).toBeNull();
});

test('a coordinator opens Link patient', async () => {
  const app = await renderApp({ route, profile: buildProfile({ isCoordinator: true }) });

  await app.user.press(screen.getByRole('button', { name: 'Link patient' }));

  expect(app.getPathname()).toBe('/link-patient');
});

describe('with doses that are signed, missed, due soon and due later', () => {
  const administrations = [
    buildGivenAdministration({ id: 'signed', dueAt: toInstant('07:00') }),
    buildAdministration({ id: 'missed', dueAt: toInstant('08:00') }),
    buildAdministration({ id: 'now' }),
    buildAdministration({ id: 'soon', dueAt: toInstant('14:00') }),
    buildAdministration({ id: 'later', dueAt: toInstant('18:00') }),
  ];

  test('the row counts the next two hours and the missed doses', async () => {
    await renderPatient({ administrations });

    expect(
      screen.getByRole('button', { name: 'Maria Visser, born 14 Mar 1941, 2 due, 1 missed' }),
    ).toBeOnTheScreen();
  });

  test('the summary counts the team’s day', async () => {
    await renderPatient({ administrations });

    expect(screen.getByText('2 due by 14:05')).toBeOnTheScreen();
    expect(screen.getByText('1 signed today · 1 missed')).toBeOnTheScreen();
  });
});

describe('the order of the rows', () => {
  const anna = buildSnapshot({ id: 'patient-anna', name: 'Anna Berg', administrations: [] });
  const maria = buildSnapshot({ administrations: [buildAdministration()] });
  const mariaSigned = { ...maria, administrations: [buildGivenAdministration()] };

  function listNames() {
    return screen.getAllByText(/^(Anna|Maria|Zoë) /).map((text) => text.props.children);
  }

  test('is missed doses, due doses, then everyone else', async () => {
    const missedDose = buildAdministration({ id: 'missed', dueAt: toInstant('08:00') });
    await renderApp({ route, snapshots: [anna, maria, { ...zoe, administrations: [missedDose] }] });

    expect(listNames()).toEqual(['Zoë Müller', 'Maria Visser', 'Anna Berg']);
  });

  test('stays the same when a colleague signs a dose', async () => {
    const app = await renderApp({ route, snapshots: [anna, maria] });

    app.api.setSnapshot(mariaSigned);
    await app.sync();

    expect(screen.queryByText('1 due')).toBeNull();
    expect(listNames()).toEqual(['Maria Visser', 'Anna Berg']);
  });

  test('is updated on returning to the tab', async () => {
    const app = await renderApp({ route, snapshots: [anna, maria] });
    app.api.setSnapshot(mariaSigned);
    await app.sync();

    await app.navigate('/settings');
    await app.navigate(route);

    expect(listNames()).toEqual(['Anna Berg', 'Maria Visser']);
  });
});

test('a row counts only unread announcements', async () => {
  await renderPatient({
    announcements: [buildAnnouncement(), buildAnnouncement({ id: 'read', isRead: true })],
  });

  expect(screen.getByText('1 new')).toBeOnTheScreen();
});

test('a row shows that advice is pending', async () => {
  const measurements = [buildMeasurement({ adviceExpectedOn: '2027-01-12' })];
  await renderPatient({
    anticoagulation: { measurements, currentAdvice: null, timeInRangePercent: null },
  });

  expect(screen.getByText('Advice pending')).toBeOnTheScreen();
});

test('a row shows a current absence but not a planned one', async () => {
  const absences = [
    { id: 'a', kind: 'leave', startsAt: toInstant('18:00'), endsAt: null, note: null },
    {
      id: 'b',
      kind: 'hospital',
      startsAt: toInstant('09:00'),
      endsAt: toInstant('17:00'),
      note: null,
    },
  ];
  await renderPatient({ absences });

  expect(screen.getByText('In hospital')).toBeOnTheScreen();
  expect(screen.queryByText('On leave')).toBeNull();
});

test('searching narrows the list', async () => {
  const app = await renderApp({ route, snapshots: [buildSnapshot(), zoe] });

  await app.user.type(screen.getByRole('searchbox'), 'muller');

  expect(screen.getByText('Zoë Müller')).toBeOnTheScreen();
  expect(screen.queryByText('Maria Visser')).toBeNull();
});

test('a search without a match says what to try', async () => {
  const app = await renderPatient();

  await app.user.type(screen.getByRole('searchbox'), '999');

  expect(screen.getByText('No patient found')).toBeOnTheScreen();
});

test('a member of two teams switches to the other team’s patients', async () => {
  const hillside = { id: 'team-hillside', name: 'Hillside', coordinatorPhone: null };
  const profile = buildProfile({ teams: [...buildProfile().teams, hillside] });
  const snapshots = [buildSnapshot(), { ...zoe, teamId: hillside.id }];
  const app = await renderApp({ route, profile, snapshots });

  await app.user.press(screen.getByRole('button', { name: 'Riverside, switch team' }));
  await app.user.press(screen.getByRole('radio', { name: 'Hillside' }));
  await app.advanceTime(1000);

  expect(screen.getByText('Zoë Müller')).toBeOnTheScreen();
  expect(screen.queryByText('Maria Visser')).toBeNull();
});

test('pressing a patient opens their overview', async () => {
  const app = await renderPatient();

  await app.user.press(screen.getByRole('button', { name: /^Maria Visser/ }));

  expect(app.getPathname()).toBe('/patient/patient-maria');
});

test('only the first rows of 300 patients are rendered', async () => {
  const snapshots = Array.from({ length: 300 }, (_, index) =>
    buildSnapshot({ id: `patient-${index}`, name: `Resident ${index}` }),
  );
  await renderApp({ route, snapshots });

  expect(screen.getAllByText(/^Resident/).length).toBeLessThan(30);
});

test('a skeleton shows until the first sync ends', async () => {
  await renderApp({
    route,
    isSynced: false,
    prepare: ({ api }) => api.setResponse('GET /patients', () => new Promise(() => {})),
  });

  expect(screen.getByRole('progressbar', { name: 'Loading patients' })).toBeOnTheScreen();
});

test('a failed first sync loads the patients on retry', async () => {
  const app = await renderApp({
    route,
    isSynced: false,
    prepare: ({ api }) => api.setResponse('GET /patients', buildErrorResponse(500, 'internal')),
  });
  app.api.setResponse('GET /patients', undefined);

  await app.user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Maria Visser')).toBeOnTheScreen();
});
