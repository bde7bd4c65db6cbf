import {
  formatAdministrationDose,
  formatDose,
  formatDrugName,
  formatInr,
  formatTabletCount,
} from '@/models/dose-format';

test.each([
  [0.5, 'mg', '0.5\u00a0mg'],
  [5.0, 'mg', '5\u00a0mg'],
  [0.0625, 'mg', '0.0625\u00a0mg'],
  [8, 'units', '8\u00a0units'],
  [1, 'units', '1\u00a0unit'],
  [25000, 'units', '25\u00a0000\u00a0units'],
  [1, 'tablet', '1\u00a0tablet'],
  [2, 'tablet', '2\u00a0tablets'],
  [2, 'constructor', '2\u00a0constructor'],
])('%d %s reads "%s"', (amount, unit, expected) => {
  expect(formatDose(amount, unit)).toBe(expected);
});

test.each([
  [3, 3, '1\u00a0tablet'],
  [1.5, 3, 'half a tablet'],
  [4.5, 3, '1.5\u00a0tablets'],
  [0.3, 0.2, '1.5\u00a0tablets'],
  [2, 3, null],
  [0, 3, null],
  [3, null, null],
])('%d mg in tablets of %s mg gives %s', (doseMg, tabletMg, expected) => {
  expect(formatTabletCount(doseMg, tabletMg)).toBe(expected);
});

test('an advised dose of 0 mg says not to give', () => {
  expect(formatAdministrationDose({ dose: 0, unit: 'mg' })).toBe('Do not give today');
});

test('a day without advice shows no number', () => {
  expect(formatAdministrationDose({ dose: null, unit: 'mg' })).toBe('No dosing advice');
});

test('a strength stays on the line of its unit', () => {
  expect(formatDrugName({ drug: 'Metformin', strength: '500 mg' })).toBe('Metformin 500\u00a0mg');
});

test('a strength that the drug name holds is not repeated', () => {
  expect(formatDrugName({ drug: 'Metformin 500 mg tablets', strength: '500 mg' })).toBe(
    'Metformin 500\u00a0mg tablets',
  );
});

test('an INR always has one decimal', () => {
  expect(formatInr(3)).toBe('3.0');
});
