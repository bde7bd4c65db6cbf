import type { Administration } from './api';
import { isUnusedPreparation } from './as-needed';
import { type Badge, highRiskBadge } from './badge';
import { buildChartCell, type ChartCell } from './chart-cell';
import type { ChartWeek } from './chart-period';
import { formatDose, formatDoseTitle, formatUnit } from './dose-format';
import { type Group, groupBy } from './group-by';
import type { AdministrationView, PatientView } from './patient-view';
import { toMilliseconds, type ZonedNow } from './time';

/** One line of the grid. `cells` has an entry for each date, null where there is no dose. */
export type ChartRow = { key: string; label: string; cells: (ChartCell | null)[] };

/** The grid of one order. An order whose medicine changed during the week has several. */
export type ChartBlock = {
  key: string;
  title: string;
  detail: string;
  badges: Badge[];
  rows: ChartRow[];
};

export type AdministrationChart = { blocks: ChartBlock[]; legend: Badge[] };

/** Unless the status is `ready`, a chart has only the doses of the patient's snapshot. */
export type ChartStatus =
  | { kind: 'ready' | 'loading' | 'offline' }
  | { kind: 'failed'; message: string; retry: () => void };

type DoseGroup = Group<AdministrationView>;

/** The snapshot wins over a fetched row, because it is the newer while a week is fetched again. */
function listWeekDoses(
  patient: PatientView,
  fetchedDoses: Administration[],
  week: ChartWeek,
  now: number,
) {
  const dosesById = new Map(
    [...fetchedDoses, ...patient.administrations].map((dose) => [dose.id, dose]),
  );
  return [...dosesById.values()]
    .filter((dose) => week.dates.includes(dose.scheduledDate) && !isUnusedPreparation(dose, now))
    .sort((a, b) => toMilliseconds(a.dueAt) - toMilliseconds(b.dueAt));
}

/** A row for each scheduled time. As-needed doses get a row for each first, second... of a day. */
function buildRows(
  doses: DoseGroup,
  week: ChartWeek,
  buildCell: (dose: AdministrationView) => ChartCell,
): ChartRow[] {
  return groupBy(doses, ({ scheduledTime }) => scheduledTime?.slice(0, 5) ?? '')
    .sort(([a], [b]) => a.localeCompare(b))
    .flatMap(([time, group]) => {
      const days = week.dates.map((date) => group.filter((dose) => dose.scheduledDate === date));
      const rowCount = Math.max(...days.map((day) => day.length));
      return Array.from({ length: rowCount }, (_, index) => ({
        key: `${time}:${index}`,
        label: time || `Dose ${index + 1}`,
        cells: days.map((day) => (day[index] ? buildCell(day[index]) : null)),
      }));
    });
}

function getBlockBadges(patient: PatientView, doses: DoseGroup): Badge[] {
  const [{ orderId, isAsNeeded }] = doses;
  const badges: Badge[] = doses.some(({ highRisk }) => highRisk) ? [highRiskBadge] : [];
  if (isAsNeeded) badges.push({ label: 'As needed', tone: 'info' });
  if (!patient.orders.some(({ id }) => id === orderId)) {
    badges.push({ label: 'Stopped', tone: 'neutral' });
  }
  return badges;
}

export function buildAdministrationChart(
  patient: PatientView,
  fetchedDoses: Administration[],
  week: ChartWeek,
  clock: ZonedNow,
): AdministrationChart {
  const groups = groupBy(listWeekDoses(patient, fetchedDoses, week, clock.now), (dose) =>
    [
      dose.orderId,
      dose.drug,
      dose.strength,
      dose.unit,
      dose.route,
      dose.doseSource,
      dose.isAsNeeded,
    ].join('|'),
  );
  const blocks = groups.map(([key, doses]): ChartBlock => {
    const [first] = doses;
    const isAdvised = first.doseSource === 'advice';
    const title = formatDoseTitle(first);
    const fixedDose =
      !isAdvised && doses.every(({ dose }) => dose === first.dose) ? first.dose : null;
    const doseText = fixedDose
      ? formatDose(fixedDose, first.unit)
      : `${isAdvised ? 'Advised dose' : 'Dose'} in ${formatUnit(2, first.unit)}`;
    const cellOptions = { title, showsAmount: !fixedDose };
    return {
      key,
      title,
      detail: `${doseText} · ${first.route}`,
      badges: getBlockBadges(patient, doses),
      rows: buildRows(doses, week, (dose) => buildChartCell(dose, cellOptions, clock)),
    };
  });
  blocks.sort((a, b) => a.title.localeCompare(b.title));

  const badges = blocks
    .flatMap(({ rows }) => rows.flatMap(({ cells }) => cells))
    .flatMap((cell) => (cell ? [cell.badge] : []));
  return { blocks, legend: [...new Map(badges.map((badge) => [badge.label, badge])).values()] };
}
