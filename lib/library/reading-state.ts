import type { Change, Device } from '~/lib/device';
import { isStored } from '~/lib/storage/extractions';
import { editRecord, keyOf, selectPayloads } from '~/lib/storage/records';
import type { Sql } from '~/types/platform';
import { payloadSchemas, type ReadingState } from '~/types/records';
import { changeItems, type BulkOptions } from './change-items';
import { withOtherVersions } from './versions';

export async function getReadingState({ db }: Device, id: string): Promise<ReadingState> {
  const [record] = await db.read((sql) => selectPayloads(sql, id, 'reading'));
  return record?.payload ?? payloadSchemas.reading.parse({});
}

/** Sets the fields that are given. It saves no unsaved result, and does nothing if the result is gone. */
export function putReadingState(device: Device, id: string, change: Partial<ReadingState>): Promise<void> {
  return changeItems(device, [id], readingChange(change));
}

/** For all versions of these pages. An unread one opens at its top again. */
export async function markRead(device: Device, ids: string[], read: boolean, options?: BulkOptions): Promise<void> {
  const change = readingChange(read ? { read } : { read, position: 0, progress: 0 });
  await changeItems(device, await withOtherVersions(device, ids), change, options);
}

function readingChange(change: Partial<ReadingState>): (sql: Sql, id: string) => Promise<Change | null> {
  return async (sql, id) => {
    if (!(await isStored(sql, id))) return null;
    await editRecord(sql, keyOf(id, 'reading'), (stored) => payloadSchemas.reading.parse({ ...stored, ...change }));
    return { type: 'reading', id };
  };
}
