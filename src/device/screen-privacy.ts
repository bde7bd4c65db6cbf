import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createId } from '@/services/ids';
import type { ScreenPrivacy } from '@/services/services';

const MAX_BLUR_INTENSITY = 1;

export const screenPrivacy: ScreenPrivacy = {
  enable() {
    if (Platform.OS === 'ios') return enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    // The library skips a key that it has seen, but a recreated activity needs FLAG_SECURE again.
    return preventScreenCaptureAsync(createId());
  },
};
