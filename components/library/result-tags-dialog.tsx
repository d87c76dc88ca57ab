import type { ReactElement } from 'react';
import type { ExtractionSummary } from '~/types/extraction';
import { TagsDialog } from './tags-dialog';

export function ResultTagsDialog({ page, onClose }: { page: ExtractionSummary; onClose(): void }): ReactElement {
  return <TagsDialog ids={[page.id]} title={page.title} unsaved={page.saved ? undefined : page} onClose={onClose} />;
}
