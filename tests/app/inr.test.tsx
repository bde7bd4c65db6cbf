import { fireEvent, screen } from '@testing-library/react-native';

import type { Advice, InrMeasurement, Profile } from '@/models/api';

import { buildAnticoagulatedSnapshot } from '../support/anticoagulation-builders';
import { buildAdvice, buildMeasurement, buildProfile, toInstant } from '../support/builders';
import { buildErrorResponse } from '../support/fake-api';
import { renderApp } from '../support/render-app';

type Options = Parameters<typeof buildAnticoagulatedSnapshot>[0] & {
  olderMeasurements?: InrMeasurement[];
  earlierAdvice?: Advice[] | 'serverError';
  profile?: Profile;
};

const RETRACT_BUTTON = { name: 'Wrong patient? Retract' };

function renderInr({
  olderMeasurements = [],
  earlierAdvice = [],
  profile,
  ...summary
}: Options = {}) {
  const snapshot = buildAnticoagulatedSnapshot(summary);
  return renderApp({
    route: '/patient/patient-maria/inr',
    snapshots: [snapshot],
    profile,
    prepare({ api }) {
      api.setResponse('GET /inr', {
        body: [...snapshot.anticoagulation.measurements, ...olderMeasurements],
      });
      api.setResponse(
        'GET /advice',
        earlierAdvice === 'serverError'
          ? buildErrorResponse(500, 'internal_error')
          : { body: earlierAdvice },
      );
    },
  });
}

async function openMeasurement(options: Options = {}) {
  const app = await renderInr({ measurements: [buildMeasurement()], ...options });
  await app.user.press(screen.getByRole('button', { name: /^INR 2\.7, Today 09:40/ }));
  await app.advanceTime(500);
  return app;
}

describe('summary', () => {
  test('says so when there is no history', async () => {
    await renderInr();

    expect(screen.getByText('No INR values yet.')).toBeOnTheScreen();
  });

  test("shows the latest value against the service's target", async () => {
    await renderInr({
      measurements: [buildMeasurement({ value: 3.4 })],
      currentAdvice: buildAdvice(),
    });

    expect(screen.getByText('Above range')).toBeOnTheScreen();
    expect(screen.getByText('Today 09:40 · target 2.0–3.0')).toBeOnTheScreen();
  });

  test('assumes no target range', async () => {
    await renderInr({ measurements: [buildMeasurement()] });

    expect(screen.queryByText(/range|target/)).not.toBeOnTheScreen();
  });

  test('shows a time in range of zero', async () => {
    await renderInr({ measurements: [buildMeasurement()], timeInRangePercent: 0 });

    expect(screen.getByText('0% of time in range')).toBeOnTheScreen();
  });

  test('draws the chart without retracted values', async () => {
    const retracted = buildMeasurement({
      id: 'retracted',
      value: 6,
      retractedAt: toInstant('10:00'),
    });
    await renderInr({ measurements: [retracted, buildMeasurement()] });

    await fireEvent(screen.getByTestId('inr-chart'), 'layout', {
      nativeEvent: { layout: { width: 320 } },
    });

    expect(
      screen.getByLabelText('INR chart of the last six months: 1 value, lowest 2.7, highest 2.7'),
    ).toBeOnTheScreen();
  });

  test('says when pending advice is expected', async () => {
    await renderInr({ measurements: [buildMeasurement({ adviceExpectedOn: '2027-01-13' })] });

    expect(screen.getByText('Expected tomorrow.')).toBeOnTheScreen();
  });
});

