import { randomUUID } from 'node:crypto';

export function makeHighlight(extractionId, overrides = {}) {
  const quote = { exact: 'orchard', prefix: 'Notes from the ', suffix: '', start: 15 };
  return {
    id: randomUUID(),
    extractionId,
    ...quote,
    colour: 'yellow',
    note: '',
    createdAt: '2026-10-02T09:30:00.000Z',
    ...overrides,
  };
}
