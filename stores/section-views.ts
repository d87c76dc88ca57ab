// The filters, searches and orders of an open Result. They outlast a look at another of its sections.
import { create } from 'zustand';
import { EVERY_IMAGE } from '~/lib/images/view';
import { EVERY_LINK } from '~/lib/links/select';
import { EVERY_SOURCE } from '~/lib/sources/select';

const UNFILTERED = {
  /** The rule whose evidence was last shown. */
  audit: { followed: null as string | null },
  images: EVERY_IMAGE,
  links: EVERY_LINK,
  sources: EVERY_SOURCE,
  metadata: { search: '' },
  headers: { search: '' },
  /** `find` is null while Find is closed. */
  html: { find: null } as { find: string | null; form?: 'source' | 'captured' },
};
type Views = typeof UNFILTERED;

const useViews = create<Record<string, Views | undefined>>(() => ({}));

export function setSectionView<Section extends keyof Views>(id: string, section: Section, view: Views[Section]): void {
  useViews.setState((all) => ({ [id]: { ...(all[id] ?? UNFILTERED), [section]: view } }));
}

export function useSectionView<Section extends keyof Views>(
  id: string,
  section: Section,
): [view: Views[Section], setView: (view: Views[Section]) => void] {
  return [useViews((all) => (all[id] ?? UNFILTERED)[section]), (view) => setSectionView(id, section, view)];
}

export function forgetSectionViews(id: string): void {
  useViews.setState(({ [id]: _closed, ...others }) => others, true);
}
