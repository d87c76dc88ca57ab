import { useCallback, useEffect, useState } from 'react';
import { takeBackButton } from '~/platform/back-button';
import { useIsInFront } from './use-is-in-front';

export interface IdSelection {
  isActive: boolean;
  /** Null unless rows are being selected. */
  ids: ReadonlySet<string> | null;
  toggle(id: string): void;
  set(ids: string[]): void;
  stop(): void;
}

/** Android's Back button ends it. */
export function useIdSelection(): IdSelection {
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
  return { isActive, ids, toggle, set: (all) => setIds(new Set(all)), stop: () => setIds(null) };
}
