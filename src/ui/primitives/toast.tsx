import { View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { controlSize, durationMs, radius, screenPadding, spacing } from '@/ui/tokens/metrics';
import { createStyles } from '@/ui/tokens/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { useScreenReaderAnnouncement } from './use-screen-reader-announcement';

export type ToastTone = 'success' | 'danger' | 'neutral';

type Props = { message: string; tone?: ToastTone };

const icons: Record<ToastTone, IconName> = { success: 'given', danger: 'alert', neutral: 'info' };

// Clears the tab bar, and a screen's single bottom action.
const BOTTOM_OFFSET = 88;

/** Touches pass through it, so that it never blocks the next dose's button. */
export function Toast({ message, tone = 'success' }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useScreenReaderAnnouncement(message);
  return (
    <Animated.View
      entering={FadeInDown.duration(durationMs.entrance)}
      exiting={FadeOut.duration(durationMs.exit)}
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <View
        accessible
        role="alert"
        aria-live="polite"
        style={[styles.toast, tone === 'danger' && styles.danger]}
      >
        <Icon name={icons[tone]} color="background" />
        <AppText variant="label" color="background">
          {message}
        </AppText>
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  container: {
    position: 'absolute',
    left: screenPadding,
    right: screenPadding,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: controlSize.medium,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.panel,
    backgroundColor: colors.textPrimary,
    ...shadow,
  },
  danger: { backgroundColor: colors.danger },
}));
