import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/ui/primitives/row-group';
import { radius } from '@/ui/tokens/metrics';
import { createStyles } from '@/ui/tokens/theme';

/** A `RowGroup` with an outline, because a sheet has the same color as a card. */
export function SheetRows({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.outline}>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  outline: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
}));
