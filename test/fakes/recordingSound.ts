import type { FakeClock } from '../../dev/fakes/fakeClock';
import { ALARM_PERIOD_MS, type AlarmSoundId, type SoundId } from '../../src/lib/sounds';
import type { SoundPlayer } from '../../src/services/devices';

export interface RecordingSoundPlayer extends SoundPlayer {
  readonly playedOnceIds: SoundId[];
  /** The chime or preview that was started last and not stopped. */
  getOneShotSoundId(): SoundId | null;
  getLoopingSoundId(): AlarmSoundId | null;
  /** How often the current loop has started its file. */
  getLoopPlayCount(): number;
  /** What a phone call or the death of the process does to the loop. */
  interruptLoop(): void;
}

export function createRecordingSoundPlayer(getElapsedMs: FakeClock['getElapsedMs']): RecordingSoundPlayer {
  const playedOnceIds: SoundId[] = [];
  let loop: { soundId: AlarmSoundId; startedAtMs: number } | null = null;
  let oneShotSoundId: SoundId | null = null;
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
    async playOnce(soundId) {
      playedOnceIds.push(soundId);
      oneShotSoundId = soundId;
    },
    async stopOnce() {
      oneShotSoundId = null;
    },
    getOneShotSoundId: () => oneShotSoundId,
    getLoopingSoundId: () => loop?.soundId ?? null,
    getLoopPlayCount: () => (loop ? 1 + Math.floor((getElapsedMs() - loop.startedAtMs) / ALARM_PERIOD_MS) : 0),
  };
}
