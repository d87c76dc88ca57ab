import type { ReactElement } from 'react';
import { META_GROUP_NAMES } from '~/types/details';
import { KeyValueList } from './key-value-list';
import type { SectionProps } from './section';

export function MetadataSection({ extraction }: SectionProps): ReactElement {
  const rows = Object.entries(META_GROUP_NAMES).flatMap(([group, heading]) => {
    const items = extraction.meta.filter((item) => item.group === group);
    return items.length ? [heading, ...items] : [];
  });
  return <KeyValueList rows={rows} />;
}
