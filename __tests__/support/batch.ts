import { createBatchRunner } from '~/lib/batch/runner';
import { makeExtraction } from '../factories/extraction';

/** Has the database itself note every change of a job's state, and how many jobs were running after it. */
export async function watchStates(device) {
  await device.db.read((sql) =>
    sql.exec(`
      CREATE TABLE state_log (job TEXT, url TEXT, change TEXT, running INTEGER);
      CREATE TRIGGER log_states AFTER UPDATE OF state ON batch_jobs WHEN old.state != new.state BEGIN
        INSERT INTO state_log SELECT new.id, new.url, old.state || '>' || new.state, count(*)
        FROM batch_jobs WHERE state = 'running';
      END`),
  );
}

export function stateLog(device) {
  return device.db.read((sql) => sql.query('SELECT * FROM state_log ORDER BY rowid'));
}

/** Waits until the database has no more work queued, also none that its last answers led to. */
export async function settle(device) {
  for (let round = 0; round < 3; round++) {
    await device.db.read(async () => undefined);
    await new Promise(setImmediate);
  }
}

/** A runner whose pages finish when the test says so, and don't stop when cancelled: the worst that one could do. */
export function scriptedRunner(device, { autoSave = null } = {}) {
  const script = { pages: [], progress: { status: 'idle', stages: {}, waiting: [], failure: null } };
  const runner = createBatchRunner(device, {
    settings: () => ({ downloadFiles: false, ...autoSave, autoSave: Boolean(autoSave) }),
    onProgress: (progress) => (script.progress = progress),
    async extract(url, { id, signal }) {
      const page = { url, signal };
      const ended = new Promise((succeed, reject) => {
        Object.assign(page, { succeed, reject, fail: (message) => reject(new Error(message)) });
      });
      script.pages.push(page);
      const overrides = await ended.finally(() => script.pages.splice(script.pages.indexOf(page), 1));
      const extraction = makeExtraction({
        id,
        requestedUrl: url,
        finalUrl: url,
        title: `Title of ${url}`,
        fetchedAt: new Date().toISOString(),
        saved: false,
        faviconUrl: null,
        images: [],
        sources: [],
        ...overrides,
      });
      return { extraction, access: { cookies: [] }, unreadFonts: { stylesheets: [], faces: [] } };
    },
  });
  return Object.assign(script, runner);
}
