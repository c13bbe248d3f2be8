// Android's alarms. They are looping notifications of the alarm category, which Android 15 and later require for the
// alarm stream. The standard notifier presents everything else, and an alarm for which the loop library fails.
//
// The sound of any other notification ends a loop. So a scheduled alarm is scheduled again whenever its delivery is
// reported, which also postpones its backstop: the backstop sounds only once those reports stop.
import { Mutex } from 'async-mutex';
import { z } from 'zod/v3';

import { ALARM_SOUND_IDS, isAlarmSound } from '../../../lib/sounds';
import { ALARM_KINDS } from '../../../lib/watch/alarmPolicy';
import type { AlarmKind } from '../../../lib/watch/types';
import type { AlarmNotifier, Clock, NotifierListener } from '../../devices';

/** From a scheduled loop to its backstop. It includes the start of a headless runtime that handles the delivery. */
export const BACKSTOP_DELAY_S = 120;
/** Above the 60 s within which Android's notification cooldown lowers a sound. */
const REPEAT_PERIOD_S = 65;
/** Within 10 s the cooldown can mute a replacement, and a muted replacement stops the loop that it replaces. */
const MIN_REPLACEMENT_INTERVAL_MS = 12_000;

/** It is stored in the notification, so that a new runtime can handle its events. */
export const loopRequestSchema = z.object({
  id: z.string(),
  kind: z.enum([...ALARM_KINDS, 'test', 'watchdog']),
  title: z.string(),
  body: z.string(),
  actionTitle: z.string(),
  sound: z.enum(ALARM_SOUND_IDS),
  alarmKinds: z.array(z.enum(ALARM_KINDS)).readonly(),
  /** Null presents the notification at once. */
  dueAtMs: z.number().nullable(),
});

export type LoopRequest = Readonly<z.infer<typeof loopRequestSchema>>;

export interface PresentedLoop {
  readonly request: LoopRequest;
  readonly presentedAtMs: number;
}

export interface LoopListener {
  onDelivery(request: LoopRequest): Promise<void>;
  onAcknowledge(alarmKinds: readonly AlarmKind[]): Promise<void>;
}

/** Notifications of the alarm category that light the screen and loop their sound until they are removed. */
export interface LoopNotifier extends Pick<AlarmNotifier, 'cancel' | 'dismiss' | 'cancelAll' | 'listScheduledIds'> {
  /** Replaces the notification with the same id. One that falls due while the phone is off is presented at boot. */
  schedule(request: LoopRequest): Promise<void>;
  listPresented(): Promise<PresentedLoop[]>;
  setListener(listener: LoopListener): void;
}

/** An early replacement plays at a lowered volume, which a change of the text or an approach warning does not justify. */
function getAlarmKey({ kind, sound, alarmKinds }: LoopRequest): string {
  return [kind, sound, ...alarmKinds.filter((alarmKind) => alarmKind !== 'approach')].join();
}

