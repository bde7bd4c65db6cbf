import { View } from 'react-native';

import { spacing } from '@/ui/tokens/metrics';
import { createStyles } from '@/ui/tokens/theme';

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ colors }) => ({
  divider: { height: 1, marginLeft: spacing.lg, backgroundColor: colors.divider },
}));
