import type { ReactElement } from 'react';
import { device } from '~/platform/device';
import { KeyValueList } from './key-value-list';
import type { SectionProps } from './section';

export function HeadersSection({ extraction }: SectionProps): ReactElement {
  // Cookie values are only in memory, so after a restart the stored, masked headers show.
  const { headers } = device.live.get(extraction.id) ?? extraction;
  const pairs = headers.map(({ name, value }) => ({ key: name, value }));
  return <KeyValueList rows={[`Response with status ${extraction.statusCode}`, ...pairs]} />;
}
