import { useMemo, useState } from 'react';

import { countTeamDoses, getDayWindow } from '@/models/listed-doses';
import { buildRounds } from '@/models/rounds';
import { type ExpansionChoices, listTeamRoundItems } from '@/models/team-round';

import { useTeamPatients } from './use-team-patients';
import { useZonedNow } from './use-zoned-now';

export function useTeamRound() {
  const patients = useTeamPatients();
  const clock = useZonedNow();
  const [choices, setChoices] = useState<ExpansionChoices>({});

  const rounds = useMemo(() => buildRounds(patients, clock), [patients, clock]);
  const counts = useMemo(() => countTeamDoses(patients, getDayWindow(clock)), [patients, clock]);
  const items = useMemo(
    () => listTeamRoundItems(rounds, choices, clock.now),
    [rounds, choices, clock],
  );

  function onExpandedChange(key: string, isExpanded: boolean) {
    setChoices({ ...choices, [key]: isExpanded });
  }

  return { hasPatients: patients.length > 0, counts, list: { items, clock, onExpandedChange } };
}
