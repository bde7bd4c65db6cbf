import {
  addDays,
  formatClockTime,
  formatDateAndTime,
  formatInlineDateAndTime,
  formatMinutes,
  formatRecentTime,
  getLocalDate,
  isSameMinute,
} from '@/models/time';

import { NOW, TIME_ZONE, toEpoch, toInstant } from '../support/builders';

const clock = { now: NOW, timeZone: TIME_ZONE };

test.each(['2027-03-27T07:00:00Z', '2027-03-28T06:00:00Z'])(
  'a dose at %s reads 08:00 on either side of the clock change',
  (dueAt) => {
    expect(formatClockTime(dueAt, TIME_ZONE)).toBe('08:00');
  },
);

test("a dose at 00:30 belongs to the organisation's date", () => {
  expect(getLocalDate('2027-01-10T18:30:00-05:00', TIME_ZONE)).toBe('2027-01-11');
});

test('an evening time reads in 24 hours', () => {
  expect(formatClockTime(toInstant('20:05'), TIME_ZONE)).toBe('20:05');
});

test.each([
  [toInstant('09:40'), 'Today 09:40'],
  [toInstant('23:30', '2027-01-11'), 'Yesterday 23:30'],
  [toInstant('00:30', '2027-01-13'), 'Tomorrow 00:30'],
  [toInstant('10:15', '2026-12-22'), '22 Dec 10:15'],
  [toInstant('10:15', '2026-01-22'), '22 Jan 2026 10:15'],
])('%s reads "%s"', (instant, expected) => {
  expect(formatDateAndTime(instant, clock)).toBe(expected);
});

test.each([
  [toInstant('09:40'), '09:40'],
  [toInstant('23:30', '2027-01-11'), 'Yesterday 23:30'],
])('a recent time names its day only when that is not today: %s', (instant, expected) => {
  expect(formatRecentTime(instant, clock)).toBe(expected);
});

test.each([
  [toInstant('09:40'), 'today 09:40'],
  [toInstant('10:15', '2026-12-22'), '22 Dec 10:15'],
])('inside a sentence %s reads "%s"', (instant, expected) => {
  expect(formatInlineDateAndTime(instant, clock)).toBe(expected);
});

test('adding a day crosses the clock change', () => {
  expect(addDays('2027-03-28', 1)).toBe('2027-03-29');
});

test.each([
  [45, '45\u00a0min'],
  [120, '2\u00a0h'],
  [90, '1\u00a0h 30\u00a0min'],
])('%d minutes read "%s"', (minuteCount, expected) => {
  expect(formatMinutes(minuteCount)).toBe(expected);
});

test.each([
  ['12:05:01', '12:05:59', true],
  ['12:05:59', '12:06:00', false],
  ['12:06:00', '12:06:01', false],
])('whether %s and %s are in the same minute is %s', (first, second, expected) => {
  const [firstClock, secondClock] = [first, second].map((time) => ({
    ...clock,
    now: toEpoch(time),
  }));

  expect(isSameMinute(firstClock, secondClock)).toBe(expected);
});

// This test reads the real date on purpose. When it fails, update moment-timezone.
test('the bundled zone data knows summer time two years from now', () => {
  const year = new Date().getUTCFullYear() + 2;

  expect(formatClockTime(`${year}-07-01T06:00:00Z`, TIME_ZONE)).toBe('08:00');
});
