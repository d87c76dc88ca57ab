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
  { value: 'captured', label: 'As captured' },
  { value: 'audit', label: 'Audit' },
  { value: 'highlights', label: 'Highlights only' },
  { value: 'citation', label: 'Citation' },
] as const;
const FORMATS = [
  { value: 'txt', label: '.txt' },
  { value: 'md', label: '.md' },
  { value: 'pdf', label: 'PDF' },
] as const;
const CAPTURED_FORMATS = [{ value: 'html', label: '.html' }] as const;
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
  if (content === 'captured') return { content: 'article', format: 'html' };
  return { content, format: format === 'md' && withPictures && hasArticle(content) ? 'zip' : format };
}

function describeContent(content: Sharing['content'], highlights: number): string {
  const yours = `your ${formatCount(highlights, 'highlight')}`;
  return {
    article: highlights ? `The article, with ${yours}.` : 'The article, with its title and address.',
    full: `All sections${highlights ? ` and ${yours}` : ''}. Cookie values are masked.`,
    captured: 'The page as it looked, in one offline file.',
    audit: 'Findings and evidence, without the article.',
    highlights: highlights ? `Only ${yours}, with notes and links.` : 'None yet. Select text to highlight it.',
    citation: 'For a reference manager, such as Zotero.',
  }[content];
}

function picturesOf({ content, format, withPictures }: Sharing): {
  description: string;
  included: boolean;
  optional?: boolean;
} {
  if (content === 'captured') return { description: 'They are in the file, with its fonts.', included: true };
  if (!hasArticle(content)) return { description: 'This content has none.', included: false };
  const optional = format === 'md';
  return { description: ABOUT_PICTURES[format], included: optional ? withPictures : format === 'pdf', optional };
}

export interface ShareChoicesProps {
  sharing: Sharing;
  /** How many the page has. */
  highlights: number;
  onChange(change: Partial<Sharing>): void;
}

export function ShareChoices({ sharing, highlights, onChange }: ShareChoicesProps): ReactElement {
  const { content, format, citationFormat } = sharing;
  const pictures = picturesOf(sharing);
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
        {content === 'captured' ? (
          <Segmented label="File format" choices={CAPTURED_FORMATS} value="html" onChange={() => undefined} />
        ) : content === 'citation' ? (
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
        description={pictures.description}
        control={
          <Switch
            label="Include pictures"
            checked={pictures.included}
            disabled={!pictures.optional}
            onChange={(withPictures) => onChange({ withPictures })}
          />
        }
      />
    </>
  );
}
