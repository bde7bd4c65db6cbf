import * as Linking from 'expo-linking';
import { useCallback } from 'react';

import { getCallUrl } from '@/models/phone-call';

import { useToast } from './use-toast';

/** The function opens the dialler, or shows the number on a device that can't call. */
export function usePhoneCall(): (phoneNumber: string) => void {
  const showToast = useToast();
  return useCallback(
    (phoneNumber) => {
      Linking.openURL(getCallUrl(phoneNumber)).catch(() =>
        showToast(`This device can’t call. The number is ${phoneNumber}.`, 'error'),
      );
    },
    [showToast],
  );
}
