// How the operating system sounds notifications. The Android rules are those of Android 15 and later, modelled on
// `NotificationAttentionHelper.java` with the notification cooldown switched on.
import type { SystemServices } from '../../src/services/systemServices';
import type { FakeClock } from './fakeClock';
import type { FakeNotification } from './fakeNotificationCentre';
import type { PhoneStore } from './phoneState';

const RATE_LIMIT_MS = 1_000;
const LOWERING_TIMEOUT_MS = 60_000;
const MUTING_TIMEOUT_MS = 10_000;

type CooldownLevel = 'full' | 'lowered' | 'muted';

export interface SoundedNotification extends FakeNotification {
  readonly elapsedMs: number;
  readonly stream: 'alarm' | 'notification';
  readonly isLowered: boolean;
}

export interface FakeNotificationAudio {
  /** Grows with each notification that is audible. */
  readonly soundedNotifications: SoundedNotification[];
  getLoopingNotification(): FakeNotification | null;
  /** What the sound of another app's notification does to a loop. */
  interruptLoop(): void;
  playNotification(notification: FakeNotification): void;
  handleRemoval(notification: FakeNotification): void;
  /** A reboot and a press on a notification both end the cooldown. */
  resetCooldown(): void;
}

function getNextLevel(level: CooldownLevel, intervalMs: number): CooldownLevel {
  if (level === 'full') return intervalMs < LOWERING_TIMEOUT_MS ? 'lowered' : 'full';
  if (intervalMs < MUTING_TIMEOUT_MS) return 'muted';
  return level === 'lowered' && intervalMs > LOWERING_TIMEOUT_MS ? 'full' : 'lowered';
}

export function createFakeNotificationAudio(
  clock: FakeClock,
  phone: PhoneStore,
  system: SystemServices,
): FakeNotificationAudio {
  const soundedNotifications: SoundedNotification[] = [];
  let loopingNotification: FakeNotification | null = null;
  let cooldownLevel: CooldownLevel = 'full';
  let lastSoundElapsedMs = -Infinity;

  function applyAndroidRules(stream: SoundedNotification['stream']): CooldownLevel {
    const intervalMs = clock.getElapsedMs() - lastSoundElapsedMs;
    if (intervalMs < RATE_LIMIT_MS || (stream === 'notification' && phone.getState().isDoNotDisturbOn)) return 'muted';
    cooldownLevel = getNextLevel(cooldownLevel, intervalMs);
    return cooldownLevel;
  }

  function handleRemoval({ id, library }: FakeNotification): void {
    if (loopingNotification?.id === id && library === 'loop') loopingNotification = null;
  }

  return {
    soundedNotifications,
    handleRemoval,
    getLoopingNotification: () => loopingNotification,
    interruptLoop() {
      loopingNotification = null;
    },
    playNotification(notification) {
      if (!notification.sound) return;
      // Only the loop library sets the alarm category.
      const stream = notification.library === 'loop' ? 'alarm' : 'notification';
      const level = system.platform === 'android' ? applyAndroidRules(stream) : 'full';
      if (level === 'muted') return handleRemoval(notification);
      lastSoundElapsedMs = clock.getElapsedMs();
      loopingNotification = notification.library === 'loop' ? notification : null;
      soundedNotifications.push({
        ...notification,
        elapsedMs: lastSoundElapsedMs,
        stream,
        isLowered: level !== 'full',
      });
    },
    resetCooldown() {
      cooldownLevel = 'full';
      lastSoundElapsedMs = -Infinity;
    },
  };
}
