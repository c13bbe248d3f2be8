// Failures to inject into a test phone, and what the crew would hear.
import { createServices, type Services } from '../../src/services/createServices';
import type { Devices } from '../../src/services/devices';
import type { TestPhone } from './testPhone';

/** For a test that provokes a reported fault. Restore it with `jest.restoreAllMocks`. */
export function silenceFaultLog(): void {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
}

export const failDevice = (device, methodName: string) =>
  jest.spyOn(device, methodName).mockRejectedValue(new Error(`${methodName} failed`));

/** The location task is not running afterwards, which is the worse case. */
export async function rebootPhone(phone: TestPhone, downtimeMs: number): Promise<void> {
  phone.killProcess();
  await phone.fixSource.stopBackgroundUpdates();
  phone.clock.advanceTime(downtimeMs);
  phone.notifier.restoreAfterReboot();
}

/** Starts a new process with a user interface. */
export function reopenApp(phone: TestPhone): Promise<void> {
  phone.killProcess();
  return phone.getServices().foreground.openApp();
}

export const sendCommand = (phone: TestPhone, type: string, fields = {}) =>
  phone.getServices().watch.sendCommand({ type, ...fields });

/** Seconds since the phone was created at which a notification of `kind` sounded. */
export const listSoundTimesS = (phone: TestPhone, kind: string): number[] =>
  phone.soundedNotifications.filter((sounded) => sounded.kind === kind).map(({ elapsedMs }) => elapsedMs / 1000);

export const listPresented = (phone: TestPhone, kind?: string) =>
  phone.notifier.tray.getState().notifications.filter((notification) => !kind || notification.kind === kind);

export const listFaults = (phone: TestPhone) => phone.getServices().stores.fault.getState().faults;

export const countRows = (phone: TestPhone, table: string): number =>
  phone.sqlite.selectRows<{ rowCount: number }>(`SELECT count(*) AS rowCount FROM ${table}`)[0].rowCount;

export const getStoredStatus = (phone: TestPhone) => phone.sqlite.selectRows('SELECT state FROM Watch').at(-1)?.state;

/** Everything that a watch keeps running on the phone. */
export const getOutputs = (phone: TestPhone) => ({
  presentedKinds: listPresented(phone).map(({ kind }) => kind),
  scheduledKinds: phone.notifier.listScheduled().map(({ kind }) => kind),
  loopingSoundId: phone.soundPlayer.getLoopingSoundId(),
  isLocating: phone.fixSource.isUpdatingInBackground(),
});

export const NO_OUTPUTS = { presentedKinds: [], scheduledKinds: [], loopingSoundId: null, isLocating: false };

export interface KillableProcess {
  readonly services: Services;
  /**
   * Runs `work`, and kills the process in place of the device call or SQL statement that follows the first
   * `callCount`. Resolves to false if `work` needed no more than that.
   */
  runUntilKilled(callCount: number, work: () => Promise<unknown>): Promise<boolean>;
}

const INTERCEPTED_DEVICES = ['fixSource', 'notifier', 'soundPlayer', 'volume', 'stepSource', 'power'] as const;

/** Replaces the phone's process by one that can die in the middle of an event. */
export function startKillableProcess(phone: TestPhone): KillableProcess {
  let remainingCallCount = Infinity;
  let notifyKilled = (): void => undefined;

  const interceptCalls = (target) =>
    new Proxy(target, {
      get(_target, name) {
        if (typeof target[name] !== 'function') return target[name];
        return (...parameters) => {
          remainingCallCount -= 1;
          if (remainingCallCount >= 0) return target[name](...parameters);
          notifyKilled();
          return new Promise(() => undefined);
        };
      },
    });

  phone.killProcess();
  const devices: Devices = {
    ...phone,
    ...Object.fromEntries(INTERCEPTED_DEVICES.map((name) => [name, interceptCalls(phone[name])])),
    openDatabase: async () => interceptCalls(await phone.openDatabase()),
  };

  return {
    services: createServices(devices),
    async runUntilKilled(callCount, work) {
      remainingCallCount = callCount;
      const killed = new Promise<boolean>((resolve) => (notifyKilled = () => resolve(true)));
      const isKilled = await Promise.race([killed, work().then(() => false)]);
      if (isKilled) {
        phone.sqlite.abortTransaction();
        phone.killProcess();
      } else {
        remainingCallCount = Infinity;
      }
      return isKilled;
    },
  };
}
