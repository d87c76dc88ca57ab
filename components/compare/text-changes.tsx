import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ChangeKind, TextBlock, TextPart } from '~/lib/compare/compare-text';
import type { Comparison } from '~/lib/compare/compare-versions';
import { formatCount } from '~/lib/text/format';
import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { List } from '../ui/list';
import { Text } from '../ui/text';

/** The lines tell the two apart where colour can't. */
const LOOKS: Record<ChangeKind, string> = {
  same: '',
  added: 'bg-success/10 text-success underline',
  removed: 'bg-destructive/10 text-destructive line-through',
};
const COLUMN = 'w-full max-w-2xl self-center pb-3';

function Paragraph({ parts }: { parts: TextPart[] }): ReactElement {
  const spoken = parts.map(({ kind, text }) => (kind === 'same' ? text : ` (${kind}: ${text}) `)).join('');
  return (
    <View accessible role="group" aria-label={spoken}>
      <Text className="leading-7">
        {parts.map(({ kind, text }, index) => (
          <Text key={index} testID={kind} className={`leading-7 ${LOOKS[kind]}`}>
            {text}
          </Text>
        ))}
      </Text>
    </View>
  );
}

export function TextChanges({ text: { blocks, wordsAdded, wordsRemoved } }: Comparison): ReactElement {
  const [unfolded, setUnfolded] = useState<TextBlock[]>([]);
  const rows = useMemo(
    () =>
      blocks.flatMap((block): TextBlock[] =>
        'unchanged' in block && unfolded.includes(block)
          ? block.unchanged.map((text) => ({ parts: [{ kind: 'same', text }] }))
          : [block],
      ),
    [blocks, unfolded],
  );

  const renderBlock = ({ item }: { item: TextBlock }): ReactElement => (
    <View className={COLUMN}>
      {'parts' in item ? (
        <Paragraph parts={item.parts} />
      ) : (
        <Button
          label={formatCount(item.unchanged.length, 'unchanged paragraph')}
          icon={ChevronsUpDown}
          variant="secondary"
          size="small"
          onPress={() => setUnfolded([...unfolded, item])}
        />
      )}
    </View>
  );

  return (
    <List
      data={rows}
      getItemType={(block) => ('parts' in block ? 'paragraph' : 'fold')}
      renderItem={renderBlock}
      ListHeaderComponent={
        <View className={`${COLUMN} flex-row flex-wrap gap-2`}>
          <Badge label={`${formatCount(wordsAdded, 'word')} added`} tone="success" />
          <Badge label={`${formatCount(wordsRemoved, 'word')} removed`} tone="destructive" />
        </View>
      }
    />
  );
}
