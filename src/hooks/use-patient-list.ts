import { useDeferredValue, useMemo, useState } from 'react';

import { countTeamDoses, getDayWindow } from '@/models/listed-doses';
import { createPatientSearch } from '@/models/patient-search';

import { useListClock } from './use-list-clock';
import { useUrgencySort } from './use-urgency-sort';
import { useTeamPatients } from './use-team-patients';

export function usePatientList({ isRefreshing }: { isRefreshing: boolean }) {
  const teamPatients = useTeamPatients();
  const clock = useListClock();
  const [query, onQueryChange] = useState('');
  const deferredQuery = useDeferredValue(query);

  const day = useMemo(() => getDayWindow(clock), [clock]);
  const counts = useMemo(() => countTeamDoses(teamPatients, day), [teamPatients, day]);
  const sortedPatients = useUrgencySort(teamPatients, day, isRefreshing);
  const searchPatients = useMemo(() => createPatientSearch(sortedPatients), [sortedPatients]);
  const patients = useMemo(() => searchPatients(deferredQuery), [searchPatients, deferredQuery]);

  return {
    hasPatients: teamPatients.length > 0,
    counts,
    list: { patients, clock: day, query, onQueryChange },
  };
}
