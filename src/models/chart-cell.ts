import {
  CANCELLATION_LABELS,
  NOT_GIVEN_REASON_LABELS,
  REPORT_WARNINGS,
} from './administration-status';
import type { Badge } from './badge';
import { formatAmount, formatDose } from './dose-format';
import { getStatusBadge } from './dose-summary';
import type { AdministrationView } from './patient-view';
import { formatClockTime, formatLocalDate, type ZonedNow } from './time';

export type ChartCell = {
  administrationId: string;
  /** Its label is the cell's entry in the legend. */
  badge: Badge;
  /** Short lines under the symbol: the time of an as-needed dose, and the amount. */
  captions: string[];
  accessibilityLabel: string;
};

const REPORT_BADGE: Badge = { label: 'Has a report', tone: 'danger', icon: 'warning' };

/** The status badge, with a label of its own for each variant that looks different. */
function getLegendBadge(administration: AdministrationView, now: number): Badge {
  const badge = getStatusBadge(administration, now);
  if (badge.icon === 'unsent') return { ...badge, label: `${badge.label}, waiting to send` };
  if (badge.icon === 'due' && badge.tone === 'neutral') return { ...badge, label: 'Due later' };
  return badge;
}

export function buildChartCell(
  administration: AdministrationView,
  { title, showsAmount }: { title: string; showsAmount: boolean },
  { now, timeZone }: ZonedNow,
): ChartCell {
  const { dose, unit, scheduledTime, reports, reason, cancellationCause } = administration;
  const status = getLegendBadge(administration, now);
  const time =
    scheduledTime?.slice(0, 5) ??
    formatClockTime(administration.actedAt ?? administration.dueAt, timeZone);

  const captions = administration.isAsNeeded ? [time] : [];
  if (showsAmount && dose !== null) captions.push(formatAmount(dose));

  const spokenParts = [
    title,
    `${formatLocalDate(administration.scheduledDate, 'dddd D MMMM')} ${time}`,
    dose === null ? 'No dosing advice' : formatDose(dose, unit),
    status.label,
    reason && NOT_GIVEN_REASON_LABELS[reason],
    cancellationCause && CANCELLATION_LABELS[cancellationCause],
    administration.actedByName,
    administration.isCorrected && 'Corrected',
    administration.exceedsLimit && 'Over the limit',
    ...new Set(reports.map(({ kind }) => REPORT_WARNINGS[kind])),
  ];
  return {
    administrationId: administration.id,
    badge: reports.length > 0 ? REPORT_BADGE : status,
    captions,
    accessibilityLabel: spokenParts.filter(Boolean).join(', '),
  };
}
