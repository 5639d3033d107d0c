import type {
  NotificationRequest,
  NotificationScheduler,
} from '@/interfaces/NotificationScheduler';
import type { Permission } from '@/interfaces/Permission';
import { createStore, type StoreApi } from 'zustand/vanilla';

const IOS_PENDING_LIMIT = 64;

interface FakeSchedulerState {
  /** A request changes `requestable` to `granted`. */
  permission: Permission;
  pendingRequests: NotificationRequest[];
  isFailing: boolean;
}

export interface FakeNotificationScheduler extends NotificationScheduler {
  store: StoreApi<FakeSchedulerState>;
  /** Removes and returns the requests whose time has come. */
  deliverDueRequests: () => NotificationRequest[];
}

export function createFakeNotificationScheduler(): FakeNotificationScheduler {
  const store = createStore<FakeSchedulerState>(() => ({
    permission: 'requestable',
    pendingRequests: [],
    isFailing: false,
  }));

  function getOtherRequests(identifier: string): NotificationRequest[] {
    return store.getState().pendingRequests.filter((request) => request.identifier !== identifier);
  }

  return {
    store,
    deliverDueRequests() {
      const { pendingRequests } = store.getState();
      const dueRequests = pendingRequests.filter(({ triggerAtMs }) => triggerAtMs <= Date.now());
      store.setState({
        pendingRequests: pendingRequests.filter((request) => !dueRequests.includes(request)),
      });
      return dueRequests;
    },
    maxPendingCount: 60,
    getPermission: async () => store.getState().permission,
    async requestPermission() {
      if (store.getState().permission === 'requestable') store.setState({ permission: 'granted' });
    },
    getPendingRequests: async () => store.getState().pendingRequests,
    async scheduleRequest(request) {
      if (request.triggerAtMs <= Date.now()) {
        throw new RangeError(`triggerAtMs must be in the future, received ${request.triggerAtMs}`);
      }
      // iOS discards requests over its limit without an error.
      store.setState({
        pendingRequests: [...getOtherRequests(request.identifier), request].slice(
          -IOS_PENDING_LIMIT,
        ),
      });
      // Android stores a request before it sets the alarm, so a failed request is listed as pending.
      if (store.getState().isFailing) throw new Error('scheduleRequest failed: isFailing is set');
    },
    cancelRequest: async (identifier) =>
      store.setState({ pendingRequests: getOtherRequests(identifier) }),
  };
}
