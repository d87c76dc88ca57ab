import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '~/lib/text/format';
import type { Highlight } from '~/types/records';
import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { DialogList } from '../ui/dialog-list';
import { GuardedPressable } from '../ui/press-guard';
import { Text } from '../ui/text';
import { Quotation } from './quotation';

export interface HighlightsDialogProps {
  extractionId: string;
  highlights: Highlight[];
  /** The ids of those that were found in the text, in its order. The others are listed after them. */
  placed: string[];
  onShow(highlight: Highlight): void;
  onEdit(highlight: Highlight): void;
  onClose(): void;
}

export function HighlightsDialog({
  extractionId,
  highlights,
  placed,
  onShow,
  onEdit,
  onClose,
}: HighlightsDialogProps): ReactElement {
  const rows = useMemo(() => {
    const ranks = new Map(placed.map((id, rank) => [id, rank]));
    const rankOf = ({ id }: Highlight): number => ranks.get(id) ?? ranks.size;
    return [...highlights]
      .sort((a, b) => rankOf(a) - rankOf(b))
      .map((highlight) => ({ highlight, isPlaced: ranks.has(highlight.id) }));
  }, [highlights, placed]);

  const renderRow = ({ item: { highlight, isPlaced } }: { item: (typeof rows)[number] }): ReactElement => (
    <View className="flex-row items-start">
      <GuardedPressable
        role="button"
        className="min-h-11 flex-1 items-start gap-1.5 rounded-md px-2 py-2.5 active:bg-muted"
        onPress={() => (isPlaced ? onShow : onEdit)(highlight)}
      >
        <Quotation highlight={highlight} />
        {highlight.note ? (
          <Text variant="detail" numberOfLines={3}>
            {highlight.note}
          </Text>
        ) : null}
        {isPlaced ? null : <Badge label="Not found in this text" tone="warning" />}
        {highlight.extractionId === extractionId ? null : <Text variant="caption">From another save of this page</Text>}
      </GuardedPressable>
      <Button label="Edit highlight" icon={Pencil} variant="ghost" size="icon" onPress={() => onEdit(highlight)} />
    </View>
  );

  return (
    <Dialog title={formatCount(highlights.length, 'highlight')} scrolls={false} onClose={onClose}>
      <DialogList data={rows} renderItem={renderRow} keyExtractor={({ highlight }) => highlight.id} />
    </Dialog>
  );
}
