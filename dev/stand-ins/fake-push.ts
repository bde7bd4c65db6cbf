import { create } from 'axios';

import { createId } from '@/services/ids';
import type { LocalNotifier, PushGateway, PushMessage } from '@/services/services';

import { API_URL } from '../api-url';
import { createObservable, type Observable } from './observable';

export type Notification = { id: string; title: string; body: string; data?: unknown };
export type SamplePushKind = 'check_requested' | 'advice_received';

const POLL_INTERVAL_MS = 1000;

/** Receives what the worker posts to the simulated relay, and keeps it for the dev panel. */
export function createFakePush(isOffline: Observable<boolean>) {
  const token = createId();
  const relay = create({ baseURL: `${API_URL}/dev/push/${token}` });
  const notifications = createObservable<Notification[]>([]);
  const handlers = new Set<(message: PushMessage) => void>();
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let reminderTimer: ReturnType<typeof setTimeout> | undefined;

  function showNotification(content: Omit<Notification, 'id'>) {
    notifications.set([{ ...content, id: createId() }, ...notifications.get()]);
  }

  async function collectPushes() {
    if (isOffline.get()) return;
    // A failed poll loses nothing: the relay keeps its messages for the next one.
    const response = await relay.post<Notification[]>('/collect').catch(() => null);
    for (const push of response?.data ?? []) {
      showNotification(push);
      handlers.forEach((handler) => handler({ data: push.data, isOpened: false }));
    }
  }

  const gateway: PushGateway = {
    async register(onToken) {
      pollTimer ??= setInterval(collectPushes, POLL_INTERVAL_MS);
      onToken({ token, platform: 'android' });
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };

  const notifier: LocalNotifier = {
    async scheduleReminder({ title, body, delaySeconds }) {
      clearTimeout(reminderTimer);
      reminderTimer = setTimeout(() => showNotification({ title, body }), delaySeconds * 1000);
    },
    cancelReminder: async () => clearTimeout(reminderTimer),
  };

  return {
    gateway,
    notifier,
    notifications,
    openNotification({ id, data }: Notification) {
      notifications.set(notifications.get().filter((notification) => notification.id !== id));
      handlers.forEach((handler) => handler({ data, isOpened: true }));
    },
    /** Rejects unless a user with patients is signed in on this phone. */
    emitSample: (kind: SamplePushKind) => relay.post('/sample', { kind }),
  };
}
