import { router } from 'expo-router';
import Funnel from 'lucide-react-native/icons/funnel';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { EVERY_IMAGE, viewImages } from '~/lib/images/view';
import { formatCount } from '~/lib/text/format';
import { useSectionView } from '~/stores/section-views';
import type { Extraction } from '~/types/extraction';
import type { SectionProps } from '../result/section';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { CardList } from '../ui/list';
import { ScreenScroll } from '../ui/screen';
import { Text } from '../ui/text';
import { FailedDownloads } from './failed-downloads';
import { GridActions } from './grid-actions';
import { ImageFilters } from './image-filters';
import { ImageTile } from './image-tile';
import { MeasuringNote } from './measuring-note';
import { useSelection } from './use-selection';

const USUAL_TILE_WIDTH = 180;
const FRAME_SHAPE = 3 / 4;
/** What `CardList` leaves at its two sides, and what a card's spacing and border take from its cell. */
const LIST_MARGINS = 24;
const TILE_MARGINS = 10;

function unreadNote({ unreadFrames }: Extraction): string | undefined {
  return unreadFrames ? `Images in ${formatCount(unreadFrames, 'frame')} from other sites can’t be listed.` : undefined;
}

function ImageGrid({ extraction, width }: { extraction: Extraction; width: number }): ReactElement {
  const { id, images } = extraction;
  const [view, setView] = useSectionView(id, 'images');
  const shown = useMemo(() => viewImages(images, view), [images, view]);
  const selection = useSelection(shown);
  const { fontScale } = useWindowDimensions();

  const room = width - LIST_MARGINS;
  const columns = Math.max(1, Math.round(room / (USUAL_TILE_WIDTH * Math.max(1, fontScale / 1.3))));
  const frameWidth = Math.ceil(room / columns - TILE_MARGINS);
  const frame = useMemo(() => ({ width: frameWidth, height: Math.round(frameWidth * FRAME_SHAPE) }), [frameWidth]);
  const open = useCallback(
    (image: string) => router.push({ pathname: '/image', params: { id, image, view: JSON.stringify(view) } }),
    [id, view],
  );
  const note = unreadNote(extraction);

  return (
    <>
      <CardList
        data={shown}
        numColumns={columns}
        keyExtractor={(image) => image.id}
        renderItem={({ item }) => (
          <ImageTile
            page={extraction}
            image={item}
            frame={frame}
            selected={selection.ids?.has(item.id)}
            onOpen={open}
            onToggle={selection.toggle}
          />
        )}
        ListHeaderComponent={
          <>
            <FailedDownloads extraction={extraction} />
            <ImageFilters images={images} shownCount={shown.length} view={view} onChange={setView} />
          </>
        }
        ListEmptyComponent={
          <EmptyState icon={Funnel} title="No images match these filters">
            <Button label="Show all" variant="outline" onPress={() => setView({ ...EVERY_IMAGE, sort: view.sort })} />
          </EmptyState>
        }
        ListFooterComponent={
          note ? (
            <Text variant="caption" className="p-3 text-center">
              {note}
            </Text>
          ) : null
        }
      />
      <MeasuringNote extraction={extraction} />
      <GridActions page={extraction} shown={shown} isFiltered={shown.length < images.length} selection={selection} />
    </>
  );
}

export function ImagesSection({ extraction }: SectionProps): ReactElement {
  const [width, setWidth] = useState(0);
  if (!extraction.images.length) {
    return (
      <ScreenScroll>
        <EmptyState
          icon={ImageOff}
          title="No images on this page"
          description={unreadNote(extraction) ?? 'It has no pictures, backgrounds or icons.'}
        />
      </ScreenScroll>
    );
  }
  return (
    // A screen that another one covers measures 0 in a browser, and must keep its place in the grid.
    <View className="flex-1" onLayout={({ nativeEvent }) => setWidth((before) => nativeEvent.layout.width || before)}>
      {width ? <ImageGrid extraction={extraction} width={width} /> : null}
    </View>
  );
}
