// Reads the queue's rows.
import { summaryColumns } from '~/lib/storage/extraction-rows';
import type { BatchJob, ListedJob } from '~/types/batch';
import type { Sql } from '~/types/platform';

export const NEW_JOB_COLUMNS = 'url, title, tags, added_at AS addedAt, saving, crawl_id AS crawlId';

export async function selectJobs(sql: Sql): Promise<ListedJob[]> {
  const jobs = await sql.query<Omit<BatchJob, 'tags'> & { tags: string }>(
    `SELECT id, state, error, extraction_id AS extractionId, created_at AS createdAt, position, ${NEW_JOB_COLUMNS}
     FROM batch_jobs ORDER BY position`,
  );
  const rows = await sql.query<Record<string, unknown>>(
    `SELECT ${summaryColumns.selection} FROM extractions
     WHERE id IN (SELECT extraction_id FROM batch_jobs) AND deleted = 0`,
  );
  const results = new Map(rows.map((row) => [row.id, summaryColumns.decode(row)]));
  return jobs.map((job) => ({ ...job, tags: JSON.parse(job.tags), result: results.get(job.extractionId) ?? null }));
}
