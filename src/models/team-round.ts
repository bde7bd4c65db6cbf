import { type DoseCounts, sumCounts } from './listed-doses';
import type { PatientRound, Round } from './rounds';
import { MINUTE_MS, toMilliseconds } from './time';

/** The Round tab's virtualized list. */
export type TeamRoundItem = { key: string } & (
  | { kind: 'earlier'; counts: DoseCounts; isExpanded: boolean }
  | { kind: 'round'; round: Round; isExpanded: boolean }
  | { kind: 'patient'; patientRound: PatientRound }
);

/** The user's own choices by item key. An item without one has its default. */
export type ExpansionChoices = Readonly<Record<string, boolean>>;

const EARLIER_KEY = 'earlier';

// A round stays expanded for this long after its last signature, so that the list does not move
// under the nurse's finger.
const COLLAPSE_DELAY_MS = 5 * MINUTE_MS;

function isExpandedByDefault(round: Round, now: number): boolean {
  if (round.isHighlighted) return true;
  if (round.phase === 'later') return false;
  return round.counts.left > 0 || round.needsReview || isJustSigned(round, now);
}

function isJustSigned({ patientRounds }: Round, now: number): boolean {
  return patientRounds
    .flatMap(({ administrations }) => administrations)
    .some(({ actedAt }) => actedAt !== null && now - toMilliseconds(actedAt) < COLLAPSE_DELAY_MS);
}

function listRoundItems(round: Round, choices: ExpansionChoices, now: number): TeamRoundItem[] {
  const key = String(round.dueAt);
  const isExpanded = choices[key] ?? isExpandedByDefault(round, now);
  const roundItem: TeamRoundItem = { key, kind: 'round', round, isExpanded };
  if (!isExpanded) return [roundItem];

  const patientItems = round.patientRounds.map((patientRound): TeamRoundItem => ({
    key: `${key}:${patientRound.patient.id}`,
    kind: 'patient',
    patientRound,
  }));
  return [roundItem, ...patientItems];
}

/** Earlier rounds share one collapsed item, so that the list opens at the current round. */
export function listTeamRoundItems(
  rounds: Round[],
  choices: ExpansionChoices,
  now: number,
): TeamRoundItem[] {
  const earlierRounds = rounds.filter(({ phase }) => phase === 'earlier');
  const isExpanded = choices[EARLIER_KEY] ?? false;
  const visibleRounds = isExpanded ? rounds : rounds.filter(({ phase }) => phase !== 'earlier');
  const items = visibleRounds.flatMap((round) => listRoundItems(round, choices, now));
  if (earlierRounds.length === 0) return items;

  const counts = sumCounts(earlierRounds.map((round) => round.counts));
  return [{ key: EARLIER_KEY, kind: 'earlier', counts, isExpanded }, ...items];
}
