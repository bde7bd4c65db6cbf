import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/ui/illustrations/illustration';
import { AppText } from '@/ui/primitives/app-text';
import { spacing } from '@/ui/tokens/metrics';
import { createStyles } from '@/ui/tokens/theme';

/** Covers patient data in the app switcher. The native blur of iOS does not reach an open modal. */
export function PrivacyCover() {
  const styles = useStyles();
  return (
    <View testID="privacy-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
      <Illustration name="signIn" />
      <AppText variant="title" color="accent" align="center">
        Roundwell
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cover: { gap: spacing.lg, justifyContent: 'center', backgroundColor: colors.background },
}));
