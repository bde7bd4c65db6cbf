import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/models/badge';
import { toneColorNames } from '@/ui/tokens/colors';
import { controlSize, radius, spacing } from '@/ui/tokens/metrics';
import { useTheme } from '@/ui/tokens/theme';

import { AppText } from './app-text';
import type { ButtonAction } from './button';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';
import { useIsNarrow } from './use-is-narrow';
import { useScreenReaderAnnouncement } from './use-screen-reader-announcement';

type BannerTone = Exclude<Tone, 'critical'>;

type Props = {
  tone: BannerTone;
  title: string;
  message?: string;
  icon?: IconName;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  /** Makes the banner a button. An `action` then goes beside it, so that screen readers reach both. */
  onPress?: () => void;
};

const defaultIcons: Record<BannerTone, IconName> = {
  neutral: 'info',
  accent: 'info',
  info: 'info',
  success: 'given',
  warning: 'warning',
  danger: 'alert',
};

// A longer label goes under the text, where it leaves the message its full width.
const MAXIMUM_INLINE_ACTION_LENGTH = 9;

export function Banner({ tone, title, message, icon, action, secondaryAction, onPress }: Props) {
  const { colors } = useTheme();
  const { foreground, background } = toneColorNames[tone];
  const titleColor = tone === 'neutral' ? 'textPrimary' : foreground;
  const isAlert = tone === 'warning' || tone === 'danger';
  useScreenReaderAnnouncement(isAlert ? title : undefined);

  const isNarrow = useIsNarrow();
  const fitsInline = !isNarrow && !!action && action.label.length <= MAXIMUM_INLINE_ACTION_LENGTH;
  const isActionInline = !!onPress || (fitsInline && !secondaryAction);
  const renderAction = ({ label, icon, accessibilityLabel, onPress }: ButtonAction) => (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={[styles.action, isActionInline && styles.inlineAction]}
    >
      {icon && <Icon name={icon} size={16} color={titleColor} />}
      <AppText variant="label" color={titleColor} style={styles.actionLabel}>
        {label}
      </AppText>
    </Touchable>
  );
  const content = (
    <View style={styles.content}>
      <Icon name={icon ?? defaultIcons[tone]} color={titleColor} />
      <View style={styles.body}>
        <View accessible={!onPress} role={isAlert ? 'alert' : undefined} aria-live="polite">
          <AppText variant="label" color={titleColor}>
            {title}
          </AppText>
          {!!message && <AppText variant="caption">{message}</AppText>}
        </View>
        {!isActionInline && (action || secondaryAction) && (
          <View style={styles.bottomActions}>
            {action && renderAction(action)}
            {secondaryAction && renderAction(secondaryAction)}
          </View>
        )}
      </View>
      {onPress && !action && (
        <View style={styles.chevron}>
          <Icon name="forward" size={18} color={titleColor} />
        </View>
      )}
    </View>
  );

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      {onPress ? (
        <Touchable
          aria-label={[title, message].filter(Boolean).join(', ')}
          onPress={() => onPress()}
          style={styles.body}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {isActionInline && action && renderAction(action)}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'flex-start', borderRadius: radius.field },
  content: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  body: { flex: 1 },
  chevron: { alignSelf: 'center' },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: controlSize.small,
    minWidth: controlSize.small,
  },
  actionLabel: { textDecorationLine: 'underline' },
  inlineAction: { justifyContent: 'flex-end', paddingRight: 14 },
  bottomActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginBottom: -spacing.sm,
  },
});
