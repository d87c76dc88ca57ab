// The queue as the user sees and changes it.
import { pageKey } from '~/lib/address/same-page';
import { pacer } from '~/lib/async/pacer';
import type { Failure } from '~/lib/bulk-export/manifest';
import type { Device } from '~/lib/device';
import type { BulkOptions } from '~/lib/library/change-items';
import { pruneUnsaved } from '~/lib/storage/recent';
import { selectList } from '~/lib/storage/rows';
import type { Backlog, Batch, ListedJob, NewJob } from '~/types/batch';
import type { ImportedPage } from '~/types/import';
import type { Sql } from '~/types/platform';
import { admitWaiting, selectBacklog, settleBacklog } from './backlog';
import { selectCrawls } from './crawl-rows';
import { feedFromCrawls } from './feed';
import { selectJobs } from './jobs';
import { inGroups, ROWS_PER_QUERY, writeJobs, type KeyedJob } from './write-jobs';

export interface Enqueued {
  /** Also those whose row had ended, and is queued again. */
  added: number;
  /** Addresses of a page that was waiting or running already, or given twice. */
  merged: number;
  /** Imported pages that are in the Library already. */
  skipped: number;
  /** How many addresses the backlog now holds. */
  waiting: number;
}

/** Runs one transaction on the queue, and announces it. */
export async function changeQueue<T>(device: Device, work: (sql: Sql) => Promise<T>): Promise<T> {
  const outcome = await device.db.transaction(async (sql) => {
    const result = await work(sql);
    await feedFromCrawls(sql, device.platform.randomId);
    return result;
  });
  device.announce({ type: 'batch' });
  return outcome;
}

/** One job for each page. */
async function jobsFor(
  pages: ImportedPage[],
  saving: NewJob['saving'],
  { signal, onProgress }: BulkOptions,
): Promise<KeyedJob[]> {
  const pace = pacer(signal);
  const jobs = new Map<string, KeyedJob>();
  for (const [done, page] of pages.entries()) {
    if (done % ROWS_PER_QUERY === 0) onProgress?.(done, pages.length);
    const key = pageKey(page.url);
    if (!jobs.has(key)) jobs.set(key, { ...page, key, saving, crawlId: null });
    await pace();
  }
  return [...jobs.values()];
}

/** Those that are not in the Library, neither as an item's page nor as the address that led to one. */
async function withoutSaved<Page extends { url: string; key: string }>(sql: Sql, pages: Page[]): Promise<Page[]> {
  const places = await selectList<number>(
    sql,
    `SELECT page.key AS value FROM json_each(?) AS page
     WHERE NOT EXISTS (SELECT 1 FROM library WHERE page_key = page.value ->> 0 AND NOT hidden)
       AND NOT EXISTS (SELECT 1 FROM extractions WHERE requested_url = page.value ->> 1 AND saved AND NOT deleted)`,
    [JSON.stringify(pages.map(({ key, url }) => [key, url]))],
  );
  return places.map((place) => pages[place]!);
}

async function addJobs(
  device: Device,
  pages: ImportedPage[],
  saving: NewJob['saving'],
  options: BulkOptions = {},
): Promise<Enqueued> {
  const { randomId } = device.platform;
  const jobs = await jobsFor(pages, saving, options);
  return changeQueue(device, async (sql) => {
    const wanted: KeyedJob[] = [];
    for (const group of inGroups(jobs)) wanted.push(...(saving === 'if new' ? await withoutSaved(sql, group) : group));
    const [added, skipped] = [await writeJobs(sql, wanted, randomId), jobs.length - wanted.length];
    return { added, skipped, merged: pages.length - added - skipped, waiting: await settleBacklog(sql, randomId) };
  });
}

/** Adds validated addresses to the end of the batch, each page once. What does not fit the queue waits in the backlog. */
export function enqueue(device: Device, urls: string[]): Promise<Enqueued> {
  const pages = urls.map((url) => ({ url, title: null, tags: [], addedAt: null }));
  return addJobs(device, pages, 'as set');
}

/** Like `enqueue`, for pages that are to be saved with their titles, tags and dates, unless the Library has them. */
export function enqueueToSave(device: Device, pages: ImportedPage[], options?: BulkOptions): Promise<Enqueued> {
  return addJobs(device, pages, 'if new', options);
}

/** How many of these pages `enqueueToSave` would skip. */
export async function countSaved({ db }: Device, pages: ImportedPage[], options: BulkOptions = {}): Promise<number> {
  let saved = 0;
  for (const group of inGroups(await jobsFor(pages, 'if new', options))) {
    saved += group.length - (await db.read((sql) => withoutSaved(sql, group))).length;
  }
  return saved;
}

export function listJobs({ db }: Device): Promise<ListedJob[]> {
  return db.read(selectJobs);
}

/** The queue and its backlog at one moment, so that their counts add up. */
export function readBatch({ db }: Device): Promise<Batch> {
  return db.read(async (sql) => ({
    jobs: await selectJobs(sql),
    backlog: await selectBacklog(sql),
    crawls: await selectCrawls(sql),
  }));
}

/** The results of the whole run, also of the rows that have left the queue. */
export function listResultIds({ db }: Device): Promise<string[]> {
  const results = `SELECT id AS value FROM extractions WHERE NOT deleted AND id IN (
    SELECT extraction_id FROM batch_jobs UNION ALL SELECT extraction_id FROM batch_backlog WHERE state = 'done')
    ORDER BY fetched_at`;
  return db.read((sql) => selectList(sql, results));
}

/** The addresses of the whole run that gave no result. */
export function listFailures({ db }: Device): Promise<Failure[]> {
  return db.read((sql) =>
    sql.query(`SELECT url AS requestedUrl, error FROM batch_backlog WHERE state = 'failed'
      UNION ALL SELECT url, error FROM batch_jobs WHERE state = 'failed'`),
  );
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

/** Queues again the failures that have left the queue. */
export async function retryEarlierFailures(device: Device): Promise<void> {
  await changeQueue(device, async (sql) => {
    await sql.exec(`UPDATE batch_backlog SET state = 'queued', error = NULL WHERE state = 'failed'`);
    await settleBacklog(sql, device.platform.randomId);
  });
}

export async function clearBacklog(device: Device, states: (keyof Backlog)[]): Promise<void> {
  await changeQueue(device, async (sql) => {
    await sql.query('DELETE FROM batch_backlog WHERE state IN (SELECT value FROM json_each(?))', [
      JSON.stringify(states),
    ]);
    // They would fill it again.
    if (states.includes('queued')) await sql.exec(`UPDATE crawls SET stopped = 1 WHERE counts ->> 'taken' > 0`);
  });
}

/** Removes jobs, and the unsaved results that only they kept. */
export async function removeJobs(device: Device, ids: string[]): Promise<void> {
  await changeQueue(device, async (sql) => {
    await sql.query('DELETE FROM batch_jobs WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
    await admitWaiting(sql, device.platform.randomId);
  });
  await pruneUnsaved(device);
}
