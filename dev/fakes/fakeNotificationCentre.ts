import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LoopRequest } from '../../src/services/adapters/notifications/loopingAlarms';
import type { NotificationKind, NotificationOptions } from '../../src/services/devices';
import type { FakeClock } from './fakeClock';
import type { FakeNotificationAudio } from './fakeNotificationAudio';
import type { PhoneStore } from './phoneState';

/** `standard` stands for expo-notifications, and `loop` for react-native-notify-kit. */
export type NotificationLibrary = 'standard' | 'loop';

export interface FakeNotification extends NotificationOptions {
  readonly library: NotificationLibrary;
  readonly kind: NotificationKind;
  readonly body: string;
  /** Only for the loop library. */
  readonly loopRequest?: LoopRequest;
}

export interface PresentedNotification extends FakeNotification {
  readonly presentedAtMs: number;
}

export interface ScheduledNotification extends FakeNotification {
  readonly dueAtElapsedMs: number;
}

/** The operating system's tray and schedule, which outlive the app's process. Each library has its own ids. */
export interface FakeNotificationCentre {
  /** The presented notifications, newest first. */
  readonly tray: StoreApi<{ readonly notifications: readonly PresentedNotification[] }>;
  addNotification(notification: FakeNotification): void;
  /** Without `id`, it removes every presented notification of `library`. */
  removePresented(library: NotificationLibrary, id?: string): void;
  /** Without `id`, it removes every scheduled notification of `library`. */
  removeScheduled(library: NotificationLibrary, id?: string): void;
  listScheduled(): ScheduledNotification[];
  /** Returns the notifications that fired. */
  presentDueNotifications(): FakeNotification[];
  /** Android boots with an empty tray. It presents an overdue loop, and skips what else fell due while it was off. */
  restoreAfterReboot(): void;
}

function createMatcher(library: NotificationLibrary, id?: string): (notification: FakeNotification) => boolean {
  return (notification) => notification.library === library && (id === undefined || notification.id === id);
}

export function createFakeNotificationCentre(
  clock: FakeClock,
  phone: PhoneStore,
  audio: FakeNotificationAudio,
): FakeNotificationCentre {
  const tray = createStore(() => ({ notifications: [] as readonly PresentedNotification[] }));
  let scheduled: readonly ScheduledNotification[] = [];

  function removePresented(library: NotificationLibrary, id?: string): void {
    const { notifications } = tray.getState();
    const removed = notifications.filter(createMatcher(library, id));
    removed.forEach(audio.handleRemoval);
    if (removed.length > 0) tray.setState({ notifications: notifications.filter((other) => !removed.includes(other)) });
  }

  function removeScheduled(library: NotificationLibrary, id?: string): void {
    const isMatch = createMatcher(library, id);
    scheduled = scheduled.filter((notification) => !isMatch(notification));
  }

  function presentNotification(notification: FakeNotification): void {
    if (phone.getState().notificationPermission !== 'granted') return;
    const isReplaced = createMatcher(notification.library, notification.id);
    const others = tray.getState().notifications.filter((other) => !isReplaced(other));
    audio.playNotification(notification);
    tray.setState({ notifications: [{ ...notification, presentedAtMs: clock.getTimeMs() }, ...others] });
  }

  function scheduleNotification(notification: FakeNotification, delayS: number): void {
    scheduled = [...scheduled, { ...notification, dueAtElapsedMs: clock.getElapsedMs() + delayS * 1000 }];
  }

  /** Moves each due notification to its next period, or removes it if it does not repeat. */
  function takeDueNotifications(): ScheduledNotification[] {
    const dueNotifications = scheduled.filter(({ dueAtElapsedMs }) => dueAtElapsedMs <= clock.getElapsedMs());
    for (const notification of dueNotifications) {
      const { library, id, trigger, dueAtElapsedMs } = notification;
      const overdueS = (clock.getElapsedMs() - dueAtElapsedMs) / 1000;
      removeScheduled(library, id);
      if (trigger?.repeats) scheduleNotification(notification, trigger.delayS - (overdueS % trigger.delayS));
    }
    return dueNotifications;
  }

  return {
    tray,
    removePresented,
    removeScheduled,
    listScheduled: () => [...scheduled],
    addNotification(notification) {
      removeScheduled(notification.library, notification.id);
      if (notification.trigger) scheduleNotification(notification, notification.trigger.delayS);
      else presentNotification(notification);
    },
    presentDueNotifications() {
      const dueNotifications = takeDueNotifications();
      dueNotifications.forEach(presentNotification);
      return dueNotifications;
    },
    restoreAfterReboot() {
      removePresented('standard');
      removePresented('loop');
      audio.resetCooldown();
      takeDueNotifications().filter(createMatcher('loop')).forEach(presentNotification);
    },
  };
}
