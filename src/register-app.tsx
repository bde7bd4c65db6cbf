import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';

import { StoreProvider } from './providers/store-provider';
import type { Services } from './services/services';
import { createAppStore } from './store/store';

/** Starts the app on the given services, inside `Wrapper` if an entry point passes one. */
export function registerApp(
  services: Services,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  void SplashScreen.preventAutoHideAsync();
  const store = createAppStore(services);
  const routes = require.context('./app', true, /\.tsx?$/);

  registerRootComponent(function Root() {
    return (
      <Wrapper>
        <StoreProvider services={services} store={store}>
          <ExpoRoot context={routes} />
        </StoreProvider>
      </Wrapper>
    );
  });
}
