import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { controlSize, spacing } from '@/ui/tokens/metrics';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { PinnedContent } from './pinned-content';
import { ScreenContent, type ScreenContentProps } from './screen-content';
import { ScreenFrame } from './screen-frame';

type Props = ScreenContentProps & {
  title?: string;
  onBack: () => void;
  action?: ReactNode;
  /** Stays in view while the content scrolls. */
  header?: ReactNode;
  footer?: ReactNode;
};

export function StackScreen({ title, onBack, action, header, footer, ...content }: Props) {
  return (
    <ScreenFrame footer={footer}>
      <View style={styles.bar}>
        <IconButton icon="back" accessibilityLabel="Back" onPress={onBack} />
        {!!title && (
          <AppText role="heading" variant="headline" align="center" maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
        )}
        <View style={styles.action}>{action}</View>
      </View>
      {header && <PinnedContent>{header}</PinnedContent>}
      <ScreenContent {...content} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  action: { minWidth: controlSize.small },
});
