import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useIsAnyTaskRunning } from '~/stores/tasks';

function WakeLock(): null {
  useKeepAwake('tasks', { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the screen on while a task runs, since a phone that locks itself stops the app. */
export function KeepAwake(): ReactNode {
  return useIsAnyTaskRunning() && <WakeLock />;
}
