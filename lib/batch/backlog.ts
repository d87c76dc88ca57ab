// What does not fit the queue waits here. Finished rows come back here to make room, and are the run's summary.
import { pageKey } from '~/lib/address/same-page';
import type { Device } from '~/lib/device';
import { isErrorPage, warningsOf } from '~/lib/extraction/condition';
import { writeSave, type SaveOptions } from '~/lib/library/save';
import { insertRow, selectList, selectPairs, upsertRow } from '~/lib/storage/rows';
import { EMPTY_BATCH, MAX_BATCH_JOBS, type Backlog, type BatchJob, type ListedJob, type NewJob } from '~/types/batch';
import type { Sql } from '~/types/platform';
import { NEW_JOB_COLUMNS, selectJobs } from './jobs';

/** Returns how many of them were not waiting already. */
export async function insertWaiting(sql: Sql, jobs: (NewJob & { key: string })[]): Promise<number> {
  const rows = jobs.map((job) => [job.key, job.url, job.title, job.tags, job.addedAt, job.saving, job.crawlId]);
  const before = await countWaiting(sql);
  await sql.query(
    `INSERT INTO batch_backlog (page_key, url, title, tags, added_at, saving, crawl_id, state, created_at)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6, 'queued', ?
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET state = 'queued', error = NULL, saving = excluded.saving,
       crawl_id = coalesce(excluded.crawl_id, iif(state = 'queued', crawl_id, NULL)),
       created_at = excluded.created_at, title = coalesce(excluded.title, title),
       added_at = coalesce(excluded.added_at, added_at), tags = iif(excluded.tags = '[]', tags, excluded.tags)`,
    [new Date().toISOString(), JSON.stringify(rows)],
  );
  return (await countWaiting(sql)) - before;
}

export async function countWaiting(sql: Sql): Promise<number> {
  const [count = 0] = await selectList<number>(
    sql,
    `SELECT count(*) AS value FROM batch_backlog WHERE state = 'queued'`,
  );
  return count;
}

/** Moves waiting jobs into the queue's free places. */
export async function admitWaiting(sql: Sql, randomId: () => string): Promise<void> {
  const admitted = await sql.query<{ position: number }>(
    `DELETE FROM batch_backlog WHERE position IN (
       SELECT position FROM batch_backlog WHERE state = 'queued' ORDER BY position
       LIMIT max(0, ${MAX_BATCH_JOBS} - (SELECT count(*) FROM batch_jobs)))
     RETURNING position, created_at AS createdAt, ${NEW_JOB_COLUMNS}`,
  );
  if (!admitted.length) return;
  let [position = 0] = await selectList<number>(sql, 'SELECT coalesce(max(position), 0) AS value FROM batch_jobs');
  for (const job of admitted.sort((a, b) => a.position - b.position)) {
    await insertRow(
      sql,
      'batch_jobs',
      { ...job, id: randomId(), state: 'queued', position: ++position },
      'ON CONFLICT DO NOTHING',
    );
  }
}

/** Admits the waiting jobs that fit. If any are left, every job of the run must save, since its row may leave. Returns how many are left. */
export async function settleBacklog(sql: Sql, randomId: () => string): Promise<number> {
  await admitWaiting(sql, randomId);
  const waiting = await countWaiting(sql);
  for (const table of waiting ? ['batch_jobs', 'batch_backlog'] : []) {
    await sql.exec(`UPDATE ${table} SET saving = 'always' WHERE saving = 'as set' AND state != 'done'`);
  }
  return waiting;
}

function failureOf({ error, result }: ListedJob): string | null {
  return (
    error ?? (result && !result.saved && isErrorPage(result) ? `Not saved: ${warningsOf(result).join(', ')}.` : null)
  );
}

/**
 * Gives the places of finished rows to waiting jobs. A result from before the backlog is saved as its row leaves,
 * since it would otherwise go with it. Returns the rows that left, as they were.
 */
export async function makeRoom(sql: Sql, randomId: () => string, saveOptions: SaveOptions): Promise<ListedJob[]> {
  const waiting = await countWaiting(sql);
  if (!waiting) return [];
  const leaving = (await selectJobs(sql))
    .filter(({ state }) => state === 'done' || state === 'failed')
    .slice(0, waiting);
  for (const job of leaving) {
    const { id, position: _position, result, ...kept } = job;
    const error = failureOf(job);
    if (result && !error) await writeSave(sql, result.id, saveOptions);
    await upsertRow(sql, 'batch_backlog', {
      ...kept,
      pageKey: pageKey(job.url),
      state: error ? 'failed' : 'done',
      error,
    });
    await sql.query('DELETE FROM batch_jobs WHERE id = ?', [id]);
  }
  await admitWaiting(sql, randomId);
  return leaving;
}

export async function selectBacklog(sql: Sql): Promise<Backlog> {
  const counts = 'SELECT state AS key, count(*) AS value FROM batch_backlog GROUP BY state';
  return { ...EMPTY_BATCH.backlog, ...Object.fromEntries(await selectPairs<string, number>(sql, counts)) };
}

/** The summary's failures, in the order in which they left the queue. */
export function listEarlierFailures({ db }: Device): Promise<Pick<BatchJob, 'url' | 'error'>[]> {
  return db.read((sql) => sql.query(`SELECT url, error FROM batch_backlog WHERE state = 'failed' ORDER BY position`));
}
