// The browser's tab stands in for the home screen.
import { appIconNamed, drawAppIcon } from '~/lib/app-icons';

export const ICON_CHANGE_CLOSES_APP = false;

export function restoreAppIcon(name: string): void {
  const svg = drawAppIcon(appIconNamed(name), { scale: 1 });
  document.querySelector('link[rel~="icon"]')?.setAttribute('href', `data:image/svg+xml,${encodeURIComponent(svg)}`);
}

export async function changeAppIcon(name: string): Promise<void> {
  restoreAppIcon(name);
}
