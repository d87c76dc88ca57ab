import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { create } from 'zustand';
import { highlightsOfPage } from '~/lib/highlights/list';
import { device } from '~/platform/device';
import type { Highlight } from '~/types/records';
import { LISTS_KEY, queryClient } from './query-client';

const keyOf = (id: string): string[] => [LISTS_KEY, 'highlights', id];
const useBeingStored = create<Highlight[]>(() => []);

function merged(stored: Highlight[], newer: Highlight[]): Highlight[] {
  return [...new Map([...stored, ...newer].map((highlight) => [highlight.id, highlight])).values()];
}

/** Shows a highlight at once, though storing it may have to wait for the page to load. If that fails, it goes again. */
export async function showWhileStoring(highlight: Highlight, store: () => Promise<void>): Promise<void> {
  useBeingStored.setState((all) => [...all, highlight], true);
  try {
    await store();
    queryClient.setQueryData<Highlight[]>(
      keyOf(highlight.extractionId),
      (stored) => stored && merged(stored, [highlight]),
    );
  } finally {
    useBeingStored.setState((all) => all.filter((other) => other !== highlight), true);
  }
}

/** The list stays the same object until a highlight changes. */
export function useHighlights(id: string): Highlight[] {
  const { data } = useQuery({
    queryKey: keyOf(id),
    queryFn: () => highlightsOfPage(device, id),
    structuralSharing: true,
  });
  const beingStored = useBeingStored();
  return useMemo(
    () =>
      merged(
        data ?? [],
        beingStored.filter(({ extractionId }) => extractionId === id),
      ),
    [data, beingStored, id],
  );
}
