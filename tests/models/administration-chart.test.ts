import { buildAdministrationChart } from '@/models/administration-chart';
import { formatChartWeek, getChartWeek } from '@/models/chart-period';

import { PHENPROCOUMON } from '../support/anticoagulation-builders';
import { buildAsNeededDose } from '../support/as-needed-builders';
import {
  NOW,
  TIME_ZONE,
  buildAdministration,
  buildGivenAdministration,
  buildReport,
  buildSnapshot,
  toInstant,
} from '../support/builders';

const TODAY = '2027-01-12';

function buildChart(fetchedDoses, patient = {}) {
  const snapshot = buildSnapshot({ administrations: [], ...patient });
  const clock = { now: NOW, timeZone: TIME_ZONE };
  return buildAdministrationChart(snapshot, fetchedDoses, getChartWeek(TODAY, 0), clock);
}

function listCells({ blocks }) {
  return blocks.flatMap(({ rows }) => rows.flatMap(({ cells }) => cells)).filter(Boolean);
}

test('a dose is in the row of its time and the column of its date', () => {
  const { blocks } = buildChart([
    buildGivenAdministration({ id: 'evening', dueAt: toInstant('18:00', '2027-01-06') }),
    buildGivenAdministration({ id: 'morning', dueAt: toInstant('08:00', '2027-01-08') }),
  ]);

  const grid = blocks[0].rows.map(({ label, cells }) => [label, cells.findIndex(Boolean)]);
  expect(grid).toEqual([
    ['08:00', 2],
    ['18:00', 0],
  ]);
});

test('a dose that is postponed past midnight stays on its own date', () => {
  const dose = buildAdministration({ dueAt: toInstant('23:30', '2027-01-11') });

  const [cell] = listCells(buildChart([{ ...dose, dueAt: toInstant('00:15') }]));

  expect(cell.accessibilityLabel).toContain('Monday 11 January 23:30');
});

test('a cell names its medicine, date, dose, status, reason and signer', () => {
  const [cell] = listCells(
    buildChart([buildGivenAdministration({ status: 'not_given', reason: 'refused' })]),
  );

  expect(cell.accessibilityLabel).toBe(
    'Metformin 500\u00a0mg, Tuesday 12 January 12:00, 1\u00a0tablet, Not given, Patient refused, Sam de Wit',
  );
});

test('an unsent record replaces the fetched one', () => {
  const administrations = [{ ...buildGivenAdministration(), isUnsent: true }];

  const cells = listCells(buildChart([buildAdministration()], { administrations }));

  expect(cells).toMatchObject([{ badge: { label: 'Given, waiting to send' } }]);
});

test('a dose with a report stands out from other given doses', () => {
  const cells = listCells(buildChart([buildGivenAdministration({ reports: [buildReport()] })]));

  expect(cells).toMatchObject([{ badge: { label: 'Has a report', tone: 'danger' } }]);
});

test('as-needed doses of one day each get a row and show their time', () => {
  const { blocks } = buildChart([
    buildAsNeededDose({ id: 'second', dueAt: toInstant('11:00') }),
    buildAsNeededDose({ id: 'first', dueAt: toInstant('06:15') }),
  ]);

  expect(blocks[0].rows.map(({ label, cells }) => [label, cells[6].captions])).toEqual([
    ['Dose 1', ['06:15']],
    ['Dose 2', ['11:00']],
  ]);
});

test('an advised dose shows its mg under a title without the strength', () => {
  const chart = buildChart([buildGivenAdministration({ ...PHENPROCOUMON, dose: 1.5 })]);

  expect(chart.blocks).toMatchObject([
    { title: 'Phenprocoumon', detail: 'Advised dose in mg · oral' },
  ]);
  expect(listCells(chart)).toMatchObject([{ captions: ['1.5'] }]);
});

test('a dose that changed during the week shows in each cell', () => {
  const chart = buildChart([
    buildGivenAdministration({ id: 'monday', dueAt: toInstant('12:00', '2027-01-11') }),
    buildGivenAdministration({ dose: 2 }),
  ]);

  expect(listCells(chart)).toMatchObject([{ captions: ['1'] }, { captions: ['2'] }]);
});

test('a strength that changed during the week gets its own grid', () => {
  const { blocks } = buildChart([
    buildGivenAdministration({ id: 'monday', dueAt: toInstant('12:00', '2027-01-11') }),
    buildGivenAdministration({ strength: '850 mg' }),
  ]);

  expect(blocks.map(({ title }) => title)).toEqual([
    'Metformin 500\u00a0mg',
    'Metformin 850\u00a0mg',
  ]);
});

test('an order that is no longer active is marked as stopped', () => {
  const { blocks } = buildChart([buildGivenAdministration()], { orders: [] });

  expect(blocks).toMatchObject([{ badges: [{ label: 'Stopped' }] }]);
});

test('the legend has each shown status once', () => {
  const { legend } = buildChart([
    buildGivenAdministration({ id: 'first', dueAt: toInstant('12:00', '2027-01-10') }),
    buildGivenAdministration({ id: 'second', dueAt: toInstant('12:00', '2027-01-11') }),
    buildAdministration({ dueAt: toInstant('08:00') }),
  ]);

  expect(legend.map(({ label }) => label).sort()).toEqual(['Given', 'Missed']);
});

test('a week of an earlier year names that year', () => {
  expect(formatChartWeek(getChartWeek(TODAY, 2), TODAY)).toBe('23–29 December 2026');
});
