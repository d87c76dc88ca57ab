// Three devices work at random on one library, over links that lose requests and replies.
import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { NetworkError } from '~/lib/http/failure';
import { hideItems, restoreItems } from '~/lib/library/delete';
import { deleteHighlight, listHighlights } from '~/lib/library/highlights';
import { getReadingState, putReadingState } from '~/lib/library/reading-state';
import { editExtraction } from '~/lib/storage/extractions';
import { hasWaitingChanges } from '~/lib/sync/push';
import { atTime, openPhone, pairedPhones, syncInTurn } from './support/phone';
import { startService } from './support/service';

const HOUR = 3_600_000;
/** The first two often make edits at the very same time. */
const CLOCK_SKEWS = [0, 0, -5 * HOUR];
const STEPS = 200;
const SEEDS = Array.from({ length: Number(process.env.SYNC_SEEDS ?? 2) }, (_, index) => index + 1);

const ACTIONS = {
  save: 3,
  tag: 3,
  highlight: 3,
  removeHighlight: 1,
  read: 2,
  check: 2,
  addPage: 1,
  tagEverywhere: 1,
  delete: 2,
  undoneDelete: 1,
  sync: 5,
  syncAtOnce: 2,
  editInMidSync: 2,
};
const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.entries(ACTIONS).flatMap(([action, weight]) => Array(weight).fill(action))),
  who: fc.integer({ min: 0, max: 2 }),
  pick: fc.nat(),
});
const fateArbitrary = fc.constantFrom(...Array(8).fill('arrives'), 'request lost', 'reply lost', 'arrives late');

let service;
beforeAll(async () => (service = await startService()));

async function libraryOf(phone) {
  const rows = await phone.query('SELECT id FROM extractions ORDER BY id');
  return Promise.all(
    rows.map(async ({ id }) => ({
      ...(await phone.read(id)),
      ...(await getReadingState(phone.device, id)),
      notes: (await listHighlights(phone.device, id)).map(({ note }) => note).sort(),
    })),
  );
}

function ignoreNetwork(error) {
  if (!(error instanceof NetworkError)) throw error;
}

/** Gives a phone's requests the fates in turn. Returns a function that delivers those that were held up. */
function spoilLink(phone, fates) {
  const held = [];
  const cut = () => Promise.reject(new Error('ECONNRESET'));
  phone.link = async ({ url, ...request }, send) => {
    const fate = fates[phone.requests.length % fates.length];
    if (fate === 'arrives') return send();
    if (fate === 'reply lost') await send();
    if (fate === 'arrives late') held.push(() => fetch(service.route(url), request).then((reply) => reply.text()));
    return cut();
  };
  return () => Promise.all(held.splice(0).map((deliver) => deliver()));
}

