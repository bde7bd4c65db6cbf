import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useServices } from '@/hooks/use-services';
import { useSessionStatus } from '@/hooks/use-session-status';
import { fontAssets } from '@/ui/tokens/fonts';

import { IdleGuard } from './idle-guard';
import { ToastHost } from './toast-host';
import { useDeviceEvents } from './use-device-events';
import { useUnsentReminder } from './use-unsent-reminder';

/** Holds the splash screen until the fonts and the stored session are loaded. */
export function AppShell({ children }: PropsWithChildren) {
  const { screenPrivacy } = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isRestored = useSessionStatus() !== 'restoring';
  const isReady = isRestored && (areFontsLoaded || fontError !== null);
  useDeviceEvents();
  useUnsentReminder();

  useEffect(() => {
    void screenPrivacy.enable();
  }, [screenPrivacy]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <IdleGuard>
        <ToastHost>{children}</ToastHost>
      </IdleGuard>
    </GestureHandlerRootView>
  );
}
