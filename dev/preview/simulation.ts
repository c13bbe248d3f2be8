// Runs the app's services on a fake phone aboard the demo boat, on a clock that can run faster than real time.
import { createStore, type StoreApi } from 'zustand/vanilla';

import { projectToLatLon } from '../../src/lib/geo/geodesy';
import { FIX_INTERVAL_MS, type RawFix } from '../../src/lib/watch/fix';
import { getDisplayedAlarm } from '../../src/lib/watch/selectors';
import { createServices, type Services } from '../../src/services/createServices';
import { DEMO_ANCHOR } from '../chart/demoBay';
import type { FakePhone } from '../fakes/fakePhone';
import { READY_PHONE_STATE } from '../fakes/phoneState';
import { createDemoBoat, INITIAL_PLACEMENT } from './demoBoat';
import { saveSnapshot, type Snapshot } from './snapshot';
import { SCENARIOS, type Scenario, type ScenarioId } from './scenarios';

export const CLOCK_SPEEDS = [0, 1, 10, 60, 600] as const;
const FRAME_INTERVAL_MS = 50;
const MAX_FRAME_DURATION_MS = 1_000;
/** A fast clock delivers fixes in batches, each well within the watch's 60 s timeout. */
const MAX_BATCH_DURATION_S = 50;
const WEAK_ACCURACY_M = 80;

export interface SimulationModel {
  readonly scenarioId: ScenarioId;
  readonly speed: number;
  readonly services: Services;
  /** Changes whenever the app's process restarts. */
  readonly launchCount: number;
}

export interface Simulation {
  readonly phone: FakePhone;
  readonly store: StoreApi<SimulationModel>;
  selectScenario(scenarioId: ScenarioId): Promise<void>;
  restartApp(): void;
}

export function startSimulation(phone: FakePhone, snapshot: Snapshot): Simulation {
  const store = createStore<SimulationModel>(() => ({
    scenarioId: 'holding',
    speed: 1,
    services: createServices(phone),
    launchCount: 0,
  }));
  const { languageTags } = phone.state.getState();
  let boat = createDemoBoat(snapshot.placement);
  let scenarioElapsedS = 0;
  let pendingS = 0;
  let frameTimeMs = performance.now();

  /** Returns the fix of this second, if one is due. */
  function advanceOneSecond(): RawFix[] {
    const { scenarioId, services } = store.getState();
    const scenario: Scenario = SCENARIOS[scenarioId];
    const model = services.stores.watch.getState();
    scenarioElapsedS += 1;
    phone.clock.advanceTime(1000);
    phone.stepSource.addSteps(scenario.getStepCount?.(scenarioElapsedS) ?? 0);
    const { speedMps, accuracyM, ...point } = boat.advanceOneSecond(
      scenario.getMotion?.(scenarioElapsedS, model) ?? {},
    );

    const isFixDue = !model.watch || phone.clock.getElapsedMs() % FIX_INTERVAL_MS === 0;
    if (!isFixDue || scenario.signal === 'lost') return [];
    const quality = { speedMps, accuracyM: scenario.signal === 'weak' ? WEAK_ACCURACY_M : accuracyM };
    return [{ ...projectToLatLon(DEMO_ANCHOR, point), ...quality, timeMs: phone.clock.getTimeMs() }];
  }

  /** True while an offer or a repeating alarm is pending. */
  function isWaitingForUser(): boolean {
    const { watch } = store.getState().services.stores.watch.getState();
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

    const fixes = Array.from({ length: batchDurationS }, advanceOneSecond).flat();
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

  async function selectScenario(scenarioId: ScenarioId): Promise<void> {
    const previousScenario: Scenario = SCENARIOS[store.getState().scenarioId];
    const scenario: Scenario = SCENARIOS[scenarioId];
    const { services } = store.getState();
    const { watch, drop } = services.stores.watch.getState();
    // Between watches the boat returns to the anchorage, so that repeated drags never leave the bay.
    if (!watch && !drop) boat = createDemoBoat(scenario.placement ?? INITIAL_PLACEMENT);
    scenarioElapsedS = 0;
    phone.state.setState({ ...READY_PHONE_STATE, languageTags, ...scenario.phone });
    store.setState({ scenarioId });

    if (scenario.restartsApp || previousScenario.restartsApp) return restartApp();
    await scenario.prepareApp?.(services);
    // On a phone, these changes happen outside the app, which then returns to the foreground.
    await services.foreground.refreshApp();
  }

  scheduleFrame();
  return { phone, store, selectScenario, restartApp };
}
