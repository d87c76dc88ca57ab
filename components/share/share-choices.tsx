import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ExportOptions } from '~/lib/export/export-document';
import { hasArticle } from '~/lib/export/report';
import { formatCount } from '~/lib/text/format';
import type { Settings } from '~/types/settings';
import { SettingRow } from '../settings/setting-row';
import { Segmented } from '../ui/segmented';
import { Switch } from '../ui/switch';
import { Text } from '../ui/text';

export type Sharing = NonNullable<Settings['sharing']>;

const CONTENTS = [
  { value: 'article', label: 'Article only' },
  { value: 'full', label: 'Full report' },
  { value: 'audit', label: 'Audit' },
  { value: 'highlights', label: 'Highlights only' },
  { value: 'citation', label: 'Citation' },
] as const;
const FORMATS = [
  { value: 'txt', label: '.txt' },
  { value: 'md', label: '.md' },
  { value: 'pdf', label: 'PDF' },
] as const;
const CITATION_FORMATS = [
  { value: 'bib', label: 'BibTeX' },
  { value: 'ris', label: 'RIS' },
] as const;
const ABOUT_PICTURES: Record<Sharing['format'], string> = {
  txt: 'Plain text has none.',
  md: 'As a ZIP, for a notes app.',
  pdf: 'A PDF always has them.',
};

export function documentFor(sharing: Sharing): Pick<ExportOptions, 'format' | 'content'> {
  const { content, format, citationFormat, withPictures } = sharing;
  if (content === 'citation') return { content: 'article', format: citationFormat };
  return { content, format: format === 'md' && withPictures && hasArticle(content) ? 'zip' : format };
}

function describeContent(content: Sharing['content'], highlights: number): string {
  const yours = `your ${formatCount(highlights, 'highlight')}`;
  return {
    article: highlights ? `The article, with ${yours}.` : 'The article, with its title and address.',
    full: `All sections${highlights ? ` and ${yours}` : ''}. Cookie values are masked.`,
    audit: 'Findings and evidence, without the article.',
    highlights: highlights ? `Only ${yours}, with notes and links.` : 'None yet. Select text to highlight it.',
    citation: 'For a reference manager, such as Zotero.',
  }[content];
}

export interface ShareChoicesProps {
  sharing: Sharing;
  /** How many the page has. */
  highlights: number;
  onChange(change: Partial<Sharing>): void;
}

export function ShareChoices({ sharing, highlights, onChange }: ShareChoicesProps): ReactElement {
  const { content, format, citationFormat, withPictures } = sharing;
  return (
    <>
      <View className="gap-1.5">
        <Text variant="label">Content</Text>
        <Segmented
          label="Content"
          columns={2}
          choices={CONTENTS}
          value={content}
          onChange={(content) => onChange({ content })}
        />
        <Text variant="detail">{describeContent(content, highlights)}</Text>
      </View>
      <View className="gap-1.5">
        <Text variant="label">Format</Text>
        {content === 'citation' ? (
          <Segmented
            label="File format"
            choices={CITATION_FORMATS}
            value={citationFormat}
            onChange={(citationFormat) => onChange({ citationFormat })}
          />
        ) : (
          <Segmented label="File format" choices={FORMATS} value={format} onChange={(format) => onChange({ format })} />
        )}
      </View>
      {/* It stays for every choice, so that those above don't move under a finger. */}
      <SettingRow
        label="Include pictures"
        description={hasArticle(content) ? ABOUT_PICTURES[format] : 'This content has none.'}
        control={
          <Switch
            label="Include pictures"
            checked={hasArticle(content) && (format === 'md' ? withPictures : format === 'pdf')}
            disabled={!hasArticle(content) || format !== 'md'}
            onChange={(withPictures) => onChange({ withPictures })}
          />
        }
      />
    </>
  );
}
