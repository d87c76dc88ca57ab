// The database of release 1.0.0.
import { runStatements, type Database } from '../database';

const TABLES = [
  `CREATE TABLE server (
    only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
    token_secret text NOT NULL,
    setup_key_hash text NOT NULL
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
  'CREATE TABLE wrong_guesses (sender text NOT NULL, made_at bigint NOT NULL)',
];

export function createBaseline(tx: Database): Promise<void> {
  return runStatements(tx, TABLES);
}
