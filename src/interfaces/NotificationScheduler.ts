/** `blocked` means that only the system settings can grant the permission. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface NotificationRequest {
  identifier: string;
  title: string;
  body: string;
  /** Delivery time in milliseconds since the epoch. */
  triggerAtMs: number;
  /** Deep link that a tap opens. */
  url: string;
}

export interface NotificationScheduler {
  maxPendingCount: number;
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  getPendingRequests: () => Promise<NotificationRequest[]>;
  /** Replaces a pending request that has the same identifier. */
  scheduleRequest: (request: NotificationRequest) => Promise<void>;
  cancelRequest: (identifier: string) => Promise<void>;
}
