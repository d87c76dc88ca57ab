import { create } from 'zustand';
import { Cancelled } from '~/lib/async/scope';
import { describeRestored } from '~/lib/backup/describe';
import {
  finishRestore,
  hasUnfinishedRestore,
  restoreBackup,
  type Restored,
  type RestoreOptions,
  type RestoreStage,
} from '~/lib/backup/restore';
import { settingsToRestore } from '~/lib/backup/settings';
import { writeBackup } from '~/lib/backup/write-backup';
import { messageOf } from '~/lib/errors';
import { formatCount } from '~/lib/text/format';
import { device } from '~/platform/device';
import { shareFile } from '~/platform/share-file';
import type { PickedFile } from '~/types/picked-file';
import { changeSettings, useSettings } from './settings';
import { defineTask } from './tasks';

export interface BackupOutcome {
  tone: 'success' | 'warning' | 'destructive';
  title: string;
  description: string;
  /** Of a backup that was just made, so that it can be shared again. */
  path?: string;
}

/** Backing up and restoring are one kind, so that they never run at once. */
export const backupTask = defineTask<{ stage: RestoreStage | 'Backing up'; done: number; total: number }>();
export const WHOLE_LIBRARY = 'library';

/** How the last one ended. It stays on screen, since nobody watches minutes of work for a toast. */
export const useBackupOutcome = create<BackupOutcome | null>(() => null);

function report(outcome: BackupOutcome | null): void {
  useBackupOutcome.setState(outcome, true);
}

export function shareBackup(path: string): Promise<void> {
  return shareFile(path, 'application/zip');
}

export async function backUp(): Promise<void> {
  report(null);
  try {
    const stage = 'Backing up';
    const { path, items, missingFiles } = await backupTask.run(
      WHOLE_LIBRARY,
      { stage, done: 0, total: 0 },
      ({ signal, onProgress }) =>
        writeBackup(device, useSettings.getState(), {
          signal,
          onProgress: (done, total) => onProgress({ stage, done, total }),
        }),
    );
    const missing = missingFiles ? `${formatCount(missingFiles, 'downloaded file')} could not be read. ` : '';
    const description = `${missing}Keep the file off this device. It is not encrypted.`;
    report({
      tone: missing ? 'warning' : 'success',
      title: `Backup of ${formatCount(items, 'item')} is ready`,
      description,
      path,
    });
    await shareBackup(path);
  } catch (error) {
    if (!(error instanceof Cancelled))
      report({ tone: 'destructive', title: 'The backup failed', description: messageOf(error) });
  }
}

async function runRestore(work: (options: RestoreOptions) => Promise<Restored>): Promise<void> {
  let hasBegun = false;
  report(null);
  try {
    const restored = await backupTask.run(
      WHOLE_LIBRARY,
      { stage: 'Copying', done: 0, total: 0 },
      ({ signal, onProgress }) =>
        work({
          signal,
          onProgress(stage, done, total) {
            hasBegun = stage === 'Restoring';
            onProgress({ stage, done, total });
          },
          onSettings: (settings) => changeSettings(settingsToRestore(settings, useSettings.getState())),
        }),
    );
    report({ tone: restored.unreadable ? 'warning' : 'success', ...describeRestored(restored) });
  } catch (error) {
    const reason = error instanceof Cancelled ? '' : messageOf(error);
    const goOn = `${reason} What was restored stays. Restore the same file again to go on.`.trim();
    if (hasBegun) report({ tone: 'warning', title: 'The restore stopped', description: goOn });
    else if (reason) report({ tone: 'destructive', title: 'Nothing was restored', description: reason });
  }
}

export function restore(picked: PickedFile): Promise<void> {
  return runRestore((options) => restoreBackup(device, picked, options));
}

/** For the app's start. */
export async function resumeRestore(): Promise<void> {
  if (await hasUnfinishedRestore(device)) await runRestore((options) => finishRestore(device, options));
}
