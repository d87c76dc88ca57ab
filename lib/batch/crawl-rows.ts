// A crawl as rows. Its frontier is kept in memory too, and read again whenever the two differ.
import { pageKey } from '~/lib/address/same-page';
import { mapInSteps, paced } from '~/lib/async/steps';
import { createFrontier, type Frontier } from '~/lib/site/frontier';
import { selectList, updateRow, upsertRow } from '~/lib/storage/rows';
import type { Sql } from '~/types/platform';
import type { CrawlEntry, ListedCrawl } from '~/types/site';
import { inGroups } from './write-jobs';

const loaded = new WeakMap<Sql, Map<string, { frontier: Frontier; revision: number }>>();

async function load(sql: Sql, id: string): Promise<{ frontier: Frontier; revision: number } | undefined> {
  const cache = loaded.get(sql) ?? loaded.set(sql, new Map()).get(sql)!;
  const [revision] = await selectList<number>(sql, 'SELECT revision AS value FROM crawls WHERE id = ?', [id]);
  if (revision === undefined) return undefined;
  if (cache.get(id)?.revision === revision) return cache.get(id);
  const [row] = await sql.query<{ root: string; start: string; robots: string; maxPages: number }>(
    `SELECT root, start, robots, counts ->> 'maxPages' AS maxPages FROM crawls WHERE id = ?`,
    [id],
  );
  const { root, start, robots, maxPages } = row!;
  const frontier = createFrontier({ root, start, robots: JSON.parse(robots) }, maxPages);
  const rows = await sql.query<{ entry: string }>('SELECT entry FROM crawl_entries WHERE crawl_id = ? ORDER BY rowid', [
    id,
  ]);
  await paced(mapInSteps(rows, ({ entry }) => frontier.restore(JSON.parse(entry))));
  return cache.set(id, { frontier, revision }).get(id);
}

/** Only to be read. Undefined if the crawl has been removed. */
export async function selectFrontier(sql: Sql, id: string): Promise<Frontier | undefined> {
  return (await load(sql, id))?.frontier;
}

async function storeEntries(sql: Sql, id: string, entries: CrawlEntry[]): Promise<void> {
  for (const group of inGroups(entries)) {
    await sql.query(
      `INSERT INTO crawl_entries SELECT ?, value ->> 'key', value FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET entry = excluded.entry`,
      [id, JSON.stringify(group)],
    );
  }
  for (const { url, reason, target } of entries) {
    if (target && reason === 'same page') await upsertRow(sql, 'redirects', { url, pageKey: pageKey(target) });
  }
}

/** Changes a crawl's frontier within the caller's transaction. It does nothing if the crawl has been removed. */
export async function changeFrontier<T>(
  sql: Sql,
  id: string,
  change: (frontier: Frontier) => T | Promise<T>,
): Promise<T | undefined> {
  const crawl = await load(sql, id);
  if (!crawl) return undefined;
  const revision = ++crawl.revision;
  const outcome = await change(crawl.frontier);
  await storeEntries(sql, id, crawl.frontier.drainChanges());
  await updateRow(sql, 'crawls', { id }, { revision, counts: crawl.frontier.counts() });
  return outcome;
}

/** Its jobs go too, but for the done ones. */
export async function deleteCrawl(sql: Sql, id: string): Promise<void> {
  for (const table of ['batch_jobs', 'batch_backlog']) {
    await sql.query(`DELETE FROM ${table} WHERE crawl_id = ? AND state != 'done'`, [id]);
  }
  await sql.query('DELETE FROM crawls WHERE id = ?', [id]);
  await sql.exec(
    'DELETE FROM redirects WHERE page_key NOT IN (SELECT page_key FROM library) AND NOT EXISTS (SELECT 1 FROM crawls)',
  );
  loaded.get(sql)?.delete(id);
}

export async function selectCrawls(sql: Sql): Promise<ListedCrawl[]> {
  const rows = await sql.query<
    Record<'id' | 'root' | 'start' | 'tags' | 'counts', string> & { stopped: number; delayMs: number }
  >('SELECT id, root, start, tags, counts, stopped, delay_ms AS delayMs FROM crawls ORDER BY rowid');
  return rows.map(({ tags, counts, stopped, ...crawl }) => ({
    ...crawl,
    tags: JSON.parse(tags),
    counts: JSON.parse(counts),
    isStopped: Boolean(stopped),
  }));
}
