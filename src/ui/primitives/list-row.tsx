import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { Column } from './flex';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { rowStyle } from './row-style';
import { Touchable } from './touchable';

type Props = PropsWithChildren<{
  title: string;
  subtitle?: string;
  icon?: IconName;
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
  leading,
  trailing,
  onPress,
  accessibilityLabel,
  isDestructive,
  children,
}: Props) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} />}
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
