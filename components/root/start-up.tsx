import { useQuery } from '@tanstack/react-query';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { recoverStorage } from '~/lib/library/recover';
import { fillReserve } from '~/lib/storage/reserve';
import { restoreAppIcon } from '~/platform/app-icon';
import { device } from '~/platform/device';
import { useServiceFailure } from '~/platform/service-failure';
import { resumeRestore } from '~/stores/backup';
import { loadSettings, useSettings } from '~/stores/settings';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { UpgradeScreen } from './upgrade-screen';

void preventAutoHideAsync();

async function start(): Promise<true> {
  await Promise.all([loadSettings(), device.db.ready]);
  // If the last run's sign-ins can't be removed now, that is tried again before a page is opened.
  device.signIns.start(useSettings.getState().staySignedIn).catch(() => undefined);
  restoreAppIcon(useSettings.getState().iconName);
  // A full disk must not keep the user from their library. The next start tries again.
  await recoverStorage(device).catch(() => undefined);
  void fillReserve(device.platform.files);
  resumeRestore().catch(() => undefined);
  return true;
}

/** Holds the splash screen until the settings and the library are open. Shows an upgrade, or why they can't be opened. */
export function StartUp({ children }: PropsWithChildren): ReactNode {
  const { isSuccess, error, refetch } = useQuery({
    queryKey: ['start'],
    queryFn: start,
    staleTime: 'static',
    gcTime: Infinity,
  });
  const serviceFailure = useServiceFailure();
  const failure = serviceFailure ?? error?.message;
  const upgrade = useStore(device.db.upgrade);
  const hasScreen = Boolean(isSuccess || failure || upgrade);
  useEffect(() => {
    if (hasScreen) void hideAsync();
  }, [hasScreen]);

  function retry(): void {
    device.db.reopen();
    void refetch();
  }

  if (!hasScreen) return null;
  if (isSuccess && !failure) return children;
  return (
    <View role="main" className="flex-1 justify-center">
      {failure ? (
        <EmptyState
          icon={TriangleAlert}
          title={upgrade ? 'The upgrade is paused. Your pages are safe.' : 'Page Extractor can’t open'}
          description={failure}
        >
          {serviceFailure ? null : <Button label="Try again" onPress={retry} />}
        </EmptyState>
      ) : (
        upgrade && <UpgradeScreen {...upgrade} />
      )}
    </View>
  );
}
