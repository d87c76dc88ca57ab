import { NotPaired } from '~/lib/sync/call';

/** A `SyncClient` with no server. `behaviour` is `succeed`, `delay` (until `release()`), `fail` or `401`. */
export function createMemoryClient() {
  const waiting = [];
  const timeOf = (place) => new Date(place).toISOString();

  async function arrive() {
    if (client.behaviour === 'fail') throw new Error('The server is down.');
    if (client.behaviour === '401') throw new NotPaired();
    if (client.behaviour === 'delay') await new Promise((resolve) => waiting.push(resolve));
  }

  const client = {
    behaviour: 'succeed',
    /** Every record that it has taken, in order. Tests may add their own, valid or not. */
    changes: [],
    isHolding: () => waiting.length > 0,
    release() {
      client.behaviour = 'succeed';
      waiting.splice(0).forEach((resolve) => resolve());
    },
    async pull(since) {
      await arrive();
      const records = client.changes.slice(Date.parse(since));
      return { records, since: timeOf(client.changes.length), more: false, unknownSince: false };
    },
    async push(records, since) {
      await arrive();
      const wasUpToDate = Date.parse(since) === client.changes.length;
      for (const record of records) {
        const isBeaten = client.changes.some(
          ({ id, kind, updatedAt }) => id === record.id && kind === record.kind && updatedAt >= record.updatedAt,
        );
        if (!isBeaten) client.changes.push(record);
      }
      return { since: wasUpToDate ? timeOf(client.changes.length) : since };
    },
  };
  return client;
}
