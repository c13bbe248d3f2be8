import type { Clock, Compass, PowerSource, StepSource, VolumeControl } from '../../src/services/devices';
import type { PhoneStore } from './phoneState';

export interface FakeStepSource extends StepSource {
  addSteps(count: number): void;
}

export function createFakeStepSource(clock: Clock, phone: PhoneStore): FakeStepSource {
  let reports: { timeMs: number; count: number }[] = [];
  return {
    getPermission: async () => phone.getState().motionPermission,
    requestPermission: async () => phone.setState(({ promptAnswer }) => ({ motionPermission: promptAnswer })),
    async countRecentSteps(windowMs) {
      reports = reports.filter(({ timeMs }) => timeMs > clock.getTimeMs() - windowMs);
      return reports.reduce((total, { count }) => total + count, 0);
    },
    stop() {
      reports = [];
    },
    addSteps(count) {
      if (phone.getState().motionPermission === 'granted') reports.push({ timeMs: clock.getTimeMs(), count });
    },
  };
}

export function createFakeCompass(phone: PhoneStore): Compass {
  return {
    async subscribeToHeading(listener) {
      const { heading } = phone.getState();
      if (!heading) throw new Error('the phone has no magnetometer');
      listener(heading);
      return phone.subscribe((state) => state.heading && listener(state.heading));
    },
  };
}

export function createFakePowerSource(phone: PhoneStore): PowerSource {
  return {
    getBatteryStatus: async () => phone.getState().battery,
    getPowerSaving: async () => phone.getState().powerSaving,
  };
}

export function createFakeVolumeControl(phone: PhoneStore): VolumeControl {
  return {
    getLevels: async () => phone.getState().volume,
    setLevels: async (volume) => phone.setState({ volume }),
    isMuted: async () => phone.getState().isMuted,
  };
}
