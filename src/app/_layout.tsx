import { Stack } from 'expo-router';

import { useSessionStatus } from '@/hooks/use-session-status';
import { AppShell } from '@/providers/app-shell';
import { CrashBoundary } from '@/providers/crash-boundary';
import { useStackOptions } from '@/ui/navigation/stack-options';

// An error in one screen leaves the other screens, the queue and the idle timer running.
export const unstable_settings = { screenErrorBoundary: CrashBoundary };
export { CrashBoundary as ErrorBoundary };

export default function RootLayout() {
  const isSignedIn = useSessionStatus() === 'signedIn';
  const stackOptions = useStackOptions();
  return (
    <AppShell>
      <Stack screenOptions={stackOptions}>
        <Stack.Screen name="index" options={{ animation: 'none' }} />
        <Stack.Screen name="(signed-in)" options={{ animation: 'fade' }} />
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" options={{ animation: 'fade' }} />
          <Stack.Screen name="request-account" />
        </Stack.Protected>
      </Stack>
    </AppShell>
  );
}
