import { textOfShareLink } from '~/lib/address/find-in-link';

/** The link with which the iOS share extension opens the app. */
const FROM_SHARE_EXTENSION = '://dataUrl=';

/** A share is no route: its sheet opens over the current screen. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  const isShare = path.includes(FROM_SHARE_EXTENSION) || textOfShareLink(path) !== null;
  if (!isShare) return path;
  return initial ? '/' : null;
}
