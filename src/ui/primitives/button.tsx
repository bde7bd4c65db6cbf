import { useRef } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '@/ui/tokens/colors';
import { controlSize, radius, spacing } from '@/ui/tokens/metrics';
import { useTheme } from '@/ui/tokens/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

type Variant = 'primary' | 'secondary' | 'tonal' | 'text' | 'danger' | 'destructive';

export type ButtonAction = {
  label: string;
  /** If this returns a promise, further presses are ignored until it settles. */
  onPress: () => unknown;
  icon?: IconName;
  accessibilityLabel?: string;
};

type Props = ButtonAction & {
  variant?: Variant;
  size?: keyof typeof controlSize;
  isLoading?: boolean;
  isDisabled?: boolean;
  ignoresRepeatedTap?: boolean;
};

const variantColors: Record<Variant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'textPrimary', background: 'surfaceVariant' },
  tonal: { foreground: 'accent', background: 'accentContainer' },
  text: { foreground: 'accent' },
  danger: { foreground: 'danger', background: 'surfaceVariant' },
  destructive: { foreground: 'onDanger', background: 'danger' },
};

export function Button({
  label,
  onPress,
  icon,
  accessibilityLabel,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  isDisabled = false,
  ignoresRepeatedTap,
}: Props) {
  const { colors } = useTheme();
  const { foreground, background } = variantColors[variant];
  // A ref, because the second press of a double tap can arrive before the next render.
  const isPending = useRef(false);

  function handlePress() {
    if (isPending.current) return;
    const result = onPress();
    if (result instanceof Promise) {
      isPending.current = true;
      void result.finally(() => {
        isPending.current = false;
      });
    }
  }

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      ignoresRepeatedTap={ignoresRepeatedTap}
      onPress={handlePress}
      style={[
        styles.button,
        { minHeight: controlSize[size], backgroundColor: background && colors[background] },
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={foreground} />}
      <AppText variant={size === 'large' ? 'headline' : 'label'} color={foreground} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.capsule,
  },
  disabled: { opacity: 0.42 },
});
