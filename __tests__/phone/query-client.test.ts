import { QueryObserver } from '@tanstack/react-query';
import { device } from '~/platform/device';
import { LISTS_KEY, queryClient } from '~/stores/query-client';
import { until } from '../support/until';

jest.mock('~/platform/services', () => ({
  platform: { ...jest.requireActual('~/platform/sql'), ...jest.requireActual('~/platform/files') },
}));

test('changes during a read let it finish, and cause one more', async () => {
  const reads = [];
  const queryFn = () => new Promise((finish) => reads.push(finish));
  const list = new QueryObserver(queryClient, { queryKey: [LISTS_KEY, 'test'], queryFn });
  list.subscribe(() => undefined);
  for (let change = 0; change < 20; change++) device.announce({ type: 'batch' });
  reads[0]('before');
  await until(() => reads.length > 1);
  expect(list.getCurrentResult().data).toBe('before');
  reads[1]('after');
  await until(() => list.getCurrentResult().data === 'after');
  expect(reads).toHaveLength(2);
});
