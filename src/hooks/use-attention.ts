import { useMemo } from 'react';

import { listAttentionItems, listHandoverNotes } from '@/models/attention';

import { useAllPatients } from './use-all-patients';
import { useSelectedTeam } from './use-selected-team';
import { useZonedNow } from './use-zoned-now';

/** The selected team's items and notes, and the items of the user's other teams. */
export function useAttention() {
  const patients = useAllPatients();
  const { team, teams } = useSelectedTeam();
  const clock = useZonedNow();

  return useMemo(() => {
    const listPatients = (id: string | undefined) => patients.filter(({ teamId }) => teamId === id);
    const otherTeams = teams
      .filter(({ id }) => id !== team?.id)
      .map(({ id, name }) => ({ id, name, items: listAttentionItems(listPatients(id), clock) }))
      .filter(({ items }) => items.length > 0);
    return {
      items: listAttentionItems(listPatients(team?.id), clock),
      notes: listHandoverNotes(listPatients(team?.id), clock),
      otherTeams,
    };
  }, [patients, team, teams, clock]);
}
