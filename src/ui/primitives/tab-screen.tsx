import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { screenPadding, spacing } from '@/ui/tokens/metrics';

import { AppText } from './app-text';
import { PinnedContent } from './pinned-content';
import { ScreenContent, type ScreenContentProps } from './screen-content';
import { ScreenFrame } from './screen-frame';
import { TitleBlock } from './title-block';

type Props = ScreenContentProps & {
  title: string;
  overline?: ReactNode;
  subtitle?: string;
  action?: ReactNode;
  /** Stays in view while the content scrolls. */
  notice?: ReactNode;
};

export function TabScreen({ title, overline, subtitle, action, notice, ...content }: Props) {
  return (
    <ScreenFrame hasTabBar>
      <View style={styles.header}>
        <View style={styles.titles}>
          {typeof overline === 'string' ? (
            <AppText variant="captionStrong" color="accent">
              {overline}
            </AppText>
          ) : (
            overline
          )}
          <TitleBlock title={title} subtitle={subtitle} variant="display" />
        </View>
        {action}
      </View>
      {notice && <PinnedContent>{notice}</PinnedContent>}
      <ScreenContent {...content} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: screenPadding,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  titles: { flexShrink: 1 },
});
