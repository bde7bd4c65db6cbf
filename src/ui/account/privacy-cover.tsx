import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/ui/illustrations/illustration';
import { createStyles } from '@/ui/tokens/theme';

/** Covers patient data in the app switcher. The native blur of iOS does not reach an open modal. */
export function PrivacyCover() {
  const styles = useStyles();
  return (
    <View testID="privacy-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
      <Illustration name="signIn" />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cover: { justifyContent: 'center', backgroundColor: colors.background },
}));
