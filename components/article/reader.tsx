import { router } from 'expo-router';
import { useCallback, useImperativeHandle, useMemo, useState, type ReactElement, type Ref } from 'react';
import { withoutFragment } from '~/lib/address/parse-url';
import { imagesByAddress } from '~/lib/article/pictures';
import { headingNamed } from '~/lib/article/place';
import type { Row } from '~/lib/article/rows';
import type { Span } from '~/lib/article/spans';
import type { Extraction } from '~/types/extraction';
import type { ImageItem } from '~/types/image';
import { openOutside } from '../result/navigation';
import { List } from '../ui/list';
import { NoteDialog } from './note-dialog';
import { ReaderRow } from './reader-row';
import { ReadingContext, type Reading } from './reading-context';
import { usePlace, type PlaceKeeper } from './use-place';

export type ReaderHandle = Pick<PlaceKeeper, 'jumpTo'>;

export interface ReaderProps {
  ref: Ref<ReaderHandle>;
  extraction: Extraction;
  /** False for a provisional result, whose pictures have no screen yet. */
  isStored: boolean;
  rows: Row[];
  /** Stands above the first row, and scrolls with it. */
  intro: ReactElement;
}

const PADDING = { paddingTop: 0, paddingBottom: 40 };
/** Rows are measured as they come into view, which would otherwise move the text when scrolling up after a jump. */
const HOLD_IN_PLACE = { disabled: false };
const PICTURE_FILE = /\.(jpe?g|png|gif|webp|avif|svg)([?#]|$)/i;
const keyOf = (_row: Row, index: number): string => String(index);
const typeOf = ({ block }: Row): string => block.type;

function showImage({ id, extractionId }: ImageItem): void {
  router.push({ pathname: '/image', params: { id: extractionId, image: id } });
}

export function Reader({ ref, extraction, isStored, rows, intro }: ReaderProps): ReactElement {
  const { list, jumpTo, onScroll, onLoad } = usePlace(extraction.id, rows);
  useImperativeHandle(ref, () => ({ jumpTo }), [jumpTo]);
  const [note, setNote] = useState<string | null>(null);
  const images = useMemo(() => imagesByAddress(extraction.images), [extraction.images]);

  const reading = useMemo((): Reading => {
    function follow(href: string, text: string): void {
      const isWithin = withoutFragment(href) === withoutFragment(extraction.finalUrl);
      const heading = isWithin && headingNamed(rows, [href.split('#')[1] ?? '', text]);
      if (heading) jumpTo(rows, heading.index);
      else openOutside(href);
    }
    function open({ note: label, picture, href, text }: Span): void {
      const image = images.get(picture ?? '');
      setNote(label ?? null);
      if (image && isStored && (!href || PICTURE_FILE.test(href))) showImage(image);
      else if (href) follow(href, text);
    }
    return { page: extraction, images, rtl: extraction.direction === 'rtl', open };
  }, [extraction, images, isStored, jumpTo, rows]);

  const renderRow = useCallback(
    ({ item, index }: { item: Row; index: number }) => (
      <ReaderRow row={item} previous={rows[index - 1]} index={index} />
    ),
    [rows],
  );

  return (
    <ReadingContext value={reading}>
      <List
        ref={list}
        role="article"
        data={rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={typeOf}
        ListHeaderComponent={intro}
        contentContainerStyle={PADDING}
        maintainVisibleContentPosition={HOLD_IN_PLACE}
        onScroll={onScroll}
        onLoad={onLoad}
      />
      {note === null ? null : <NoteDialog label={note} rows={rows} onClose={() => setNote(null)} />}
    </ReadingContext>
  );
}
