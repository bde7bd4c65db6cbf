import { type DimensionValue, View } from 'react-native';

import { radius as radii } from '@/ui/tokens/metrics';
import { useTheme } from '@/ui/tokens/theme';

type Props = { height: number; width?: DimensionValue; radius?: number };

export function Skeleton({ height, width, radius = radii.card }: Props) {
  const { colors } = useTheme();
  return (
    <View style={{ height, width, borderRadius: radius, backgroundColor: colors.surfaceVariant }} />
  );
}
