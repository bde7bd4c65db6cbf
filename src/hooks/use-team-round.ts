import { useMemo, useState } from 'react';

import { sumCounts } from '@/models/listed-doses';
import { buildRounds } from '@/models/rounds';
import { type ExpansionChoices, listTeamRoundItems } from '@/models/team-round';

import { useListClock } from './use-list-clock';
import { useTeamPatients } from './use-team-patients';

export function useTeamRound() {
  const patients = useTeamPatients();
  const clock = useListClock();
  const [choices, setChoices] = useState<ExpansionChoices>({});

  const rounds = useMemo(() => buildRounds(patients, clock), [patients, clock]);
  const counts = sumCounts(rounds.map((round) => round.counts));
  const items = useMemo(
    () => listTeamRoundItems(rounds, choices, clock.now),
    [rounds, choices, clock],
  );

  function onExpandedChange(key: string, isExpanded: boolean) {
    setChoices({ ...choices, [key]: isExpanded });
  }

  return { hasPatients: patients.length > 0, counts, list: { items, clock, onExpandedChange } };
}
