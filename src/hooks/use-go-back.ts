import { router } from 'expo-router';
import { useCallback } from 'react';

/** A screen that was opened from a notification or a link has no history, and returns to the start. */
export function useGoBack(): () => void {
  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }, []);
}
