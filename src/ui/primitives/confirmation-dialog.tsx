import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Tone } from '@/models/badge';
import { radius, screenPadding, spacing } from '@/ui/tokens/metrics';
import { createStyles } from '@/ui/tokens/theme';

import { AppText } from './app-text';
import { Button } from './button';
import { Column } from './flex';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { ModalLayer } from './modal-layer';
import { ModalToast } from './toast';

type Props = PropsWithChildren<{
  isVisible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => unknown;
  onCancel: () => void;
  onHidden?: () => void;
}>;

export function ConfirmationDialog({
  isVisible,
  title,
  message,
  icon,
  isDestructive,
  tone = isDestructive ? 'danger' : 'accent',
  confirmLabel,
  cancelLabel = 'Cancel',
  isLoading,
  onConfirm,
  onCancel,
  onHidden,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const marginVertical = Math.max(insets.top, insets.bottom) + spacing.lg;
  return (
    <ModalLayer
      isVisible={isVisible}
      position="center"
      accessibilityLabel={title}
      onDismiss={onCancel}
      onHidden={onHidden}
    >
      <View style={[styles.dialog, { marginVertical }]}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {icon && <IconTile icon={icon} tone={tone} />}
          <Column gap="sm">
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {!!message && <AppText color="textSecondary">{message}</AppText>}
          </Column>
          {children}
          <Column gap="sm">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              size="medium"
              isLoading={isLoading}
              // The dialog stays on screen while it fades out, and must not confirm a second time.
              onPress={() => isVisible && onConfirm()}
            />
            <Button label={cancelLabel} variant="secondary" size="medium" onPress={onCancel} />
          </Column>
        </ScrollView>
      </View>
      <View style={[styles.toast, { top: insets.top + spacing.sm }]}>
        <ModalToast />
      </View>
    </ModalLayer>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dialog: {
    flexShrink: 1,
    marginHorizontal: screenPadding,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  // Outside the centered card, whose buttons would move when a toast appears or disappears.
  toast: { position: 'absolute', left: screenPadding, right: screenPadding, pointerEvents: 'none' },
  content: { gap: spacing.lg, padding: spacing.xxl },
}));
