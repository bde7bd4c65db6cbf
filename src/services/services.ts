import type { AxiosInstance } from 'axios';

import type { DateTimePickerProps } from '@/models/date-time-picker';

import type { Bluetooth } from './bluetooth';

export type Unsubscribe = () => void;

/** Small secrets, kept in the keychain or keystore. */
export type SecureStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

/** Large values. The app writes only ciphertext to it. */
export type BulkStorage = SecureStorage & { getAllKeys(): Promise<readonly string[]> };

export type NetworkMonitor = {
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
};

export type LiveSocket = Pick<
  WebSocket,
  'send' | 'close' | 'onopen' | 'onmessage' | 'onclose' | 'onerror'
>;

export type IdentityProvider = {
  /** Opens the organisation's sign-in page. Rejects on refusal; null if the user closed it. */
  authenticate(configuration: {
    issuer: string;
    clientId: string;
  }): Promise<{ idToken: string; nonce: string } | null>;
};

export type PushToken = { token: string; platform: 'ios' | 'android' };

export type PushMessage = {
  /** The notification's data, not yet validated. */
  data: unknown;
  /** True if the user tapped the notification, false if it only arrived. */
  isOpened: boolean;
};

export type PushGateway = {
  /** Asks for permission and passes the device token to `onToken`. Does nothing if denied. */
  register(onToken: (token: PushToken) => void): Promise<void>;
  onReceive(handler: (message: PushMessage) => void): Unsubscribe;
};

/** The one local notification: the reminder that unsent records are on this phone. */
export type LocalNotifier = {
  scheduleReminder(reminder: { title: string; body: string; delaySeconds: number }): Promise<void>;
  cancelReminder(): Promise<void>;
};

export type DosePhoto = {
  /** A data URI of the resized JPEG, for the preview. */
  dataUri: string;
  /** The value to append to the upload's FormData. */
  formPart: Blob;
  /** Deletes whatever the photo left on the phone. */
  discard(): void;
};

export type CaptureResult =
  { kind: 'captured'; photo: DosePhoto } | { kind: 'cancelled' } | { kind: 'denied' };

export type Camera = { capturePhoto(): Promise<CaptureResult> };

export type FileSharing = {
  /** Opens the share sheet for a PDF. */
  sharePdf(file: { name: string; bytes: Uint8Array }): Promise<void>;
};

/** Deletes every photo and shared file from the phone's cache. */
export type FileCache = { clear(): void };

export type ScreenPrivacy = {
  /** Hides the app's content in the app switcher. */
  enable(): Promise<void>;
};

/** Everything that touches the device or the network. Each entry point passes its own. */
export type Services = {
  http: AxiosInstance;
  openLiveSocket(): LiveSocket;
  network: NetworkMonitor;
  secureStorage: SecureStorage;
  bulkStorage: BulkStorage;
  identityProvider: IdentityProvider;
  push: PushGateway;
  notifier: LocalNotifier;
  bluetooth: Bluetooth;
  camera: Camera;
  fileSharing: FileSharing;
  fileCache: FileCache;
  DateTimePicker: React.ComponentType<DateTimePickerProps>;
  screenPrivacy: ScreenPrivacy;
};
