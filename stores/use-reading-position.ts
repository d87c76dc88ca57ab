import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { getReadingState, putReadingState } from '~/lib/library/reading-state';
import { device } from '~/platform/device';
import type { ReadingState } from '~/types/records';
import { LISTS_KEY } from './query-client';

type Place = Pick<ReadingState, 'position' | 'progress'>;

/** Each write is a record to sync. */
const WRITE_EVERY_MS = 1000;
const READ_FROM = 0.97;

/** Where an article was left, which is undefined until it is known, and the function that stores a new place. */
export function useReadingPosition(
  id: string,
  isNew: boolean,
): [position: number | undefined, keep: (place: Place) => void] {
  const { data, isError } = useQuery({
    queryKey: [LISTS_KEY, 'position', id],
    queryFn: async () => (await getReadingState(device, id)).position,
    // The reader opens at the first value that it gets, so that must not be an old one.
    gcTime: 0,
    // A page that is still loading need not wait for the database.
    initialData: isNew ? 0 : undefined,
  });
  const keep = useDebouncedCallback(
    ({ position, progress }: Place) => {
      const place = { position, progress, ...(progress >= READ_FROM && { read: true }) };
      // A full disk must not interrupt reading.
      putReadingState(device, id, place).catch(() => undefined);
    },
    WRITE_EVERY_MS,
    { leading: true, maxWait: WRITE_EVERY_MS },
  );
  useEffect(() => () => keep.flush(), [keep]);
  return [data ?? (isError ? 0 : undefined), keep];
}
