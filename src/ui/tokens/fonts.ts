// The packages' root modules would bundle every weight and every icon font.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

import { fontFamily } from './typography';

export const fontAssets = {
  [fontFamily.regular]: Inter_400Regular,
  [fontFamily.semibold]: Inter_600SemiBold,
  [fontFamily.bold]: Inter_700Bold,
  ...Ionicons.font,
};
