import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { listFacets, type LibraryFacets } from '~/lib/library/list';
import { device } from '~/platform/device';
import { LISTS_KEY } from './query-client';

export function useLibraryFacets(): UseQueryResult<LibraryFacets> {
  return useQuery({ queryKey: [LISTS_KEY, 'facets'], queryFn: () => listFacets(device), enabled: useIsFocused() });
}
