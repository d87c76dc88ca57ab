import type { Device } from '~/lib/device';

export const MAX_BATCH_JOBS = 100;

export interface Enqueued {
  added: number;
  /** Addresses that were in the queue already, or given twice. */
  merged: number;
  /** Addresses that did not fit. */
  leftOut: number;
}

/** Adds validated addresses to the end of the batch queue. */
export async function enqueue(device: Device, urls: string[]): Promise<Enqueued> {
  const outcome = await device.db.transaction(async (sql) => {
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
    return { added: fitting.length, merged: urls.length - fresh.length, leftOut: fresh.length - fitting.length };
  });
  device.announce({ type: 'batch' });
  return outcome;
}
