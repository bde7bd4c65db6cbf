import { getInboxChecks, getPendingChecks } from '@/models/check-inbox';

import { useAllPatients } from './use-all-patients';
import { useCurrentUser } from './use-current-user';
import { useNow } from './use-now';

export function useCheckInbox() {
  const patients = useAllPatients();
  const user = useCurrentUser();
  const pendingItems = getPendingChecks(patients, user.id, useNow());
  const earlierItems = getInboxChecks(patients, user.id)
    .filter(({ check }) => !pendingItems.some((pending) => pending.check.id === check.id))
    .reverse();
  return { pendingItems, earlierItems, isOnDuty: user.onDuty };
}
