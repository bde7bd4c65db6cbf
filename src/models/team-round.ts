import { countDoses, type DoseCounts } from './listed-doses';
import type { PatientRound, Round } from './rounds';

/** The Round tab's virtualized list. */
export type TeamRoundItem = { key: string } & (
  | { kind: 'earlier'; counts: DoseCounts; isExpanded: boolean }
  | { kind: 'round'; round: Round; isExpanded: boolean }
  | { kind: 'patient'; patientRound: PatientRound }
);

/** The user's own choices by item key. An item without one has its default. */
export type ExpansionChoices = Readonly<Record<string, boolean>>;

const EARLIER_KEY = 'earlier';

function listRoundItems(round: Round, choices: ExpansionChoices): TeamRoundItem[] {
  const key = String(round.dueAt);
  const isExpandedByDefault =
    round.phase === 'current' ||
    round.isHighlighted ||
    (round.phase === 'earlier' && round.needsReview);
  const isExpanded = choices[key] ?? isExpandedByDefault;
  const patientItems = round.patientRounds.map((patientRound): TeamRoundItem => ({
    key: `${key}:${patientRound.patient.id}`,
    kind: 'patient',
    patientRound,
  }));
  return [{ key, kind: 'round', round, isExpanded }, ...(isExpanded ? patientItems : [])];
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
  const items = visibleRounds.flatMap((round) => listRoundItems(round, choices));
  if (earlierRounds.length === 0) return items;

  const earlierDoses = earlierRounds
    .flatMap(({ patientRounds }) => patientRounds)
    .flatMap(({ administrations }) => administrations);
  const counts = countDoses(earlierDoses, now);
  return [{ key: EARLIER_KEY, kind: 'earlier', counts, isExpanded }, ...items];
}
