import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/ui/tokens/metrics';

/** The buttons under a card's last row. They stack before a label would wrap. */
export function CardActions({ children }: PropsWithChildren) {
  return (
    <View style={styles.actions}>
      {Children.map(children, (child) => child && <View style={styles.action}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  action: { flexGrow: 1, maxWidth: '100%' },
});
