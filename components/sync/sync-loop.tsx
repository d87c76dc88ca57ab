import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { device } from '~/platform/device';
import { useIsOffline } from '~/platform/network';
import { clearPictureCaches } from '~/platform/picture-cache';
import { useSettings } from '~/stores/settings';
import { stopSync, syncIfChanged, syncQuery, wakeSync } from '~/stores/sync';

const POLL_MS = 60_000;
/** Edits come in bursts. */
const AFTER_CHANGE_MS = 2000;

function Running(): null {
  useQuery({
    ...syncQuery,
    refetchInterval: ({ state }) => (state.data?.changedMeanwhile ? AFTER_CHANGE_MS : POLL_MS),
    notifyOnChangeProps: [],
  });
  useEffect(() => () => void stopSync(), []);

  // If storage fails here, the next poll meets the same failure and shows it.
  const onChange = useDebouncedCallback(() => void syncIfChanged().catch(() => undefined), AFTER_CHANGE_MS);
  useEffect(() => device.onChange(onChange), [onChange]);
  // A delete that comes from another device must leave as little behind as one made here.
  useEffect(() => device.onChange(({ type }) => type === 'removed' && void clearPictureCaches()), []);

  const isOffline = useIsOffline();
  useEffect(() => {
    if (!isOffline) void wakeSync();
  }, [isOffline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && void wakeSync());
    return () => subscription.remove();
  }, []);
  return null;
}

/** While sync is on: syncs at the start, after a change, on coming back to the app or online, and every minute. */
export function SyncLoop(): ReactNode {
  return useSettings((settings) => settings.syncEnabled) ? <Running /> : null;
}
