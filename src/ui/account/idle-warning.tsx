import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/models/dose-format';
import { AppText } from '@/ui/primitives/app-text';
import { Button } from '@/ui/primitives/button';
import { Column } from '@/ui/primitives/flex';
import { IconTile } from '@/ui/primitives/icon-tile';
import { useScreenReaderAnnouncement } from '@/ui/primitives/use-screen-reader-announcement';
import { radius, screenPadding, spacing } from '@/ui/tokens/metrics';
import { createStyles } from '@/ui/tokens/theme';

type Props = { remainingSeconds: number; onContinue: () => void };

const TITLE = 'Are you still there?';

/** An overlay instead of a modal, because iOS does not present a modal beside an open one. */
export function IdleWarning({ remainingSeconds, onContinue }: Props) {
  const styles = useStyles();
  useScreenReaderAnnouncement(`${TITLE} You will be signed out within a minute.`);
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]} accessibilityViewIsModal>
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      <View role="alertdialog" aria-label={TITLE} style={styles.card}>
        <IconTile icon="locked" tone="accent" />
        <Column gap="sm">
          <AppText role="heading" variant="title">
            {TITLE}
          </AppText>
          <AppText color="textSecondary">
            To protect your patients, you will be signed out in{' '}
            <AppText variant="label">{formatCount(remainingSeconds, 'second')}</AppText>. Records
            that you saved are kept.
          </AppText>
        </Column>
        <Button label="Stay signed in" size="medium" onPress={onContinue} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { justifyContent: 'center', padding: screenPadding },
  scrim: { backgroundColor: colors.scrim, opacity: 0.5 },
  card: {
    gap: spacing.lg,
    padding: spacing.xxl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
