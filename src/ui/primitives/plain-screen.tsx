import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/ui/tokens/metrics';

import { ScreenContent } from './screen-content';
import { ScreenFrame } from './screen-frame';

/** A screen with centered content and no navigation bar. */
export function PlainScreen({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>) {
  return (
    <ScreenFrame footer={footer}>
      <ScreenContent>
        <View style={styles.content}>{children}</View>
      </ScreenContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
