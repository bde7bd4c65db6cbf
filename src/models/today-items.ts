import type { AdministrationView } from './patient-view';
import { isFinished, listRemainingDoses, type PatientRound, type Round } from './rounds';

/** The virtualized list of a patient's Today tab. Each row of a round's card is an item. */
export type TodayItem = { key: string; round: Round; patientRound: PatientRound } & (
  | { kind: 'summary' | 'heading' | 'remaining' }
  | { kind: 'dose'; administration: AdministrationView; isFirst: boolean; isLast: boolean }
);

/** True if a card of doses ends in a row that acts on all the remaining ones. */
export function hasRemainingRow({ administrations }: PatientRound, now: number): boolean {
  return administrations.length > 1 && listRemainingDoses(administrations, now).length > 0;
}

function listExpandedItems(round: Round, patientRound: PatientRound, now: number): TodayItem[] {
  const { administrations } = patientRound;
  const hasRemaining = hasRemainingRow(patientRound, now);
  const shared = { round, patientRound };
  const items: TodayItem[] = [
    { ...shared, key: `${round.dueAt}`, kind: 'heading' },
    ...administrations.map((administration, index): TodayItem => {
      const isLast = index === administrations.length - 1 && !hasRemaining;
      const key = administration.id;
      return { ...shared, key, kind: 'dose', administration, isFirst: index === 0, isLast };
    }),
  ];
  if (hasRemaining) items.push({ ...shared, key: `${round.dueAt}:remaining`, kind: 'remaining' });
  return items;
}

/** `rounds` are one patient's. A finished round is one summary unless the user expanded it. */
export function listTodayItems(
  rounds: Round[],
  isExpandedByDueAt: Readonly<Record<number, boolean>>,
  now: number,
): TodayItem[] {
  return rounds.flatMap((round): TodayItem[] => {
    const [patientRound] = round.patientRounds;
    if (!patientRound) return [];
    if (isFinished(round) && !isExpandedByDueAt[round.dueAt]) {
      return [{ round, patientRound, key: `${round.dueAt}`, kind: 'summary' }];
    }
    return listExpandedItems(round, patientRound, now);
  });
}
