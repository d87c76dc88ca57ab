import { sql } from 'drizzle-orm';
import type { Database } from './database';

/** Each is a list of statements. A released one is never changed. */
export const MIGRATIONS = [
  [
    `CREATE TABLE server (
      only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
      token_secret text NOT NULL,
      setup_key_hash text NOT NULL,
      wrong_guesses integer NOT NULL DEFAULT 0,
      guesses_counted_from bigint NOT NULL DEFAULT 0
    )`,
    `CREATE TABLE libraries (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      created_at bigint NOT NULL,
      changed_at bigint NOT NULL DEFAULT 0
    )`,
    `CREATE TABLE devices (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      library_id uuid NOT NULL REFERENCES libraries ON DELETE CASCADE,
      name text NOT NULL,
      paired_at bigint NOT NULL,
      handed_out bigint NOT NULL DEFAULT 0
    )`,
    `CREATE TABLE pairing_codes (
      library_id uuid PRIMARY KEY REFERENCES libraries ON DELETE CASCADE,
      made_by uuid REFERENCES devices ON DELETE CASCADE,
      code_hash text NOT NULL UNIQUE,
      expires_at bigint NOT NULL
    )`,
    `CREATE TABLE records (
      library_id uuid NOT NULL REFERENCES libraries ON DELETE CASCADE,
      id uuid NOT NULL,
      updated_at bigint NOT NULL,
      changed_at bigint NOT NULL,
      deleted boolean NOT NULL,
      json text NOT NULL,
      PRIMARY KEY (id, library_id),
      UNIQUE (library_id, changed_at)
    )`,
    `CREATE TABLE pieces (
      device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
      upload text NOT NULL,
      ends_at integer NOT NULL,
      bytes_so_far integer NOT NULL,
      json text NOT NULL,
      PRIMARY KEY (device_id, ends_at)
    )`,
  ],
  [
    'ALTER TABLE server DROP COLUMN wrong_guesses, DROP COLUMN guesses_counted_from',
    'CREATE TABLE wrong_guesses (sender text NOT NULL, made_at bigint NOT NULL)',
  ],
];

export async function migrate(db: Database): Promise<void> {
  await db.transaction(async (tx) => {
    // Instances that start together take turns.
    await tx.execute(sql`SELECT pg_advisory_xact_lock(hashtext('page-extractor migrations'))`);
    await tx.execute(sql`CREATE TABLE IF NOT EXISTS migrations (version integer PRIMARY KEY)`);
    const version = await tx.$count(sql`migrations`);
    if (version > MIGRATIONS.length) throw new Error('This database belongs to a newer version of the server.');
    for (const [index, statements] of MIGRATIONS.entries()) {
      if (index < version) continue;
      for (const statement of statements) await tx.execute(sql.raw(statement));
      await tx.execute(sql`INSERT INTO migrations VALUES (${index + 1})`);
    }
  });
}
