import { useQuery } from '@tanstack/react-query';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { recoverStorage } from '~/lib/library/recover';
import { restoreAppIcon } from '~/platform/app-icon';
import { device } from '~/platform/device';
import { useServiceFailure } from '~/platform/service-failure';
import { loadSettings, useSettings } from '~/stores/settings';
import { EmptyState } from '../ui/empty-state';

void preventAutoHideAsync();

async function start(): Promise<true> {
  await Promise.all([loadSettings(), device.db.ready]);
  restoreAppIcon(useSettings.getState().iconName);
  // A full disk must not keep the user from their library. The next start tries again.
  await recoverStorage(device).catch(() => undefined);
  return true;
}

/** Holds the splash screen until the settings and the library are open, or says why they can't be. */
export function StartUp({ children }: PropsWithChildren): ReactNode {
  const { isSuccess, error } = useQuery({ queryKey: ['start'], queryFn: start, staleTime: 'static', gcTime: Infinity });
  const failure = useServiceFailure() ?? error?.message;
  useEffect(() => {
    if (isSuccess || failure) void hideAsync();
  }, [isSuccess, failure]);

  if (!failure) return isSuccess ? children : null;
  return (
    <View role="main" className="flex-1 justify-center">
      <EmptyState icon={TriangleAlert} title="Page Extractor can’t open" description={failure} />
    </View>
  );
}
