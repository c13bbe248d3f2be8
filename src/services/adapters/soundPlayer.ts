import { createAudioPlayer, setAudioModeAsync, type AudioMode, type AudioPlayer } from 'expo-audio';

import type { AlarmSoundId, SoundId } from '../../lib/sounds';
import type { SoundPlayer } from '../devices';

const SOUND_ASSETS: Readonly<Record<SoundId, number>> = {
  siren: require('../../../assets/sounds/siren.wav'),
  horn: require('../../../assets/sounds/horn.wav'),
  bell: require('../../../assets/sounds/bell.wav'),
  chime: require('../../../assets/sounds/chime.wav'),
};

// Each call replaces the whole mode. iOS cannot activate a non-mixable session in the background, and on Android
// mixing skips the audio focus request, which a background app can be denied.
const AUDIO_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'mixWithOthers',
};

interface Loop {
  readonly soundId: AlarmSoundId;
  readonly player: AudioPlayer;
  error: Error | null;
}

function createPlayer(soundId: SoundId): AudioPlayer {
  // By default iOS deactivates the audio session 100 ms after a player pauses, which cuts off a sound that is loading.
  return createAudioPlayer(SOUND_ASSETS[soundId], { keepAudioSessionActive: true });
}

function releasePlayer(player: AudioPlayer): void {
  // `remove` only unregisters the player, and `release` frees it asynchronously on Android.
  player.pause();
  player.remove();
  player.release();
}

function createLoop(soundId: AlarmSoundId): Loop {
  const loop: Loop = { soundId, player: createPlayer(soundId), error: null };
  loop.player.loop = true;
  loop.player.addListener('playbackStatusUpdate', ({ error }) => {
    if (error) loop.error = new Error(`Playback of sound "${soundId}" failed: ${error}`);
  });
  return loop;
}

/**
 * A load failure arrives only as an event, and waiting for one could block the alarm. So `playLoop` resolves once
 * playback is requested, and the next call rejects if the sound has failed since.
 */
export function createSoundPlayer(): SoundPlayer {
  let loop: Loop | null = null;
  let oneShotPlayer: AudioPlayer | null = null;
  const errorsBySoundId = new Map<AlarmSoundId, Error>();

  function releaseLoop(): void {
    const player = loop?.player;
    loop = null;
    if (player) releasePlayer(player);
  }

  function releaseOneShot(): void {
    const player = oneShotPlayer;
    oneShotPlayer = null;
    if (player) releasePlayer(player);
  }

  function selectLoop(soundId: AlarmSoundId): Loop {
    if (loop?.error) {
      const failedLoop = loop;
      errorsBySoundId.set(loop.soundId, loop.error);
      releaseLoop();
      if (failedLoop.soundId === soundId) throw failedLoop.error;
    }
    if (loop?.soundId === soundId) return loop;
    // A failed sound is retried only while nothing plays, so that it never displaces the caller's fallback.
    const previousError = errorsBySoundId.get(soundId);
    if (loop && previousError) throw previousError;
    releaseLoop();
    loop = createLoop(soundId);
    return loop;
  }

  return {
    async playLoop(soundId) {
      const selectedLoop = selectLoop(soundId);
      // Set on every call: the iOS audio session is shared with other libraries.
      await setAudioModeAsync(AUDIO_MODE);
      if (loop === selectedLoop) selectedLoop.player.play();
    },
    async stopLoop() {
      errorsBySoundId.clear();
      releaseLoop();
    },
    async playOnce(soundId) {
      releaseOneShot();
      const player = createPlayer(soundId);
      oneShotPlayer = player;
      await setAudioModeAsync(AUDIO_MODE);
      if (oneShotPlayer === player) player.play();
    },
    async stopOnce() {
      releaseOneShot();
    },
  };
}
