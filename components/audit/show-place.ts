import { router } from 'expo-router';
import type { Place } from '~/lib/audit/rule';
import { EVERY_IMAGE } from '~/lib/images/view';
import { EVERY_LINK } from '~/lib/links/select';
import { setSectionView } from '~/stores/section-views';

export type OpenSection = (section: Extract<Place, { section: string }>['section']) => void;

/** Opens a screen of the Result with this id, or one of its sections with a filter or a search. */
export function showPlace(id: string, place: Place, openSection: OpenSection): void {
  if ('image' in place) return router.push({ pathname: '/image', params: { id, ...place } });
  if ('source' in place) return router.push({ pathname: '/source', params: { id, ...place } });
  if (place.section === 'Images') setSectionView(id, 'images', { ...EVERY_IMAGE, ...place.view });
  if (place.section === 'Links') setSectionView(id, 'links', { ...EVERY_LINK, ...place.view });
  if (place.section === 'HTML') setSectionView(id, 'html', { find: place.find });
  if (place.section === 'Headers') setSectionView(id, 'headers', { search: place.find });
  if (place.section === 'Metadata') setSectionView(id, 'metadata', { search: place.find });
  openSection(place.section);
}
