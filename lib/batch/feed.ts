// Keeps the queue in step with the crawls: each page that a frontier has taken is a job that is queued or running.
import { pageKey } from '~/lib/address/same-page';
import { paced, type Steps } from '~/lib/async/steps';
import type { Frontier } from '~/lib/site/frontier';
import { selectList } from '~/lib/storage/rows';
import type { Sql } from '~/types/platform';
import { settleBacklog } from './backlog';
import { changeFrontier } from './crawl-rows';
import { writeJobs, type KeyedJob } from './write-jobs';

const openJobs = (columns: string, crawlId: string): string => `
  SELECT ${columns} FROM batch_jobs WHERE crawl_id = ${crawlId} AND state IN ('queued', 'running')
  UNION ALL SELECT ${columns} FROM batch_backlog WHERE crawl_id = ${crawlId} AND state = 'queued'`;

function* takeJobs(frontier: Frontier, crawlId: string, tags: string[]): Steps<KeyedJob[]> {
  const jobs: KeyedJob[] = [];
  for (let url = frontier.take(); url; url = frontier.take()) {
    yield jobs.push({ url, key: pageKey(url), title: null, addedAt: null, saving: 'always', tags, crawlId });
  }
  return jobs;
}

/** For the end of any transaction that changes the queue or a frontier. */
export async function feedFromCrawls(sql: Sql, randomId: () => string): Promise<void> {
  const crawls = await sql.query<{ id: string; tags: string; stopped: number; isOutOfStep: number }>(
    `SELECT id, tags, stopped, counts ->> 'taken' != (SELECT count(*) FROM (${openJobs('1', 'crawls.id')})) AS isOutOfStep
     FROM crawls WHERE isOutOfStep OR NOT stopped AND counts ->> 'waiting' > 0
       AND (counts ->> 'done') + (counts ->> 'taken') < counts ->> 'maxPages'`,
  );
  for (const { id, tags, stopped, isOutOfStep } of crawls) {
    await changeFrontier(sql, id, async (frontier) => {
      // The user has removed or retried rows.
      if (isOutOfStep) await paced(frontier.setTaken(await selectList(sql, openJobs('url AS value', '?'), [id, id])));
      const jobs = stopped ? [] : await paced(takeJobs(frontier, id, JSON.parse(tags)));
      if (!jobs.length) return;
      await writeJobs(sql, jobs, randomId);
      await settleBacklog(sql, randomId);
    });
  }
}
