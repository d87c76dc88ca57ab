import type { UseQueryResult } from '@tanstack/react-query';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { EmptyState } from '../ui/empty-state';
import { ScreenScroll, StackScreen } from '../ui/screen';
import { Skeleton } from '../ui/skeleton';

/** A screen whose extraction is still being read, can't be read, or is gone. */
export function MissingResult({ query }: { query: Pick<UseQueryResult, 'isPending' | 'error'> }): ReactElement {
  return (
    <StackScreen>
      <ScreenScroll>
        {query.isPending ? (
          <Skeleton />
        ) : (
          <EmptyState
            icon={FileX}
            title={query.error?.message ?? 'This result is no longer on the device.'}
            description="Go back, and extract the page again."
          />
        )}
      </ScreenScroll>
    </StackScreen>
  );
}
