import { REPORT_WARNINGS } from './administration-status';
import type { AttentionItem, AttentionKind } from './attention';
import type { BadgeIcon, Tone } from './badge';
import { formatCount, formatDose, formatDoseTitle, formatInr } from './dose-format';
import { formatDay } from './inr-format';
import type { AdministrationView, MeasurementView } from './patient-view';
import { formatDateAndTime, formatInlineDateAndTime, type ZonedNow } from './time';

type KindAppearance = {
  title: string;
  tone: Tone;
  icon: BadgeIcon;
  /** The singular and the plural that follow a count. */
  nouns: [string, string];
};

export const ATTENTION_APPEARANCE: Record<AttentionKind, KindAppearance> = {
  report: {
    title: 'Reported as given',
    tone: 'danger',
    icon: 'warning',
    nouns: ['reported dose', 'reported doses'],
  },
  missed_dose: {
    title: 'Missed dose',
    tone: 'critical',
    icon: 'missed',
    nouns: ['missed dose', 'missed doses'],
  },
  feed_refused: {
    title: 'Pharmacy update not processed',
    tone: 'danger',
    icon: 'instructions',
    nouns: ['failed pharmacy update', 'failed pharmacy updates'],
  },
  inr_send_failed: {
    title: 'INR not sent',
    tone: 'danger',
    icon: 'unsent',
    nouns: ['INR not sent', 'INRs not sent'],
  },
  limit_exceeded: {
    title: 'Given over the order’s limit',
    tone: 'warning',
    icon: 'warning',
    nouns: ['dose over the limit', 'doses over the limit'],
  },
  advice_differs: {
    title: 'Advice changed after the dose',
    tone: 'warning',
    icon: 'changed',
    nouns: ['dose differs from advice', 'doses differ from advice'],
  },
  advice_late: {
    title: 'Dosing advice is late',
    tone: 'warning',
    icon: 'pending',
    nouns: ['awaiting late advice', 'awaiting late advice'],
  },
  measurement_overdue: {
    title: 'INR overdue',
    tone: 'warning',
    icon: 'inr',
    nouns: ['INR overdue', 'INRs overdue'],
  },
};

export const ACKNOWLEDGEMENT_PRESETS = ['Coordinator informed', 'Doctor informed'];

/** `subject` names the record, and `detail` adds what the reader must know about it. */
export type AttentionText = { title: string; subject: string; detail?: string };

function describeDose(administration: AdministrationView, clock: ZonedNow): string {
  const { dose, unit, dueAt } = administration;
  const name = formatDoseTitle(administration);
  const medication = dose ? `${name}, ${formatDose(dose, unit)}` : name;
  return `${medication}\n${formatDateAndTime(dueAt, clock)}`;
}

function describeMeasurement({ value, measuredAt }: MeasurementView, clock: ZonedNow): string {
  return `INR\u00a0${formatInr(value)} · ${formatDateAndTime(measuredAt, clock)}`;
}

function describeSubject(item: AttentionItem, clock: ZonedNow): string {
  if ('administration' in item) return describeDose(item.administration, clock);
  if ('measurement' in item) return describeMeasurement(item.measurement, clock);
  if ('advice' in item) return `Was due on ${formatDay(item.advice.nextMeasurementDate)}`;
  return `${item.refusal.pharmacyName} · ${formatDateAndTime(item.refusal.receivedAt, clock)}`;
}

function describeDetail(item: AttentionItem, clock: ZonedNow): string | undefined {
  switch (item.kind) {
    case 'report': {
      const { userName, actedAt, note } = item.report;
      const origin = `Reported by ${userName} (${formatInlineDateAndTime(actedAt, clock)})`;
      return note ? `${origin}: ${note}` : origin;
    }
    case 'missed_dose':
      return item.administration.reports.length > 0 ? REPORT_WARNINGS.conflict : undefined;
    case 'limit_exceeded':
      return `Given by ${item.administration.actedByName}. Reason: ${item.administration.indication}`;
    case 'advice_differs':
      return `The new advice is ${formatDose(item.administration.laterAdvisedDose ?? 0, 'mg')} for that day. Give no extra dose.`;
    case 'inr_send_failed':
      return item.measurement.retractedAt === null
        ? 'The anticoagulation service does not have this value yet.'
        : 'The anticoagulation service does not know that this value was retracted.';
    case 'advice_late':
      return 'The advice should have arrived by now.';
    case 'feed_refused':
      return 'The medication shown may be out of date. Call the pharmacy.';
    case 'measurement_overdue':
      return undefined;
  }
}

export function describeAttentionItem(item: AttentionItem, clock: ZonedNow): AttentionText {
  const title =
    item.kind === 'report'
      ? REPORT_WARNINGS[item.report.kind]
      : ATTENTION_APPEARANCE[item.kind].title;
  return { title, subject: describeSubject(item, clock), detail: describeDetail(item, clock) };
}

/** "1 needs attention" or "2 need attention". */
export function formatAttentionCount(itemCount: number): string {
  return formatCount(itemCount, 'needs attention', 'need attention');
}

/** "1 missed dose · 1 INR overdue", in the order of `items`. */
export function formatAttentionKinds(items: AttentionItem[]): string {
  const countsByKind = new Map<AttentionKind, number>();
  for (const { kind } of items) countsByKind.set(kind, (countsByKind.get(kind) ?? 0) + 1);
  return [...countsByKind]
    .map(([kind, count]) => formatCount(count, ...ATTENTION_APPEARANCE[kind].nouns))
    .join(' · ');
}
