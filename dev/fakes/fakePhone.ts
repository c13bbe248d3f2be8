import { createStore } from 'zustand/vanilla';

import type { Devices } from '../../src/services/devices';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeFixSource, type FakeFixSource } from './fakeFixSource';
import { createFakeNotifier, type FakeNotifier } from './fakeNotifier';
import {
  createFakeCompass,
  createFakePowerSource,
  createFakeStepSource,
  createFakeVolumeControl,
  type FakeStepSource,
} from './fakeSensors';
import { createFakeSystem } from './fakeSystem';
import { openFaultyDatabase } from './faultyDatabase';
import { createFaultyFileDevices } from './faultyFileDevices';
import { READY_PHONE_STATE, type PhoneStore } from './phoneState';

/** The devices that differ between the preview and the tests. */
export type HostDevices = Omit<Devices, keyof FakeDevices | 'compass' | 'volume' | 'haptics' | 'power' | 'system'>;

interface FakeDevices {
  readonly clock: FakeClock;
  readonly fixSource: FakeFixSource;
  readonly notifier: FakeNotifier;
  readonly stepSource: FakeStepSource;
}

/** A phone whose state outlives the app's services, as a real one outlives the app's process. */
export type FakePhone = Omit<Devices, keyof FakeDevices> & FakeDevices & { readonly state: PhoneStore };

export function createFakePhone(startTimeMs: number, hostDevices: HostDevices): FakePhone {
  const state = createStore(() => READY_PHONE_STATE);
  const clock = createFakeClock(startTimeMs);
  const system = createFakeSystem(state);
  return {
    ...hostDevices,
    ...createFaultyFileDevices(state, hostDevices),
    state,
    clock,
    fixSource: createFakeFixSource(state),
    notifier: createFakeNotifier(clock, state, system),
    stepSource: createFakeStepSource(clock, state),
    compass: createFakeCompass(state),
    volume: createFakeVolumeControl(state),
    power: createFakePowerSource(state),
    system,
    haptics: { vibrateAlarm: async () => undefined, vibrateConfirmation: async () => undefined },
    openDatabase: () => openFaultyDatabase(state, hostDevices.openDatabase),
  };
}
