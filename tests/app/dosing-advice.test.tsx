import { screen } from '@testing-library/react-native';

import type { Advice, PatientSnapshot } from '@/models/api';

import { PHENPROCOUMON, buildAnticoagulatedSnapshot } from '../support/anticoagulation-builders';
import {
  buildAdvice,
  buildGivenAdministration,
  buildMeasurement,
  toEpoch,
  toInstant,
} from '../support/builders';
import { renderApp } from '../support/render-app';

const ROUTE = '/patient/patient-maria/advice';

function buildAdvisedSnapshot(
  advice: Partial<Advice> = {},
  overrides: Partial<PatientSnapshot> = {},
) {
  const summary = { measurements: [buildMeasurement()], currentAdvice: buildAdvice(advice) };
  return buildAnticoagulatedSnapshot(summary, overrides);
}

function renderAdvice(snapshot = buildAdvisedSnapshot(), now?: number) {
  return renderApp({ route: ROUTE, snapshots: [snapshot], now });
}

describe('doses', () => {
  test.each([
    [3, '1 tablet of 3 mg'],
    [1.5, 'Half a tablet of 3 mg'],
  ])('%d mg is also "%s"', async (doseMg, tabletText) => {
    await renderAdvice(buildAdvisedSnapshot({ days: [{ date: '2027-01-12', doseMg }] }));

    expect(screen.getByText(tabletText)).toBeOnTheScreen();
  });

  test('2 mg of 3 mg tablets is shown in mg only', async () => {
    await renderAdvice(buildAdvisedSnapshot({ days: [{ date: '2027-01-12', doseMg: 2 }] }));

    expect(screen.getByText('2 mg')).toBeOnTheScreen();
    expect(screen.queryByText(/tablet/)).not.toBeOnTheScreen();
  });

  test('0 mg reads "Do not give today"', async () => {
    await renderAdvice(buildAdvisedSnapshot(), toEpoch('12:05', '2027-01-14'));

    expect(screen.getByText('Do not give today')).toBeOnTheScreen();
  });

  test('a day that the advice does not cover shows no number', async () => {
    await renderAdvice(buildAdvisedSnapshot(), toEpoch('12:05', '2027-01-15'));

    expect(
      screen.getByText('No dosing advice for today. Call the anticoagulation service.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/\d mg/)).not.toBeOnTheScreen();
  });

  test('the next measurement date is shown', async () => {
    await renderAdvice();

    expect(screen.getByText('Tue 26 Jan')).toBeOnTheScreen();
  });

  test('a different dose that was already given is pointed out', async () => {
    const administrations = [buildGivenAdministration({ ...PHENPROCOUMON, dose: 3 })];
    await renderAdvice(buildAdvisedSnapshot({}, { administrations }));

    expect(screen.getByText('3 mg was already given today')).toBeOnTheScreen();
  });

  test('a newer INR is pointed out with a call button', async () => {
    const newer = buildMeasurement({
      id: 'newer',
      measuredAt: toInstant('12:00'),
      sendStatus: 'queued',
    });
    await renderAdvice(
      buildAnticoagulatedSnapshot({ measurements: [newer], currentAdvice: buildAdvice() }),
    );

    expect(screen.getByText('There is a newer INR')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call the service: INR Service' })).toBeOnTheScreen();
  });
});

describe('reading', () => {
  test('"Read" records the reader and shows who read it', async () => {
    const app = await renderAdvice();

    await app.user.press(screen.getByRole('button', { name: 'Read' }));

    expect(await screen.findByText('Read by Sam de Wit')).toBeOnTheScreen();
    expect(app.api.getRequests('POST /advice/advice-1/read')).toHaveLength(1);
  });

  test('advice that a colleague has read is still new to the user', async () => {
    const readByNoor = {
      readBy: 'user-noor',
      readByName: 'Noor Haddad',
      readAt: toInstant('11:30'),
    };
    await renderAdvice(buildAdvisedSnapshot(readByNoor));

    expect(screen.getByText('Read by Noor Haddad')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Read' })).toBeOnTheScreen();
  });

  test('replacement advice must be read again', async () => {
    const app = await renderAdvice(buildAdvisedSnapshot({ isNew: false }));
    app.api.setSnapshot(buildAdvisedSnapshot({ id: 'advice-2' }));

    await app.sync();

    expect(screen.getByRole('button', { name: 'Read' })).toBeOnTheScreen();
  });
});

test('says so when there is no advice', async () => {
  await renderAdvice(buildAnticoagulatedSnapshot());

  expect(screen.getByText('No dosing advice')).toBeOnTheScreen();
});

describe('on Patient overview', () => {
  const renderOverview = (snapshot: PatientSnapshot) =>
    renderApp({ route: '/patient/patient-maria', snapshots: [snapshot] });

  test("the INR card shows the day's dose when no order takes it", async () => {
    await renderOverview(buildAdvisedSnapshot({}, { orders: [] }));

    expect(screen.getByText('1.5 mg')).toBeOnTheScreen();
  });

  test('the INR card shows an overdue measurement', async () => {
    await renderOverview(buildAdvisedSnapshot({ nextMeasurementDate: '2027-01-11' }));

    expect(screen.getByText('INR overdue')).toBeOnTheScreen();
  });
});
