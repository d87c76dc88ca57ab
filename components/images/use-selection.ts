import { useCallback, useEffect, useMemo, useState } from 'react';
import { takeBackButton } from '~/platform/back-button';
import type { ImageItem } from '~/types/image';
import { useIsInFront } from '../ui/use-is-in-front';

export interface Selection {
  isActive: boolean;
  /** Null unless pictures are being selected. */
  ids: ReadonlySet<string> | null;
  /** The selected among those shown, so that no action reaches a picture that a filter hides. */
  images: ImageItem[];
  toggle(id: string): void;
  set(images: ImageItem[]): void;
  stop(): void;
}

export function useSelection(shown: ImageItem[]): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const toggle = useCallback((id: string) => {
    setIds((before) => {
      const after = new Set(before);
      if (!after.delete(id)) after.add(id);
      return after;
    });
  }, []);
  const isActive = ids !== null;
  const takesBack = useIsInFront() && isActive;
  useEffect(() => (takesBack ? takeBackButton(() => setIds(null)) : undefined), [takesBack]);
  return {
    isActive,
    ids,
    images: useMemo(() => (ids ? shown.filter(({ id }) => ids.has(id)) : []), [ids, shown]),
    toggle,
    set: (images) => setIds(new Set(images.map(({ id }) => id))),
    stop: () => setIds(null),
  };
}
