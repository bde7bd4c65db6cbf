import { isAwaitingDecision } from '@/models/check-inbox';
import { selectInboxChecks } from '@/store/check-selectors';
import { selectRenderTime } from '@/store/selectors';

import { useAppSelector } from './use-store';

export function usePendingCheckCount(): number {
  return useAppSelector((state) => {
    const now = selectRenderTime(state);
    return selectInboxChecks(state).filter((item) => isAwaitingDecision(item, now)).length;
  });
}
