// The queue as the user sees and changes it.
import { pageKey } from '~/lib/address/same-page';
import { pacer } from '~/lib/async/pacer';
import type { Device } from '~/lib/device';
import type { BulkOptions } from '~/lib/library/change-items';
import { fitTags } from '~/lib/library/tags';
import { pruneUnsaved } from '~/lib/storage/recent';
import { insertRow, selectList, updateRow } from '~/lib/storage/rows';
import type { Backlog, Batch, ListedJob, NewJob } from '~/types/batch';
import type { ImportedPage } from '~/types/import';
import type { Sql } from '~/types/platform';
import { admitWaiting, insertWaiting, selectBacklog, settleBacklog } from './backlog';
import { selectJobs } from './jobs';

const JOBS_PER_QUERY = 500;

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

type KeyedJob = NewJob & { key: string };

/** Runs one transaction on the queue, and announces it. */
export async function changeQueue<T>(device: Device, work: (sql: Sql) => Promise<T>): Promise<T> {
  const outcome = await device.db.transaction(work);
  device.announce({ type: 'batch' });
  return outcome;
}

/** Each page once, in groups that suit one query. */
async function groupByPage<Job extends { url: string }>(
  jobs: Job[],
  { signal, onProgress }: BulkOptions,
): Promise<(Job & { key: string })[][]> {
  const pace = pacer(signal);
  const keys = new Set<string>();
  const groups: (Job & { key: string })[][] = [];
  for (const [done, job] of jobs.entries()) {
    if (done % JOBS_PER_QUERY === 0) onProgress?.(done, jobs.length);
    const key = pageKey(job.url);
    if (!keys.has(key)) (groups[Math.floor(keys.size / JOBS_PER_QUERY)] ??= []).push({ ...job, key });
    keys.add(key);
    await pace();
  }
  return groups;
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

/**
 * Gives a row what is now known of its page. One that has ended becomes a new job, which keeps its place, and the
 * earlier result until it has its own. Returns whether it had ended.
 */
async function renewRow(
  sql: Sql,
  { result: _result, ...row }: ListedJob,
  job: NewJob,
  newId: string,
): Promise<boolean> {
  const hasEnded = row.state === 'done' || row.state === 'failed';
  // Asking for a page again asks for a new version, also if it was imported.
  const rowSaving = hasEnded && row.saving === 'if new' ? 'always' : row.saving;
  const details = {
    title: job.title ?? row.title,
    tags: job.tags.length ? job.tags : row.tags,
    addedAt: job.addedAt ?? row.addedAt,
    saving: job.saving === 'as set' ? rowSaving : job.saving,
  };
  if (!hasEnded) await updateRow(sql, 'batch_jobs', { id: row.id }, details);
  else {
    const anew = { id: newId, url: job.url, state: 'queued', error: null, createdAt: new Date().toISOString() };
    await sql.query('DELETE FROM batch_jobs WHERE id = ?', [row.id]);
    await insertRow(sql, 'batch_jobs', { ...row, ...details, ...anew });
  }
  return hasEnded;
}

async function addJobs(
  device: Device,
  pages: ImportedPage[],
  saving: NewJob['saving'],
  options: BulkOptions = {},
): Promise<Enqueued> {
  const { randomId } = device.platform;
  const groups = await groupByPage(pages, options);
  return changeQueue(device, async (sql) => {
    const rows = await selectJobs(sql);
    // A queue written by release 1.0.0 can hold several addresses of one page.
    const rowsByUrl = new Map(rows.map((row) => [row.url, row]));
    const rowsByPage = new Map(rows.map((row) => [pageKey(row.url), row]));
    let [added, skipped] = [0, 0];
    for (const group of groups) {
      const wanted = saving === 'if new' ? await withoutSaved(sql, group) : group;
      const fresh: KeyedJob[] = [];
      for (const page of wanted) {
        const job = { ...page, tags: fitTags(page.tags), saving };
        const row = rowsByUrl.get(job.url) ?? rowsByPage.get(job.key);
        if (!row) fresh.push(job);
        else if (await renewRow(sql, row, job, randomId())) added++;
      }
      added += await insertWaiting(sql, fresh);
      skipped += group.length - wanted.length;
    }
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
  for (const group of await groupByPage(pages, options)) {
    saved += group.length - (await db.read((sql) => withoutSaved(sql, group))).length;
  }
  return saved;
}

export function listJobs({ db }: Device): Promise<ListedJob[]> {
  return db.read(selectJobs);
}

/** The queue and its backlog at one moment, so that their counts add up. */
export function readBatch({ db }: Device): Promise<Batch> {
  return db.read(async (sql) => ({ jobs: await selectJobs(sql), backlog: await selectBacklog(sql) }));
}

/** The results of the whole run, also of the rows that have left the queue. */
export function listResultIds({ db }: Device): Promise<string[]> {
  const results = `SELECT id AS value FROM extractions WHERE NOT deleted AND id IN (
    SELECT extraction_id FROM batch_jobs UNION ALL SELECT extraction_id FROM batch_backlog WHERE state = 'done')
    ORDER BY fetched_at`;
  return db.read((sql) => selectList(sql, results));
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
  await changeQueue(device, (sql) =>
    sql.query('DELETE FROM batch_backlog WHERE state IN (SELECT value FROM json_each(?))', [JSON.stringify(states)]),
  );
}

/** Removes jobs, and the unsaved results that only they kept. */
export async function removeJobs(device: Device, ids: string[]): Promise<void> {
  await changeQueue(device, async (sql) => {
    await sql.query('DELETE FROM batch_jobs WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
    await admitWaiting(sql, device.platform.randomId);
  });
  await pruneUnsaved(device);
}
