import { createPatientSearch } from '@/models/patient-search';

const searchPatients = createPatientSearch([
  { name: 'Maria Visser', careNumber: '118340' },
  { name: 'Zoë Müller', careNumber: '118341' },
  { name: 'Nguyễn Thị Hồng', careNumber: 'ZH2044' },
  { name: 'Łukasz Sørensen', careNumber: '517903' },
]);

test.each([
  ['without its accents', 'zoe muller', 'Zoë Müller'],
  ['without Vietnamese marks', 'nguyen', 'Nguyễn Thị Hồng'],
  ['without stroked letters', 'lukasz sorensen', 'Łukasz Sørensen'],
  ['with the surname first', 'Visser, Maria', 'Maria Visser'],
  ['with a typing error', 'viser', 'Maria Visser'],
  ['by a care number with spaces', ' 118 340 ', 'Maria Visser'],
  ['by a care number in lower case', 'zh 20', 'Nguyễn Thị Hồng'],
])('finds a patient %s', (_description, query, expectedName) => {
  expect(searchPatients(query).map(({ name }) => name)).toEqual([expectedName]);
});

test('a care number with one wrong digit finds nobody', () => {
  expect(searchPatients('118349')).toEqual([]);
});

test('a blank query lists everyone', () => {
  expect(searchPatients('  ')).toHaveLength(4);
});
