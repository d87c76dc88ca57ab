/** A query for the `path` of each file that one extraction's rows point to. `id` is SQL: a column, or `?`. */
export function recordedPaths(id: string): string {
  return `
    SELECT local_path AS path FROM downloads WHERE extraction_id = ${id} AND local_path IS NOT NULL
    UNION ALL SELECT favicon_path FROM extractions AS page WHERE page.id = ${id} AND favicon_path IS NOT NULL`;
}
