import { isAwaitingDecision } from '@/models/check-inbox';
import { selectInboxChecks } from '@/store/check-selectors';
import { selectIsOnDuty } from '@/store/selectors';

import { useNow } from './use-now';
import { useAppSelector } from './use-store';

export function useCheckInbox() {
  const items = useAppSelector(selectInboxChecks);
  const now = useNow();
  return {
    pendingItems: items.filter((item) => isAwaitingDecision(item, now)),
    earlierItems: items.filter((item) => !isAwaitingDecision(item, now)).reverse(),
    isOnDuty: useAppSelector(selectIsOnDuty),
  };
}
