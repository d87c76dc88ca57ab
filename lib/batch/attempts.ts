// A job's way from queued through running to done or failed. Each statement names the state that it may leave.
import { Cancelled } from '~/lib/async/scope';
import type { Device } from '~/lib/device';
import type { Sql } from '~/types/platform';
import { changeQueue } from './queue';

export interface Attempt {
  /** Also the id of the result. */
  id: string;
  jobId: string;
  url: string;
}

/** Moves the first queued job to running. */
export async function claimNextJob(device: Device): Promise<Attempt | undefined> {
  const [attempt] = await device.db.transaction((sql) =>
    sql.query<Attempt>(
      `UPDATE batch_jobs SET state = 'running', attempt_id = ?
       WHERE id = (SELECT id FROM batch_jobs WHERE state = 'queued' ORDER BY position LIMIT 1)
       RETURNING attempt_id AS id, id AS jobId, url`,
      [device.platform.randomId()],
    ),
  );
  if (attempt) device.announce({ type: 'batch' });
  return attempt;
}

/** For the transaction that stores the result. It throws if the attempt has lost its job, so that nothing is stored. */
export async function markDone(sql: Sql, attempt: Attempt): Promise<void> {
  const done = await sql.query(
    `UPDATE batch_jobs SET state = 'done', extraction_id = attempt_id
     WHERE state = 'running' AND attempt_id = ? RETURNING id`,
    [attempt.id],
  );
  if (!done.length) throw new Cancelled();
}

/** Fails the job if it is still running. A job that is done by now keeps its state and shows the message. */
export async function recordError(device: Device, attempt: Attempt, message: string): Promise<void> {
  await changeQueue(device, (sql) =>
    sql.query(
      `UPDATE batch_jobs SET state = iif(state = 'running', 'failed', state), error = ?
       WHERE state IN ('running', 'done') AND attempt_id = ?`,
      [message, attempt.id],
    ),
  );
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
