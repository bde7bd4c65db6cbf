import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/models/badge';

import { AppText } from './app-text';
import { Column } from './flex';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { rowStyle } from './row-style';
import { Touchable } from './touchable';
import { useIsTextLarge } from './use-is-text-large';

type Props = PropsWithChildren<{
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconTone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  isDestructive?: boolean;
}>;

export function ListRow({
  title,
  subtitle,
  icon,
  iconTone = 'accent',
  leading,
  trailing,
  onPress,
  accessibilityLabel,
  isDestructive,
  children,
}: Props) {
  const isTextLarge = useIsTextLarge();
  const content = (
    <>
      {icon && !isTextLarge && (
        <View style={!!children && styles.topAligned}>
          <IconTile icon={icon} tone={isDestructive ? 'danger' : iconTone} />
        </View>
      )}
      {leading}
      <Column gap="xs" isFlexible>
        <View>
          <AppText variant="headline" color={isDestructive ? 'danger' : 'textPrimary'}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {children}
      </Column>
      {trailing}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  // With further content, the screen reader derives the label from all of the row's text.
  const defaultLabel =
    children || trailing ? undefined : [title, subtitle].filter(Boolean).join(', ');
  return (
    <Touchable
      aria-label={accessibilityLabel ?? defaultLabel}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
      {!isDestructive && <Icon name="forward" size={18} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({ topAligned: { alignSelf: 'flex-start' } });
