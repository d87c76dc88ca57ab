import { PortalHost } from '@rn-primitives/portal';
import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

const METRICS = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 47, right: 0, bottom: 34, left: 0 } };

// By default it tells components on a timer, which may fire outside `act`.
notifyManager.setScheduler((notify) => Promise.resolve().then(notify));

/** Renders part of a screen with what the app's root provides. */
export async function renderOnPhone(element) {
  const client = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity }, mutations: { gcTime: Infinity } },
  });
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <QueryClientProvider client={client}>
        {element}
        <PortalHost />
      </QueryClientProvider>
    </SafeAreaProvider>,
  );
  await act(async () => undefined);
}
