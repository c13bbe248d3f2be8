import type { Devices } from '../devices';
import { createCompass } from './compass';
import { openDatabase } from './database';
import { createFixSource } from './fixSource';
import { createHaptics } from './haptics';
import { createLanguageStorage } from './languageStorage';
import { createExpoNotifier } from './notifications/expoNotifier';
import { createLoopNotifier } from './notifications/loopNotifier';
import { combineNotifiers } from './notifications/notifier';
import { createPhoneFileDevices } from './phoneFileDevices';
import { createPowerSource } from './powerSource';
import { createSoundPlayer } from './soundPlayer';
import { createStepSource } from './stepSource';
import { createSystemServices } from './systemServices';
import { createVolumeControl } from './volumeControl';

/** Call it once, while the entry module loads. It needs no Android activity, so it also runs in a headless runtime. */
export function createPhoneDevices(): Devices {
  const clock = { getTimeMs: () => Date.now() };
  // app.config.ts adds the entitlement from the same variable.
  const hasCriticalAlertEntitlement = process.env.EXPO_PUBLIC_CRITICAL_ALERTS === 'true';
  return {
    clock,
    fixSource: createFixSource(),
    compass: createCompass(),
    notifier: combineNotifiers(createExpoNotifier({ hasCriticalAlertEntitlement }), createLoopNotifier(), clock),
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
