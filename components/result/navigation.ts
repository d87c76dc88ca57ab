import { router } from 'expo-router';
import { openUrl } from '~/platform/open-url';
import { startRun } from '~/stores/runs';
import type { ExtractionSummary } from '~/types/extraction';
import { showFailure } from '../ui/toasts';

export interface ResultPlace {
  /** The article opens at the first match of this phrase, or else of any of its words. */
  find?: string;
  /** The page opens as captured, at this fragment, which begins with `#`. */
  captured?: string;
}

export function showResult(id: string, { find, captured }: ResultPlace = {}): void {
  router.push({ pathname: '/result/[id]', params: { id, ...(find && { find }), ...(captured && { captured }) } });
}

/** Starts extracting a valid address. The route holds only an id, so no link from outside can start a request. */
export function extractAndShow(address: string, options?: { desktop: boolean }): void {
  showResult(startRun(address, options));
}

/** Extracts a page again, in place of the Result that is open. */
export function extractAgain({ requestedUrl, desktop }: ExtractionSummary): void {
  router.replace({ pathname: '/result/[id]', params: { id: startRun(requestedUrl, { desktop }) } });
}

/** Hands an address to the device's browser, or to the app for its scheme. The caller vouches for the scheme. */
export function openOutside(url: string): void {
  openUrl(url).catch(showFailure);
}
