import { useQuery } from '@tanstack/react-query';
import { listVersions } from '~/lib/library/versions';
import { device } from '~/platform/device';
import type { ExtractionSummary } from '~/types/extraction';
import { LISTS_KEY } from './query-client';

/** The saves of the page at a final address, newest first. Results in `shown` are among them even if they are not saved. */
export function useVersions(address: string, shown: ExtractionSummary[] = []): ExtractionSummary[] {
  const queryFn = (): Promise<ExtractionSummary[]> => listVersions(device, address);
  const { data: saved = [] } = useQuery({ queryKey: [LISTS_KEY, 'versions', address], queryFn });
  const byId = new Map([...saved, ...shown].map((version) => [version.id, version]));
  return [...byId.values()].sort((a, b) => Date.parse(b.fetchedAt) - Date.parse(a.fetchedAt));
}
