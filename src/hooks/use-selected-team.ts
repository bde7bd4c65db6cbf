import type { Team } from '@/models/api';
import { selectTeam } from '@/store/selectors';
import { teamSelected } from '@/store/slices/session';

import { useCurrentUser } from './use-current-user';
import { useAppDispatch, useAppSelector } from './use-store';

type TeamSelection = { team: Team | undefined; teams: Team[]; selectTeam(teamId: string): void };

export function useSelectedTeam(): TeamSelection {
  const dispatch = useAppDispatch();
  return {
    team: useAppSelector(selectTeam),
    teams: useCurrentUser().teams,
    selectTeam: (teamId) => dispatch(teamSelected(teamId)),
  };
}
