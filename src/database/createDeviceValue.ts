import { eq } from 'drizzle-orm';
import type { ZodType } from 'zod';

import type { Database } from './Database';
import { deviceValuesTable } from './tables/settings';

export interface DeviceValue<Value> {
  read: () => Value | null;
  write: (value: Value) => void;
  clear: () => void;
}

/** Typed access to the `device_values` row named `key`. */
export function createDeviceValue<Value>(
  database: Database,
  key: string,
  schema: ZodType<Value>,
): DeviceValue<Value> {
  const keyCondition = eq(deviceValuesTable.key, key);
  return {
    read() {
      const row = database.select().from(deviceValuesTable).where(keyCondition).get();
      return row ? schema.parse(JSON.parse(row.json)) : null;
    },
    write(value) {
      const json = JSON.stringify(value);
      database
        .insert(deviceValuesTable)
        .values({ key, json })
        .onConflictDoUpdate({ target: deviceValuesTable.key, set: { json } })
        .run();
    },
    clear() {
      database.delete(deviceValuesTable).where(keyCondition).run();
    },
  };
}
