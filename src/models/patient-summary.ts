import { findCurrentAbsence, getAbsenceLabel } from './absence';
import { getAllergyBadge } from './allergies';
import { isUrgentAnnouncement } from './announcements';
import { getInrNotices } from './anticoagulation-notices';
import type { Badge } from './badge';
import { countPatientDoses, type DayWindow, type DoseCounts, DUE_SOON_MS } from './listed-doses';
import { formatBirthDate, formatCareNumber } from './patient-identity';
import type { PatientView } from './patient-view';
import { formatClockTime, type ZonedNow } from './time';

/** What one row of the patient list shows. */
export type PatientSummary = {
  identity: string;
  dueLabel: string | null;
  badges: Badge[];
  accessibilityLabel: string;
};

const PHARMACY_BADGE: Badge = { label: 'Call the pharmacy', tone: 'danger', icon: 'warning' };

export function countUnreadAnnouncements({ announcements }: PatientView): number {
  return announcements.filter(({ isRead }) => !isRead).length;
}

function getAbsenceBadge({ absences }: PatientView, now: number): Badge | null {
  const absence = findCurrentAbsence(absences, now);
  return absence ? { label: getAbsenceLabel(absence), tone: 'neutral', icon: 'absence' } : null;
}

/** The patient-wide notices that a nurse needs before signing a dose on the Round tab. */
export function getRoundBadges(patient: PatientView): Badge[] {
  const hasImportantAnnouncement = patient.announcements.some(isUrgentAnnouncement);
  const badges: (Badge | null)[] = [
    getAllergyBadge(patient.allergies),
    patient.feedRefusals.length > 0 ? PHARMACY_BADGE : null,
    hasImportantAnnouncement
      ? { label: 'Important announcement', tone: 'warning', icon: 'announcement' }
      : null,
  ];
  return badges.filter((badge) => badge !== null);
}

export function summarizePatient(patient: PatientView, clock: DayWindow): PatientSummary {
  const { missed, dueSoon } = countPatientDoses(patient, clock);
  const unreadCount = countUnreadAnnouncements(patient);
  const candidates: (Badge | null)[] = [
    missed > 0 ? { label: `${missed} missed`, tone: 'critical', icon: 'missed' } : null,
    patient.feedRefusals.length > 0 ? PHARMACY_BADGE : null,
    getAbsenceBadge(patient, clock.now),
    ...getInrNotices(patient.anticoagulation, clock),
    unreadCount > 0 ? { label: `${unreadCount} new`, tone: 'warning', icon: 'announcement' } : null,
  ];
  const badges = candidates.filter((badge) => badge !== null);

  const birthDate = formatBirthDate(patient.birthDate);
  const dueLabel = dueSoon > 0 ? `${dueSoon} due` : null;
  const spokenBadges = badges.map(({ label, icon }) =>
    icon === 'announcement' ? `${label} to read` : label,
  );
  return {
    identity: `${birthDate} · ${formatCareNumber(patient.careNumber)}`,
    dueLabel,
    badges,
    accessibilityLabel: [patient.name, `born ${birthDate}`, dueLabel, ...spokenBadges]
      .filter(Boolean)
      .join(', '),
  };
}

export function describeWorkload(counts: DoseCounts, { now, timeZone }: ZonedNow) {
  const deadline = formatClockTime(now + DUE_SOON_MS, timeZone);
  const signed = `${counts.signed} signed today`;
  return {
    title: `${counts.dueSoon === 0 ? 'Nothing' : counts.dueSoon} due by ${deadline}`,
    detail: counts.missed > 0 ? `${signed} · ${counts.missed}\u00a0missed` : signed,
  };
}
