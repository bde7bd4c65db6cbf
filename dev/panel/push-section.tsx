import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { push } from '../simulation';
import type { Notification, SamplePushKind } from '../stand-ins/fake-push';
import { PanelButton } from './panel-controls';
import { panelStyles } from './panel-styles';

type PushSectionProps = { notifications: Notification[]; onOpen(): void };

export function PushSection({ notifications, onOpen }: PushSectionProps) {
  const [hasFailed, setHasFailed] = useState(false);

  function emitSample(kind: SamplePushKind) {
    setHasFailed(false);
    push.emitSample(kind).catch(() => setHasFailed(true));
  }

  function openNotification(notification: Notification) {
    push.openNotification(notification);
    onOpen();
  }

  return (
    <View style={panelStyles.section}>
      <Text style={panelStyles.heading}>Notifications</Text>
      {notifications.map((notification) => (
        <Pressable
          key={notification.id}
          role="button"
          aria-label={`Open notification: ${notification.title}`}
          onPress={() => openNotification(notification)}
          style={[panelStyles.control, styles.notification]}
        >
          <Text style={[panelStyles.text, styles.title]}>{notification.title}</Text>
          <Text style={panelStyles.text}>{notification.body}</Text>
        </Pressable>
      ))}
      <View style={panelStyles.row}>
        <PanelButton label="Emit check request" onPress={() => emitSample('check_requested')} />
        <PanelButton label="Emit advice" onPress={() => emitSample('advice_received')} />
      </View>
      {hasFailed && <Text style={panelStyles.warning}>Sign in to a team with patients first.</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  notification: { paddingVertical: 8 },
  title: { fontWeight: '700' },
});
