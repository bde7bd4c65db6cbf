import { screen } from '@testing-library/react-native';

import {
  buildAdministration,
  buildAdvice,
  buildAnnouncement,
  buildGivenAdministration,
  buildOrder,
  buildReport,
  buildSnapshot,
  INSULIN,
  toInstant,
} from '../support/builders';
import { renderApp } from '../support/render-app';

const route = '/patient/patient-maria';

function renderOverview(overrides = {}, query = '') {
  return renderApp({ route: route + query, snapshots: [buildSnapshot(overrides)] });
}

describe('the header', () => {
  test('identifies the patient', async () => {
    await renderOverview();

    expect(screen.getByText('14 Mar 1941 · 85 years · 118 340')).toBeOnTheScreen();
  });

  test.each([
    [null, 'Allergies not recorded'],
    [[], 'No known allergies'],
    [['penicillin', 'latex'], 'Allergies: penicillin, latex'],
  ])('shows the allergies %j as "%s"', async (allergies, expected) => {
    await renderOverview({ allergies });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('Today', () => {
  test('signs a normal dose on its row', async () => {
    const app = await renderOverview();

    await app.user.press(screen.getByRole('button', { name: /^Given: Metformin/ }));

    expect(await screen.findByText('12:05 · Sam de Wit')).toBeOnTheScreen();
  });

  test('has no Given button on a high-risk row', async () => {
    await renderOverview({ administrations: [buildAdministration(INSULIN)] });

    expect(screen.getByText('High risk')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Given/ })).toBeNull();
  });

  test('opens a dose from its row', async () => {
    const app = await renderOverview();

    await app.user.press(screen.getByRole('button', { name: /^Metformin/ }));

    expect(app.getPathname()).toBe('/patient/patient-maria/administration/administration-1');
  });

  test('expands a finished round on request', async () => {
    const administrations = [buildGivenAdministration({ dueAt: toInstant('08:00') })];
    const app = await renderOverview({ administrations });

    await app.user.press(
      screen.getByRole('button', { name: '08:00, Metformin, 1 given, Show doses' }),
    );

    expect(screen.getByText('08:00 · Sam de Wit')).toBeOnTheScreen();
  });

  test('shows a report on a finished round without expanding it by hand', async () => {
    const reports = [buildReport({ kind: 'possible_double_dose' })];
    await renderOverview({
      administrations: [buildGivenAdministration({ dueAt: toInstant('08:00'), reports })],
    });

    expect(screen.getByText('Possible double dose')).toBeOnTheScreen();
  });

  test('offers a call on a dose without advice', async () => {
    await renderOverview({
      administrations: [buildAdministration({ doseSource: 'advice', dose: null, unit: 'mg' })],
    });

    expect(screen.getByRole('button', { name: /^Call the service/ })).toBeOnTheScreen();
  });

  test('shows the advised dose of a patient without an advice order', async () => {
    await renderOverview({
      anticoagulation: { measurements: [], currentAdvice: buildAdvice(), timeInRangePercent: null },
    });

    expect(screen.getByText('1.5 mg')).toBeOnTheScreen();
  });

  test('says when nothing is scheduled', async () => {
    await renderOverview({ administrations: [] });

    expect(screen.getByText('No doses scheduled today')).toBeOnTheScreen();
  });

  test('leads to an unread important announcement', async () => {
    const app = await renderOverview({
      announcements: [buildAnnouncement({ priority: 'important' })],
    });

    await app.user.press(screen.getByText('Read before you give medication'));

    expect(screen.getByRole('tab', { name: /^Announcements/ })).toBeSelected();
  });
});

describe('Medication', () => {
  test('shows an order’s schedule and pharmacy', async () => {
    const app = await renderOverview({ orders: [buildOrder({ schedule: ['08:00', '18:00'] })] });

    await app.user.press(screen.getByRole('tab', { name: 'Medication' }));

    expect(screen.getByText('Every day at 08:00 and 18:00')).toBeOnTheScreen();
    expect(screen.getByText('Canal Pharmacy')).toBeOnTheScreen();
  });

  test('says when there are no orders', async () => {
    await renderOverview({ orders: [] }, '?tab=medication');

    expect(screen.getByText('No active medication')).toBeOnTheScreen();
  });
});

test('refused updates from one pharmacy share one banner', async () => {
  const refusal = { pharmacyName: 'Canal Pharmacy', pharmacyPhone: null };
  await renderOverview({
    feedRefusals: [
      { ...refusal, id: 'a', receivedAt: toInstant('10:00') },
      { ...refusal, id: 'b', receivedAt: toInstant('09:00') },
    ],
  });

  expect(
    screen.getByText('A pharmacy update could not be processed. Call the pharmacy.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Canal Pharmacy · Today 10:00')).toBeOnTheScreen();
});

test('an absence banner names the expected return', async () => {
  const endsAt = toInstant('17:00');
  await renderOverview({
    absences: [{ id: 'a', kind: 'hospital', startsAt: toInstant('09:00'), endsAt, note: null }],
  });

  expect(screen.getByText(/^Expected back today 17:00/)).toBeOnTheScreen();
});

test('an unknown tab parameter opens Today', async () => {
  await renderOverview({}, '?tab=unknown');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test('a patient who left the team is no longer shown', async () => {
  const app = await renderOverview();
  app.api.setResponse('GET /patients', { body: [] });

  await app.sync();

  expect(screen.getByText('This patient is not available')).toBeOnTheScreen();
});

test('a toast shows only on the screen in front', async () => {
  const app = await renderApp({ route: '/patients' });
  await app.navigate(route);

  await app.user.press(screen.getByRole('button', { name: /^Given: Metformin/ }));

  expect(
    await screen.findAllByText(/signed as given/, { includeHiddenElements: true }),
  ).toHaveLength(1);
});
