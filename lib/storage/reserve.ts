// SQLite needs free space even to delete. So the app holds some back in a file, and gives it up when the disk is full.
import type { Device } from '~/lib/device';
import { MEGABYTE } from '~/types/limits';
import type { Files, Sql } from '~/types/platform';
import { RESERVE_FOLDER } from './paths';
import { explainFullDisk, inTransaction, OutOfStorage } from './transaction';
import { emptyLog, releasePages } from './vacuum';

/** Taking a long article out of a large search index rewrites a few thousand pages. */
const RESERVE_BYTES = 16 * MEGABYTE;

/** Takes as much of the reserve as there is room for. */
export async function fillReserve(files: Files): Promise<void> {
  try {
    for (let size = await files.size(RESERVE_FOLDER); size < RESERVE_BYTES; size += MEGABYTE) {
      await files.append(`${RESERVE_FOLDER}/zeros`, new Uint8Array(MEGABYTE));
    }
  } catch {
    // The next start tries again.
  }
}

export function releaseReserve(files: Files): Promise<void> {
  return files.remove(RESERVE_FOLDER);
}

/** Like `db.read`, for work that frees space. If the disk is full, it runs again in the reserve's room. */
export function withReserve<T>({ db, platform }: Device, work: (sql: Sql) => Promise<T>): Promise<T> {
  return db.read(async (sql) => {
    try {
      return await work(sql);
    } catch (error) {
      if (!(explainFullDisk(error) instanceof OutOfStorage)) throw error;
    }
    await releaseReserve(platform.files);
    try {
      const result = await work(sql);
      await emptyLog(sql);
      return result;
    } catch (error) {
      throw explainFullDisk(error);
    } finally {
      await fillReserve(platform.files);
    }
  });
}

export function transactionWithReserve<T>(device: Device, work: (sql: Sql) => Promise<T>): Promise<T> {
  return withReserve(device, (sql) => inTransaction(sql, work));
}

/** Shrinks the database by its free pages, in steps that let other queries in between. */
export async function releaseFreeSpace(device: Device): Promise<void> {
  while (await withReserve(device, releasePages));
}
