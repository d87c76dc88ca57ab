// Usage: VERSION STATEMENT. Brings the database in the environment to a version, and runs a statement on it.
// It is a program of its own, since PGlite does not load inside Jest.
import { sql } from 'drizzle-orm';
import { readConfig } from '~/server/config';
import { openEmbedded, openPostgres } from '~/server/database';
import { migrate, MIGRATIONS } from '~/server/migrations';

async function prepare([version, statement]) {
  const { databaseUrl, dataFolder } = readConfig(process.env, []);
  const { db, close } = databaseUrl ? openPostgres(databaseUrl) : await openEmbedded(dataFolder);
  MIGRATIONS.splice(Number(version));
  await migrate(db);
  await db.execute(sql.raw(statement));
  await close();
}

void prepare(process.argv.slice(2));
