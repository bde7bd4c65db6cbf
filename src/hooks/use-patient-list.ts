import { useDeferredValue, useMemo, useState } from 'react';

import { countTeamDoses, getDayWindow } from '@/models/listed-doses';
import { createPatientSearch } from '@/models/patient-search';

import { useTeamPatients } from './use-team-patients';
import { useZonedNow } from './use-zoned-now';

export function usePatientList() {
  const teamPatients = useTeamPatients();
  const clock = useZonedNow();
  const [query, onQueryChange] = useState('');
  const deferredQuery = useDeferredValue(query);

  const day = useMemo(() => getDayWindow(clock), [clock]);
  const counts = useMemo(() => countTeamDoses(teamPatients, day), [teamPatients, day]);
  const searchPatients = useMemo(() => createPatientSearch(teamPatients), [teamPatients]);
  const patients = useMemo(() => searchPatients(deferredQuery), [searchPatients, deferredQuery]);

  return {
    hasPatients: teamPatients.length > 0,
    counts,
    list: { patients, day, clock, query, onQueryChange },
  };
}
