import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { readExtraction } from '~/lib/storage/extractions';
import { device } from '~/platform/device';
import type { Extraction } from '~/types/extraction';
import { extractionKey } from './query-client';

/** A stored extraction, kept up to date and safe from pruning while it is shown. Null if it is gone. */
export function useExtraction(id: string): UseQueryResult<Extraction | null> {
  useEffect(() => {
    device.shown.push(id);
    return () => void device.shown.splice(device.shown.indexOf(id), 1);
  }, [id]);
  return useQuery({ queryKey: extractionKey(id), queryFn: () => readExtraction(device, id) });
}
