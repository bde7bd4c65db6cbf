import { formatCareNumber, getAgeInYears, getInitials } from '@/models/patient-identity';

import { TIME_ZONE, toEpoch } from '../support/builders';

test.each([
  ['2027-03-13', 85],
  ['2027-03-14', 86],
])('on %s someone born on 14 March 1941 is %d', (date, expected) => {
  const clock = { now: toEpoch('00:30', date), timeZone: TIME_ZONE };

  expect(getAgeInYears('1941-03-14', clock)).toBe(expected);
});

test.each([
  ['118340', '118\u00a0340'],
  ['AB1234', 'AB1234'],
])('care number %s reads %s', (careNumber, expected) => {
  expect(formatCareNumber(careNumber)).toBe(expected);
});

test.each([
  ['Fatima El Amrani', 'FA'],
  ['Đặng', 'Đ'],
])('the initials of %s are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
