import type { ServicesLoader } from '@/services/createServicesLoader';

import type { Fakes } from '@dev/fakes/createFakes';
import type { SqlJsDatabase } from '@dev/sqlite/createSqlJsDatabase';

export interface PanelProps {
  fakes: Fakes;
  sqlite: SqlJsDatabase;
  loadServices: ServicesLoader;
}
