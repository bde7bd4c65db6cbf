import { useEffect, type PropsWithChildren } from 'react';
import { Provider } from 'react-redux';

import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';
import { restoreSession } from '@/store/authentication';
import type { AppStore } from '@/store/store';

type Props = PropsWithChildren<{ services: Services; store: AppStore }>;

export function StoreProvider({ services, store, children }: Props) {
  useEffect(() => {
    void store.dispatch(restoreSession());
  }, [store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>{children}</Provider>
    </ServicesContext>
  );
}
