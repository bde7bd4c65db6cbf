import { router, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { CrashView } from '@/ui/navigation/crash-view';

export function CrashBoundary({ retry }: ErrorBoundaryProps) {
  // An error during startup would otherwise stay behind the splash screen.
  useEffect(() => SplashScreen.hide(), []);
  return <CrashView onRetry={retry} onBack={router.canGoBack() ? router.back : undefined} />;
}