test.each(SEEDS)('seed %i converges, and loses no edit', async (seed) => {
  const sample = (arbitrary, numRuns, salt = 0) =>
    fc.sample(arbitrary, { seed: seed * 10 + salt, numRuns, unbiased: true });
  const phones = await pairedPhones(service, 3);
  const deliverers = phones.map((phone, who) => spoilLink(phone, sample(fateArbitrary, 97, 1 + who)));
  /** All that the users did, each with the time that its device gave it. */
  const edits = [];

  async function note(phone, id, kind, value) {
    const [{ time }] = await phone.query(
      'SELECT max(updated_at) AS time FROM records WHERE item_id = ? AND kind = ?',
      id,
      kind,
    );
    edits.push({ id, kind, value, time });
  }

  for (const [index, { action, who, pick }] of sample(stepArbitrary, STEPS).entries()) {
    const phone = phones[who];
    const now = Date.UTC(2027, 0, 1) + Math.floor(index / 10) * HOUR + CLOCK_SKEWS[who];
    // Few items get most of the edits, so that devices often change the same one.
    const change = async (kind, work) => {
      const rows = await phone.query('SELECT id FROM extractions ORDER BY title LIMIT ?', kind === 'item' ? 2 : 8);
      if (!rows.length) return;
      const { id } = rows[pick % rows.length];
      await atTime(now, () => work(id));
      if (kind) await note(phone, id, kind, index);
    };
    const tag = () => change('tags', (id) => phone.tag(id, `${index}`));
    const actions = {
      async save() {
        const html = randomBytes(pick % 10 ? 100 : 300_000).toString('hex');
        const page = { title: `${pick} ${index}`, html, wordCount: index, links: [{}, {}, {}] };
        const { id } = await phone.save({ ...page, updatedAt: new Date(now).toISOString() });
        await note(phone, id, 'capture', index);
      },
      tag,
      highlight: () => change('highlight', (id) => phone.highlight(id, `${index}`)),
      removeHighlight: () =>
        change(null, async (id) => {
          const [highlight] = (await listHighlights(phone.device, id)).sort((a, b) => a.note - b.note);
          if (!highlight) return;
          await deleteHighlight(phone.device, highlight);
          edits.push({ id, kind: 'removal', value: Number(highlight.note) });
        }),
      read: () => change('reading', (id) => putReadingState(phone.device, id, { position: index })),
      check: () => change('linkCheck', (id) => phone.check(id, index % 3)),
      addPage: () => change('capture', (id) => editExtraction(phone.device, id, { fields: { wordCount: index } })),
      async tagEverywhere() {
        const [{ id } = {}] = await phone.query(
          'SELECT id FROM extractions ORDER BY title LIMIT 1 OFFSET ?',
          pick % 20,
        );
        for (const [place, each] of phones.entries()) {
          if (id && (await atTime(now, () => each.tag(id, `${index}`, `on ${place}`))))
            await note(each, id, 'tags', index);
        }
      },
      delete: () => change('item', phone.delete),
      undoneDelete: () =>
        change(null, (id) => hideItems(phone.device, [id]).then(() => restoreItems(phone.device, [id]))),
      sync: () =>
        phone
          .sync()
          .catch(ignoreNetwork)
          .then(deliverers[pick % 3]),
      syncAtOnce: () => Promise.all(phones.map(({ sync }) => sync().catch(ignoreNetwork))),
      async editInMidSync() {
        const { link } = phone;
        phone.link = (...args) => tag().then(() => link(...args));
        await phone.sync().catch(ignoreNetwork);
        phone.link = link;
      },
    };
    if (index === STEPS / 2) {
      // The server goes down under the devices' requests: by a kill, or cleanly.
      await Promise.all([actions.syncAtOnce(), service.stop(seed % 2 ? 'SIGKILL' : 'SIGTERM')]);
      await service.start();
    }
    await actions[action]();
  }

  await Promise.all(deliverers.map((deliver) => deliver()));
  const newcomer = openPhone(service);
  for (const phone of phones) phone.link = newcomer.link;
  await newcomer.join(phones[0]);
  await syncInTurn(...phones, ...phones, ...phones, newcomer);

  const library = await libraryOf(newcomer);
  for (const phone of phones) expect(await libraryOf(phone)).toEqual(library);
  expect(library.length).toBeGreaterThan(5);
  for (const { device } of phones) expect(await hasWaitingChanges(device)).toBe(false);
  for (const id of new Set(edits.map((edit) => edit.id))) {
    const made = (kind) => edits.filter((edit) => edit.id === id && edit.kind === kind);
    const lastTime = (...kinds) => ['', ...kinds.flatMap(made).map(({ time }) => time)].sort().at(-1);
    const valuesOf = (some) => some.map(({ value }) => value);
    const item = library.find((each) => each.id === id);
    if (made('item').length) {
      // A tag at the very time of a delete may have come before it or after.
      if (lastTime('item') !== lastTime('tags', 'highlight'))
        expect(Boolean(item)).toBe(lastTime('tags', 'highlight') > lastTime('item'));
      continue;
    }
    const outcomes = { capture: item.wordCount, tags: Number(item.tags[0]), reading: item.position };
    for (const [kind, value] of Object.entries(outcomes)) {
      if (made(kind).length)
        expect(valuesOf(made(kind).filter(({ time }) => time === lastTime(kind)))).toContain(value);
    }
    const kept = valuesOf(made('highlight')).filter((value) => !valuesOf(made('removal')).includes(value));
    expect(item.notes).toEqual(kept.map(String).sort());
    for (const value of valuesOf(made('linkCheck'))) expect(item.links[value % 3].checkResult).not.toBeNull();
  }
});
