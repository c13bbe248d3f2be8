import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  AlarmNotifier,
  NotificationKind,
  NotificationLabels,
  NotificationOptions,
} from '../../src/services/devices';
import type { FakeClock } from './fakeClock';
import type { PhoneStore } from './phoneState';

export interface FakeNotification extends NotificationOptions {
  readonly kind: NotificationKind;
  readonly body: string;
}

export interface ScheduledNotification extends FakeNotification {
  readonly dueAtElapsedMs: number;
}

/** The operating system's side of notifications. It outlives the app's process. */
export interface FakeNotifier extends AlarmNotifier {
  /** The presented notifications, newest first. */
  readonly tray: StoreApi<{ readonly notifications: readonly FakeNotification[] }>;
  listScheduled(): ScheduledNotification[];
  getLabels(): NotificationLabels | null;
  presentDueNotifications(): void;
  /** What Android does when it boots: the tray is empty, and whatever fell due while it was off does not fire. */
  restoreAfterReboot(): void;
  pressAcknowledge(): Promise<void>;
}

export function createFakeNotifier(clock: FakeClock, phone: PhoneStore): FakeNotifier {
  const tray = createStore(() => ({ notifications: [] as readonly FakeNotification[] }));
  const scheduled = new Map<string, ScheduledNotification>();
  let labels: NotificationLabels | null = null;
  let acknowledgeListener: (() => Promise<void>) | undefined;

  function listOthers(id: string): FakeNotification[] {
    return tray.getState().notifications.filter((notification) => notification.id !== id);
  }

  function presentNotification(notification: FakeNotification): void {
    if (phone.getState().notificationPermission !== 'granted') return;
    tray.setState({ notifications: [{ ...notification }, ...listOthers(notification.id)] });
  }

  function scheduleNotification(notification: FakeNotification, delayS: number): void {
    scheduled.set(notification.id, { ...notification, dueAtElapsedMs: clock.getElapsedMs() + delayS * 1000 });
  }

  async function dismiss(id: string): Promise<void> {
    const notifications = listOthers(id);
    if (notifications.length < tray.getState().notifications.length) tray.setState({ notifications });
  }

  return {
    tray,
    dismiss,
    async configure(newLabels) {
      labels = newLabels;
    },
    async schedule(kind, body, options) {
      if (options.trigger) scheduleNotification({ ...options, kind, body }, options.trigger.delayS);
      else presentNotification({ ...options, kind, body });
    },
    cancel(id) {
      scheduled.delete(id);
      return dismiss(id);
    },
    async cancelAll() {
      scheduled.clear();
      tray.setState({ notifications: [] });
    },
    listScheduledIds: async () => [...scheduled.keys()],
    listPresentedIds: async () => tray.getState().notifications.map(({ id }) => id),
    setAcknowledgeListener(listener) {
      acknowledgeListener = listener;
    },
    getPermission: async () => phone.getState().notificationPermission,
    requestPermission: async () => phone.setState(({ promptAnswer }) => ({ notificationPermission: promptAnswer })),
    isSoundEnabled: async () => phone.getState().isNotificationSoundEnabled,
    canBypassDoNotDisturb: async () => phone.getState().canBypassDoNotDisturb,
    listScheduled: () => [...scheduled.values()],
    getLabels: () => labels,
    presentDueNotifications() {
      for (const notification of scheduled.values()) {
        if (notification.dueAtElapsedMs > clock.getElapsedMs()) continue;
        if (notification.trigger?.repeats) scheduleNotification(notification, notification.trigger.delayS);
        else scheduled.delete(notification.id);
        presentNotification(notification);
      }
    },
    restoreAfterReboot() {
      tray.setState({ notifications: [] });
      for (const notification of scheduled.values()) {
        const { id, trigger, dueAtElapsedMs } = notification;
        const overdueS = (clock.getElapsedMs() - dueAtElapsedMs) / 1000;
        if (overdueS < 0) continue;
        if (trigger?.repeats) scheduleNotification(notification, trigger.delayS - (overdueS % trigger.delayS));
        else scheduled.delete(id);
      }
    },
    pressAcknowledge: async () => acknowledgeListener?.(),
  };
}