export function withLoopingAlarms(notifier: AlarmNotifier, loopNotifier: LoopNotifier, clock: Clock): AlarmNotifier {
  /** A delivery is handled outside the watch's queue, and must not undo a concurrent postponement or cancellation. */
  const mutex = new Mutex();
  const dueTimesMsById = new Map<string, number>();
  /** Valid until the schedule changes. A new runtime lists it twice, for the storage markers and the watchdog. */
  let scheduledIds: string[] | null = null;
  let listener: NotifierListener | null = null;

  function getListener(): NotifierListener {
    if (!listener) throw new Error('setListener must be called before the notifier is used');
    return listener;
  }

  function changeSchedule(work: () => Promise<unknown>): Promise<void> {
    return mutex.runExclusive(async () => {
      scheduledIds = null;
      await work();
    });
  }

  /** Resolves to null if `operation` rejects, and reports the error. */
  function reportFailure<Result>(operation: Promise<Result>): Promise<Result | null> {
    return operation.catch((error: unknown) => {
      getListener().onError(error);
      return null;
    });
  }

  function scheduleStandard(
    { kind, body, id, title, sound, alarmKinds }: LoopRequest,
    delayS: number | null,
  ): Promise<void> {
    const trigger = delayS === null ? null : { delayS, repeats: true };
    return notifier.schedule(kind, body, { id, title, sound, alarmKinds, trigger });
  }

  async function findPresentedLoop(id: string): Promise<PresentedLoop | undefined> {
    return (await loopNotifier.listPresented()).find(({ request }) => request.id === id);
  }

  async function presentLoop(request: LoopRequest): Promise<void> {
    const presented = await findPresentedLoop(request.id);
    if (presented) {
      const ageMs = clock.getTimeMs() - presented.presentedAtMs;
      const isSameAlarm = getAlarmKey(presented.request) === getAlarmKey(request);
      if (ageMs >= 0 && ageMs < (isSameAlarm ? REPEAT_PERIOD_S * 1000 : MIN_REPLACEMENT_INTERVAL_MS)) return;
    }
    await loopNotifier.schedule(request);
  }

  async function presentAlarm(request: LoopRequest): Promise<void> {
    if ((await reportFailure(presentLoop(request))) === null) await scheduleStandard(request, null);
  }

  /** Rejects only if both libraries fail. */
  async function scheduleAlarm(request: LoopRequest, delayS: number): Promise<void> {
    const dueAtMs = clock.getTimeMs() + delayS * 1000;
    dueTimesMsById.set(request.id, dueAtMs);
    if ((await reportFailure(loopNotifier.schedule({ ...request, dueAtMs }))) !== null) {
      await reportFailure(scheduleStandard(request, delayS + BACKSTOP_DELAY_S));
      return;
    }
    await scheduleStandard(request, delayS);
    // The loop that could not be postponed would sound at its earlier time.
    await reportFailure(loopNotifier.cancel(request.id));
  }

  async function repeatAlarm(request: LoopRequest): Promise<void> {
    const isPostponed = (dueTimesMsById.get(request.id) ?? 0) > clock.getTimeMs();
    if (!isPostponed && (await findPresentedLoop(request.id))) await scheduleAlarm(request, REPEAT_PERIOD_S);
  }

  async function handleDelivery(request: LoopRequest): Promise<void> {
    if (request.dueAtMs !== null) await reportFailure(changeSchedule(() => repeatAlarm(request)));
  }

  /** Resolves to the ids of both libraries. A library that fails contributes none. */
  async function mergeIds(lists: readonly Promise<string[]>[]): Promise<string[]> {
    const results = await Promise.all(lists.map(reportFailure));
    if (results.every((ids) => ids === null)) throw new Error('Neither library could list its notifications');
    return [...new Set(results.flatMap((ids) => ids ?? []))];
  }

  return {
    ...notifier,
    setListener(newListener) {
      listener = newListener;
      notifier.setListener(newListener);
      try {
        loopNotifier.setListener({ onAcknowledge: newListener.onAcknowledge, onDelivery: handleDelivery });
      } catch (error) {
        // This runs while the entry module loads, where an exception would also disable the standard notifier.
        newListener.onError(error);
      }
    },
    schedule(kind, body, options) {
      const { id, title, sound, trigger, alarmKinds = [] } = options;
      if (kind === 'status' || kind === 'reminder' || !isAlarmSound(sound) || trigger?.repeats === false) {
        return changeSchedule(() => notifier.schedule(kind, body, options));
      }
      const actionTitle = getListener().getAcknowledgeTitle();
      const request = { id, kind, title, body, actionTitle, sound, alarmKinds, dueAtMs: null };
      return changeSchedule(() => (trigger ? scheduleAlarm(request, trigger.delayS) : presentAlarm(request)));
    },
    cancel: (id) => changeSchedule(() => Promise.all([loopNotifier.cancel(id), notifier.cancel(id)])),
    cancelAll: () => changeSchedule(() => Promise.all([loopNotifier.cancelAll(), notifier.cancelAll()])),
    async dismiss(id) {
      await Promise.all([loopNotifier.dismiss(id), notifier.dismiss(id)]);
    },
    listScheduledIds: () =>
      mutex.runExclusive(async () => {
        scheduledIds ??= await mergeIds([loopNotifier.listScheduledIds(), notifier.listScheduledIds()]);
        return scheduledIds;
      }),
    listPresentedIds() {
      const loopIds = loopNotifier.listPresented().then((loops) => loops.map(({ request }) => request.id));
      return mergeIds([loopIds, notifier.listPresentedIds()]);
    },
  };
}
