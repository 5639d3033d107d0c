import type { Permission } from './Permission';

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
  getPermission: () => Promise<Permission>;
  /** Resolves when the prompt closes, or at once when the phone shows none. */
  requestPermission: () => Promise<void>;
  getPendingRequests: () => Promise<NotificationRequest[]>;
  /** Replaces a pending request that has the same identifier. */
  scheduleRequest: (request: NotificationRequest) => Promise<void>;
  cancelRequest: (identifier: string) => Promise<void>;
}
