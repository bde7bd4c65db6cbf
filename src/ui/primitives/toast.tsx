import { View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { controlSize, durationMs, radius, screenPadding, spacing } from '@/ui/tokens/metrics';
import { createStyles } from '@/ui/tokens/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { useScreenReaderAnnouncement } from './use-screen-reader-announcement';

type ToastTone = 'success' | 'error';

type Props = { message: string; tone: ToastTone };

const icons: Record<ToastTone, IconName> = { success: 'given', error: 'alert' };

/** Covers only the screen's title. Further down it would hide the next dose's "Given" button. */
export function Toast({ message, tone }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useScreenReaderAnnouncement(message);
  return (
    <Animated.View
      entering={FadeInUp.duration(durationMs.entrance)}
      exiting={FadeOut.duration(durationMs.exit)}
      style={[styles.container, { top: insets.top + spacing.xs }]}
    >
      <View
        accessible
        role="alert"
        aria-live="polite"
        style={[styles.toast, tone === 'error' && styles.error]}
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
  error: { backgroundColor: colors.danger },
}));
