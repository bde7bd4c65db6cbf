import { useState, useSyncExternalStore } from 'react';
import { Linking, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { API_URL } from '../api-url';
import { isOffline, push } from '../simulation';
import { MeterSection } from './meter-section';
import { PanelButton, PanelChoice } from './panel-controls';
import { PANEL_COLORS, panelStyles } from './panel-styles';
import { PushSection } from './push-section';

const CONNECTION_LABELS = { online: 'Online', offline: 'Offline' };

function formatNotificationCount(count: number): string | null {
  if (count === 0) return null;
  return count === 1 ? '1 notification' : `${count} notifications`;
}

export function DevPanel() {
  const [isExpanded, setIsExpanded] = useState(false);
  const hasNoSignal = useSyncExternalStore(isOffline.subscribe, isOffline.get);
  const notifications = useSyncExternalStore(push.notifications.subscribe, push.notifications.get);
  const status = [formatNotificationCount(notifications.length), hasNoSignal && 'no signal'].filter(
    Boolean,
  );

  return (
    <>
      <Pressable
        role="button"
        aria-label={['Dev panel', ...status].join(', ')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.bar}
      >
        <Text style={panelStyles.heading}>Dev panel {isExpanded ? '▴' : '▾'}</Text>
        <Text style={styles.status}>{status.join(' · ')}</Text>
      </Pressable>
      {isExpanded && (
        <ScrollView style={styles.scroll} contentContainerStyle={styles.content}>
          <PushSection notifications={notifications} onOpen={() => setIsExpanded(false)} />
          <PanelChoice
            title="Connection"
            labels={CONNECTION_LABELS}
            value={hasNoSignal ? 'offline' : 'online'}
            onChange={(connection) => isOffline.set(connection === 'offline')}
          />
          <MeterSection />
          <View style={panelStyles.row}>
            <PanelButton
              label="Open the dev console"
              onPress={() => Linking.openURL(`${API_URL}/dev/console/`)}
            />
          </View>
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 16,
  },
  status: { color: PANEL_COLORS.warning, fontSize: 12, fontWeight: '700' },
  scroll: { maxHeight: 320 },
  content: { gap: 16, padding: 16, paddingTop: 4 },
});
