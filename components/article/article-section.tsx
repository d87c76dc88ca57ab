import { useLocalSearchParams } from 'expo-router';
import { useContext, useMemo, useRef, useState, type ReactElement } from 'react';
import { FORM_FIELDS } from '~/lib/article/forms';
import {
  chooseReading,
  formOf,
  keepPosition,
  useReadingChoices,
  useReadingPosition,
  type ReadingChoices,
} from '~/stores/reading';
import type { ReaderEvent, ReaderEventOf, ReaderState } from '~/types/reader';
import type { SectionProps } from '../result/section';
import { copyArticle } from '../share/copy-article';
import { HeaderFoldContext } from '../ui/header-fold';
import { ArticleToolbar } from './article-toolbar';
import { ContentsDialog } from './contents-dialog';
import { FindBar } from './find-bar';
import { Reader, type ReaderRef } from './reader';
import { ReaderBars } from './reader-bars';
import { RemainingPages } from './remaining-pages';
import { TextSettings } from './text-settings';

const NO_SEARCH = { query: '' };
const highlights: ReaderState['highlights'] = [];

export function ArticleSection({ extraction, provisional }: SectionProps): ReactElement {
  const { id } = extraction;
  const view: ReaderRef = useRef(null);
  const choices = useReadingChoices(id);
  const choose = (change: Partial<ReadingChoices>): void => chooseReading(id, change);
  const form = formOf(choices);
  const opening = useReadingPosition(id);
  const { find } = useLocalSearchParams<{ find?: string }>();
  const [search, setSearch] = useState<ReaderState['search'] | null>(find ? { query: find, orWords: true } : null);
  const [matches, setMatches] = useState({ count: 0, current: 0 });
  const [headings, setHeadings] = useState<ReaderEventOf<'headings'>['headings'] | null>(null);
  const [listsHeadings, setListsHeadings] = useState(false);
  const [showsSettings, setShowsSettings] = useState(false);

  const { height: top, folded, setFolded, onScroll } = useContext(HeaderFoldContext);
  const [bottom, setBottom] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const bars = useMemo(() => ({ top, bottom, folded }), [top, bottom, folded]);

  function onEvent(event: ReaderEvent): void {
    switch (event.type) {
      case 'scroll':
        setIsAtEnd(event.offset >= event.range - bottom);
        return onScroll(event.offset, event.range);
      case 'tap':
        setShowsSettings(false);
        return setFolded(false);
      case 'position':
        return form === 'page' ? undefined : keepPosition(id, event);
      case 'wholePage':
        return choose({ wholePage: true });
      case 'matches':
        return setMatches(event);
      case 'headings':
        return setHeadings(event.headings);
    }
  }

  function changeSearch(next: typeof search): void {
    setSearch(next);
    setShowsSettings(false);
    // Between the header and the keyboard there would be no room for a match.
    setFolded(Boolean(next?.query));
  }

  return (
    <>
      <Reader
        view={view}
        extraction={extraction}
        provisional={provisional}
        form={form}
        state={{ opening, bars, highlights, search: search ?? NO_SEARCH, listsHeadings }}
        onEvent={onEvent}
      />
      <ReaderBars
        folded={folded && !(isAtEnd || search || showsSettings)}
        onHeight={setBottom}
        onFocus={() => setFolded(false)}
      >
        {search ? (
          <FindBar
            query={search.query}
            matches={matches}
            onQuery={(query) => changeSearch({ query })}
            onStep={(by) => view.current?.run({ type: 'stepMatch', by })}
            onClose={() => changeSearch(null)}
          />
        ) : (
          <>
            {showsSettings ? (
              <TextSettings choices={choices} onChoose={choose} />
            ) : (
              <RemainingPages extraction={extraction} />
            )}
            <ArticleToolbar
              choices={choices}
              onChoose={choose}
              onContents={() => setListsHeadings(true)}
              onFind={() => changeSearch(NO_SEARCH)}
              onTextSettings={() => setShowsSettings(!showsSettings)}
              onCopy={() => copyArticle(extraction, FORM_FIELDS[form])}
            />
          </>
        )}
      </ReaderBars>
      {listsHeadings && headings ? (
        <ContentsDialog
          headings={headings}
          rtl={extraction.direction === 'rtl'}
          onChoose={(index) => {
            setListsHeadings(false);
            view.current?.run({ type: 'showHeading', index });
          }}
          onClose={() => setListsHeadings(false)}
        />
      ) : null}
    </>
  );
}
