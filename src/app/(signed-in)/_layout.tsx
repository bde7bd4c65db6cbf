import { Stack } from 'expo-router';

import { SessionGate } from '@/providers/session-gate';
import { useStackOptions } from '@/ui/navigation/stack-options';

// Puts the tabs under a screen that a link opens, so that it has somewhere to go back to.
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  const stackOptions = useStackOptions();
  return (
    <SessionGate>
      <Stack screenOptions={stackOptions} />
    </SessionGate>
  );
}
