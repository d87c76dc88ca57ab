// Two devices change the same item while apart. Each case runs with either of them reaching the server first.
import { restoreBackup } from '~/lib/backup/restore';
import { writeBackup } from '~/lib/backup/write-backup';
import { finishDelete, hideItems, restoreItems } from '~/lib/library/delete';
import { deleteHighlight, listHighlights } from '~/lib/library/highlights';
import { getReadingState, putReadingState } from '~/lib/library/reading-state';
import { editExtraction } from '~/lib/storage/extractions';
import { unpair } from '~/lib/sync/pairing';
import { FIRST_RUN_SETTINGS } from '~/types/settings';
import { pickedFile } from '../factories/import-files';
import { titlesFound } from '../support/library';
import { atTime, openPhone, pairedPhones, syncInTurn } from './support/phone';
import { startService } from './support/service';

let service, phone, tablet, item, id;
beforeAll(async () => (service = await startService()));
beforeEach(async () => {
  [phone, tablet] = await pairedPhones(service);
  ({ id } = item = await phone.save({ title: 'Shared', links: [{}, {}] }));
  await syncInTurn(phone, tablet);
});

const earlier = (work) => atTime('2040-01-01', work);
const later = (work) => atTime('2040-01-02', work);

describe.each(['phone', 'tablet'])('if the %s syncs first', (first) => {
  /** Both devices, and a new one that knows only what the server has. */
  async function afterSync() {
    const [one, other] = first === 'phone' ? [phone, tablet] : [tablet, phone];
    const newcomer = openPhone(service);
    await newcomer.join(one);
    await syncInTurn(one, other, one, newcomer);
    return [phone, tablet, newcomer];
  }

  test('edits of different kinds all stay', async () => {
    await earlier(() => Promise.all([phone.tag(id, 'fruit'), phone.check(id, 0), phone.highlight(id, 'mine')]));
    await later(async () => {
      await tablet.check(id, 1);
      await tablet.highlight(id, 'yours');
      await putReadingState(tablet.device, id, { position: 9 });
      await editExtraction(tablet.device, id, { patch: { images: [{ id: item.images[0].id, width: 7 }] } });
      await editExtraction(tablet.device, id, { fields: { articleText: 'With page two' } });
    });
    for (const { read, device } of await afterSync()) {
      const checked = { checkResult: { outcome: 'ok' } };
      expect(await read(id)).toMatchObject({ tags: ['fruit'], links: [checked, checked], images: [{ width: 7 }] });
      expect(await titlesFound(device, 'fruit mine yours two')).toEqual(['Shared']);
      expect(await getReadingState(device, id)).toEqual({ position: 9, progress: 0, read: false });
    }
  });

  test.each([
    ['checking its links', () => tablet.check(id, 0)],
    ['reading it', () => putReadingState(tablet.device, id, { read: true })],
    ['adding its next page', () => editExtraction(tablet.device, id, { fields: { articleText: 'More' } })],
  ])('a deleted item is not brought back by %s', async (_, act) => {
    await earlier(() => phone.delete(id));
    await later(act);
    for (const { titles, query } of await afterSync()) {
      expect([await titles(), await query('SELECT kind FROM records')]).toEqual([[], [{ kind: 'item' }]]);
    }
  });

  test.each(['tag', 'highlight'])('a later %s brings it back whole, and an earlier one goes with it', async (edit) => {
    const other = await phone.save({ title: 'Other' });
    await phone.highlight(id, 'before');
    await syncInTurn(phone, tablet);
    await earlier(() => Promise.all([phone.delete(id), tablet[edit](other.id, 'wanted')]));
    await later(() => Promise.all([phone.delete(other.id), tablet[edit](id, 'wanted')]));
    for (const { device, titles } of await afterSync()) {
      expect([await titles(), await titlesFound(device, 'before wanted')]).toEqual([['Shared'], ['Shared']]);
    }
  });

  test('Delete and Undo leave the other’s tag alone', async () => {
    await earlier(() => tablet.tag(id, 'kept'));
    await later(() => hideItems(phone.device, [id]).then(() => restoreItems(phone.device, [id])));
    for (const { read } of await afterSync()) expect((await read(id)).tags).toEqual(['kept']);
  });

  test('a removed highlight goes, and takes no other', async () => {
    const removed = await phone.highlight(id, 'removed');
    await syncInTurn(phone, tablet);
    const kept = await earlier(() => tablet.highlight(id, 'kept'));
    await later(() => deleteHighlight(phone.device, removed));
    for (const { device } of await afterSync()) {
      expect([await listHighlights(device, id), await titlesFound(device, 'removed')]).toEqual([[kept], []]);
    }
  });
});

test('a tag that arrives while a delete can still be undone keeps the item', async () => {
  await earlier(() => hideItems(phone.device, [id]));
  await later(() => tablet.tag(id, 'wanted'));
  await syncInTurn(tablet, phone);
  await finishDelete(phone.device, id);
  expect(await titlesFound(phone.device, 'wanted')).toEqual(['Shared']);
});

test('a delete made while unpaired deletes nothing elsewhere', async () => {
  await unpair(phone.device, phone.secrets);
  await phone.delete(id);
  await phone.join(tablet);
  await syncInTurn(phone, tablet);
  expect([await phone.titles(), await tablet.titles()]).toEqual([['Shared'], ['Shared']]);
});

test('a tag edit uploads under 1 KB, and one that changes nothing uploads nothing', async () => {
  phone.requests.length = 0;
  for (let count = 0; count < 2; count++) await phone.tag(id, 'fruit').then(() => phone.sync());
  const uploads = phone.requests.filter(({ body }) => body);
  expect(uploads).toHaveLength(1);
  expect(JSON.stringify(uploads).length).toBeLessThan(1024);
});

test('a file is not passed off as the larger one that another device has found since', async () => {
  const patch = (who, values) =>
    editExtraction(who.device, id, { patch: { images: [{ id: item.images[0].id, ...values }] } });
  await patch(tablet, { localPath: 'small.png' });
  await patch(phone, { src: 'https://journal.example/large.png', localPath: 'large.png' });
  await syncInTurn(phone, tablet, phone);
  expect((await tablet.read(id)).images).toMatchObject([{ src: 'https://journal.example/large.png', localPath: null }]);
  expect((await phone.read(id)).images).toMatchObject([{ localPath: 'large.png' }]);
});

test.each(['a paired device', 'a device that pairs later'])(
  'a deleted item that is restored on %s comes back on all',
  async (place) => {
    await phone.tag(id, 'fruit');
    const backup = await phone.device.platform.files.read((await writeBackup(phone.device, FIRST_RUN_SETTINGS)).path);
    await phone.delete(id);
    await syncInTurn(phone, tablet);
    const restorer = place === 'a paired device' ? tablet : openPhone(service);
    await restoreBackup(restorer.device, pickedFile(restorer.device, backup));
    if (restorer !== tablet) await restorer.join(phone);
    await syncInTurn(restorer, phone, tablet, restorer);
    for (const { device } of [restorer, phone, tablet]) expect(await titlesFound(device, 'fruit')).toEqual(['Shared']);
  },
);
