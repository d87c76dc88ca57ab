import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { messageOf } from '~/lib/errors';
import { formatCount } from '~/lib/text/format';
import { useIsOffline } from '~/platform/network';
import { downloadTask } from '~/stores/downloads';
import { useSnapshot } from '~/stores/use-snapshot';
import type { Extraction } from '~/types/extraction';
import { VIEW_SIZES } from '~/types/platform';
import { snapshotEventSchema, type SnapshotEvent, type SnapshotState } from '~/types/snapshot';
import bundle from '~/viewer/dist/snapshot.json';
import { followLink } from '../article/follow-link';
import { describeProgress } from '../library/offline-files-dialog';
import { downloadFiles } from '../library/save-first';
import { BottomBar } from '../ui/bottom-bar';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { HeaderFoldContext } from '../ui/header-fold';
import { ScreenScroll } from '../ui/screen';
import { Skeleton } from '../ui/skeleton';
import { Text } from '../ui/text';
import { showFailure } from '../ui/toasts';
import { ContentView } from '../viewer/content-view';

export function CapturedPage({ extraction, fragment }: { extraction: Extraction; fragment: string }): ReactElement {
  const { id, saved, desktop, snapshot } = extraction;
  const { data, error, refetch, isFetching } = useSnapshot(extraction);
  const { onScroll } = useContext(HeaderFoldContext);
  const progress = downloadTask.useProgress(id);
  const offline = useIsOffline();

  function receive(event: SnapshotEvent): void {
    if (event.type === 'link') void followLink(event.href, id, { captured: `#${event.href.split('#')[1] ?? ''}` });
    else onScroll(event.offset, event.range);
  }

  function describe(): string {
    if (progress?.total) return `Downloading its files: ${describeProgress(progress)}`;
    if (!data) return saved ? 'Opening…' : 'Fetching its files…';
    return snapshot
      ? 'As it looked, with no script and no request'
      : 'From its HTML and files alone, so parts may differ';
  }

  if (error) {
    return (
      <EmptyState icon={CircleAlert} title="The page could not be shown" description={messageOf(error)}>
        <Button label="Retry" icon={RotateCw} variant="outline" onPress={() => refetch()} />
      </EmptyState>
    );
  }
  return (
    <>
      <Text variant="caption" className="border-b border-border px-4 py-1.5">
        {describe()}
      </Text>
      {data ? (
        <ContentView
          key={data.html}
          label="The page as captured"
          bundle={bundle}
          state={
            { html: data.html, width: desktop ? VIEW_SIZES.desktop.width : null, fragment } satisfies SnapshotState
          }
          events={snapshotEventSchema}
          onEvent={receive}
        />
      ) : (
        <ScreenScroll>
          <Skeleton />
        </ScreenScroll>
      )}
      {data?.missingFiles ? (
        <BottomBar>
          <View className="flex-row items-center gap-3">
            <Text variant="detail" className="flex-1">
              {`Shown without ${formatCount(data.missingFiles, 'file')}`}
            </Text>
            <Button
              label={saved ? 'Download' : 'Retry'}
              icon={saved ? Download : RotateCw}
              variant="outline"
              size="small"
              disabled={offline}
              busy={isFetching || !!progress}
              onPress={() => (saved ? downloadFiles(extraction, 'offline').catch(showFailure) : refetch())}
            />
          </View>
        </BottomBar>
      ) : null}
    </>
  );
}
