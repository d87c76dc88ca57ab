// Does the recorded work, and takes it off the record once it is done or cancelled.
import pLimit from 'p-limit';
import { Cancelled } from '~/lib/async/scope';
import type { Device } from '~/lib/device';
import { downloadAssets, SAVE_BUDGET_BYTES, type DownloadSummary } from '~/lib/downloads/download-assets';
import { cancelDownloads } from '~/lib/downloads/jobs';
import { totalFiles } from '~/lib/library/file-counts';
import { readExtraction } from '~/lib/storage/extractions';
import { updateRow } from '~/lib/storage/rows';
import type { Extraction } from '~/types/extraction';
import type { Sql } from '~/types/platform';
import { storeDetails } from './details';
import { countFailure, deleteWork, insertWork, keyOf, listPendingWork, MAX_FAILURES, selectWork } from './record';
import type { FileRequest, Work } from './record';

const EXTRACTIONS_AT_ONCE = 3;

interface Worker {
  online: boolean;
  running: Map<string, { extractionId: string; ended: Promise<unknown> }>;
}

const byDevice = new WeakMap<Device, Worker>();

function workerOn(device: Device): Worker {
  const worker = byDevice.get(device) ?? { online: true, running: new Map() };
  byDevice.set(device, worker);
  return worker;
}

/** Rejects with `Cancelled` if the same work is running. Work that a server left unanswered stays on the record. */
function perform<Outcome extends { answered: boolean }>(
  device: Device,
  work: Work,
  attempt: () => Promise<Outcome>,
): Promise<Outcome> {
  const worker = workerOn(device);
  const key = keyOf(work).join();
  if (worker.running.has(key)) return Promise.reject(new Cancelled());
  const write = (change: (sql: Sql, work: Work) => Promise<void>): Promise<void> =>
    device.db.transaction((sql) => change(sql, work));

  async function attemptAndRecord(): Promise<Outcome> {
    try {
      const outcome = await attempt();
      if (outcome.answered) await write(deleteWork);
      else if (worker.online) await write(countFailure);
      return outcome;
    } catch (error) {
      if (error instanceof Cancelled) await write(deleteWork);
      throw error;
    } finally {
      worker.running.delete(key);
      device.announce({ type: 'work', id: work.extractionId });
    }
  }

  const ended = attemptAndRecord();
  worker.running.set(key, { extractionId: work.extractionId, ended });
  return ended;
}

export async function runDetails(
  device: Device,
  work: Work & { kind: 'details' },
  extraction: Extraction,
): Promise<void> {
  await perform(device, work, async () => ({ answered: await storeDetails(device, extraction, work.data) }));
}

/** Downloads files of a stored extraction. If the app ends or the network goes first, `resumeWork` finishes that. */
export function fetchFiles(device: Device, id: string, request: FileRequest): Promise<DownloadSummary> {
  const work: Work = { extractionId: id, kind: 'files', data: request };
  return perform(device, work, async () => {
    const budgetBytes = request.automatic ? SAVE_BUDGET_BYTES : Infinity;
    const [, summary] = await Promise.all([
      device.db.transaction((sql) => insertWork(sql, work)),
      downloadAssets(device, id, request.which, { budgetBytes }),
    ]);
    // Measuring finds tracking pixels, and added pages bring pictures.
    const extraction = await readExtraction(device, id);
    if (extraction) {
      await device.db.transaction((sql) =>
        updateRow(sql, 'extractions', { id }, { fileCount: totalFiles(extraction) }),
      );
    }
    return summary;
  });
}

/** Stops an extraction's downloads, running or waiting, for good. Resolves once they write no more. */
export async function stopFiles(device: Device, id: string): Promise<void> {
  await Promise.all([
    cancelDownloads(device, id),
    device.db.transaction((sql) =>
      sql.query(`DELETE FROM pending_work WHERE extraction_id = ? AND kind = 'files'`, [id]),
    ),
  ]);
  device.announce({ type: 'work', id });
}

async function runRecorded(device: Device, id: string, maxFailures: number): Promise<void> {
  const worker = workerOn(device);
  const recorded = await device.db.read((sql) => selectWork(sql, id, maxFailures));
  const runs: Promise<unknown>[] = [];
  // Details come first and have begun before any download does, since a download must know a picture's final address.
  for (const work of recorded) {
    if (!worker.online || worker.running.has(keyOf(work).join())) continue;
    if (work.kind === 'files') runs.push(fetchFiles(device, id, work.data));
    else {
      const extraction = await readExtraction(device, id);
      if (extraction) runs.push(runDetails(device, work, extraction));
    }
  }
  await Promise.allSettled(runs);
}

/** Does an extraction's recorded work, except what has failed before. It never rejects: the item shows what it lacks. */
export async function startWork(device: Device, id: string): Promise<void> {
  await runRecorded(device, id, 0).catch(() => undefined);
}

/** For when the network goes: recorded work waits until `resumeWork`. */
export function suspendWork(device: Device): void {
  workerOn(device).online = false;
}

/** Does all recorded work. For the app's start, and for when the network returns. */
export async function resumeWork(device: Device): Promise<void> {
  const worker = workerOn(device);
  worker.online = true;
  const ids = new Set((await listPendingWork(device)).map(({ extractionId }) => extractionId));
  await pLimit(EXTRACTIONS_AT_ONCE).map([...ids], async (id) => {
    // What is still running may have lost requests while the network was away.
    const running = [...worker.running.values()].filter(({ extractionId }) => extractionId === id);
    await Promise.allSettled(running.map(({ ended }) => ended));
    await runRecorded(device, id, MAX_FAILURES);
  });
}
