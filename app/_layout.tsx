import '~/global.css';
import { PortalHost } from '@rn-primitives/portal';
import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { BatchLoop } from '~/components/batch/batch-loop';
import { LockGate, WhileUncovered } from '~/components/lock/lock-gate';
import { KeepAwake } from '~/components/root/keep-awake';
import { PendingWorkLoop } from '~/components/root/pending-work-loop';
import { StartUp } from '~/components/root/start-up';
import { SharedAddressSheet } from '~/components/shared-address/shared-address-sheet';
import { SyncLoop } from '~/components/sync/sync-loop';
import { ThemeRoot } from '~/components/theme/theme-root';
import { BehindDialogs } from '~/components/ui/behind-dialogs';
import { PressShield } from '~/components/ui/press-guard';
import { Toasts } from '~/components/ui/toasts';
import { useForegroundClock } from '~/platform/foreground';
import { useIncomingShares } from '~/platform/incoming-shares';
import { HiddenWebViews } from '~/platform/web-views/hidden-web-views';
import { queryClient } from '~/stores/query-client';
import { setSharedText } from '~/stores/shared-text';

export { ErrorBoundary } from 'expo-router';

export default function RootLayout(): ReactElement {
  useIncomingShares(setSharedText);
  useForegroundClock();
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <QueryClientProvider client={queryClient}>
        <ThemeRoot>
          <HiddenWebViews />
          <View className="flex-1 bg-background">
            <StartUp>
              <KeepAwake />
              <BatchLoop />
              <PendingWorkLoop />
              <SyncLoop />
              <LockGate>
                <BehindDialogs>
                  <Stack screenOptions={{ headerShown: false, animation: 'slide_from_right' }} />
                </BehindDialogs>
                <PortalHost />
                <WhileUncovered>
                  <SharedAddressSheet />
                  <Toasts />
                </WhileUncovered>
                <PressShield />
              </LockGate>
            </StartUp>
          </View>
        </ThemeRoot>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
