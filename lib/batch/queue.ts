// The queue as the user sees and changes it.
import type { Device } from '~/lib/device';
import { pruneUnsaved } from '~/lib/storage/recent';
import type { ListedJob } from '~/types/batch';
import type { Sql } from '~/types/platform';

export const MAX_BATCH_JOBS = 100;

export interface Enqueued {
  added: number;
  /** Addresses that were in the queue already, or given twice. */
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

/** Adds validated addresses to the end of the batch queue. */
export function enqueue(device: Device, urls: string[]): Promise<Enqueued & { leftOutUrls: string[] }> {
  return changeQueue(device, async (sql) => {
    const queued = new Set((await sql.query<{ url: string }>('SELECT url FROM batch_jobs')).map(({ url }) => url));
    const fresh = [...new Set(urls)].filter((url) => !queued.has(url));
    const fitting = fresh.slice(0, MAX_BATCH_JOBS - queued.size);
    for (const url of fitting) {
      await sql.query(
        `INSERT INTO batch_jobs (id, url, state, created_at, position)
         SELECT ?, ?, 'queued', ?, coalesce(max(position), 0) + 1 FROM batch_jobs`,
        [device.platform.randomId(), url, new Date().toISOString()],
      );
    }
    const leftOutUrls = fresh.slice(fitting.length);
    return { added: fitting.length, merged: urls.length - fresh.length, leftOut: leftOutUrls.length, leftOutUrls };
  });
}

export async function listJobs({ db }: Device): Promise<ListedJob[]> {
  const rows = await db.read((sql) =>
    sql.query<Omit<ListedJob, 'saved'> & { saved: number | null }>(
      `SELECT job.id, url, state, error, result.id AS extractionId, created_at AS createdAt, position,
              title, status_code AS statusCode, saved
       FROM batch_jobs job LEFT JOIN extractions result ON result.id = extraction_id AND deleted = 0
       ORDER BY position`,
    ),
  );
  return rows.map((row) => ({ ...row, saved: row.saved === 1 }));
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
