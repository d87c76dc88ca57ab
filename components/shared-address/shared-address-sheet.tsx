import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { toast } from 'sonner-native';
import { findSharedAddresses } from '~/lib/address/find';
import { readableAddress } from '~/lib/address/readable';
import { describeEnqueued } from '~/lib/batch/describe';
import { enqueue } from '~/lib/batch/queue';
import { findSavedCopy } from '~/lib/library/saved-copy';
import { formatCount } from '~/lib/text/format';
import { device } from '~/platform/device';
import { useIsOffline } from '~/platform/network';
import { saveAddressTask } from '~/stores/library-tasks';
import { LISTS_KEY } from '~/stores/query-client';
import { setSharedText, useSharedText } from '~/stores/shared-text';
import { OfflineBanner } from '../extract/offline-banner';
import { extractAndShow } from '../result/navigation';
import { Alert } from '../ui/alert';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Text } from '../ui/text';
import { showFailure } from '../ui/toasts';
import { addVersion } from '../versions/add-version';

function close(): void {
  setSharedText(null);
}

async function addToQueue(urls: string[]): Promise<void> {
  const enqueued = await enqueue(device, urls);
  close();
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/batch');
  toast(describeEnqueued(enqueued));
}

/** The sheet stays until the page is safe. If it is closed sooner, the work goes on and a toast tells of its end. */
async function saveShared(address: string): Promise<void> {
  const text = useSharedText.getState();
  const isOpen = (): boolean => useSharedText.getState() === text;
  try {
    await addVersion(address);
    if (isOpen()) close();
  } catch (error) {
    if (isOpen()) throw error;
    showFailure(error);
  }
}

function AddressSheet({ first, others }: { first: string; others: string[] }): ReactElement {
  const offline = useIsOffline();
  const adding = useMutation({ mutationFn: addToQueue });
  const saving = useMutation({ mutationFn: () => saveShared(first) });
  const savedCopy = useQuery({
    queryKey: [LISTS_KEY, 'is saved', first],
    queryFn: async () => Boolean(await findSavedCopy(device, first)),
  });
  const isSaving = Boolean(saveAddressTask.useProgress(first)) || saving.isPending;
  const error = adding.error ?? saving.error;
  const description = `The first of ${formatCount(others.length + 1, 'address', 'addresses')}. The queue takes them all.`;

  function extract(): void {
    close();
    extractAndShow(first);
  }

  return (
    <Dialog title="Shared address" description={others.length ? description : undefined} onClose={close}>
      <View className="rounded-md bg-muted p-3">
        <Text variant="code" numberOfLines={4} selectable>
          {readableAddress(first)}
        </Text>
      </View>
      {offline ? <OfflineBanner /> : null}
      {savedCopy.data && saving.isIdle ? (
        <Alert icon={BookmarkCheck} title="Already saved" description="Saving it again adds a new version." />
      ) : null}
      {error ? (
        <Text role="alert" className="text-sm text-destructive">
          {error.message}
        </Text>
      ) : null}
      <Button label="Extract now" icon={ScanText} disabled={offline} onPress={extract} />
      <Button
        label="Save"
        icon={Bookmark}
        variant="outline"
        accessibilityHint="Extracts and saves the page without opening it"
        disabled={offline}
        busy={isSaving}
        onPress={() => saving.mutate()}
      />
      <Button
        label="Add to Batch queue"
        icon={ListPlus}
        variant="outline"
        busy={adding.isPending}
        onPress={() => adding.mutate([first, ...others])}
      />
    </Dialog>
  );
}

/** Shows what another app has shared. Nothing is fetched until the user chooses. */
export function SharedAddressSheet(): ReactNode {
  const text = useSharedText();
  const [first, ...others] = useMemo(() => findSharedAddresses(text ?? ''), [text]);
  if (text === null) return null;
  if (first) return <AddressSheet key={text} first={first} others={others} />;
  return (
    <Dialog
      title="No web address found in shared content."
      description="Share a page from your browser, or text that has a link in it."
      onClose={close}
    >
      <Button label="OK" variant="secondary" className="mt-2" onPress={close} />
    </Dialog>
  );
}
