import { createContext, use } from 'react';
import { useAnnouncement } from '~/platform/announcement';
import { useIsInFront } from './use-is-in-front';

/** True behind the lock, from where nothing may be spoken. */
export const IsSilenced = createContext(false);

/** Stands in for a live region on iOS, which has none. On a screen that is out of sight, it waits. */
export function Announcement({ title, description }: { title: string; description?: string }): null {
  const isInFront = useIsInFront();
  const isSilenced = use(IsSilenced);
  useAnnouncement(isInFront && !isSilenced ? [title, description].filter(Boolean).join('\n') : null);
  return null;
}
