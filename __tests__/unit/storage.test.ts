import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import fc from 'fast-check';
import { openSqlite } from '~/desktop/services/sql';
import { applyEdit } from '~/lib/extraction/edit';
import { itemKeysFor } from '~/lib/extraction/item-ids';
import { editExtraction, readExtraction } from '~/lib/storage/extractions';
import { FORMAT_VERSION } from '~/lib/storage/migrations';
import { listRecent, pruneUnsaved } from '~/lib/storage/recent';
import { openDevice, storeExtraction } from '../support/device';
import { filesIn, rowsOf, saveItem } from '../support/library';
import { tempFolder } from '../support/temp-folder';

async function folderWith(script) {
  const folder = tempFolder();
  const sql = openSqlite(join(folder, 'library.db'));
  await sql.exec(script);
  sql.close();
  return folder;
}

describe('the format', () => {
  test('a new database has the current version, and its safeguards on', async () => {
    const settings =
      'SELECT * FROM pragma_user_version, pragma_journal_mode, pragma_foreign_keys, pragma_secure_delete';
    expect(await rowsOf(openDevice(), settings)).toEqual([
      { user_version: FORMAT_VERSION, journal_mode: 'wal', foreign_keys: 1, secure_delete: 1 },
    ]);
  });

  test('a migration that fails halfway leaves the version before it', async () => {
    const folder = await folderWith('CREATE TABLE library_search (in_the_way)');
    await expect(openDevice({ folder }).db.ready).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
    const sql = openSqlite(join(folder, 'library.db'));
    expect(await sql.query('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
    expect(await sql.query("SELECT name FROM sqlite_schema WHERE name = 'library'")).toEqual([]);
  });

  test('a database from a newer version is refused, and not a byte of it changes', async () => {
    const folder = await folderWith(`CREATE TABLE future (x); PRAGMA user_version = ${FORMAT_VERSION + 1}`);
    const before = readFileSync(join(folder, 'library.db'));
    const device = openDevice({ folder });
    await expect(device.db.ready).rejects.toThrow('saved by a newer version');
    await expect(storeExtraction(device)).rejects.toThrow('saved by a newer version');
    device.kill();
    expect(readFileSync(join(folder, 'library.db'))).toEqual(before);
  });
});

describe('an extraction', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }).map((value) => value.replaceAll('\0', '')),
    fc.constantFrom("'); DROP TABLE links; --", '007', '1e3', 'null', '["a"]', '\\u0000', '\ufeffmark'),
  );
  const maybe = (value) => fc.option(value, { nil: null });
  const rows = (fields) => fc.array(fc.record(fields), { maxLength: 3 });

  test('comes back exactly as it was stored', async () => {
    const device = openDevice();
    const fields = fc.record({
      title: text,
      articleText: text,
      html: text,
      author: maybe(text),
      partial: fc.boolean(),
      saved: fc.boolean(),
      tags: fc.array(text),
      headers: rows({ name: fc.constant('x-note'), value: text }),
      images: rows({
        alt: maybe(text),
        width: maybe(fc.nat()),
        inArticle: fc.boolean(),
        variants: rows({ src: text, width: maybe(fc.nat()), density: fc.constantFrom(null, 1.5) }),
      }),
      links: rows({
        text,
        rel: maybe(text),
        checkResult: maybe(
          fc.record({
            outcome: fc.constant('ok'),
            status: maybe(fc.nat()),
            finalUrl: maybe(text),
            reason: maybe(text),
            checkedAt: fc.constant('2026-10-01T09:30:00.000Z'),
          }),
        ),
      }),
      fonts: rows({ family: text, weight: text }),
      sources: rows({ url: maybe(text), content: maybe(text), sizeBytes: maybe(fc.nat()) }),
      meta: rows({ key: text, value: text }),
    });
    await fc.assert(
      fc.asyncProperty(fields, async (overrides) => {
        const extraction = await storeExtraction(device, overrides);
        expect(await readExtraction(device, extraction.id)).toEqual(extraction);
      }),
    );
  });

  test('keeps thousands of rows in order, across a restart', async () => {
    const device = openDevice();
    const links = Array.from({ length: 2500 }, (_, index) => ({ text: `Link ${index}` }));
    const extraction = await storeExtraction(device, { links });
    device.kill();
    expect(await readExtraction(openDevice({ folder: device.folder }), extraction.id)).toEqual(extraction);
  });

  test('loses only the NULs of its columns, at which iOS would cut the text', async () => {
    const device = openDevice();
    const { id } = await storeExtraction(device, { title: 'a\0b', html: 'c\0d' });
    expect(await readExtraction(device, id)).toMatchObject({ title: 'ab', html: 'c\0d' });
  });

  test('never has a cookie value on disk', async () => {
    const device = openDevice();
    const headers = [
      { name: 'set-cookie', value: 'session=opensesame; Path=/' },
      { name: 'set-cookie', value: 'rest=1', mayBeValue: true },
    ];
    const masked = [
      { name: 'set-cookie', value: 'session=•••; Path=/' },
      { name: 'set-cookie', value: '•••' },
    ];
    const { id } = await storeExtraction(device, { headers });
    expect((await readExtraction(device, id)).headers).toEqual(masked);
    await editExtraction(device, id, { fields: { headers } });
    expect((await readExtraction(device, id)).headers).toEqual(masked);
    const [{ gzip }] = await rowsOf(device, 'SELECT gzip FROM captures');
    expect(JSON.parse(gunzipSync(gzip)).headers).toEqual(masked);
  });
});

