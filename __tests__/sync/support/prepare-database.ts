// Runs the JSON list of statements in standard input on the database in the environment.
// It is a program of its own, since PGlite does not load inside Jest.
import { json } from 'node:stream/consumers';
import { readConfig } from '~/server/config';
import { openPostgres, runStatements } from '~/server/database';
import { openEmbedded } from '~/server/embedded';

async function prepare() {
  const { databaseUrl, dataFolder } = readConfig(process.env, []);
  const { db, close } = databaseUrl ? openPostgres(databaseUrl) : await openEmbedded(dataFolder);
  await runStatements(db, await json(process.stdin));
  await close();
}

void prepare();
