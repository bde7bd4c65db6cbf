import { act, render, screen, userEvent } from '@testing-library/react-native';
import { ExpoRoot, router, usePathname } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { StoreProvider } from '@/providers/store-provider';
import { signIn } from '@/store/authentication';
import type { AppThunk } from '@/store/state';
import { createAppStore } from '@/store/store';
import { synchronize } from '@/store/sync';

import { NOW } from './builders';
import { FakeDateTimePicker } from './fake-date-time-picker';
import { createFakePhone, type FakePhone, type PhoneOptions } from './fake-phone';

type RenderOptions = PhoneOptions & {
  route?: string;
  now?: number;
  isSignedIn?: boolean;
  /** False starts without a cache, so that the first sync happens on screen. */
  isSynced?: boolean;
  /** Runs after sign-in and before the first render: set responses or go offline here. */
  prepare?: (phone: FakePhone) => void;
};

const routes = getMockContext('./src/app');
let pathname = '';

function PathnameProbe({ children }: React.PropsWithChildren) {
  const currentPathname = usePathname();
  useEffect(() => {
    pathname = currentPathname;
  }, [currentPathname]);
  return children;
}

function advanceTime(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Like `advanceTime`, but runs only the timers of the last five seconds, which is much faster. */
function skipTime(milliseconds: number) {
  jest.setSystemTime(Date.now() + milliseconds - 5_000);
  return advanceTime(5_000);
}

async function runAndSettle(action: () => unknown) {
  await act(async () => void action());
  await advanceTime(0);
}

function stubAppState() {
  const listeners = new Set<(appState: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return function setAppState(appState: AppStateStatus) {
    AppState.currentState = appState;
    [...listeners].forEach((listener) => listener(appState));
  };
}

async function launchApp(phone: FakePhone, route: string) {
  const store = createAppStore(phone.services);
  await render(
    <StoreProvider services={phone.services} store={store}>
      <ExpoRoot context={routes} location={route} wrapper={PathnameProbe} />
    </StoreProvider>,
  );
  await advanceTime(0);
  return store;
}

/** Starts the real routes and store on a fake phone, with fake timers set to `now`. */
export async function renderApp(options: RenderOptions = {}) {
  const { route = '/', now = NOW, isSignedIn = true, isSynced = true } = options;
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.clearAllTimers();
  const setAppState = stubAppState();
  const phone = createFakePhone(options);
  phone.services.DateTimePicker = FakeDateTimePicker;

  if (isSignedIn) {
    const earlierStore = createAppStore(phone.services);
    await earlierStore.dispatch(signIn());
    if (isSynced) await earlierStore.dispatch(synchronize());
  }
  options.prepare?.(phone);
  let store = await launchApp(phone, route);

  return {
    ...phone,
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),
    getPathname: () => pathname,
    getState: () => store.getState(),
    dispatch: (thunk: AppThunk<unknown>) => runAndSettle(() => store.dispatch(thunk)),
    advanceTime,
    skipTime,
    navigate: (href: string) => runAndSettle(() => router.navigate(href)),
    goOffline: () => runAndSettle(() => phone.setConnected(false)),
    goOnline: () => runAndSettle(() => phone.setConnected(true)),
    sync: () => runAndSettle(() => store.dispatch(synchronize())),
    setAppState: (appState: AppStateStatus) => runAndSettle(() => setAppState(appState)),
    openNotification: (data: unknown) =>
      runAndSettle(() => phone.emitPush({ data, isOpened: true })),
    /** Kills the app and starts it again on the same storage, `delayMs` later. */
    async restart({ route: nextRoute = '/', delayMs = 0 } = {}) {
      await screen.unmount();
      jest.setSystemTime(Date.now() + delayMs);
      store = await launchApp(phone, nextRoute);
    },
  };
}
