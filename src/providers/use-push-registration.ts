import { useEffect, useState } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch } from '@/hooks/use-store';
import type { PushToken } from '@/services/services';
import { sendRequest } from '@/store/request';

/** Gives the server this phone's push token. If that fails, polling still brings the news. */
export function usePushRegistration(): void {
  const dispatch = useAppDispatch();
  const { push } = useServices();
  const isOnline = useIsOnline();
  const [unsentToken, setUnsentToken] = useState<PushToken | null>(null);

  useEffect(() => {
    push.register(setUnsentToken).catch(() => undefined);
  }, [push]);

  useEffect(() => {
    if (!unsentToken || !isOnline) return;
    dispatch(sendRequest({ method: 'PUT', url: '/me/push-token', data: unsentToken })).then(
      () => setUnsentToken((token) => (token === unsentToken ? null : token)),
      () => undefined,
    );
  }, [dispatch, unsentToken, isOnline]);
}
