import type { Database } from '@/database/Database';
import type { Adapters } from '@/interfaces/Adapters';

/** The first parameter of each service factory: the adapters and the migrated database. */
export interface ServiceContext extends Adapters {
  database: Database;
}
