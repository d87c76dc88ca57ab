import { useMemo, type ReactElement } from 'react';
import { metadataGroups } from '~/lib/metadata/groups';
import { KeyValueList } from './key-value-list';
import type { SectionProps } from './section';

export function MetadataSection({ extraction }: SectionProps): ReactElement {
  const groups = useMemo(() => metadataGroups(extraction), [extraction]);
  return <KeyValueList extractionId={extraction.id} section="metadata" groups={groups} />;
}
