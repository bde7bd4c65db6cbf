import { useIsFocused } from 'expo-router';
import { createContext, type PropsWithChildren, use } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { controlSize, durationMs, radius, screenPadding, spacing } from '@/ui/tokens/metrics';
import { createStyles } from '@/ui/tokens/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { useScreenReaderAnnouncement } from './use-screen-reader-announcement';

type ToastProps = { message: string; tone: 'success' | 'error' };

const icons: Record<ToastProps['tone'], IconName> = { success: 'given', error: 'alert' };

const ToastContext = createContext<ToastProps | null>(null);

export function ToastProvider({
  toast,
  children,
}: PropsWithChildren<{ toast: ToastProps | null }>) {
  useScreenReaderAnnouncement(toast?.message);
  return <ToastContext value={toast}>{children}</ToastContext>;
}

/** Floats over the bottom of its parent, so that no button moves when it appears or disappears. */
export function ScreenToast() {
  const toast = use(ToastContext);
  return toast && <FocusedScreenToast {...toast} />;
}

// Screens under the focused one stay mounted.
function FocusedScreenToast(toast: ToastProps) {
  const styles = useStyles();
  if (!useIsFocused()) return null;
  return (
    <View style={styles.floating}>
      <Toast {...toast} />
    </View>
  );
}

/** Shows only errors, because a sheet or dialog stays open only when its action fails. */
export function ModalToast() {
  const toast = use(ToastContext);
  return toast?.tone === 'error' && <Toast {...toast} />;
}

function Toast({ message, tone }: ToastProps) {
  const styles = useStyles();
  return (
    <Animated.View
      accessible
      role="alert"
      aria-live="polite"
      entering={FadeInDown.duration(durationMs.entrance)}
      style={[styles.toast, tone === 'error' && styles.error]}
    >
      <Icon name={icons[tone]} color="background" />
      <AppText variant="label" color="background">
        {message}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  // It takes the touches, so that a tap cannot reach a "Given" button that it hides.
  floating: { position: 'absolute', left: screenPadding, right: screenPadding, bottom: spacing.md },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: controlSize.small,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.textPrimary,
    ...shadow,
  },
  error: { backgroundColor: colors.danger },
}));