describe('dosing schedule', () => {
  test('shows no number for a day that the advice does not cover', async () => {
    await renderInr({ measurements: [buildMeasurement()], currentAdvice: buildAdvice() });

    const name = /Tuesday 1\.5.mg, Wednesday 3.mg, Thursday 0.mg, Friday no advice/;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('opens the advice', async () => {
    const app = await renderInr({
      measurements: [buildMeasurement()],
      currentAdvice: buildAdvice(),
    });

    await app.user.press(screen.getByRole('button', { name: /^Dosing advice:/ }));

    expect(app.getPathname()).toBe('/patient/patient-maria/advice');
  });

  test('warns of a newer INR', async () => {
    const newer = buildMeasurement({ id: 'newer', value: 4.2, measuredAt: toInstant('12:00') });
    await renderInr({ measurements: [newer, buildMeasurement()], currentAdvice: buildAdvice() });

    expect(screen.getByText('There is a newer INR')).toBeOnTheScreen();
  });
});

test('a high value is marked before the service has set a target range', async () => {
  await renderInr({ measurements: [buildMeasurement({ value: 5.2 })], currentAdvice: null });

  expect(screen.getByText('High INR')).toBeOnTheScreen();
});

describe('a failed send', () => {
  const measurements = [buildMeasurement({ sendStatus: 'failed', sentAt: null })];

  test('is repeated with the same id', async () => {
    const app = await renderInr({ measurements });
    app.api.setResponse('POST /inr/measurement-1/resend', () => {
      app.api.setSnapshot(buildAnticoagulatedSnapshot({ measurements: [buildMeasurement()] }));
      return { body: buildMeasurement() };
    });

    await app.user.press(screen.getByRole('button', { name: /^Send again/ }));

    expect(
      await screen.findByRole('button', { name: 'INR 2.7, Today 09:40, Sent' }),
    ).toBeOnTheScreen();
  });

  test('can be repeated from its notice', async () => {
    const app = await renderInr({ measurements });
    app.api.setResponse('POST /inr/measurement-1/resend', { body: buildMeasurement() });

    await app.user.press(screen.getByRole('button', { name: 'INR not sent, send again' }));

    expect(app.api.getRequests('POST /inr/measurement-1/resend')).toHaveLength(1);
  });

  test('says why it cannot be repeated offline', async () => {
    const app = await renderInr({ measurements });
    await app.goOffline();

    await app.user.press(screen.getByRole('button', { name: /^Send again/ }));

    expect(await screen.findByText(/^No connection\. Try again/)).toBeOnTheScreen();
  });
});

describe('retraction', () => {
  async function confirmRetraction(app: Awaited<ReturnType<typeof renderInr>>) {
    await app.user.press(screen.getByRole('button', RETRACT_BUTTON));
    await app.user.press(await screen.findByRole('button', { name: 'Retract' }));
    await app.advanceTime(500);
  }

  test('asks first', async () => {
    const app = await openMeasurement();

    await app.user.press(screen.getByRole('button', RETRACT_BUTTON));

    expect(await screen.findByText('Retract INR 2.7?')).toBeOnTheScreen();
    expect(app.api.getRequests('POST /inr/measurement-1/retract')).toEqual([]);
  });

  test('marks the value once confirmed', async () => {
    const app = await openMeasurement();
    const retracted = buildMeasurement({ retractedAt: toInstant('12:05') });
    app.api.setResponse('POST /inr/measurement-1/retract', () => {
      app.api.setSnapshot(buildAnticoagulatedSnapshot({ measurements: [retracted] }));
      return { body: retracted };
    });

    await confirmRetraction(app);

    expect(screen.getByText('Retracted today 12:05')).toBeOnTheScreen();
  });

  test('says when it failed', async () => {
    const app = await openMeasurement();
    app.api.setResponse(
      'POST /inr/measurement-1/retract',
      buildErrorResponse(500, 'internal_error'),
    );

    await confirmRetraction(app);

    expect(screen.getByText('The value was not retracted')).toBeOnTheScreen();
  });

  test("is not offered for a colleague's value", async () => {
    await openMeasurement({ measurements: [buildMeasurement({ enteredBy: 'user-noor' })] });

    expect(screen.getByText('Entered by')).toBeOnTheScreen();
    expect(screen.queryByRole('button', RETRACT_BUTTON)).not.toBeOnTheScreen();
  });

  test("is offered to a coordinator for a colleague's value", async () => {
    await openMeasurement({
      measurements: [buildMeasurement({ enteredBy: 'user-noor' })],
      profile: buildProfile({ isCoordinator: true }),
    });

    expect(screen.getByRole('button', RETRACT_BUTTON)).toBeEnabled();
  });

  test('is disabled offline', async () => {
    const app = await openMeasurement();

    await app.goOffline();

    expect(screen.getByRole('button', RETRACT_BUTTON)).toBeDisabled();
  });
});

describe('history', () => {
  const measurements = [buildMeasurement()];
  const replaced = buildAdvice({
    id: 'old',
    isCurrent: false,
    issuedAt: toInstant('14:20', '2026-12-22'),
  });

  test('includes measurements older than six months', async () => {
    const older = buildMeasurement({
      id: 'older',
      value: 3,
      measuredAt: toInstant('10:00', '2026-02-03'),
    });
    await renderInr({ measurements, olderMeasurements: [older] });

    expect(
      await screen.findByRole('button', { name: 'INR 3.0, 3 Feb 2026 10:00, Sent' }),
    ).toBeOnTheScreen();
  });

  test('shows the sixth measurement on request', async () => {
    const values = [2.1, 2.2, 2.3, 2.4, 2.5, 2.6];
    const app = await renderInr({
      measurements: values.map((value) => buildMeasurement({ id: `${value}`, value })),
    });

    await app.user.press(screen.getByRole('button', { name: 'Show more measurements' }));

    expect(screen.getByText('2.6')).toBeOnTheScreen();
  });

  test('warns against the doses of earlier advice', async () => {
    const app = await renderInr({ measurements, earlierAdvice: [buildAdvice(), replaced] });

    await app.user.press(await screen.findByRole('button', { name: /22 Dec 14:20/ }));

    expect(await screen.findByText('Do not give these doses')).toBeOnTheScreen();
  });

  test('loads earlier advice again after a failure', async () => {
    const app = await renderInr({ measurements, earlierAdvice: 'serverError' });
    const retryButton = await screen.findByRole('button', {
      name: 'Try again to load earlier advice',
    });
    app.api.setResponse('GET /advice', { body: [replaced] });

    await app.user.press(retryButton);

    expect(await screen.findByText('22 Dec 14:20')).toBeOnTheScreen();
  });

  test('says that earlier advice needs a connection', async () => {
    const app = await renderInr({ measurements });

    await app.goOffline();

    expect(screen.getByText('Earlier advice needs a connection.')).toBeOnTheScreen();
  });
});
