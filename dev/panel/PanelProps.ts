import type { ServicesLoader } from '@/services/createServicesLoader';

import type { FakeAdSlot } from '@dev/fakes/createFakeAdSlot';
import type { Fakes } from '@dev/fakes/createFakes';
import type { SqlJsDatabase } from '@dev/sqlite/createSqlJsDatabase';

export interface PanelProps {
  fakes: Fakes;
  adSlot: FakeAdSlot;
  sqlite: SqlJsDatabase;
  loadServices: ServicesLoader;
}
