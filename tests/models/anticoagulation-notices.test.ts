import { getInrNotices, getNewerInrWarning } from '@/models/anticoagulation-notices';

import { buildAnticoagulation } from '../support/anticoagulation-builders';
import {
  NOW,
  TIME_ZONE,
  buildAdvice,
  buildMeasurement,
  toEpoch,
  toInstant,
} from '../support/builders';

const CLOCK = { now: NOW, timeZone: TIME_ZONE };
const NEWER = { id: 'measurement-2', value: 4.9, measuredAt: toInstant('11:50') };

function getLabels(overrides: Parameters<typeof buildAnticoagulation>[0], clock = CLOCK) {
  return getInrNotices(buildAnticoagulation(overrides), clock).map(({ label }) => label);
}

describe('pending advice', () => {
  test.each([
    ['2027-01-12', 'Expected today.'],
    ['2027-01-13', 'Expected tomorrow.'],
  ])('expected on %s reads "%s"', (adviceExpectedOn, detail) => {
    const anticoagulation = buildAnticoagulation({
      measurements: [buildMeasurement({ adviceExpectedOn })],
    });

    expect(getInrNotices(anticoagulation, CLOCK)).toMatchObject([
      { label: 'Advice pending', detail },
    ]);
  });

  test("becomes late at midnight in the organisation's zone", () => {
    const measurements = [buildMeasurement({ adviceExpectedOn: '2027-01-12' })];
    const clock = { now: toEpoch('00:00', '2027-01-13'), timeZone: TIME_ZONE };

    expect(getLabels({ measurements }, clock)).toEqual(['Advice pending, late']);
  });

  test('names its value when a newer one has not been sent', () => {
    const measurements = [
      buildMeasurement({ ...NEWER, sendStatus: 'queued' }),
      buildMeasurement({ adviceExpectedOn: '2027-01-12' }),
    ];

    expect(getInrNotices(buildAnticoagulation({ measurements }), CLOCK)).toMatchObject([
      { detail: 'Expected today for the earlier INR 2.7, not for the newest.' },
    ]);
  });

  test('does not start while the value is queued', () => {
    expect(getLabels({ measurements: [buildMeasurement({ sendStatus: 'queued' })] })).toEqual([]);
  });
});

describe('a failed send', () => {
  test('is reported', () => {
    expect(getLabels({ measurements: [buildMeasurement({ sendStatus: 'failed' })] })).toEqual([
      'INR not sent',
    ]);
  });

  test('is ignored once the value is retracted', () => {
    const measurement = buildMeasurement({ sendStatus: 'failed', retractedAt: toInstant('10:00') });

    expect(getLabels({ measurements: [measurement] })).toEqual([]);
  });
});

describe('the next measurement', () => {
  test.each([
    ['2027-01-11', ['INR overdue']],
    ['2027-01-12', ['INR due today']],
    ['2027-01-13', []],
  ])('on %s gives %j', (nextMeasurementDate, expectedLabels) => {
    const currentAdvice = buildAdvice({ nextMeasurementDate, isNew: false });

    expect(getLabels({ currentAdvice })).toEqual(expectedLabels);
  });

  test('is no longer overdue once a newer value exists', () => {
    const currentAdvice = buildAdvice({ nextMeasurementDate: '2027-01-11', isNew: false });

    expect(getLabels({ currentAdvice, measurements: [buildMeasurement(NEWER)] })).toEqual([]);
  });
});

test('unread advice is announced', () => {
  expect(getLabels({ currentAdvice: buildAdvice() })).toEqual(['New advice']);
});

describe('the newer-INR warning', () => {
  function getWarning(overrides: Parameters<typeof buildMeasurement>[0]) {
    const measurements = [buildMeasurement(overrides), buildMeasurement()];
    return getNewerInrWarning(
      buildAnticoagulation({ measurements, currentAdvice: buildAdvice() }),
      CLOCK,
    );
  }

  test.each(['queued', 'failed', 'sent'] as const)(
    'names a newer value that is %s',
    (sendStatus) => {
      expect(getWarning({ ...NEWER, sendStatus })).toBe(
        'The dosing advice is older than the newest INR: 4.9 (today 11:50).',
      );
    },
  );

  test("names a later entry with the same time as the advice's value", () => {
    expect(getWarning({ ...NEWER, measuredAt: toInstant('09:40') })).toContain('4.9');
  });

  test("ignores a value from before the advice's own", () => {
    const anticoagulation = buildAnticoagulation({
      measurements: [buildMeasurement({ ...NEWER, measuredAt: toInstant('08:00') })],
      currentAdvice: buildAdvice(),
    });

    expect(getNewerInrWarning(anticoagulation, CLOCK)).toBeNull();
  });

  test('ignores a retracted value', () => {
    expect(getWarning({ ...NEWER, retractedAt: toInstant('12:00') })).toBeNull();
  });
});
