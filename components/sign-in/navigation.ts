import { router } from 'expo-router';
import { liveAddressOf } from '~/lib/sign-in/walls';
import { startLivePage, type LiveOptions } from '~/stores/sign-ins';
import type { ExtractionSummary } from '~/types/extraction';
import { showFailure } from '../ui/toasts';

/** Shows a valid address live. The route holds only an id, so no link from outside can open a page here. */
export function showLivePage(url: string, options: LiveOptions): void {
  startLivePage(url, options).then((id) => router.push({ pathname: '/live', params: { id } }), showFailure);
}

export function showLivePageOf(page: ExtractionSummary): void {
  showLivePage(liveAddressOf(page), { desktop: page.desktop });
}
