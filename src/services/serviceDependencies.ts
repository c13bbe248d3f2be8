import type { Database } from '../lib/db/database';
import type { Stores } from '../store/stores';
import type { Devices } from './devices';
import type { FaultService } from './faultService';

/** What every service is built from. */
export interface ServiceDependencies {
  readonly devices: Devices;
  readonly database: Database;
  readonly stores: Stores;
  readonly faults: FaultService;
}
