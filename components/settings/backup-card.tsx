import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { pickFile } from '~/platform/pick-file';
import { backUp, backupTask, restore, shareBackup, useBackupOutcome, WHOLE_LIBRARY } from '~/stores/backup';
import { MEGABYTE } from '~/types/limits';
import { Alert } from '../ui/alert';
import { Button } from '../ui/button';
import { ProgressRow } from '../ui/progress-row';
import { showFailure } from '../ui/toasts';
import { SettingRow } from './setting-row';
import { SettingsCard } from './settings-card';

async function pickAndRestore(): Promise<void> {
  const picked = await pickFile();
  if (picked) await restore(picked);
}

function Controls(): ReactElement {
  const progress = backupTask.useProgress(WHOLE_LIBRARY);
  if (progress) {
    const { stage, done, total } = progress;
    const [label, unit] = stage === 'Copying' && total ? ['Copying, in MB', MEGABYTE] : [stage, 1];
    return (
      <ProgressRow
        label={label}
        done={Math.floor(done / unit)}
        total={Math.ceil(total / unit)}
        onCancel={() => void backupTask.cancel()}
      />
    );
  }
  return (
    <View className="max-w-sm flex-row flex-wrap gap-2">
      <Button label="Back up" icon={Archive} variant="secondary" className="grow" onPress={backUp} />
      <Button
        label="Restore"
        icon={ArchiveRestore}
        variant="outline"
        className="grow"
        onPress={() => pickAndRestore().catch(showFailure)}
      />
    </View>
  );
}

function Outcome(): ReactNode {
  const outcome = useBackupOutcome();
  if (!outcome) return null;
  const { path, ...words } = outcome;
  return (
    <Alert icon={words.tone === 'success' ? CircleCheck : TriangleAlert} {...words}>
      {path ? (
        <Button
          label="Share the file"
          icon={Share}
          variant="outline"
          size="small"
          className="self-start"
          onPress={() => shareBackup(path).catch(showFailure)}
        />
      ) : null}
    </Alert>
  );
}

export function BackupCard(): ReactElement {
  return (
    <SettingsCard title="Backup">
      <SettingRow
        label="Your library in one file"
        description="Saved pages with their files, tags and highlights, and your settings. Restoring adds to what is here, and keeps newer work."
      >
        <Controls />
        <Outcome />
      </SettingRow>
    </SettingsCard>
  );
}
