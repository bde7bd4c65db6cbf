import {
  CANCELLATION_LABELS,
  NOT_GIVEN_REASON_LABELS,
  REPORT_WARNINGS,
  SCHEDULED_BEFORE_LINK_TEXT,
  STATUS_LABELS,
  getCurrentStatus,
  isOpenStatus,
  isSignedStatus,
  isUnsignedStatus,
} from './administration-status';
import { getNewerInrWarning, NO_ADVICE_TEXT } from './anticoagulation-notices';
import type { AdministrationStatus } from './api';
import { type Badge, highRiskBadge } from './badge';
import {
  formatAdministrationDose,
  formatDose,
  formatDoseTitle,
  formatTabletCount,
} from './dose-format';
import { getCheckStatus, isApprovalValid } from './double-check';
import type { AdministrationView, PatientView } from './patient-view';
import { canSignOnRow, findRecentDose, isEarly } from './signing';
import { formatInlineRecentTime, formatRecentTime, type ZonedNow } from './time';

/** What one dose's row shows. */
export type DoseSummary = {
  title: string;
  dose: string;
  detail: string;
  note: string | undefined;
  status: Badge;
  badges: Badge[];
  warnings: string[];
  action: 'sign' | 'callService' | null;
  accessibilityLabel: string;
};

const STATUS_APPEARANCE: Record<AdministrationStatus, Omit<Badge, 'label'>> = {
  due: { tone: 'accent', icon: 'due' },
  postponed: { tone: 'info', icon: 'postponed' },
  given: { tone: 'success', icon: 'given' },
  not_given: { tone: 'warning', icon: 'notGiven' },
  missed: { tone: 'critical', icon: 'missed' },
  cancelled: { tone: 'neutral', icon: 'cancelled' },
};

export function getStatusBadge(administration: AdministrationView, now: number): Badge {
  const status = getCurrentStatus(administration, now);
  if (isOpenStatus(status) && administration.dose === 0) {
    return { label: 'Do not give', tone: 'warning', icon: 'cancelled' };
  }
  const badge = { label: STATUS_LABELS[status], ...STATUS_APPEARANCE[status] };
  if (administration.isUnsent && isSignedStatus(status)) return { ...badge, icon: 'unsent' };
  return status === 'due' && isEarly(administration, now) ? { ...badge, tone: 'neutral' } : badge;
}

function getCheckBadge({ doubleChecks }: AdministrationView, now: number): Badge | null {
  const check = doubleChecks.at(-1);
  if (!check) return null;
  const status = getCheckStatus(check, now);
  if (status === 'pending') return { label: 'Check pending', tone: 'info', icon: 'pending' };
  if (status === 'rejected') return { label: 'Check rejected', tone: 'danger', icon: 'notGiven' };
  if (!isApprovalValid(check, now)) return null;
  return { label: 'Check approved', tone: 'success', icon: 'approved' };
}

function getBadges(administration: AdministrationView, now: number): Badge[] {
  if (!isUnsignedStatus(administration.status)) {
    return administration.isCorrected ? [{ label: 'Corrected', tone: 'neutral' }] : [];
  }
  const badges: (Badge | null)[] = [
    administration.highRisk ? highRiskBadge : null,
    administration.isChanged ? { label: 'Changed', tone: 'warning', icon: 'changed' } : null,
    administration.instructions
      ? { label: 'Instructions', tone: 'neutral', icon: 'instructions' }
      : null,
    getCheckBadge(administration, now),
  ];
  return badges.filter((badge) => badge !== null);
}

function getAdviceWarning(
  patient: PatientView,
  administration: AdministrationView,
  clock: ZonedNow,
): string | null {
  const { doseSource, dose, laterAdvisedDose, unit } = administration;
  if (doseSource !== 'advice') return null;
  if (laterAdvisedDose !== null) {
    return `The advice changed to ${formatDose(laterAdvisedDose, unit)} after this dose was given.`;
  }
  if (!isUnsignedStatus(administration.status)) return null;
  return dose === null ? NO_ADVICE_TEXT : getNewerInrWarning(patient.anticoagulation, clock);
}

function describeSignature(administration: AdministrationView, clock: ZonedNow): string {
  const { actedAt, actedByName, reason, isUnsent } = administration;
  return [
    reason && NOT_GIVEN_REASON_LABELS[reason],
    actedAt && formatRecentTime(actedAt, clock),
    isUnsent ? 'waiting to send' : actedByName,
  ]
    .filter(Boolean)
    .join(' · ');
}

function getNote(
  patient: PatientView,
  administration: AdministrationView,
  clock: ZonedNow,
): string | undefined {
  const { status, cancellationCause } = administration;
  if (isSignedStatus(status)) return describeSignature(administration, clock);
  if (status === 'cancelled' && cancellationCause) return CANCELLATION_LABELS[cancellationCause];
  if (administration.isUnsent) return 'Waiting to send';
  if (administration.isScheduledBeforeLink) return SCHEDULED_BEFORE_LINK_TEXT;
  if (isEarly(administration, clock.now)) return undefined;
  const recentDose = findRecentDose(patient, administration, clock);
  return recentDose && `Last given ${formatInlineRecentTime(recentDose.actedAt, clock)}`;
}

function describeTablets({ dose, unit, tabletMg }: AdministrationView): string | null {
  if (unit !== 'mg' || tabletMg === null) return null;
  const tabletCount = formatTabletCount(dose, tabletMg);
  return tabletCount && `${tabletCount} of ${formatDose(tabletMg, unit)}`;
}

export function summarizeDose(
  patient: PatientView,
  administration: AdministrationView,
  clock: ZonedNow,
): DoseSummary {
  const title = formatDoseTitle(administration);
  const dose = formatAdministrationDose(administration);
  const detail = [describeTablets(administration), administration.route]
    .filter(Boolean)
    .join(' · ');
  const note = getNote(patient, administration, clock);
  const status = getStatusBadge(administration, clock.now);
  const badges = getBadges(administration, clock.now);

  const reportWarnings = new Set(administration.reports.map(({ kind }) => REPORT_WARNINGS[kind]));
  const adviceWarning = getAdviceWarning(patient, administration, clock);
  const warnings = adviceWarning ? [...reportWarnings, adviceWarning] : [...reportWarnings];

  const fallbackAction = adviceWarning ? 'callService' : null;
  const action = canSignOnRow(patient, administration, clock) ? 'sign' : fallbackAction;
  const labels = [status, ...badges].map(({ label }) => label);
  const accessibilityLabel = [title, dose, detail, ...labels, note, ...warnings]
    .filter(Boolean)
    .join(', ');
  return { title, dose, detail, note, status, badges, warnings, action, accessibilityLabel };
}
