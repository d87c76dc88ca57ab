import { useMemo, useRef, useState, type ReactElement } from 'react';
import { rowsToRead, type Form } from '~/lib/article/forms';
import { chooseReading, useReadingChoices, type ReadingChoices } from '~/stores/reading';
import type { SectionProps } from '../result/section';
import { copyText } from '../share/copy-text';
import { ArticleIntro } from './article-intro';
import { ArticleToolbar } from './article-toolbar';
import { ContentsDialog } from './contents-dialog';
import { Reader, type ReaderHandle } from './reader';
import { RemainingPages } from './remaining-pages';

const SUBHEADING = /^#{2,6} /m;

export function ArticleSection({ extraction, provisional }: SectionProps): ReactElement {
  const { id, title, articleText, articleMarkdown, pageText, direction } = extraction;
  const choices = useReadingChoices(id);
  const { format, source, wholePage } = choices;
  const choose = (change: Partial<ReadingChoices>): void => chooseReading(id, change);
  const reader = useRef<ReaderHandle>(null);
  const [showsContents, setShowsContents] = useState(false);

  const isPlain = wholePage || format === 'plain';
  const form: Form = isPlain ? 'plain' : source ? 'source' : 'formatted';
  const text = wholePage ? pageText : isPlain ? articleText : articleMarkdown;
  const rows = useMemo(() => rowsToRead(form, text, title), [form, text, title]);
  const hasHeadings = useMemo(() => SUBHEADING.test(articleMarkdown), [articleMarkdown]);
  // Only Markdown knows what is a heading.
  const outline = useMemo(
    () => (showsContents ? rowsToRead('formatted', articleMarkdown, title) : null),
    [showsContents, articleMarkdown, title],
  );

  return (
    <>
      <ArticleToolbar
        choices={choices}
        onChoose={choose}
        onContents={hasHeadings && !wholePage ? () => setShowsContents(true) : undefined}
        onCopy={() => copyText(isPlain ? 'Text' : 'Markdown', text, isPlain ? 'txt' : 'md')}
      />
      <Reader
        ref={reader}
        extraction={extraction}
        isStored={!provisional}
        rows={rows}
        intro={
          <ArticleIntro
            article={extraction}
            wholePage={wholePage}
            hasText={rows.length > 0}
            onWholePage={() => choose({ wholePage: true })}
          />
        }
      />
      <RemainingPages extraction={extraction} />
      {outline ? (
        <ContentsDialog
          rows={outline}
          rtl={direction === 'rtl'}
          onChoose={({ index }) => {
            setShowsContents(false);
            reader.current?.jumpTo(outline, index);
          }}
          onClose={() => setShowsContents(false)}
        />
      ) : null}
    </>
  );
}
