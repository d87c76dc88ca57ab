import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { toast } from 'sonner-native';
import { PlainError } from '~/lib/errors';
import { formatByteCount, formatCount } from '~/lib/text/format';
import { eraseDownloads, eraseEverything } from '~/stores/erase';
import { confirmOwner } from '~/stores/lock';
import { useStorageUsed } from '~/stores/use-storage-used';
import { NOT_CONFIRMED } from '../lock/lock-screen';
import { Button } from '../ui/button';
import { ConfirmDialog } from './confirm-dialog';
import { SettingRow } from './setting-row';
import { SettingsCard } from './settings-card';

function LibraryRow(): ReactElement {
  const { data, error } = useStorageUsed();
  const used = data && `${formatCount(data.savedPages, 'saved page')}, ${formatByteCount(data.libraryBytes)}`;
  return <SettingRow label="Library" description={error?.message ?? used ?? 'Counting…'} />;
}

function DownloadsRow(): ReactElement {
  const { data, error } = useStorageUsed();
  const bytes = data?.fileBytes;
  const [asking, setAsking] = useState(false);
  const used = bytes === undefined ? 'Counting…' : bytes ? `${formatByteCount(bytes)} used` : 'No files downloaded';
  return (
    <>
      <SettingRow
        label="Downloaded files"
        description={error?.message ?? used}
        control={
          <Button
            label="Clear"
            aria-label="Clear downloaded files"
            variant="outline"
            size="small"
            disabled={bytes === 0}
            onPress={() => setAsking(true)}
          />
        }
      />
      {asking ? (
        <ConfirmDialog
          title="Clear downloaded files?"
          description="Your saved pages stay, without their images and source files. A file that its site has since changed or removed can’t be downloaded again."
          action="Clear files"
          destructive
          onConfirm={() => eraseDownloads().then(() => void toast.success('Downloaded files cleared'))}
          onClose={() => setAsking(false)}
        />
      ) : null}
    </>
  );
}

async function deleteEverything(): Promise<void> {
  const check = await confirmOwner('Delete all data');
  if (check === 'cancelled') return;
  if (check === 'failed') throw new PlainError(NOT_CONFIRMED);
  await eraseEverything();
  // An Undo names its page.
  toast.dismiss();
  toast.success('All data deleted');
}

function DeleteAllRow(): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <SettingRow label="All data" description="The library, files, batch queue, sign-ins and settings on this device.">
        <Button
          label="Delete all data"
          icon={Trash}
          variant="destructive"
          className="max-w-sm"
          onPress={() => setAsking(true)}
        />
      </SettingRow>
      {asking ? (
        <ConfirmDialog
          title="Delete all data?"
          description="This deletes every saved page, downloaded file and batch job on this device, signs out of all sites, resets the settings and stops syncing. Your other devices keep their libraries. It can’t be undone."
          action="Delete everything"
          destructive
          onConfirm={deleteEverything}
          onClose={() => setAsking(false)}
        />
      ) : null}
    </>
  );
}

export function DataCard(): ReactElement {
  return (
    <SettingsCard title="Storage" destructive>
      <LibraryRow />
      <DownloadsRow />
      <DeleteAllRow />
    </SettingsCard>
  );
}
