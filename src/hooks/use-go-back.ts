import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Goes back, or to the start if a link opened this screen directly. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace('/')), [router]);
}
