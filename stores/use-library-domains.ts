import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { listDomains, type DomainCount } from '~/lib/library/list';
import { device } from '~/platform/device';
import { LISTS_KEY } from './query-client';

export function useLibraryDomains(): UseQueryResult<DomainCount[]> {
  return useQuery({ queryKey: [LISTS_KEY, 'domains'], queryFn: () => listDomains(device), enabled: useIsFocused() });
}
