import type { Devices } from '../devices';
import { createCompass } from './compass';
import { openDatabase } from './database';
import { createFixSource } from './fixSource';
import { createHaptics } from './haptics';
import { createLanguageStorage } from './languageStorage';
import { createNotifier } from './notifications/notifier';
import { createPhoneFileDevices } from './phoneFileDevices';
import { createPowerSource } from './powerSource';
import { createSoundPlayer } from './soundPlayer';
import { createStepSource } from './stepSource';
import { createSystemServices } from './systemServices';
import { createVolumeControl } from './volumeControl';

/** Call it once, while the entry module loads. It needs no Android activity, so it also runs in a headless runtime. */
export function createPhoneDevices(): Devices {
  return {
    clock: { getTimeMs: () => Date.now() },
    fixSource: createFixSource(),
    compass: createCompass(),
    // app.config.ts adds the entitlement from the same variable.
    notifier: createNotifier({ hasCriticalAlertEntitlement: process.env.EXPO_PUBLIC_CRITICAL_ALERTS === 'true' }),
    soundPlayer: createSoundPlayer(),
    volume: createVolumeControl(),
    haptics: createHaptics(),
    stepSource: createStepSource(),
    power: createPowerSource(),
    system: createSystemServices(),
    languageStorage: createLanguageStorage(),
    ...createPhoneFileDevices(),
    openDatabase,
  };
}
