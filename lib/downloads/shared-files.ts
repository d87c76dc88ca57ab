// A file that several items use is stored once, in the folder of the first. It goes when the last of them does.
import { Cancelled } from '~/lib/async/scope';
import type { Device } from '~/lib/device';
import { joinBytes } from '~/lib/http/body';
import { itemFolder } from '~/lib/storage/paths';
import { insertRow } from '~/lib/storage/rows';
import type { Sql } from '~/types/platform';
import { isOnDevice, readPieces } from './file-pieces';
import { downloadFolder, type DownloadFolder } from './folder';

/** 128 bits of it, since the index has a row for every use. */
const HASH_DIGITS = 32;

interface StoredFile {
  path: string;
  /** Its hash and its name, which the user sees when it is shared. */
  identity: string;
  bytes: number;
}

/** Where an item's downloads go. */
export function itemDownloadFolder({ db, platform }: Device, extractionId: string): DownloadFolder {
  const { files, sha256 } = platform;
  const own = downloadFolder(files, itemFolder(extractionId));

  async function selectFile(sql: Sql, condition: string, parameters: string[]): Promise<StoredFile | undefined> {
    const [file] = await sql.query<StoredFile>(
      `SELECT path, identity, bytes FROM file_uses WHERE ${condition} LIMIT 1`,
      parameters,
    );
    return file && (await isOnDevice(files, file.path)) ? file : undefined;
  }

  /** Pages of one crawl share what is at an address. At another time, or after a sign-in, it may be another file. */
  async function sourceOf(sql: Sql, address = ''): Promise<string | null> {
    const [item] = await sql.query<{ crawlId: string | null }>(
      'SELECT crawl_id AS crawlId FROM extractions WHERE id = ?',
      [extractionId],
    );
    if (!item) throw new Cancelled();
    return item.crawlId && address.startsWith('http') ? `${item.crawlId} ${address}` : null;
  }

  return {
    tempPath: own.tempPath,
    find: (address) =>
      db.read(async (sql) => {
        const source = await sourceOf(sql, address);
        const file = source ? await selectFile(sql, 'source = ?', [source]) : undefined;
        if (file) await insertRow(sql, 'file_uses', { extractionId, ...file });
        return file;
      }),
    async keep(from, stem, extension, address) {
      const content = joinBytes(await readPieces(files, from));
      const identity = `${(await sha256(content)).slice(0, HASH_DIGITS)} ${stem}.${extension}`;
      const bytes = content.length;
      // In the database's turn, so that no tidying comes between the file and its row.
      const kept = await db.read(async (sql) => {
        const source = await sourceOf(sql, address);
        const twin = await selectFile(sql, 'identity = ?', [identity]);
        const path = twin?.path ?? (await own.keep(from, stem, extension));
        await insertRow(sql, 'file_uses', { extractionId, path, identity, bytes, source }).catch(
          async (error: unknown) => {
            if (!twin) await files.remove(path);
            throw error;
          },
        );
        return { path, isTwin: Boolean(twin) };
      });
      if (kept.isTwin) await files.remove(from);
      return kept.path;
    },
  };
}
