import { Cancelled } from '~/lib/async/scope';
import type { Change, Device } from '~/lib/device';
import type { Sql } from '~/types/platform';

const ITEMS_AT_ONCE = 50;

export interface BulkOptions {
  signal?: AbortSignal;
  onProgress?(done: number, total: number): void;
}

/** Changes many items, a few in each transaction, so that other queries get in between. Cancelling keeps what is done. */
export async function changeItems(
  device: Device,
  ids: string[],
  change: (sql: Sql, id: string) => Promise<Change | null>,
  { signal, onProgress }: BulkOptions = {},
): Promise<void> {
  for (let done = 0; done < ids.length; done += ITEMS_AT_ONCE) {
    if (signal?.aborted) throw new Cancelled();
    onProgress?.(done, ids.length);
    const changes: (Change | null)[] = [];
    await device.db.transaction(async (sql) => {
      for (const id of ids.slice(done, done + ITEMS_AT_ONCE)) changes.push(await change(sql, id));
    });
    for (const made of changes) if (made) device.announce(made);
  }
}
