import { and, eq, inArray, max, ne, not, sql, type SQL } from 'drizzle-orm';
import { KINDS_THAT_OUTLIVE_A_DELETE, restoredItem, type PushReply, type SyncRecord } from '~/types/sync';
import type { Database } from './database';
import { handOut } from './pull';
import { libraries, records, type DeviceRow } from './schema';

/** One push, within its transaction. */
interface Push {
  tx: Database;
  libraryId: string;
  /** Gives each change a later time than the last. */
  nextTime(): number;
}

type Stored = Pick<SyncRecord, 'itemId' | 'deleted'>;

function ofItems({ libraryId }: Push, items: { itemId: string }[], ...conditions: SQL[]): SQL | undefined {
  const ids = items.map(({ itemId }) => itemId);
  return and(eq(records.libraryId, libraryId), inArray(records.itemId, ids), ...conditions);
}

/** One statement can change a row only once, so of several copies the winner is picked here. */
function latestCopies(pushed: SyncRecord[]): SyncRecord[] {
  const latest = new Map<string, SyncRecord>();
  for (const record of pushed) {
    const key = [record.itemId, record.kind, record.id].join();
    if (record.updatedAt > (latest.get(key)?.updatedAt ?? '')) latest.set(key, record);
  }
  return [...latest.values()];
}

/** Stores each record that is later than the library's copy. At a tie, the copy that arrived first stays. */
async function storeLater({ tx, libraryId, nextTime }: Push, pushed: SyncRecord[]): Promise<Stored[]> {
  if (!pushed.length) return [];
  const rows = pushed.map((record) => {
    const { id, kind, itemId, deleted } = record;
    const times = { updatedAt: Date.parse(record.updatedAt), changedAt: nextTime() };
    return { libraryId, id, kind, itemId, deleted, ...times, json: JSON.stringify(record) };
  });
  return tx
    .insert(records)
    .values(rows)
    .onConflictDoUpdate({
      target: [records.itemId, records.libraryId, records.kind, records.id],
      set: {
        updatedAt: sql`excluded.updated_at`,
        changedAt: sql`excluded.changed_at`,
        deleted: sql`excluded.deleted`,
        json: sql`excluded.json`,
      },
      setWhere: sql`excluded.updated_at > ${records.updatedAt}`,
    })
    .returning({ itemId: records.itemId, deleted: records.deleted });
}

/** Turns the delete of an item that was tagged or highlighted later into the record that says that it is back. */
async function overruleDeletes(push: Push, items: SyncRecord[]): Promise<SyncRecord[]> {
  const edits = await push.tx
    .select({ itemId: records.itemId, time: max(records.updatedAt) })
    .from(records)
    .where(ofItems(push, items, inArray(records.kind, KINDS_THAT_OUTLIVE_A_DELETE), not(records.deleted)))
    .groupBy(records.itemId);
  const editedAt = new Map(edits.map(({ itemId, time }) => [itemId, new Date(time!).toISOString()]));
  return items.map((item) => {
    const time = editedAt.get(item.id) ?? '';
    return item.deleted && time > item.updatedAt ? restoredItem(item.id, time) : item;
  });
}

/** Devices that deleted these items have dropped their records, so the records count as changed again. */
async function handOutAgain(push: Push, items: Stored[]): Promise<void> {
  const { tx, libraryId, nextTime } = push;
  const content = ofItems(push, items, ne(records.kind, 'item'));
  for (const { changedAt } of await tx.select({ changedAt: records.changedAt }).from(records).where(content)) {
    await tx
      .update(records)
      .set({ changedAt: nextTime() })
      .where(and(eq(records.libraryId, libraryId), eq(records.changedAt, changedAt)));
  }
}

/** Stores the records that say whether an item is deleted. A delete takes all of the item's other records. */
async function storeItems(push: Push, items: SyncRecord[]): Promise<Stored[]> {
  if (!items.length) return [];
  const stored = await storeLater(push, await overruleDeletes(push, items));
  const [gone, back] = [stored.filter(({ deleted }) => deleted), stored.filter(({ deleted }) => !deleted)];
  await push.tx.delete(records).where(ofItems(push, gone, ne(records.kind, 'item')));
  await handOutAgain(push, back);
  return stored;
}

/** Those of a deleted item are dropped. If one should bring the item back, its device does so on seeing the delete. */
async function storeContent(push: Push, content: SyncRecord[]): Promise<Stored[]> {
  const tombstones = await push.tx
    .select({ itemId: records.itemId })
    .from(records)
    .where(ofItems(push, content, eq(records.kind, 'item'), eq(records.deleted, true)));
  const gone = new Set(tombstones.map(({ itemId }) => itemId));
  const wanted = content.filter(({ itemId }) => !gone.has(itemId));
  return storeLater(push, wanted);
}

export function pushChanges(db: Database, device: DeviceRow, pushed: SyncRecord[], since: string): Promise<PushReply> {
  const { libraryId } = device;
  const latest = latestCopies(pushed);
  const [items, content] = [latest.filter(({ kind }) => kind === 'item'), latest.filter(({ kind }) => kind !== 'item')];

  return db.transaction(async (tx) => {
    // A library's pushes take turns, so changes become visible in the order of their times and no pull skips one.
    const [library] = await tx.select().from(libraries).where(eq(libraries.id, libraryId)).for('no key update');
    const previous = library!.changedAt;
    let time = Math.max(Date.now() - 1, previous);
    const push = { tx, libraryId, nextTime: () => ++time };
    const storedItems = await storeItems(push, items);
    const stored = [...storedItems, ...(await storeContent(push, content))];
    if (!stored.length) return { since };

    const unerasedDeletes = library!.unerasedDeletes + Number(stored.some(({ deleted }) => deleted));
    const changedAt = sql`(SELECT max(changed_at) FROM records WHERE library_id = ${libraryId})`;
    const [changed] = await tx
      .update(libraries)
      .set({ changedAt, unerasedDeletes })
      .where(eq(libraries.id, libraryId))
      .returning();
    // The device has still to pull an item that is back.
    if (Date.parse(since) !== previous || storedItems.some(({ deleted }) => !deleted)) return { since };
    await handOut(tx, device, changed!.changedAt);
    return { since: new Date(changed!.changedAt).toISOString() };
  });
}
