import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import { useAppDispatch } from '@/hooks/use-store';
import { getPushRoute } from '@/models/push-route';
import { connectivityChanged } from '@/store/slices/connection';
import { routeRequested } from '@/store/slices/session';
import { synchronize } from '@/store/sync';

/** Follows the network and notifications, whether or not a user is signed in. */
export function useDeviceEvents(): void {
  const dispatch = useAppDispatch();
  const { network, push } = useServices();

  useEffect(
    () =>
      network.subscribe((isConnected) => {
        dispatch(connectivityChanged(isConnected));
        if (isConnected) void dispatch(synchronize());
      }),
    [dispatch, network],
  );

  useEffect(
    () =>
      push.onReceive(({ data, isOpened }) => {
        const route = isOpened ? getPushRoute(data) : null;
        if (route) dispatch(routeRequested(route));
        void dispatch(synchronize());
      }),
    [dispatch, push],
  );
}
