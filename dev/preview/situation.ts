import type { Services } from '../../src/services/createServices';
import type { WatchModel } from '../../src/store/stores';
import type { PhoneState } from '../fakes/phoneState';
import type { BoatPlacement, Motion } from './demoBoat';

export interface SituationInput extends Pick<WatchModel, 'watch' | 'drop'> {
  /** Counts from the start of the situation. */
  readonly elapsedS: number;
  readonly placement: BoatPlacement;
}

/** A scenario or a condition. One scenario runs at a time, together with any number of conditions. */
export interface Situation {
  readonly label: string;
  readonly description: string;
  /** For a condition. Applied to a phone that is otherwise ready. */
  readonly phone?: Partial<PhoneState>;
  /** For a scenario. Where the boat starts, unless a watch runs or the anchor is marked. */
  readonly placement?: BoatPlacement;
  readonly signal?: 'lost' | 'weak';
  /** Whether the app's process restarts when the situation begins and ends. */
  readonly restartsApp?: boolean;
  /** Defers `prepareApp` and the motion until a watch runs. */
  readonly requiresWatch?: boolean;
  readonly getMotion?: (input: SituationInput) => Motion;
  /** Changes to the phone in this second. */
  readonly getPhoneChanges?: (input: SituationInput) => Partial<PhoneState>;
  readonly prepareApp?: (services: Services) => Promise<void>;
}
