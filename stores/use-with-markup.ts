import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { readStoredMarkup } from '~/lib/audit/stored-markup';
import type { Extraction } from '~/types/extraction';

/** The extraction, with `markup` and `structuredData` read from its HTML if it was stored without them. */
export function useWithMarkup<Page extends Extraction | null | undefined>(page: Page): Page {
  const { data } = useQuery({
    queryKey: ['markup', page?.id],
    queryFn: page && !page.markup ? ({ signal }) => readStoredMarkup(page, signal) : skipToken,
  });
  return useMemo(() => (page && data ? { ...page, ...data } : page), [page, data]);
}
