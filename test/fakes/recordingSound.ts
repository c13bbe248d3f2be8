import type { FakeClock } from '../../dev/fakes/fakeClock';
import type { FakeNotification, FakeNotifier } from '../../dev/fakes/fakeNotifier';
import { ALARM_PERIOD_MS, type AlarmSoundId, type SoundId } from '../../src/lib/sounds';
import type { SoundPlayer } from '../../src/services/devices';

export interface RecordingSoundPlayer extends SoundPlayer {
  readonly playedOnceIds: SoundId[];
  getLoopingSoundId(): AlarmSoundId | null;
  /** How often the current loop has started its file. */
  getLoopPlayCount(): number;
  /** What a phone call or the death of the process does to the loop. */
  interruptLoop(): void;
}

export function createRecordingSoundPlayer(getElapsedMs: FakeClock['getElapsedMs']): RecordingSoundPlayer {
  const playedOnceIds: SoundId[] = [];
  let loop: { soundId: AlarmSoundId; startedAtMs: number } | null = null;
  const interruptLoop = (): void => {
    loop = null;
  };
  return {
    playedOnceIds,
    interruptLoop,
    async playLoop(soundId) {
      if (loop?.soundId !== soundId) loop = { soundId, startedAtMs: getElapsedMs() };
    },
    stopLoop: async () => interruptLoop(),
    playOnce: async (soundId) => void playedOnceIds.push(soundId),
    stopOnce: async () => undefined,
    getLoopingSoundId: () => loop?.soundId ?? null,
    getLoopPlayCount: () => (loop ? 1 + Math.floor((getElapsedMs() - loop.startedAtMs) / ALARM_PERIOD_MS) : 0),
  };
}

export type SoundedNotification = FakeNotification & { readonly elapsedMs: number };

/** Returns a list that grows with each notification that `notifier` presents with a sound. */
export function recordSoundedNotifications(notifier: FakeNotifier, clock: FakeClock): SoundedNotification[] {
  const sounded: SoundedNotification[] = [];
  notifier.tray.subscribe(({ notifications: [newest] }, previous) => {
    if (newest?.sound && !previous.notifications.includes(newest))
      sounded.push({ ...newest, elapsedMs: clock.getElapsedMs() });
  });
  return sounded;
}
