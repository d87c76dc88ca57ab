import type { Device } from '~/lib/device';
import { isStored } from '~/lib/storage/extractions';
import { editRecord, keyOf, selectPayloads } from '~/lib/storage/records';
import { payloadSchemas, type ReadingState } from '~/types/records';

export async function getReadingState({ db }: Device, id: string): Promise<ReadingState> {
  const [record] = await db.read((sql) => selectPayloads(sql, id, 'reading'));
  return record?.payload ?? payloadSchemas.reading.parse({});
}

/** Sets the fields that are given. It saves no unsaved result, and does nothing if the result is gone. */
export async function putReadingState(device: Device, id: string, change: Partial<ReadingState>): Promise<void> {
  await device.db.transaction(async (sql) => {
    if (!(await isStored(sql, id))) return;
    await editRecord(sql, keyOf(id, 'reading'), (stored) => payloadSchemas.reading.parse({ ...stored, ...change }));
  });
  device.announce({ type: 'reading', id });
}
