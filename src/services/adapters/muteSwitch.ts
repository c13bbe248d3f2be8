import { AppState } from 'react-native';
import { VolumeManager } from 'react-native-volume-manager';

/** The library's minimum. */
const PROBE_INTERVAL_S = 0.5;
/** One interval, the silent sound of 0.5 s that the library times, and a margin. */
const PROBE_DURATION_MS = 1_500;

/**
 * Returns a function that reads the iOS mute switch. The library cannot be queried: it probes in the foreground, and
 * emits the first result and then only changes, even to a new listener. So one listener stays subscribed, and a read
 * waits for a fixed time instead of an event. Unlike Android, iOS runs timers whenever it runs JavaScript.
 */
export function createMuteSwitchReader(): () => Promise<boolean> {
  let isMuted: boolean | null = null;
  let probeCompletion: Promise<void> | null = null;

  function waitForProbe(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, PROBE_DURATION_MS));
  }

  // The switch may have moved while probing was paused in the background.
  AppState.addEventListener('change', (state) => {
    if (state === 'active' && probeCompletion) probeCompletion = waitForProbe();
  });

  return async () => {
    if (!probeCompletion) {
      VolumeManager.setNativeSilenceCheckInterval(PROBE_INTERVAL_S);
      VolumeManager.addSilentListener((status) => {
        isMuted = status.isMuted;
      });
      // A probe that the library scheduled while loading still has a longer interval.
      probeCompletion = waitForProbe().then(() => (isMuted === null ? waitForProbe() : undefined));
    }
    await probeCompletion;
    if (isMuted === null) throw new Error('The mute switch probe reported no result');
    return isMuted;
  };
}
