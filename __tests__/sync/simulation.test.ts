// Three devices work at random on one library, over links that lose requests and replies.
import fc from 'fast-check';
import { NetworkError } from '~/lib/http/failure';
import { hideItem, restoreItem } from '~/lib/library/delete';
import { recordSchema } from '~/types/sync';
import { atTime, openPhone, pairedPhones, syncInTurn } from './support/phone';
import { startService } from './support/service';

const HOUR = 3_600_000;
/** The first two often make edits at the very same time. */
const CLOCK_SKEWS = [0, 0, -5 * HOUR];
const STEPS = 200;
const SEEDS = Array.from({ length: Number(process.env.SYNC_SEEDS ?? 2) }, (_, index) => index + 1);

const ACTIONS = {
  save: 4,
  tag: 6,
  tagEverywhere: 2,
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
  return Promise.all(rows.map(async ({ id }) => recordSchema.parse(await phone.read(id))));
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

test.each(SEEDS)('seed %i converges on the latest version of every item', async (seed) => {
  const sample = (arbitrary, numRuns, salt = 0) =>
    fc.sample(arbitrary, { seed: seed * 10 + salt, numRuns, unbiased: true });
  const phones = await pairedPhones(service, 3);
  const deliverers = phones.map((phone, who) => spoilLink(phone, sample(fateArbitrary, 97, 1 + who)));
  /** Every version that any device has made, by item. */
  const versions = new Map();

  async function note(phone, id) {
    const [tombstone] = await phone.query('SELECT id, updated_at AS updatedAt FROM tombstones WHERE id = ?', id);
    const version = recordSchema.parse(tombstone ? { ...tombstone, deleted: true } : await phone.read(id));
    versions.set(id, [...(versions.get(id) ?? []), version]);
  }

  for (const [index, { action, who, pick }] of sample(stepArbitrary, STEPS).entries()) {
    const phone = phones[who];
    const now = Date.UTC(2027, 0, 1) + Math.floor(index / 10) * HOUR + CLOCK_SKEWS[who];
    // Few items get most of the edits, so that devices often change the same one.
    const change = async (work) => {
      const rows = await phone.query('SELECT id FROM extractions ORDER BY title LIMIT 4');
      if (!rows.length) return;
      const { id } = rows[pick % rows.length];
      await atTime(now, () => work(id));
      await note(phone, id);
    };
    const tag = () => change((id) => phone.tag(id, `step ${index}`));
    const actions = {
      async save() {
        const html = 'x'.repeat(pick % 10 ? 100 : 600_000);
        const { id } = await phone.save({ title: `${pick} ${index}`, html, updatedAt: new Date(now).toISOString() });
        await note(phone, id);
      },
      tag,
      async tagEverywhere() {
        const [{ id } = {}] = await phone.query(
          'SELECT id FROM extractions ORDER BY title LIMIT 1 OFFSET ?',
          pick % 20,
        );
        for (const [place, each] of phones.entries()) {
          if (id && (await atTime(now, () => each.tag(id, `step ${index} on ${place}`)))) await note(each, id);
        }
      },
      delete: () => change(phone.delete),
      undoneDelete: () => change((id) => hideItem(phone.device, id).then(() => restoreItem(phone.device, id))),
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
  await syncInTurn(...phones, ...phones, newcomer);

  const library = await libraryOf(newcomer);
  for (const phone of phones) expect(await libraryOf(phone)).toEqual(library);
  expect(library.length).toBeGreaterThan(5);
  for (const [id, made] of versions) {
    const updatedAt = made
      .map((version) => version.updatedAt)
      .sort()
      .at(-1);
    const outcome = library.find((item) => item.id === id) ?? { id, deleted: true, updatedAt };
    expect(made.filter((version) => version.updatedAt === updatedAt)).toContainEqual(outcome);
  }
});
