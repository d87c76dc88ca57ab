// The queue as the user sees and changes it.
import { pageKey } from '~/lib/address/same-page';
import type { Device } from '~/lib/device';
import { summaryColumns } from '~/lib/storage/extraction-rows';
import { pruneUnsaved } from '~/lib/storage/recent';
import type { BatchJob, ListedJob } from '~/types/batch';
import type { Sql } from '~/types/platform';

export const MAX_BATCH_JOBS = 100;

export interface Enqueued {
  /** Also those whose row had ended, and is queued again. */
  added: number;
  /** Addresses of a page that was waiting or running already, or given twice. */
  merged: number;
  /** Addresses that did not fit. */
  leftOut: number;
}

/** Runs one transaction on the queue, and announces it. */
export async function changeQueue<T>(device: Device, work: (sql: Sql) => Promise<T>): Promise<T> {
  const outcome = await device.db.transaction(work);
  device.announce({ type: 'batch' });
  return outcome;
}

/**
 * Adds validated addresses to the end of the batch queue, each page once. A page's done or failed row is replaced by
 * a new job, which keeps its place, and the earlier result until it has its own.
 */
export function enqueue(device: Device, urls: string[]): Promise<Enqueued & { leftOutUrls: string[] }> {
  return changeQueue(device, async (sql) => {
    const rows = await selectJobs(sql);
    const rowsByPage = new Map(rows.map((row) => [pageKey(row.url), row]));
    const given = new Set<string>();
    const leftOutUrls: string[] = [];
    let [added, room] = [0, MAX_BATCH_JOBS - rows.length];
    for (const url of urls) {
      const page = pageKey(url);
      // A queue written by release 1.0.0 can hold several addresses of one page.
      const row = rows.find((other) => other.url === url) ?? rowsByPage.get(page);
      if (given.has(page) || row?.state === 'queued' || row?.state === 'running') continue;
      given.add(page);
      if (row) await sql.query('DELETE FROM batch_jobs WHERE id = ?', [row.id]);
      else if (room-- <= 0) {
        leftOutUrls.push(url);
        continue;
      }
      await sql.query(
        `INSERT INTO batch_jobs (id, url, state, extraction_id, created_at, position)
         SELECT ?, ?, 'queued', ?, ?, coalesce(?, max(position) + 1, 1) FROM batch_jobs`,
        [device.platform.randomId(), url, row?.extractionId ?? null, new Date().toISOString(), row?.position ?? null],
      );
      added++;
    }
    return { added, merged: urls.length - added - leftOutUrls.length, leftOut: leftOutUrls.length, leftOutUrls };
  });
}

export async function selectJobs(sql: Sql): Promise<ListedJob[]> {
  const jobs = await sql.query<BatchJob>(
    `SELECT id, url, state, error, extraction_id AS extractionId, created_at AS createdAt, position
     FROM batch_jobs ORDER BY position`,
  );
  const rows = await sql.query<Record<string, unknown>>(
    `SELECT ${summaryColumns.selection} FROM extractions
     WHERE id IN (SELECT extraction_id FROM batch_jobs) AND deleted = 0`,
  );
  const results = new Map(rows.map((row) => [row.id, summaryColumns.decode(row)]));
  return jobs.map((job) => ({ ...job, result: results.get(job.extractionId) ?? null }));
}

export function listJobs({ db }: Device): Promise<ListedJob[]> {
  return db.read(selectJobs);
}

/** Moves those of the jobs that have failed back to Queued. */
export async function retryJobs(device: Device, ids: string[]): Promise<void> {
  await changeQueue(device, (sql) =>
    sql.query(
      `UPDATE batch_jobs SET state = 'queued', error = NULL
       WHERE state = 'failed' AND id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(ids)],
    ),
  );
}

/** Removes jobs, and the unsaved results that only they kept. */
export async function removeJobs(device: Device, ids: string[]): Promise<void> {
  await changeQueue(device, (sql) =>
    sql.query('DELETE FROM batch_jobs WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]),
  );
  await pruneUnsaved(device);
}
