import { router } from 'expo-router';
import AppWindow from 'lucide-react-native/icons/app-window';
import ExternalLink from 'lucide-react-native/icons/external-link';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { readableAddress } from '~/lib/address/readable';
import { isAboutList } from '~/lib/extraction/refusals';
import { startRun, type Run } from '~/stores/runs';
import { ListOffer } from '../batch/list-offer';
import { showLivePage } from '../sign-in/navigation';
import { Alert } from '../ui/alert';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { ScreenScroll, StackScreen } from '../ui/screen';
import { Skeleton } from '../ui/skeleton';
import { Text } from '../ui/text';
import { DesktopBadge } from './desktop-badge';
import { openOutside } from './navigation';
import { StageLine } from './stage-line';

/** The Result screen before there is a result: its progress, or why it failed. */
export function RunStatus({ id, run }: { id: string; run: Run }): ReactElement {
  const { address, url, desktop, stage, error, httpUrl } = run;
  const isList = isAboutList(error ?? '');
  return (
    <StackScreen title={error ? 'Could not extract' : 'Extracting'}>
      <ScreenScroll>
        <Card className="gap-4">
          <Text className="font-medium" numberOfLines={3} selectable>
            {readableAddress(url)}
          </Text>
          {desktop ? <DesktopBadge className="self-start" /> : null}
          {error ? (
            <>
              <Alert icon={TriangleAlert} tone="destructive" title={error} />
              {isList ? <ListOffer url={url} onAdded={() => router.dismissTo('/batch')} /> : null}
              <View className="flex-row flex-wrap gap-x-2 gap-y-4">
                <Button
                  label="Retry"
                  icon={RotateCw}
                  variant={isList ? 'outline' : 'primary'}
                  className="grow"
                  onPress={() => startRun(address, { id, desktop })}
                />
                {httpUrl ? (
                  <Button
                    label="Try http://"
                    accessibilityHint="Loads the page without encryption"
                    icon={LockOpen}
                    variant="outline"
                    className="grow"
                    onPress={() => startRun(httpUrl, { id, desktop })}
                  />
                ) : null}
              </View>
              {isList ? null : (
                <Button
                  label="Open page"
                  icon={AppWindow}
                  variant="outline"
                  onPress={() => showLivePage(url, { desktop })}
                />
              )}
              <Button label="Open in Browser" icon={ExternalLink} variant="outline" onPress={() => openOutside(url)} />
            </>
          ) : (
            <StageLine stage={stage === 'done' ? 'parsing' : stage} />
          )}
        </Card>
        {error ? null : <Skeleton />}
      </ScreenScroll>
    </StackScreen>
  );
}
