import { useMemo } from 'react';
import type { ImageItem } from '~/types/image';
import { useIdSelection, type IdSelection } from '../ui/use-selection';

export interface Selection extends IdSelection {
  /** The selected among those shown, so that no action reaches a picture that a filter hides. */
  images: ImageItem[];
}

export function useSelection(shown: ImageItem[]): Selection {
  const selection = useIdSelection();
  const { ids } = selection;
  return { ...selection, images: useMemo(() => (ids ? shown.filter(({ id }) => ids.has(id)) : []), [ids, shown]) };
}
