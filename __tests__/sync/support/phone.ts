import { openKeyValues } from '~/desktop/services/key-values';
import { itemKeysFor } from '~/lib/extraction/item-ids';
import { finishDelete, hideItems } from '~/lib/library/delete';
import { putHighlight } from '~/lib/library/highlights';
import { editExtraction, readExtraction } from '~/lib/storage/extractions';
import { createHttpClient } from '~/lib/sync/http-client';
import { connectWithFreshToken, pair, requestCode } from '~/lib/sync/pairing';
import { syncLibrary } from '~/lib/sync/run';
import { makeHighlight } from '../../factories/highlight';
import { openDevice, storeExtraction } from '../../support/device';
import { SERVICE_URL } from './service';

/**
 * A device with the real sync client, which reaches `service` if one is given. A test may replace `link`, which gets
 * each request and a function that sends it.
 */
export function openPhone(service?, folder?) {
  const adapt = ({ fetch }) => ({
    fetch(request, signal) {
      phone.requests.push(request);
      return phone.link(request, () => fetch({ ...request, url: service?.route(request.url) ?? request.url }, signal));
    },
  });
  const device = openDevice({ adapt, folder });
  const secrets = openKeyValues(device.folder);
  const query = (statement, ...parameters) => device.db.read((sql) => sql.query(statement, parameters));
  const phone = {
    device,
    secrets,
    query,
    requests: [],
    link: (_request, send) => send(),
    client: createHttpClient((signal) => connectWithFreshToken(device, secrets, signal)),
    sync: (signal?) => syncLibrary(device, phone.client, signal),
    pair: (proof, serverUrl = SERVICE_URL) => pair(device, secrets, { serverUrl, deviceName: 'Test phone', proof }),
    join: async (member) => phone.pair({ code: await requestCode(member.device, member.secrets) }),
    save: (overrides = {}) => storeExtraction(device, { saved: true, ...overrides }),
    read: (id) => readExtraction(device, id),
    tag: (id, ...tags) => editExtraction(device, id, { fields: { tags } }),
    async highlight(id, note) {
      const highlight = makeHighlight(id, { note });
      await putHighlight(device, highlight);
      return highlight;
    },
    check(id, position) {
      const checkedAt = new Date(Date.now()).toISOString();
      const checkResult = { outcome: 'ok', status: 200, finalUrl: null, reason: null, checkedAt };
      return editExtraction(device, id, {
        patch: { links: [{ id: itemKeysFor(id, 'links', position).id, checkResult }] },
      });
    },
    async delete(id) {
      await hideItems(device, [id]);
      await finishDelete(device, id);
    },
    titles: async () => (await query('SELECT title FROM extractions ORDER BY title')).map(({ title }) => title),
  };
  return phone;
}

/** Phones that share a new library. */
export async function pairedPhones(service, count = 2) {
  const [first, ...others] = Array.from({ length: count }, () => openPhone(service));
  await first.pair({ setupKey: service.setupKey, separate: true });
  for (const other of others) await other.join(first);
  return [first, ...others];
}

export async function syncInTurn(...phones) {
  for (const phone of phones) await phone.sync();
}

/** Runs `work` while this process's clock says `time`. */
export async function atTime(time, work) {
  const now = jest.spyOn(Date, 'now').mockReturnValue(new Date(time).getTime());
  try {
    return await work();
  } finally {
    now.mockRestore();
  }
}
