// The durable record of the sizes and files that are still to be fetched.
import type { Device } from '~/lib/device';
import type { AssetSelection } from '~/lib/downloads/assets';
import type { PageResult } from '~/lib/extraction/extract-page';
import type { Sql } from '~/types/platform';

/** After so many runs in which a server gave no answer, only the user asks again. */
export const MAX_FAILURES = 3;
const SAME_WORK = 'extraction_id = ? AND kind = ? AND data = ?';

export interface FileRequest {
  which: AssetSelection;
  /** Saving asked for them, not the user, so they stop at its budget. */
  automatic?: boolean;
}

export type Work = { extractionId: string } & (
  { kind: 'details'; data: PageResult['unreadFonts'] } | { kind: 'files'; data: FileRequest }
);

export interface PendingWork extends Pick<Work, 'extractionId' | 'kind'> {
  failures: number;
  /** 1 if the favicon is all that it fetches. */
  isFavicon: number;
}

export function keyOf({ extractionId, kind, data }: Work): string[] {
  return [extractionId, kind, JSON.stringify(data)];
}

/** Records nothing if the extraction is gone. */
export async function insertWork(sql: Sql, work: Work): Promise<void> {
  await sql.query(
    'INSERT OR IGNORE INTO pending_work (extraction_id, kind, data) SELECT ?, ?, ? FROM extractions WHERE id = ?',
    [...keyOf(work), work.extractionId],
  );
}

export async function deleteWork(sql: Sql, work: Work): Promise<void> {
  await sql.query(`DELETE FROM pending_work WHERE ${SAME_WORK}`, keyOf(work));
}

export async function countFailure(sql: Sql, work: Work): Promise<void> {
  await sql.query(`UPDATE pending_work SET failures = failures + 1 WHERE ${SAME_WORK}`, keyOf(work));
  await sql.query(`DELETE FROM pending_work WHERE ${SAME_WORK} AND failures >= ${MAX_FAILURES}`, keyOf(work));
}

/** An extraction's work that has failed at most so often, its details first. */
export async function selectWork(sql: Sql, extractionId: string, maxFailures: number): Promise<Work[]> {
  const rows = await sql.query<{ kind: Work['kind']; data: string }>(
    'SELECT kind, data FROM pending_work WHERE extraction_id = ? AND failures <= ? ORDER BY kind',
    [extractionId, maxFailures],
  );
  return rows.map(({ kind, data }) => ({ extractionId, kind, data: JSON.parse(data) }));
}

/** The newest extraction's comes first. */
export function listPendingWork({ db }: Device): Promise<PendingWork[]> {
  return db.read((sql) =>
    sql.query(
      `SELECT id AS extractionId, kind, failures, data ->> '$.which.favicon' IS NOT NULL AS isFavicon FROM pending_work CROSS JOIN extractions ON id = extraction_id
       ORDER BY fetched_at DESC`,
    ),
  );
}
