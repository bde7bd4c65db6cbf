import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { screenPadding, spacing } from '@/ui/tokens/metrics';
import { createStyles, getScrollEdgeFade } from '@/ui/tokens/theme';

import { ScreenToast } from './toast';

type Props = PropsWithChildren<{ footer?: ReactNode; hasTabBar?: boolean }>;

/** The background, safe areas, keyboard avoidance and bottom action area of every screen. */
export function ScreenFrame({ footer, hasTabBar, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottomInset,
  };
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so it needs padding too.
    // The keyboard covers the bottom inset, which the offset subtracts.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View style={[styles.screen, safeArea]}>
        <View style={styles.body}>
          {children}
          <ScreenToast />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: screenPadding,
    paddingVertical: spacing.md,
    ...getScrollEdgeFade(colors.background),
  },
}));
