// Fault injection and process control for a test phone: device errors, reboots, kills, restarts and watch commands.
import { createServices, type Services } from '../../src/services/createServices';
import type { Devices } from '../../src/services/devices';
import type { TestPhone } from './testPhone';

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
