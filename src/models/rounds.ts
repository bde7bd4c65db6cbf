import { isAwaitingSignature } from './administration-status';
import type { Badge } from './badge';
import { formatCount } from './dose-format';
import { groupBy } from './group-by';
import {
  countDoses,
  type DayWindow,
  type DoseCounts,
  getDayWindow,
  listDoses,
  sumCounts,
} from './listed-doses';
import { memoizePerPatient } from './memoize-per-patient';
import type { AdministrationView, PatientView } from './patient-view';
import { isEarly } from './signing';
import { formatRecentTime, HOUR_MS, toMilliseconds, type ZonedNow } from './time';

/** One patient's doses in one round. */
export type PatientRound = { patient: PatientView; administrations: AdministrationView[] };

/** All doses that are due at the same time. */
export type Round = {
  dueAt: number;
  title: string;
  phase: 'earlier' | 'current' | 'later';
  /** True for the first round that has doses left. */
  isHighlighted: boolean;
  /** True if collapsing the round would hide a missed dose, a warning or an unsent record. */
  needsReview: boolean;
  counts: DoseCounts;
  patientRounds: PatientRound[];
};

/** What one patient contributes to the round at `dueAt`. */
type RoundPart = Pick<Round, 'dueAt' | 'counts' | 'needsReview'> & { patientRound: PatientRound };

function getPhase(dueAt: number, counts: DoseCounts, now: number): Round['phase'] {
  if (dueAt > now + HOUR_MS) return 'later';
  return dueAt < now - HOUR_MS && counts.left === 0 ? 'earlier' : 'current';
}

function hasNotice(administration: AdministrationView): boolean {
  const { reports, laterAdvisedDose, isUnsent, dose, status } = administration;
  const isWithheld = dose === 0 && status === 'due';
  return reports.length > 0 || laterAdvisedDose !== null || !!isUnsent || isWithheld;
}

const listRoundParts = memoizePerPatient((patient, day: DayWindow) => {
  const groups = groupBy(listDoses(patient, day), ({ dueAt }) => toMilliseconds(dueAt));
  return groups.map(([dueAt, administrations]): RoundPart => {
    const counts = countDoses(administrations, day.now);
    const needsReview = counts.missed > 0 || administrations.some(hasNotice);
    return { dueAt, counts, needsReview, patientRound: { patient, administrations } };
  });
});

export function buildRounds(patients: PatientView[], clock: ZonedNow): Round[] {
  const day = getDayWindow(clock);
  const allParts = patients.flatMap((patient) => listRoundParts(patient, day));
  const rounds = groupBy(allParts, ({ dueAt }) => dueAt)
    .sort(([first], [second]) => first - second)
    .map(([dueAt, parts]) => {
      const counts = sumCounts(parts.map((part) => part.counts));
      return {
        dueAt,
        counts,
        patientRounds: parts.map(({ patientRound }) => patientRound),
        needsReview: parts.some(({ needsReview }) => needsReview),
        phase: getPhase(dueAt, counts, clock.now),
      };
    });

  const highlighted = rounds.find(({ counts }) => counts.left > 0);
  return rounds.map((round) => {
    const isHighlighted = round === highlighted;
    const time = formatRecentTime(round.dueAt, clock);
    const title = isHighlighted ? `${time} · ${round.dueAt <= clock.now ? 'now' : 'next'}` : time;
    return { ...round, isHighlighted, title };
  });
}

export function formatProgress({ signed, total }: DoseCounts): string | undefined {
  if (total === 0) return undefined;
  return signed === 0 ? formatCount(total, 'dose') : `${signed} of ${total} signed`;
}

/** The most urgent fact about a collapsed group of doses. */
export function getOutcomeBadge({ missed, left, notGiven, given }: DoseCounts): Badge {
  if (missed > 0) return { label: `${missed} missed`, tone: 'critical', icon: 'missed' };
  if (left > 0) return { label: `${left} left`, tone: 'neutral', icon: 'due' };
  if (notGiven > 0) return { label: `${notGiven} not given`, tone: 'warning', icon: 'notGiven' };
  if (given > 0) return { label: `${given} given`, tone: 'success', icon: 'given' };
  return { label: 'None to give', tone: 'neutral', icon: 'cancelled' };
}

export function formatDrugList(administrations: AdministrationView[]): string {
  return [...new Set(administrations.map(({ drug }) => drug))].join(', ');
}

/** The doses that one "Not given" or "Postpone" covers. One reported as given is left out. */
export function listRemainingDoses(
  administrations: AdministrationView[],
  now: number,
): AdministrationView[] {
  return administrations.filter(
    (administration) =>
      isAwaitingSignature(administration, now) &&
      !isEarly(administration, now) &&
      administration.reports.length === 0,
  );
}

/** On a patient's Today tab, only a finished round starts collapsed. */
export function isFinished({ phase, needsReview }: Round): boolean {
  return phase === 'earlier' && !needsReview;
}
