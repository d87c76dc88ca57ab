import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { headersNotice } from '~/lib/extraction/condition';
import { device } from '~/platform/device';
import { Alert } from '../ui/alert';
import { KeyValueList } from './key-value-list';
import type { SectionProps } from './section';

export function HeadersSection({ extraction, provisional }: SectionProps): ReactElement {
  // Cookie values are only in memory, so after a restart the stored, masked headers show.
  const { headers } = device.live.get(extraction.id) ?? extraction;
  const entries = headers.map(({ name, value }) => ({ key: name, value }));
  const notice = provisional ? null : headersNotice(extraction);
  return (
    <KeyValueList
      extractionId={extraction.id}
      section="headers"
      header={notice ? <Alert icon={TriangleAlert} tone="warning" className="mx-4 mt-4" {...notice} /> : null}
      groups={[{ heading: `Response with status ${extraction.headersStatus ?? extraction.statusCode}`, entries }]}
    />
  );
}
