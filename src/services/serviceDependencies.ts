import type { Database } from '../lib/db/database';
import type { Stores } from '../store/stores';
import type { Devices } from './devices';
import type { FaultService } from './faultService';
import type { SettingsService } from './settingsService';

/** What every service is built from. */
export interface ServiceDependencies {
  readonly devices: Devices;
  readonly database: Database;
  /** Services write the stores and never read them. */
  readonly stores: Stores;
  readonly faults: FaultService;
  readonly settings: SettingsService;
}
