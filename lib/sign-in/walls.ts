// What stands in a page's way that the user may get past in a live view.
import { domainOf } from '~/lib/address/parse-url';
import type { Device } from '~/lib/device';
import { WALL_NAMES } from '~/lib/extraction/condition';
import { groupBy } from '~/lib/group-by';
import type { ExtractionSummary } from '~/types/extraction';
import type { Wall } from '~/types/wall';

/** "refusal" is a status of 401 or 403, on a page that is no wall of a known kind. */
export type Obstacle = Wall | 'refusal';

const REFUSALS = [401, 403];

/** A row that has left the queue keeps only the warnings of its result. */
const WARNINGS = [...Object.entries(WALL_NAMES), ...REFUSALS.map((status) => ['refusal', `Status ${status}`])];

export function obstacleOf({ wall, statusCode }: Pick<ExtractionSummary, 'wall' | 'statusCode'>): Obstacle | null {
  return wall ?? (REFUSALS.includes(statusCode) ? 'refusal' : null);
}

/** Where a live view of this result starts. A wall's own address may not lead back to the page. */
export function liveAddressOf(page: ExtractionSummary): string {
  return obstacleOf(page) || !page.articleFound ? page.requestedUrl : page.finalUrl;
}

export interface WalledSite {
  site: string;
  /** That of its first row. */
  obstacle: Obstacle;
  urls: string[];
}

/** The batch's rows that met a wall, by site. Those that have left the queue count too, and a crawl's don't. */
export async function listWalledSites({ db }: Device): Promise<WalledSite[]> {
  const rows = await db.read((sql) =>
    sql.query<{ url: string; obstacle: Obstacle }>(
      `SELECT url, obstacle FROM (
         SELECT url, coalesce(wall, 'refusal') AS obstacle, 0 AS has_left, position FROM batch_jobs
         JOIN extractions ON extractions.id = extraction_id
         WHERE state = 'done' AND NOT deleted AND batch_jobs.crawl_id IS NULL
           AND (wall NOT NULL OR status_code IN (${REFUSALS.join()}))
         UNION ALL
         SELECT url, (SELECT value ->> 0 FROM json_each(?) WHERE instr(error, value ->> 1)), 1, position
         FROM batch_backlog WHERE state = 'failed' AND crawl_id IS NULL)
       WHERE obstacle NOT NULL ORDER BY has_left, position`,
      [JSON.stringify(WARNINGS)],
    ),
  );
  // Parsing is slow on a phone, and thousands of rows have few origins.
  const byOrigin = [...groupBy(rows, ({ url }) => url.split('/', 3).join('/'))];
  return [...groupBy(byOrigin, ([origin]) => domainOf(origin))].map(([site, origins]) => {
    const walled = origins.flatMap(([, group]) => group);
    return { site, obstacle: walled[0]!.obstacle, urls: walled.map(({ url }) => url) };
  });
}
