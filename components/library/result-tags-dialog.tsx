import type { ReactElement } from 'react';
import { uniqueTags } from '~/lib/text/tags';
import { useVersions } from '~/stores/use-versions';
import type { ExtractionSummary } from '~/types/extraction';
import { saveFirst } from './save-first';
import { TagsDialog } from './tags-dialog';

/** A result that is not saved yet is saved with its tags, and starts with those of its page's saved versions. */
export function ResultTagsDialog({ page, onClose }: { page: ExtractionSummary; onClose(): void }): ReactElement {
  const tags = uniqueTags(useVersions(page.finalUrl).flatMap((version) => version.tags));
  const unsaved = page.saved ? undefined : { tags, save: () => saveFirst(page) };
  return <TagsDialog ids={[page.id]} title={page.title} unsaved={unsaved} onClose={onClose} />;
}
