import type { Unsubscribe } from '../lib/subscriptions';

/** `undetermined` means that a request would show the system's prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface PushToken {
  token: string;
  platform: 'ios' | 'android';
}

/** A notification is identified by `path`, the deep link that a tap on it opens. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  getToken(): Promise<PushToken>;
  /** Invalidates the token with APNs or FCM, and removes the delivered notifications. */
  revokeToken(): Promise<void>;
  /** Removes the delivered notifications that open `path`. */
  dismissDelivered(path: string): Promise<void>;
  subscribeToTokens(listener: (token: PushToken) => void): Unsubscribe;
  /** Also reports, once, the tap that launched the app. */
  subscribeToTaps(listener: (path: string) => void): Unsubscribe;
  /** Decides which notifications are shown while the app is in the foreground. */
  setForegroundFilter(shouldShow: (path: string | undefined) => boolean): void;
}

export interface NotificationAdapters {
  notifications: Notifications;
}
