import * as Linking from 'expo-linking';
import { useCallback } from 'react';

import { useToast } from './use-toast';

/** The function opens the dialler, or shows the number on a device that can't call. */
export function usePhoneCall(): (phoneNumber: string) => void {
  const showToast = useToast();
  return useCallback(
    (phoneNumber) => {
      // "(0)" marks a national prefix, which must not be dialled after a country code.
      const digits = phoneNumber.replace(/(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');
      Linking.openURL(`tel:${digits}`).catch(() =>
        showToast(`This device can’t call. The number is ${phoneNumber}.`, 'error'),
      );
    },
    [showToast],
  );
}
