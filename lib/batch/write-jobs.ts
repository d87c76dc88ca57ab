import { pageKey } from '~/lib/address/same-page';
import { fitTags } from '~/lib/library/tags';
import { insertRow, updateRow } from '~/lib/storage/rows';
import type { ListedJob, NewJob } from '~/types/batch';
import type { Sql } from '~/types/platform';
import { insertWaiting } from './backlog';
import { selectJobs } from './jobs';

export const ROWS_PER_QUERY = 500;

export type KeyedJob = NewJob & { key: string };

/** In groups that suit one query. */
export function* inGroups<Row>(rows: Row[]): Iterable<Row[]> {
  for (let start = 0; start < rows.length; start += ROWS_PER_QUERY) yield rows.slice(start, start + ROWS_PER_QUERY);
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
    crawlId: job.crawlId ?? (hasEnded ? null : row.crawlId),
  };
  if (!hasEnded) await updateRow(sql, 'batch_jobs', { id: row.id }, details);
  else {
    const anew = { id: newId, url: job.url, state: 'queued', error: null, createdAt: new Date().toISOString() };
    await sql.query('DELETE FROM batch_jobs WHERE id = ?', [row.id]);
    await insertRow(sql, 'batch_jobs', { ...row, ...details, ...anew });
  }
  return hasEnded;
}

/** Merges each job with its page's row, or else puts it into the backlog. Returns how many were not waiting or running. */
export async function writeJobs(sql: Sql, jobs: KeyedJob[], randomId: () => string): Promise<number> {
  const rows = await selectJobs(sql);
  // A queue written by release 1.0.0 can hold several addresses of one page.
  const rowsByUrl = new Map(rows.map((row) => [row.url, row]));
  const rowsByPage = new Map(rows.map((row) => [pageKey(row.url), row]));
  let added = 0;
  for (const group of inGroups(jobs)) {
    const fresh: KeyedJob[] = [];
    for (const given of group) {
      const job = { ...given, tags: fitTags(given.tags) };
      const row = rowsByUrl.get(job.url) ?? rowsByPage.get(job.key);
      if (!row) fresh.push(job);
      else if (await renewRow(sql, row, job, randomId())) added++;
    }
    added += await insertWaiting(sql, fresh);
  }
  return added;
}