describe('an edit', () => {
  test('gives the same result on disk as its announcement does in memory', async () => {
    const device = openDevice();
    let inMemory = await storeExtraction(device);
    const { id, images, fonts } = inMemory;
    device.onChange(({ edit }) => (inMemory = applyEdit(inMemory, edit)));
    await editExtraction(device, id, {
      fields: { tags: ['fruit'], pageText: 'Shorter' },
      patch: { images: [{ id: images[0].id, width: 7 }] },
      append: { fonts: [{ ...fonts[0], ...itemKeysFor(id, 'fonts', 1), family: 'Late Sans' }] },
    });
    expect(inMemory).toMatchObject({ tags: ['fruit'], images: [{ width: 7 }], fonts: [{}, { family: 'Late Sans' }] });
    expect(await readExtraction(device, id)).toEqual(inMemory);
  });

  test('moves the time on even if the clock is behind, but only if it changes the capture', async () => {
    const device = openDevice();
    const { id, images } = await storeExtraction(device, { updatedAt: '2999-01-01T00:00:00.000Z' });
    await editExtraction(device, id, {
      fields: { tags: ['fruit'], saved: true },
      patch: { images: [{ id: images[0].id, localPath: 'a.png', width: 9 }] },
    });
    expect((await readExtraction(device, id)).updatedAt).toBe('2999-01-01T00:00:00.000Z');
    await editExtraction(device, id, { fields: { articleText: 'With page two' } });
    expect((await readExtraction(device, id)).updatedAt).toBe('2999-01-01T00:00:00.001Z');
  });

  test('to an extraction that is gone says so', async () => {
    expect(await editExtraction(openDevice(), 'gone', { fields: { tags: [] } })).toBe(false);
  });
});

test('a transaction that fails is undone, is never seen by others, and does not undo them', async () => {
  const device = openDevice();
  const failing = device.db.transaction(async (sql) => {
    await sql.query("INSERT INTO sync_pairing VALUES ('undone', '', '')");
    await new Promise(setImmediate);
    throw new Error('Stop');
  });
  const others = Promise.all([rowsOf(device, 'SELECT * FROM sync_pairing'), storeExtraction(device)]);
  await expect(failing).rejects.toThrow('Stop');
  const [seen, stored] = await others;
  expect(seen).toEqual([]);
  expect(await readExtraction(device, stored.id)).toEqual(stored);
});

test('pruning keeps the saved, the five most recent, and those in the batch queue or on screen', async () => {
  const device = openDevice();
  await saveItem(device, { title: 'saved' });
  const ids = {};
  for (const title of ['old', 'in batch', 'shown', '1', '2', '3', '4', '5']) {
    ids[title] = (await storeExtraction(device, { title })).id;
  }
  await rowsOf(
    device,
    `INSERT INTO batch_jobs (id, url, state, extraction_id, created_at, position) VALUES ('j', 'u', 'done', ?, '', 0)`,
    [ids['in batch']],
  );
  device.shown.push(ids.shown);
  await device.platform.files.append(`items/${ids.old}/a.png`, Uint8Array.of(1));

  await pruneUnsaved(device);
  const kept = await rowsOf(device, 'SELECT title FROM extractions ORDER BY local_order');
  expect(kept.map(({ title }) => title)).toEqual(['saved', 'in batch', 'shown', '1', '2', '3', '4', '5']);
  expect((await listRecent(device)).map(({ title }) => title)).toEqual(['5', '4', '3', '2', '1']);
  expect(await rowsOf(device, 'SELECT id FROM records WHERE item_id = ?', [ids.old])).toEqual([]);
  expect(filesIn(device.folder)).toEqual([]);
});
