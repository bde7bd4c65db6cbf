import { useNavigation, useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Leaves this screen: goes back, or to the start if a link opened it directly. */
export function useGoBack(): () => void {
  const router = useRouter();
  const navigation = useNavigation();
  return useCallback(() => {
    // A request can finish after the user has left, and must not close the screen that is now open.
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }, [router, navigation]);
}
