// The extractions that the user is watching. A run has the id that its result will be stored under.
import { create } from 'zustand';
import { validateAddress } from '~/lib/address/validate';
import { messageOf } from '~/lib/errors';
import { extractAndStore } from '~/lib/extraction/extract-and-store';
import type { Stage } from '~/lib/extraction/extract-page';
import { httpFallback } from '~/lib/extraction/http-fallback';
import { device } from '~/platform/device';
import type { Extraction } from '~/types/extraction';
import { useSettings } from './settings';
import { defineTask } from './tasks';

export interface Run {
  /** As the user gave it. */
  address: string;
  url: string;
  desktop: boolean;
  stage: Stage | 'done';
  /** The provisional result, and then the final one as it was when stored. */
  extraction: Extraction | null;
  error: string | null;
  /** The address to offer beside Retry, where only https:// may be at fault. */
  httpUrl: string | null;
}

interface RunControl {
  controller: AbortController;
  finished: Promise<Extraction>;
  /** The user has asked to save or share the result, so leaving no longer cancels. */
  wanted: boolean;
}

export const useRuns = create<Record<string, Run | undefined>>(() => ({}));
const controls = new Map<string, RunControl>();
/** A run can outlive its screen, and Delete all data must still be able to stop it. */
const runTask = defineTask<string>();

/** Starts extracting a valid address and returns the run's id. Giving an id starts that run again. */
export function startRun(address: string, { desktop = false, id = device.platform.randomId() } = {}): string {
  const url = validateAddress(address).url ?? address;
  const update = (change: Partial<Run>): void =>
    useRuns.setState((runs) => (runs[id] ? { [id]: { ...runs[id], ...change } } : runs));
  const controller = new AbortController();
  useRuns.setState({
    [id]: { address, url, desktop, stage: 'fetching', extraction: null, error: null, httpUrl: null },
  });

  const finished = extractAndStore(device, url, {
    id,
    desktop,
    timeoutSec: useSettings.getState().timeoutSec,
    signal: controller.signal,
    onStage: (stage) => update({ stage }),
    onProvisional: (extraction) => update({ extraction }),
  });
  controls.set(id, { controller, finished, wanted: false });
  const ended = finished.catch(() => undefined).then(() => runTask.track(id, null, cancel));
  function cancel(): Promise<void> {
    controller.abort();
    return ended;
  }
  runTask.track(id, url, cancel);
  finished.then(
    (extraction) => update({ stage: 'done', extraction }),
    (error: unknown) => update({ error: messageOf(error), httpUrl: httpFallback(address, error), extraction: null }),
  );
  return id;
}

/** The final result of a run that is still loading, which from now on goes on when it is left. Undefined otherwise. */
export function finalResult(id: string): Promise<Extraction> | undefined {
  const control = controls.get(id);
  if (!control || useRuns.getState()[id]?.stage === 'done') return undefined;
  control.wanted = true;
  return control.finished;
}

/** Resolves once the final result is stored, at once if it already is. Rejects if the run fails. */
export async function whenStored(id: string): Promise<void> {
  await finalResult(id);
}

export function leaveRun(id: string): void {
  const control = controls.get(id);
  if (!control?.wanted) control?.controller.abort();
  controls.delete(id);
  useRuns.setState(({ [id]: _left, ...others }) => others, true);
}
