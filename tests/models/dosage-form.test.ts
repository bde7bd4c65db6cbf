import { getDosageForm } from '@/models/dosage-form';

test.each([
  ['tablet', 'tablet', 'oral', 'tablet'],
  [null, 'capsule', 'oral', 'capsule'],
  [null, 'units', 'subcutaneous', 'injection'],
  ['Solution for injection', 'mL', 'intramuscular', 'injection'],
  ['oral solution', 'mL', 'oral', 'liquid'],
  ['solution', 'drop', 'left eye', 'drops'],
  ['powder', 'puff', 'inhalation', 'inhaler'],
  [null, 'patch', 'transdermal', 'patch'],
  [null, 'mg', 'oral', 'other'],
])('form %s with unit %s and route %s is drawn as %s', (form, unit, route, expected) => {
  expect(getDosageForm({ form, unit, route })).toBe(expected);
});
