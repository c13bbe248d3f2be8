// Runs the app's services on a fake phone aboard the demo boat, on a clock that can run faster than real time.
import { createStore, type StoreApi } from 'zustand/vanilla';

import { projectToLatLon } from '../../src/lib/geo/geodesy';
import { FIX_INTERVAL_MS, type RawFix } from '../../src/lib/watch/fix';
import { getDisplayedAlarm } from '../../src/lib/watch/selectors';
import { createServices, type Services } from '../../src/services/createServices';
import { DEMO_ANCHOR } from '../chart/demoBay';
import type { FakePhone } from '../fakes/fakePhone';
import { READY_PHONE_STATE } from '../fakes/phoneState';
import { createDemoBoat, INITIAL_PLACEMENT, type Motion } from './demoBoat';
import { saveSnapshot, type Snapshot } from './snapshot';
import { SCENARIOS } from './scenarios';
import type { Situation } from './situation';

export const CLOCK_SPEEDS = [0, 1, 10, 60, 600] as const;
const FRAME_INTERVAL_MS = 50;
const MAX_FRAME_DURATION_MS = 1_000;
/** A fast clock delivers fixes in batches, each well within the watch's 60 s timeout. */
const MAX_BATCH_DURATION_S = 50;
const WEAK_ACCURACY_M = 80;

export interface SimulationModel {
  readonly scenario: Situation;
  /** In the order of their selection. */
  readonly conditions: readonly Situation[];
  readonly speed: number;
  readonly services: Services;
  /** Changes whenever the app's process restarts. */
  readonly launchCount: number;
}

export interface Simulation {
  readonly phone: FakePhone;
  readonly store: StoreApi<SimulationModel>;
  selectScenario(scenario: Situation): Promise<void>;
  toggleCondition(condition: Situation): Promise<void>;
  restartApp(): void;
}

export function startSimulation(phone: FakePhone, snapshot: Snapshot): Simulation {
  const store = createStore<SimulationModel>(() => ({
    scenario: SCENARIOS.holding,
    conditions: [],
    speed: 1,
    services: createServices(phone),
    launchCount: 0,
  }));
  let boat = createDemoBoat(snapshot.placement);
  /** When each running situation began, by the phone's elapsed time. */
  const startTimesMs = new Map<Situation, number>();
  let pendingS = 0;
  let frameTimeMs = performance.now();

  /** Returns the fix of this second, if one is due. */
  function advanceOneSecond(): RawFix[] {
    const { watch, drop } = store.getState().services.stores.watch.getState();
    phone.clock.advanceTime(1000);
    let motion: Motion = {};
    let signal: Situation['signal'];
    for (const [situation, startTimeMs] of startTimesMs) {
      const elapsedS = (phone.clock.getElapsedMs() - startTimeMs) / 1000;
      const input = { elapsedS, watch, drop, placement: boat.getPlacement() };
      motion = { ...motion, ...situation.getMotion?.(input) };
      signal = situation.signal ?? signal;
      if (situation.getPhoneChanges) phone.state.setState(situation.getPhoneChanges(input));
    }
    const { speedMps, accuracyM, stepCount, ...point } = boat.advanceOneSecond(motion);
    phone.stepSource.addSteps(stepCount);

    const isFixDue = !watch || phone.clock.getElapsedMs() % FIX_INTERVAL_MS === 0;
    if (!isFixDue || signal === 'lost') return [];
    const quality = { speedMps, accuracyM: signal === 'weak' ? WEAK_ACCURACY_M : accuracyM };
    return [{ ...projectToLatLon(DEMO_ANCHOR, point), ...quality, timeMs: phone.clock.getTimeMs() }];
  }

  async function startDueSituations(): Promise<void> {
    const { scenario, conditions, services } = store.getState();
    const hasWatch = services.stores.watch.getState().watch !== null;
    for (const situation of [scenario, ...conditions]) {
      if (startTimesMs.has(situation) || (situation.requiresWatch && !hasWatch)) continue;
      startTimesMs.set(situation, phone.clock.getElapsedMs());
      await situation.prepareApp?.(services);
    }
  }

  /** True while an offer, a repeating alarm or the night check's alarm is pending. */
  function isWaitingForUser(): boolean {
    const { stores } = store.getState().services;
    const { check } = stores.nightCheck.getState();
    if (check?.phase === 'watchdog' && check.hasWatchdogFired) return true;
    const { watch } = stores.watch.getState();
    return watch !== null && (watch.swing.offer !== null || getDisplayedAlarm(watch)?.sound === 'repeating');
  }

  async function runFrame(): Promise<void> {
    const { speed, services } = store.getState();
    const frameDurationMs = Math.min(MAX_FRAME_DURATION_MS, performance.now() - frameTimeMs);
    frameTimeMs = performance.now();
    pendingS = Math.min(MAX_BATCH_DURATION_S, pendingS + (speed * frameDurationMs) / 1000);
    const batchDurationS = Math.floor(pendingS);
    if (batchDurationS === 0) return;
    pendingS -= batchDurationS;

    await startDueSituations();
    const fixes = Array.from({ length: batchDurationS }, advanceOneSecond).flat();
    phone.notifier.presentDueNotifications();
    if (fixes.length > 0) await phone.fixSource.deliverFixes(fixes);
    // The app's own timer runs in real time, and would fall far behind a fast clock.
    if (speed > 1) await services.foreground.handleTick();
    phone.notifier.presentDueNotifications();
    if (speed > 1 && isWaitingForUser()) store.setState({ speed: 1 });
    await saveSnapshot({ timeMs: phone.clock.getTimeMs(), placement: boat.getPlacement() });
  }

  function scheduleFrame(): void {
    setTimeout(() => void runFrame().catch(console.error).finally(scheduleFrame), FRAME_INTERVAL_MS);
  }

  function restartApp(): void {
    store.setState(({ launchCount }) => ({ services: createServices(phone), launchCount: launchCount + 1 }));
  }

  /** Resets the phone to the selected conditions, after `changedSituation` began or ended. */
  async function applySituations(changedSituation: Situation): Promise<void> {
    const { conditions, services } = store.getState();
    const { languageTags, isLocked } = phone.state.getState();
    phone.state.setState(
      conditions.reduce((state, condition) => ({ ...state, ...condition.phone }), {
        ...READY_PHONE_STATE,
        languageTags,
        isLocked,
      }),
    );
    if (changedSituation.restartsApp) return restartApp();
    await startDueSituations();
    // On a phone, these changes happen outside the app, which then returns to the foreground.
    await services.foreground.refreshApp();
  }

  function selectScenario(scenario: Situation): Promise<void> {
    const { watch, drop } = store.getState().services.stores.watch.getState();
    // Between watches the boat returns to the anchorage, so that repeated drags never leave the bay.
    if (!watch && !drop) boat = createDemoBoat(scenario.placement ?? INITIAL_PLACEMENT);
    startTimesMs.delete(store.getState().scenario);
    store.setState({ scenario });
    return applySituations(scenario);
  }

  function toggleCondition(condition: Situation): Promise<void> {
    const { conditions } = store.getState();
    const others = conditions.filter((other) => other !== condition);
    startTimesMs.delete(condition);
    store.setState({ conditions: conditions.includes(condition) ? others : [...others, condition] });
    return applySituations(condition);
  }

  scheduleFrame();
  return { phone, store, selectScenario, toggleCondition, restartApp };
}
