import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotifier, PushGateway, PushMessage } from '@/services/services';

const CHANNEL_ID = 'default';
const REMINDER_ID = 'unsent-records';

// Android 13 shows the permission prompt only once a channel exists.
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Double checks, advice and reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toMessage({ request }: Notifications.Notification, isOpened: boolean): PushMessage {
  return { data: request.content.data, isOpened };
}

/** Uses the APNs or FCM device token, so that no notification passes through Expo's service. */
export function createPushGateway(): PushGateway {
  let tokenSubscription: Notifications.EventSubscription | undefined;

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async register(onToken) {
      await createAndroidChannel();
      const { granted } = await Notifications.requestPermissionsAsync();
      if (!granted) return;

      const reportToken = ({ type, data }: Notifications.DevicePushToken) =>
        onToken({ token: String(data), platform: type === 'ios' ? 'ios' : 'android' });
      reportToken(await Notifications.getDevicePushTokenAsync());
      tokenSubscription?.remove();
      tokenSubscription = Notifications.addPushTokenListener(reportToken);
    },

    onReceive(handler) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        handler(toMessage(notification, true));
      }

      // A tap that started the app came before any listener existed.
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);

      const subscriptions = [
        Notifications.addNotificationReceivedListener((notification) =>
          handler(toMessage(notification, false)),
        ),
        Notifications.addNotificationResponseReceivedListener(handleResponse),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}

export const localNotifier: LocalNotifier = {
  async scheduleReminder({ title, body, delaySeconds }) {
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: delaySeconds,
        channelId: CHANNEL_ID,
      },
    });
  },

  async cancelReminder() {
    await Promise.all([
      Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
      Notifications.dismissNotificationAsync(REMINDER_ID),
    ]);
  },
};
