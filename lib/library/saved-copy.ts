import { pageKey } from '~/lib/address/same-page';
import type { Device } from '~/lib/device';

/** The id of the newest save of the page at an address, whether it was asked for there or ended there. */
export async function findSavedCopy({ db }: Device, address: string): Promise<string | undefined> {
  const key = pageKey(address);
  const path = key.replace(/[?#].*/, '');
  const candidates = await db.read((sql) =>
    sql.query<{ id: string; final_url: string; requested_url: string }>(
      `SELECT id, final_url, requested_url FROM extractions
      WHERE saved AND NOT deleted AND (instr(final_url, ?) = 1 OR instr(requested_url, ?) = 1)
      ORDER BY fetched_at DESC`,
      [path, path],
    ),
  );
  const isSamePage = (other: string): boolean => /^([?#]|$)/.test(other.slice(path.length)) && pageKey(other) === key;
  return candidates.find((page) => isSamePage(page.final_url) || isSamePage(page.requested_url))?.id;
}
