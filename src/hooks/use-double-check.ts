import { router } from 'expo-router';

import type { AdministrationRecord } from '@/models/administration-record';
import { getCheckState } from '@/models/check-state';
import { getErrorText } from '@/models/error-text';
import { findCoordinatorPhone } from '@/models/phone-call';
import { getDoseRoute } from '@/models/routes';
import { useWithdrawDoubleCheckMutation } from '@/store/endpoints/double-checks';

import { useCurrentUser } from './use-current-user';
import { useIsOnline } from './use-is-online';
import { usePhoneCall } from './use-phone-call';
import { useToast } from './use-toast';
import { useZonedNow } from './use-zoned-now';

/** The double check of one dose, from the side of the nurse who gives it. */
export function useDoubleCheck({ patient, administration }: AdministrationRecord) {
  const user = useCurrentUser();
  const clock = useZonedNow();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const callNumber = usePhoneCall();
  const [withdrawCheck] = useWithdrawDoubleCheckMutation();
  const coordinatorPhone = findCoordinatorPhone(user, patient);

  async function onWithdraw(checkId: string) {
    const { error } = await withdrawCheck(checkId);
    if (error) showToast(getErrorText(error), 'error');
  }

  return {
    state: getCheckState(administration, user.id, clock.now),
    clock,
    showsDose: administration.dose === null,
    isOnline,
    isSending: administration.isAsNeeded && administration.isUnsent === true,
    onRequest: () => router.push(`${getDoseRoute(patient.id, administration.id)}/request-check`),
    onWithdraw,
    onCallCoordinator: coordinatorPhone ? () => callNumber(coordinatorPhone) : undefined,
  };
}
