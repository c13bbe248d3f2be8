import type { SqlConnection } from '../connection';
import { migrateToVersion1 } from './version1';
import { migrateToVersion2 } from './version2';

/** Migration N takes a database from `user_version` N - 1 to N, in one transaction. A released one is never edited. */
export const MIGRATIONS: readonly ((connection: SqlConnection) => Promise<void>)[] = [
  migrateToVersion1,
  migrateToVersion2,
];
