import { router, useLocalSearchParams } from 'expo-router';
import Highlighter from 'lucide-react-native/icons/highlighter';
import { useContext, useMemo, useRef, useState, type ReactElement } from 'react';
import { FORM_FIELDS } from '~/lib/article/forms';
import { formatCount } from '~/lib/text/format';
import { chooseReading, formOf, useReadingChoices, type ReadingChoices } from '~/stores/reading';
import { useReadingPosition } from '~/stores/use-reading-position';
import type { ReaderCommand, ReaderEvent, ReaderEventOf, ReaderState } from '~/types/reader';
import { useHighlighting } from '../highlights/use-highlighting';
import type { SectionProps } from '../result/section';
import { copyArticle } from '../share/copy-article';
import { Button } from '../ui/button';
import { HeaderFoldContext } from '../ui/header-fold';
import { FindBar } from '../viewer/find-bar';
import { ArticleToolbar } from './article-toolbar';
import { ContentsDialog } from './contents-dialog';
import { Reader, type ReaderRef } from './reader';
import { ReaderBars } from './reader-bars';
import { RemainingPages } from './remaining-pages';
import { TextSettings } from './text-settings';

const NO_SEARCH = { query: '' };

export function ArticleSection({ extraction, provisional }: SectionProps): ReactElement {
  const { id } = extraction;
  const view: ReaderRef = useRef(null);
  const run = (command: ReaderCommand): void => view.current?.run(command);
  const choices = useReadingChoices(id);
  const choose = (change: Partial<ReadingChoices>): void => chooseReading(id, change);
  const form = formOf(choices);
  const [opening, keepPosition] = useReadingPosition(id, provisional);
  const { highlights, selectionBar, ...highlighting } = useHighlighting(extraction, run);
  const { find } = useLocalSearchParams<{ find?: string }>();
  const [search, setSearch] = useState<ReaderState['search'] | null>(find ? { query: find, orWords: true } : null);
  const [matches, setMatches] = useState({ count: 0, current: 0 });
  const [headings, setHeadings] = useState<ReaderEventOf<'headings'>['headings'] | null>(null);
  const [panel, setPanel] = useState<'contents' | 'settings' | null>(null);

  const { height: top, folded, setFolded, onScroll } = useContext(HeaderFoldContext);
  const [bottom, setBottom] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const bars = useMemo(() => ({ top, bottom, folded }), [top, bottom, folded]);
  const isBarInUse = Boolean(selectionBar || search || panel);
  const isBarFolded = folded && !isAtEnd && !isBarInUse;

  function onEvent(event: ReaderEvent): void {
    switch (event.type) {
      case 'scroll':
        setIsAtEnd(event.offset >= event.range - bottom);
        return onScroll(event.offset, event.range);
      case 'tap':
        setPanel(null);
        return setFolded(false);
      case 'position':
        return form === 'page' ? undefined : keepPosition(event);
      case 'wholePage':
        return choose({ wholePage: true });
      case 'matches':
        return setMatches(event);
      case 'headings':
        return setHeadings(event.headings);
      default:
        return highlighting.onEvent(event);
    }
  }

  function changeSearch(next: typeof search): void {
    setSearch(next);
    setPanel(null);
    // Between the header and the keyboard there would be no room for a match.
    setFolded(Boolean(next?.query));
    if (find && !next) router.setParams({ find: undefined });
  }

  const findBar = search && (
    <FindBar
      label="Find in the article"
      query={search.query}
      matches={matches}
      onQuery={(query) => changeSearch({ query })}
      onStep={(by) => run({ type: 'stepMatch', by })}
      onClose={() => changeSearch(null)}
    />
  );
  const toolbar = (
    <>
      {panel === 'settings' ? (
        <TextSettings choices={choices} onChoose={choose} />
      ) : (
        <RemainingPages extraction={extraction} />
      )}
      <ArticleToolbar
        choices={choices}
        onChoose={choose}
        onContents={() => setPanel('contents')}
        onFind={() => changeSearch(NO_SEARCH)}
        onTextSettings={() => setPanel(panel ? null : 'settings')}
        onCopy={() => copyArticle(extraction, FORM_FIELDS[form])}
      />
    </>
  );

  return (
    <>
      {opening === undefined ? null : (
        <Reader
          view={view}
          extraction={extraction}
          provisional={provisional}
          form={form}
          state={{ opening, bars, highlights, search: search ?? NO_SEARCH, listsHeadings: panel === 'contents' }}
          onEvent={onEvent}
        />
      )}
      {highlights.length && !isBarFolded && !isBarInUse ? (
        <Button
          label={formatCount(highlights.length, 'highlight')}
          icon={Highlighter}
          variant="outline"
          size="small"
          className="absolute right-3 rounded-full px-4 shadow-md shadow-black/15"
          style={{ bottom: bottom + 10 }}
          onPress={highlighting.openList}
        />
      ) : null}
      <ReaderBars folded={isBarFolded} onHeight={setBottom} onFocus={() => setFolded(false)}>
        {selectionBar ?? findBar ?? toolbar}
      </ReaderBars>
      {highlighting.dialog}
      {panel === 'contents' && headings ? (
        <ContentsDialog
          headings={headings}
          rtl={extraction.direction === 'rtl'}
          onChoose={(index) => {
            setPanel(null);
            run({ type: 'showHeading', index });
          }}
          onClose={() => setPanel(null)}
        />
      ) : null}
    </>
  );
}
