import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/models/badge';
import { toneColorNames } from '@/ui/tokens/colors';
import { controlSize, radius, spacing } from '@/ui/tokens/metrics';
import { useTheme } from '@/ui/tokens/theme';

import { AppText } from './app-text';
import type { ButtonAction } from './button';
import { Row } from './flex';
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
  /** Makes the whole banner a button. Not combined with `action`. */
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

export function Banner({ tone, title, message, icon, action, onPress }: Props) {
  const { colors } = useTheme();
  const { foreground, background } = toneColorNames[tone];
  const titleColor = tone === 'neutral' ? 'textPrimary' : foreground;
  const isAlert = tone === 'warning' || tone === 'danger';
  useScreenReaderAnnouncement(isAlert ? title : undefined);

  const isNarrow = useIsNarrow();
  const isActionInline =
    !!action && !isNarrow && action.label.length <= MAXIMUM_INLINE_ACTION_LENGTH;
  const actionButton = action && (
    <Touchable
      aria-label={action.accessibilityLabel ?? action.label}
      onPress={() => action.onPress()}
      style={[styles.action, isActionInline ? styles.inlineAction : styles.bottomAction]}
    >
      {action.icon && <Icon name={action.icon} size={16} color={titleColor} />}
      <AppText variant="label" color={titleColor} style={styles.actionLabel}>
        {action.label}
      </AppText>
    </Touchable>
  );
  const content = (
    <Row align="flex-start">
      <Icon name={icon ?? defaultIcons[tone]} color={titleColor} />
      <View style={styles.body}>
        <View accessible={!onPress} role={isAlert ? 'alert' : undefined} aria-live="polite">
          <AppText variant="label" color={titleColor}>
            {title}
          </AppText>
          {!!message && <AppText variant="caption">{message}</AppText>}
        </View>
        {!isActionInline && actionButton}
      </View>
      {isActionInline && actionButton}
      {onPress && (
        <View style={styles.chevron}>
          <Icon name="forward" size={18} color={titleColor} />
        </View>
      )}
    </Row>
  );

  const style = [styles.banner, { backgroundColor: colors[background] }];
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      aria-label={[title, message].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, paddingVertical: spacing.md, borderRadius: radius.field },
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
  inlineAction: { justifyContent: 'flex-end', marginVertical: -spacing.md },
  bottomAction: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
});
