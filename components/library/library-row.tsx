import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LibraryItem } from '~/lib/library/list-items';
import { formatCount } from '~/lib/text/format';
import { showResult } from '../result/navigation';
import { PageRow } from '../result/page-row';
import { Button } from '../ui/button';
import { classes } from '../ui/classes';
import { SelectionMark } from '../ui/selection';
import { Text } from '../ui/text';
import { RowFacts } from './row-facts';
import { Marked, SearchPassage } from './search-passage';
import { SwipeActions } from './swipe-actions';

export interface LibraryRowProps {
  item: LibraryItem;
  swiped: boolean;
  /** Undefined unless pages are being selected. */
  selected: boolean | undefined;
  onSwipe(swiped: boolean): void;
  onToggle(): void;
  onMenu(): void;
  onTag(): void;
  onDelete(): void;
}

const SWIPE_BUTTON = 'flex-1 flex-col gap-1 rounded-xl px-1';

export function LibraryRow(props: LibraryRowProps): ReactElement {
  const { item, swiped, selected, onSwipe, onToggle, onMenu, onTag, onDelete } = props;
  const isSelecting = selected !== undefined;
  const title = (
    <Text className="pr-8 text-left font-medium" numberOfLines={2}>
      <Marked text={item.title} marks={item.titleMarks ?? []} variant="body" />
    </Text>
  );
  const actions = (
    <>
      <Button label="Tag" icon={Tag} variant="secondary" size="small" className={SWIPE_BUTTON} onPress={onTag} />
      <Button
        label="Delete"
        icon={Trash}
        variant="destructive"
        size="small"
        className={SWIPE_BUTTON}
        onPress={onDelete}
      />
    </>
  );

  return (
    <SwipeActions itemId={item.id} enabled={!isSelecting} open={swiped} onOpenChange={onSwipe} actions={actions}>
      <PageRow
        page={item}
        title={title}
        note={formatCount(item.assetCount, 'asset')}
        aria-pressed={selected}
        accessibilityState={{ selected }}
        accessibilityHint={isSelecting ? undefined : 'Opens the result. A long press selects it'}
        className={classes('grow items-start web:select-none', selected && 'border-primary')}
        // A swipe with a mouse ends in a click.
        onPress={() => (isSelecting ? onToggle() : swiped || showResult(item.id, { find: item.passage?.find }))}
        onLongPress={() => swiped || onToggle()}
      >
        {item.passage ? <SearchPassage passage={item.passage} /> : null}
        <RowFacts item={item} />
      </PageRow>
      {/* Over the row and not in it, since a screen reader can't reach a button inside a button. */}
      <View pointerEvents={isSelecting ? 'none' : 'auto'} className="absolute right-0.5 top-0.5">
        {isSelecting ? (
          <SelectionMark selected={selected} className="m-2.5" />
        ) : (
          <Button
            label={`Actions for ${item.title}`}
            icon={Ellipsis}
            variant="ghost"
            size="icon"
            onPress={() => swiped || onMenu()}
          />
        )}
      </View>
    </SwipeActions>
  );
}
