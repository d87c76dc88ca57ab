import '~/global.css';
import { PortalHost } from '@rn-primitives/portal';
import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { StartUp } from '~/components/root/start-up';
import { ThemeRoot } from '~/components/theme/theme-root';
import { Toasts } from '~/components/ui/toasts';
import { HiddenWebViews } from '~/platform/web-views/hidden-web-views';
import { queryClient } from '~/stores/query-client';

export { ErrorBoundary } from 'expo-router';

export default function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <QueryClientProvider client={queryClient}>
        <ThemeRoot>
          <HiddenWebViews />
          <View className="flex-1 bg-background">
            <StartUp>
              <Stack screenOptions={{ headerShown: false, animation: 'slide_from_right' }} />
              <PortalHost />
              <Toasts />
            </StartUp>
          </View>
        </ThemeRoot>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
