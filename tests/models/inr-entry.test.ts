import { getInrConfirmations, getValueWarning } from '@/models/inr-confirmations';
import { buildInrRequest, createInrFormSchema } from '@/models/inr-entry';
import { parseInr, roundInr } from '@/models/inr-value';

import { buildMeterResult } from '../support/anticoagulation-builders';
import { NOW, TIME_ZONE, toEpoch } from '../support/builders';

const VALUES = {
  valueText: '2.7',
  measuredAt: NOW,
  remarks: [],
  note: '',
  isSharedWithPharmacy: false,
};

function getErrors(overrides: object) {
  const schema = createInrFormSchema({
    isFromMeter: false,
    servicePhone: '0800-1234',
    getNow: () => NOW,
  });
  return (
    schema.safeParse({ ...VALUES, ...overrides }).error?.issues.map(({ message }) => message) ?? []
  );
}

function getQuestionTitles(value: number, meterResult?: ReturnType<typeof buildMeterResult>) {
  const entry = { patientName: 'Maria Visser', value, measuredAt: NOW, meterResult };
  return getInrConfirmations(entry, { now: NOW, timeZone: TIME_ZONE }).map(({ title }) => title);
}

describe('a typed value', () => {
  test.each(['2.7', '2,7', ' 2.7 '])('"%s" is 2.7', (text) => {
    expect(parseInr(text)).toBe(2.7);
  });

  test.each(['0.8', '8.0', '3'])('"%s" is valid', (valueText) => {
    expect(getErrors({ valueText })).toEqual([]);
  });

  test.each(['0.7', '8.1', '9.5', '9,55', '27', '>8.0'])('"%s" is out of range', (valueText) => {
    expect(getErrors({ valueText })).toEqual([
      'The INR must be between 0.8 and 8.0. If the meter shows this, call the anticoagulation service now: 0800-1234.',
    ]);
  });

  test.each(['2,75', '.5', '2.', '2.7.1', '2 7', '-2', 'high'])(
    '"%s" is refused, never rounded',
    (valueText) => {
      expect(getErrors({ valueText })).toEqual([
        'Enter the INR with one decimal, such as 2.7 or 0.9.',
      ]);
    },
  );

  test('is required', () => {
    expect(getErrors({ valueText: ' ' })).toEqual(['Enter the INR.']);
  });
});

test('a time in the future is refused', () => {
  expect(getErrors({ measuredAt: NOW + 1 })).toEqual(['The time cannot be in the future.']);
});

test('a note over the limit is refused', () => {
  expect(getErrors({ note: 'a'.repeat(1001) })).toEqual(['Use at most 1000 characters.']);
});

describe('confirmations', () => {
  test.each([
    [4.5, []],
    [4.6, ['INR 4.6 is high']],
  ])('a typed %d asks %j', (value, expectedTitles) => {
    expect(getQuestionTitles(value)).toEqual(expectedTitles);
  });

  test("a meter's 4.54 is high although it is stored as 4.5", () => {
    const result = buildMeterResult({ value: 4.54, decimalCount: 2 });

    expect(getQuestionTitles(4.54, result)).toEqual(['INR 4.54 is high']);
  });

  test.each([
    ['11:35:00', []],
    ['11:34:59', ['This result is over 30 minutes old']],
  ])('a meter result of %s asks %j at 12:05', (time, expectedTitles) => {
    expect(getQuestionTitles(2.7, buildMeterResult({ measuredAt: toEpoch(time) }))).toEqual(
      expectedTitles,
    );
  });

  test('a high meter result without a time asks both questions', () => {
    const result = buildMeterResult({ value: 5, measuredAt: null });

    expect(getQuestionTitles(5, result)).toEqual([
      'Confirm the time of the test',
      'INR 5.0 is high',
    ]);
  });
});

test.each([
  [1.4, 'Low INR: below 1.5'],
  [1.5, undefined],
  [4.5, undefined],
  [4.6, 'High INR: above 4.5'],
])('the warning for %d is %s', (value, expectedTitle) => {
  expect(getValueWarning(value)?.title).toBe(expectedTitle);
});

test.each([
  [2.74, 2.7],
  [2.75, 2.8],
  [1.45, 1.5],
  [4.35, 4.4],
])("a meter's %d is stored as %d", (value, expectedValue) => {
  expect(roundInr(value)).toBe(expectedValue);
});

test('a value that was typed into the meter is sent as manual', () => {
  const meterResult = buildMeterResult({ isManuallyEntered: true });

  const request = buildInrRequest({
    id: 'a',
    patientId: 'b',
    value: 2.7,
    values: VALUES,
    meterResult,
  });

  expect(request.source).toBe('manual');
});
