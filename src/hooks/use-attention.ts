import { useMemo } from 'react';

import { listAttentionItems, listHandoverNotes } from '@/models/attention';

import { useAllPatients } from './use-all-patients';
import { useListClock } from './use-list-clock';
import { useSelectedTeam } from './use-selected-team';

/** The selected team's items and notes, and the items of the user's other teams. */
export function useAttention() {
  const patients = useAllPatients();
  const { team, teams } = useSelectedTeam();
  const clock = useListClock();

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
