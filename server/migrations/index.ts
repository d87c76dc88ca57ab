import { sql } from 'drizzle-orm';
import type { Database } from '../database';
import { migrations } from '../schema';
import { createBaseline } from './002-baseline';
import { splitItems } from './003-records';

/** Each with the version that it leaves, in order. A released one is never changed. */
const MIGRATIONS = [
  { version: 2, run: createBaseline },
  { version: 3, run: splitItems },
];

export async function migrate(db: Database): Promise<void> {
  await db.transaction(async (tx) => {
    // Instances that start together take turns.
    await tx.execute(sql`SELECT pg_advisory_xact_lock(hashtext('page-extractor migrations'))`);
    await tx.execute(sql`CREATE TABLE IF NOT EXISTS migrations (version integer PRIMARY KEY)`);
    const stored = Math.max(0, ...(await tx.select().from(migrations)).map(({ version }) => version));
    if (stored > MIGRATIONS.at(-1)!.version) throw new Error('This database belongs to a newer version of the server.');
    for (const { version, run } of MIGRATIONS) {
      if (version <= stored) continue;
      await run(tx);
      await tx.insert(migrations).values({ version });
    }
  });
}
