import type { UseQueryResult } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { Alert } from '../ui/alert';
import { Button } from '../ui/button';
import { Skeleton } from '../ui/skeleton';

export interface ServerReplyProps<Reply> {
  query: UseQueryResult<Reply>;
  children(reply: Reply): ReactNode;
}

/** What the server answered, or the wait for it, or why it didn't. */
export function ServerReply<Reply>({ query, children }: ServerReplyProps<Reply>): ReactNode {
  if (query.isSuccess) return children(query.data);
  if (!query.error) return <Skeleton lines={3} />;
  return (
    <Alert icon={CloudAlert} tone="destructive" title="Could not ask the server" description={query.error.message}>
      <Button label="Retry" variant="outline" size="small" busy={query.isFetching} onPress={() => query.refetch()} />
    </Alert>
  );
}
