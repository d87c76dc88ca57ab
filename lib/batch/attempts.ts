// A job's way from queued through running to done or failed. Each statement names the state that it may leave.
import { Cancelled } from '~/lib/async/scope';
import type { Device } from '~/lib/device';
import type { SaveOptions } from '~/lib/library/save';
import { startWork } from '~/lib/pending/run';
import type { Frontier } from '~/lib/site/frontier';
import { crawlDelayMs } from '~/lib/site/robots';
import type { Skipped } from '~/lib/site/visit';
import type { ListedJob } from '~/types/batch';
import type { Sql } from '~/types/platform';
import { makeRoom } from './backlog';
import { changeFrontier, selectFrontier } from './crawl-rows';
import type { HostPauses } from './host-pauses';
import { changeQueue } from './queue';

export interface Attempt {
  /** Also the id of the result. */
  id: string;
  jobId: string;
  url: string;
  crawl?: { id: string; frontier: Frontier };
  /** Says that it has made its last request, from which a `Crawl-delay` counts. */
  releaseHost(): void;
}

export interface Claim {
  attempt?: Attempt;
  /** The ids of the queued jobs that have to wait, each with how many milliseconds. */
  waiting: Map<string, number>;
}

/** Lets the backlog move up, and moves the first queued job that need not wait to running. */
export async function claimNextJob(
  device: Device,
  { waitFor, reserve }: HostPauses,
  saveOptions: SaveOptions,
): Promise<Claim> {
  let left: ListedJob[] = [];
  const claim = await device.db.transaction(async (sql): Promise<Claim> => {
    left = await makeRoom(sql, device.platform.randomId, saveOptions);
    const queued = await sql.query<{ id: string; url: string; crawlId: string | null }>(
      `SELECT id, url, crawl_id AS crawlId FROM batch_jobs WHERE state = 'queued' ORDER BY position`,
    );
    const waiting = new Map(queued.map(({ id, url }) => [id, waitFor(url)] as const).filter(([, wait]) => wait));
    const job = queued.find(({ id }) => !waiting.has(id));
    if (!job) return { waiting };
    const { url, crawlId } = job;
    const id = device.platform.randomId();
    await sql.query(`UPDATE batch_jobs SET state = 'running', attempt_id = ? WHERE id = ?`, [id, job.id]);
    const frontier = crawlId && (await selectFrontier(sql, crawlId));
    const releaseHost = reserve(url, frontier ? crawlDelayMs(frontier.site.robots) : 0);
    const crawl = frontier ? { id: crawlId, frontier } : undefined;
    return { attempt: { id, jobId: job.id, url, crawl, releaseHost }, waiting };
  });
  for (const { result } of left) {
    if (!result || result.saved) continue;
    device.announce({ type: 'stored', id: result.id });
    void startWork(device, result.id);
  }
  if (claim.attempt || left.length) device.announce({ type: 'batch' });
  return claim;
}

/** For the transaction that stores the result. It throws if the attempt has lost its job, so that nothing is stored. */
export async function requireHeld(sql: Sql, attempt: Attempt): Promise<void> {
  const held = await sql.query(`SELECT 1 FROM batch_jobs WHERE state = 'running' AND attempt_id = ?`, [attempt.id]);
  if (!held.length) throw new Cancelled();
}

export async function markDone(sql: Sql, attempt: Attempt, resultId: string): Promise<void> {
  await sql.query(
    `UPDATE batch_jobs SET state = 'done', extraction_id = ? WHERE state = 'running' AND attempt_id = ?`,
    [resultId, attempt.id],
  );
}

/** Fails the job with an error, or with none returns it to Queued, if the attempt still holds it. */
export async function endAttempt(device: Device, attempt: Attempt, error: string | null): Promise<void> {
  await changeQueue(device, async (sql) => {
    const held = await sql.query(
      `UPDATE batch_jobs SET state = ?, error = ? WHERE state = 'running' AND attempt_id = ? RETURNING id`,
      [error === null ? 'queued' : 'failed', error, attempt.id],
    );
    if (held.length && error !== null && attempt.crawl) {
      await changeFrontier(sql, attempt.crawl.id, (frontier) => frontier.fail(attempt.url));
    }
  });
}

/** Removes the job of a crawl's address that led to no new page. Returns whether the attempt still held it. */
export async function dropJob(sql: Sql, attempt: Attempt): Promise<boolean> {
  const drop = `DELETE FROM batch_jobs WHERE state = 'running' AND attempt_id = ? RETURNING id`;
  return (await sql.query(drop, [attempt.id])).length > 0;
}

export async function skipJob(device: Device, attempt: Attempt, { reason, target }: Skipped): Promise<void> {
  await changeQueue(device, async (sql) => {
    if (!attempt.crawl || !(await dropJob(sql, attempt))) return;
    await changeFrontier(sql, attempt.crawl.id, (frontier) => frontier.skip(attempt.url, reason, target));
  });
}

/** Returns the running jobs to Queued and notes whether the run is only paused. Resolves to whether it was before. */
export function releaseJobs(device: Device, { paused }: { paused: boolean }): Promise<boolean> {
  return changeQueue(device, async (sql) => {
    await sql.query(`UPDATE batch_jobs SET state = 'queued' WHERE state = 'running'`);
    const earlierPauses = await sql.query('DELETE FROM batch_pause RETURNING id');
    if (paused) await sql.query('INSERT INTO batch_pause VALUES (1)');
    return earlierPauses.length > 0;
  });
}
