// The app's own combination of notifiers, on fakes of the two notification libraries.
import { MIN_PERIOD_S, toSeriesId } from '../../src/services/adapters/notifications/alarmSeries';
import type { LoopListener, LoopNotifier } from '../../src/services/adapters/notifications/loopingAlarms';
import { combineNotifiers } from '../../src/services/adapters/notifications/notifier';
import type { AlarmNotifier, NotificationKind, NotificationLabels, NotifierListener } from '../../src/services/devices';
import type { SystemServices } from '../../src/services/systemServices';
import type { FakeClock } from './fakeClock';
import { createFakeNotificationAudio, type FakeNotificationAudio } from './fakeNotificationAudio';
import {
  createFakeNotificationCentre,
  type FakeNotificationCentre,
  type NotificationLibrary,
  type PresentedNotification,
  type ScheduledNotification,
} from './fakeNotificationCentre';
import type { PhoneStore } from './phoneState';

export interface FakeNotifier extends AlarmNotifier, Pick<FakeNotificationCentre, 'tray' | 'restoreAfterReboot'> {
  readonly audio: FakeNotificationAudio;
  /** A fault that is injected here applies from the next runtime on. */
  readonly libraries: { readonly standard: AlarmNotifier; readonly loop: LoopNotifier };
  /** Every scheduled notification of both libraries, including backstops and the members of a series. */
  listAllScheduled(): ScheduledNotification[];
  /** For each id that the app has scheduled, the notification that is due first. */
  listScheduled(): ScheduledNotification[];
  getLabels(): NotificationLabels | null;
  /** Returns, for each loop that fired, a function that reports its delivery to the app. */
  presentDueNotifications(): (() => Promise<void>)[];
  /**
   * Presses the action of the newest notification of `kind`, or of any kind. If none is presented, the press
   * arrives late, for a notification that named no kind.
   */
  pressAcknowledge(kind?: NotificationKind): Promise<void>;
}

type RemovalMethods = Pick<AlarmNotifier, 'cancel' | 'dismiss' | 'cancelAll' | 'listScheduledIds'>;

function createRemovalMethods(centre: FakeNotificationCentre, library: NotificationLibrary): RemovalMethods {
  async function cancelNotifications(id?: string): Promise<void> {
    centre.removeScheduled(library, id);
    centre.removePresented(library, id);
  }
  return {
    cancel: cancelNotifications,
    cancelAll: () => cancelNotifications(),
    dismiss: async (id) => centre.removePresented(library, id),
    listScheduledIds: async () =>
      centre.listScheduled().flatMap((entry) => (entry.library === library ? entry.id : [])),
  };
}

export function createFakeNotifier(clock: FakeClock, phone: PhoneStore, system: SystemServices): FakeNotifier {
  const audio = createFakeNotificationAudio(clock, phone, system);
  const centre = createFakeNotificationCentre(clock, phone, audio);
  const listPresented = (): readonly PresentedNotification[] => centre.tray.getState().notifications;
  let labels: NotificationLabels | null = null;
  let standardListener: NotifierListener | undefined;
  let loopListener: LoopListener | undefined;

  const standard: AlarmNotifier = {
    ...createRemovalMethods(centre, 'standard'),
    configure: async (newLabels) => void (labels = newLabels),
    async schedule(kind, body, options) {
      const { trigger } = options;
      if (trigger?.repeats && trigger.delayS < MIN_PERIOD_S)
        throw new Error(`period of ${trigger.delayS} s is too short`);
      centre.addNotification({ ...options, library: 'standard', kind, body });
    },
    listPresentedIds: async () => listPresented().flatMap(({ library, id }) => (library === 'standard' ? id : [])),
    setListener: (listener) => void (standardListener = listener),
    getPermission: async () => phone.getState().notificationPermission,
    requestPermission: async () => phone.setState(({ promptAnswer }) => ({ notificationPermission: promptAnswer })),
    isSoundEnabled: async () => phone.getState().isNotificationSoundEnabled,
  };

  const loop: LoopNotifier = {
    ...createRemovalMethods(centre, 'loop'),
    async schedule(loopRequest) {
      const { id, kind, title, body, sound, alarmKinds, dueAtMs } = loopRequest;
      const trigger = dueAtMs === null ? null : { delayS: (dueAtMs - clock.getTimeMs()) / 1000, repeats: false };
      centre.addNotification({ library: 'loop', id, kind, title, body, sound, alarmKinds, trigger, loopRequest });
    },
    listPresented: async () =>
      listPresented().flatMap(({ loopRequest: request, presentedAtMs }) => (request ? { request, presentedAtMs } : [])),
    setListener: (listener) => void (loopListener = listener),
  };

  const createRuntimeNotifier = (): AlarmNotifier =>
    combineNotifiers(standard, system.platform === 'android' ? loop : null, clock);
  let notifier = createRuntimeNotifier();

  return {
    ...standard,
    // Each runtime calls this once, so it is where the state in the memory of the previous runtime is discarded.
    setListener(listener) {
      notifier = createRuntimeNotifier();
      notifier.setListener(listener);
    },
    schedule: (kind, body, options) => notifier.schedule(kind, body, options),
    cancel: (id) => notifier.cancel(id),
    dismiss: (id) => notifier.dismiss(id),
    cancelAll: () => notifier.cancelAll(),
    listScheduledIds: () => notifier.listScheduledIds(),
    listPresentedIds: () => notifier.listPresentedIds(),

    audio,
    libraries: { standard, loop },
    tray: centre.tray,
    restoreAfterReboot: centre.restoreAfterReboot,
    getLabels: () => labels,
    listAllScheduled: centre.listScheduled,
    listScheduled() {
      const notifications = centre.listScheduled().sort((a, b) => a.dueAtElapsedMs - b.dueAtElapsedMs);
      const seriesIds = notifications.map(({ id }) => toSeriesId(id));
      return notifications.filter(({ id }, index) => seriesIds.indexOf(toSeriesId(id)) === index);
    },
    presentDueNotifications: () =>
      centre
        .presentDueNotifications()
        .flatMap(({ loopRequest }) => (loopRequest ? async () => loopListener?.onDelivery(loopRequest) : [])),
    async pressAcknowledge(kind) {
      const notification = listPresented().find((presented) =>
        kind ? presented.kind === kind : presented.kind !== 'status' && presented.kind !== 'reminder',
      );
      if (notification) centre.removePresented(notification.library, notification.id);
      audio.resetCooldown();
      const listener = notification?.library === 'loop' ? loopListener : standardListener;
      await listener?.onAcknowledge(notification?.alarmKinds ?? []);
    },
  };
}
