import { toApiFailure } from '@/models/api-failure';
import { getErrorText } from '@/models/error-text';
import { useLinkPatientMutation, useLookUpPatientMutation } from '@/store/endpoints/linking';

import { useGoBack } from './use-go-back';
import { useIsOnline } from './use-is-online';
import { useToast } from './use-toast';

export function useLinkPatient(teamId: string | undefined) {
  const [lookUpPatient, lookup] = useLookUpPatientMutation();
  const [linkPatient, linking] = useLinkPatientMutation();
  const showToast = useToast();
  const goBack = useGoBack();

  const candidate = lookup.data;
  const isUnknown = lookup.isError && toApiFailure(lookup.error).code === 'not_found';
  const error = isUnknown ? undefined : (lookup.error ?? linking.error);

  async function onLink() {
    if (!candidate || !teamId) return;
    const { data } = await linkPatient({ careNumber: candidate.careNumber, teamId });
    if (!data) return;
    showToast(`${data.name} is linked`);
    goBack();
  }

  return {
    candidate,
    isUnknown,
    error: error && getErrorText(error),
    isBusy: lookup.isLoading || linking.isLoading,
    isOnline: useIsOnline(),
    onLookUp: (careNumber: string) => lookUpPatient({ careNumber }),
    // A patient who was found for another number must never stay on offer.
    onCareNumberChange: () => {
      lookup.reset();
      linking.reset();
    },
    onLink,
    onBack: goBack,
  };
}
