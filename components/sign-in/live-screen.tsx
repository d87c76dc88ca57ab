import { Redirect, router, useLocalSearchParams, useNavigation } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { LivePage } from '~/lib/sign-in/live-page';
import { formatCount } from '~/lib/text/format';
import { takeBackButton } from '~/platform/back-button';
import { LiveFrame } from '~/platform/web-views/live-frame';
import { useCover } from '~/stores/lock';
import {
  extractLivePage,
  leaveLivePage,
  liveExtractionTask,
  retryWalledSite,
  useLivePages,
  useWalledSites,
  type LiveOptions,
} from '~/stores/sign-ins';
import { BottomBar } from '../ui/bottom-bar';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { ScreenFrame } from '../ui/screen';
import { showFailure } from '../ui/toasts';
import { useIsInFront } from '../ui/use-is-in-front';
import { LiveAddress } from './live-address';
import { LiveNotice } from './live-notice';

/** The main button of a page that was opened for a batch's walled rows. */
function RetryButton({ site, page }: { site: string; page: LivePage }): ReactElement {
  const count = useWalledSites().data?.find((walled) => walled.site === site)?.urls.length;
  const navigation = useNavigation();
  const [isBusy, setIsBusy] = useState(false);

  async function retry(): Promise<void> {
    setIsBusy(true);
    await page.whenLoaded();
    await retryWalledSite(site);
    if (navigation.isFocused()) router.back();
  }

  return (
    <Button
      label={count ? `Extract ${formatCount(count, 'page')} again` : 'Extract again'}
      className="flex-1"
      busy={isBusy}
      onPress={() =>
        retry()
          .catch(showFailure)
          .finally(() => setIsBusy(false))
      }
    />
  );
}

function OpenPage({ id, page, batchSite }: LiveOptions & { id: string; page: LivePage }): ReactElement {
  const state = useStore(page.state);
  const { viewId, canGoBack, failure, notice } = state;
  const isExtracting = Boolean(liveExtractionTask.useProgress(id));
  const navigation = useNavigation();
  // The other covers also show while a password manager is in front, which needs the field's focus.
  const isCovered = useCover() === 'lock';
  useEffect(() => page.cover(isCovered), [page, isCovered]);
  const takesBack = useIsInFront() && canGoBack && !isCovered && !isExtracting && !failure;
  useEffect(() => (takesBack ? takeBackButton(page.goBack) : undefined), [page, takesBack]);

  /** The result takes the place of the one from which the page was opened. */
  async function extract(): Promise<void> {
    const resultId = await extractLivePage(id, page);
    if (!navigation.isFocused()) return;
    router.back();
    router.replace({ pathname: '/result/[id]', params: { id: resultId } });
  }

  return (
    <ScreenFrame clearsHomeBar>
      <View className="min-h-14 flex-row items-center gap-1 border-b border-border pl-1 pr-2">
        <Button label="Close" icon={X} variant="ghost" size="icon" onPress={router.back} />
        <View className="flex-1">
          <LiveAddress {...state} />
        </View>
        <Button
          label="Reload"
          icon={RotateCw}
          variant="ghost"
          size="icon"
          disabled={isExtracting}
          onPress={page.reload}
        />
      </View>
      <View className="flex-1" style={{ pointerEvents: isExtracting ? 'none' : 'auto' }}>
        {failure ? (
          <EmptyState icon={TriangleAlert} title="The page did not load" description={failure.message}>
            <Button label="Try again" variant="outline" onPress={page.reload} />
            <Button label="Start over" variant="outline" onPress={() => page.open()} />
          </EmptyState>
        ) : (
          <LiveFrame key={viewId} id={viewId} />
        )}
      </View>
      <BottomBar className="py-2">
        <View className="w-full max-w-2xl gap-2 self-center">
          {notice ? <LiveNotice notice={notice} page={page} /> : null}
          <View className="flex-row items-center gap-2">
            {isExtracting ? (
              <Button label="Cancel" variant="outline" onPress={() => liveExtractionTask.cancel(id)} />
            ) : (
              <Button
                label="Back"
                icon={ArrowLeft}
                variant="outline"
                size="icon"
                className="h-12 w-12"
                onPress={takesBack ? page.goBack : router.back}
              />
            )}
            {batchSite ? (
              <RetryButton site={batchSite} page={page} />
            ) : (
              <Button
                label="Extract this page"
                className="flex-1"
                busy={isExtracting}
                disabled={failure !== null}
                onPress={() => extract().catch(showFailure)}
              />
            )}
          </View>
        </View>
      </BottomBar>
    </ScreenFrame>
  );
}

export function LiveScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const live = useLivePages((pages) => pages[id]);
  // While the view is still mounted, since Android clears its cache through it.
  useLayoutEffect(() => () => leaveLivePage(id), [id]);
  return live?.page ? <OpenPage id={id} {...live} /> : <Redirect href="/" />;
}
