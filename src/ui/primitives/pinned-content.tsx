import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { screenPadding, spacing } from '@/ui/tokens/metrics';

/** Stays in view above a screen's scrolling content. */
export function PinnedContent({ children }: PropsWithChildren) {
  return (
    <ScrollView bounces={false} style={styles.frame} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A long allergy list in enlarged text scrolls, and leaves room for the content.
  frame: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' },
  content: { paddingHorizontal: screenPadding, paddingBottom: spacing.sm },
});
