// The real services and real SQLite on a fake phone, with no user interface and no timer.
import type { SoundedNotification } from '../../dev/fakes/fakeNotificationAudio';
import { createFakePhone, type FakePhone } from '../../dev/fakes/fakePhone';
import { computeDestination } from '../../src/lib/geo/geodesy';
import { FIX_INTERVAL_MS, type Fix, type RawFix } from '../../src/lib/watch/fix';
import type { WatchSetup, WatchState } from '../../src/lib/watch/types';
import { createServices, type Services } from '../../src/services/createServices';
import type { NotificationKind } from '../../src/services/devices';
import { createMemoryFiles, type MemoryFiles } from '../fakes/memoryFiles';
import { createRecordingSoundPlayer, type RecordingSoundPlayer } from '../fakes/recordingSound';
import { createMemoryDatabase, type MemoryDatabase } from '../fakes/sqlJsDatabase';
import { CENTRE, START_TIME_MS } from './watchConstants';

/** With the default 10 m boat and 5 m accuracy, the alarm radius is 50 m. */
export const SETUP: WatchSetup = {
  mode: 'simple',
  circle: { centre: CENTRE, radiusM: 40 },
  centreSource: 'boat',
  zones: [],
  bearingDeg: null,
  chainM: null,
  depthM: null,
};

export interface TestPhone extends FakePhone {
  readonly soundPlayer: RecordingSoundPlayer;
  readonly sqlite: MemoryDatabase;
  readonly files: MemoryFiles;
  readonly soundedNotifications: SoundedNotification[];
  /** The services of the current process. It starts one if none is running. */
  getServices(): Services;
  getWatch(): WatchState | null;
  /** Only the database and the operating system's notifications and location task survive. */
  killProcess(): void;
  /** From now on the process dies after each event, as on a locked Android phone whose app was evicted. */
  enterHeadlessMode(): void;
  /** A fix `distanceM` east of `CENTRE`, dated now. */
  createFix(distanceM: number, overrides?: Partial<RawFix>): Fix;
  deliverFixes(fixes: readonly RawFix[]): Promise<void>;
  /** Delivers `count` fixes, each after 5 s. */
  feedFixes(count: number, distanceM: number, overrides?: Partial<RawFix>): Promise<void>;
  /** Advances the clock with no JavaScript running, as if the app crashed at start-up. Scheduled notifications fire. */
  advanceTime(durationMs: number): void;
  /** Like `advanceTime`, but the app receives the delivery of each looping notification, as it does on Android. */
  advanceTimeWithDeliveries(durationMs: number): Promise<void>;
  /** Presses the action of the notification of `kind`, or of the newest one that has an action. */
  pressAcknowledge(kind?: NotificationKind): Promise<void>;
  startWatch(setup?: WatchSetup): Promise<void>;
}

export async function createTestPhone(databaseFile?: Uint8Array): Promise<TestPhone> {
  const sqlite = await createMemoryDatabase(databaseFile);
  const soundPlayer = createRecordingSoundPlayer(() => devices.clock.getElapsedMs());
  const files = createMemoryFiles();
  let language: string | null = null;
  const devices = createFakePhone(START_TIME_MS, {
    ...files.devices,
    soundPlayer,
    openDatabase: sqlite.openConnection,
    languageStorage: { read: async () => language, write: async (tag) => void (language = tag) },
  });
  let services: Services | null = null;
  let isHeadless = false;

  async function runInProcess(work: () => Promise<void>): Promise<void> {
    phone.getServices();
    await work();
    if (isHeadless) phone.killProcess();
  }

  const phone: TestPhone = {
    ...devices,
    soundPlayer,
    sqlite,
    files,
    soundedNotifications: devices.notifier.audio.soundedNotifications,
    getServices: () => (services ??= createServices(phone)),
    getWatch: () => phone.getServices().stores.watch.getState().watch,
    killProcess() {
      services = null;
      soundPlayer.interruptLoop();
    },
    enterHeadlessMode() {
      isHeadless = true;
      phone.killProcess();
    },
    createFix: (distanceM, overrides) =>
      ({
        ...computeDestination(CENTRE, distanceM, 90),
        timeMs: devices.clock.getTimeMs(),
        accuracyM: 5,
        speedMps: 0.1,
        ...overrides,
      }) as Fix,
    deliverFixes: (fixes) => runInProcess(() => devices.fixSource.deliverFixes(fixes)),
    async feedFixes(count, distanceM, overrides) {
      for (let index = 0; index < count; index += 1) {
        phone.advanceTime(FIX_INTERVAL_MS);
        await phone.deliverFixes([phone.createFix(distanceM, overrides)]);
      }
    },
    advanceTime(durationMs) {
      for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= 1000) {
        devices.clock.advanceTime(Math.min(1000, remainingMs));
        devices.notifier.presentDueNotifications();
      }
    },
    async advanceTimeWithDeliveries(durationMs) {
      for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= 1000) {
        devices.clock.advanceTime(Math.min(1000, remainingMs));
        for (const reportDelivery of devices.notifier.presentDueNotifications()) await runInProcess(reportDelivery);
      }
    },
    pressAcknowledge: (kind) => runInProcess(() => devices.notifier.pressAcknowledge(kind)),
    async startWatch(setup = SETUP) {
      const { foreground, position, start } = phone.getServices();
      await foreground.openApp();
      position.handleFix(phone.createFix(0, setup.circle.centre));
      const result = await start.startWatch(setup);
      if (result !== 'started') throw new Error(`startWatch was refused: ${result}`);
    },
  };
  return phone;
}

export async function createWatchingIphone(): Promise<TestPhone> {
  const phone = await createTestPhone();
  Object.assign(phone.system, { platform: 'ios' });
  phone.state.setState({ isLocked: true });
  await phone.startWatch();
  return phone;
}

/** A watching Android phone with a new runtime for each event. */
export async function createHeadlessPhone(): Promise<TestPhone> {
  const phone = await createWatchingPhone();
  phone.enterHeadlessMode();
  return phone;
}

export async function createWatchingPhone(): Promise<TestPhone> {
  const phone = await createTestPhone();
  await phone.startWatch();
  return phone;
}
