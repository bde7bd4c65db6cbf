import { useState } from 'react';

import type { CheckRequestValues } from '@/models/check-forms';
import { getErrorText } from '@/models/error-text';
import { parseQuantity } from '@/models/quantity';
import { createId } from '@/services/ids';
import {
  useListCheckersQuery,
  useRequestDoubleCheckMutation,
  useUploadPhotoMutation,
} from '@/store/endpoints/double-checks';

import { useDosePhoto } from './use-dose-photo';

const CHECKER_POLL_INTERVAL_MS = 15_000;

export function useCheckRequest(administrationId: string) {
  const checkers = useListCheckersQuery(administrationId, {
    pollingInterval: CHECKER_POLL_INTERVAL_MS,
  });
  const photo = useDosePhoto();
  const [uploadPhoto] = useUploadPhotoMutation();
  const [requestCheck] = useRequestDoubleCheckMutation();
  const [errorText, setErrorText] = useState<string>();

  async function sendRequest({ checkerId, dose }: CheckRequestValues): Promise<boolean> {
    setErrorText(undefined);
    try {
      const upload =
        photo.file && (await uploadPhoto({ administrationId, file: photo.file }).unwrap());
      await requestCheck({
        id: createId(),
        administrationId,
        checkerId,
        photoId: upload?.id,
        dose: parseQuantity(dose),
      }).unwrap();
      return true;
    } catch (error) {
      setErrorText(getErrorText(error));
      return false;
    }
  }

  return {
    checkers: checkers.data,
    loadErrorText: checkers.isError ? getErrorText(checkers.error) : undefined,
    reloadCheckers: () => void checkers.refetch(),
    photo,
    errorText,
    sendRequest,
  };
}
