import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { DevPanel } from './dev-panel';
import { PANEL_COLORS } from './panel-styles';

/** Puts the panel above the app instead of over it, so that it covers no control. */
export function DevPanelLayout({ children }: PropsWithChildren) {
  return (
    <SafeAreaProvider>
      <SafeAreaView testID="dev-panel" edges={['top', 'left', 'right']} style={styles.panel}>
        <DevPanel />
      </SafeAreaView>
      <View style={styles.app}>{children}</View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: PANEL_COLORS.background },
  app: { flex: 1 },
});
