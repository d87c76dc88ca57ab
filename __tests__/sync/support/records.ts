import { gunzipSync } from 'node:zlib';

/** A record as another device might send it. */
export function makeRecord(kind, id, updatedAt, content) {
  return {
    id,
    kind,
    itemId: id,
    updatedAt,
    deleted: false,
    version: 1,
    encoding: 'json',
    payload: JSON.stringify(content),
  };
}

export const captureOf = (extraction) => makeRecord('capture', extraction.id, extraction.updatedAt, extraction);

export const tombstoneOf = (id, updatedAt) => ({ id, kind: 'item', itemId: id, updatedAt, deleted: true });

export const contentOf = ({ encoding, payload }) =>
  JSON.parse(encoding === 'gzip' ? gunzipSync(Buffer.from(payload, 'base64')).toString() : payload);
