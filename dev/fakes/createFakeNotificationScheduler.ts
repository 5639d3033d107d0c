import type {
  NotificationPermission,
  NotificationRequest,
  NotificationScheduler,
} from '@/interfaces/NotificationScheduler';
import { createStore, type StoreApi } from 'zustand/vanilla';

const IOS_PENDING_LIMIT = 64;

interface FakeSchedulerState {
  /** A request changes `requestable` to `granted`. */
  permission: NotificationPermission;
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
      return store.getState().permission;
    },
    getPendingRequests: async () => store.getState().pendingRequests,
    async scheduleRequest(request) {
      if (store.getState().isFailing) throw new Error('scheduleRequest failed: isFailing is set');
      if (request.triggerAtMs <= Date.now()) {
        throw new RangeError(`triggerAtMs must be in the future, received ${request.triggerAtMs}`);
      }
      // iOS discards requests over its limit without an error.
      store.setState({
        pendingRequests: [...getOtherRequests(request.identifier), request].slice(
          -IOS_PENDING_LIMIT,
        ),
      });
    },
    cancelRequest: async (identifier) =>
      store.setState({ pendingRequests: getOtherRequests(identifier) }),
  };
}
