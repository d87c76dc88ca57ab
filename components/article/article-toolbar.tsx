import CodeXml from 'lucide-react-native/icons/code-xml';
import Copy from 'lucide-react-native/icons/copy';
import TableOfContents from 'lucide-react-native/icons/table-of-contents';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ReadingChoices } from '~/stores/reading';
import { Button } from '../ui/button';
import { classes } from '../ui/classes';
import { Segmented } from '../ui/segmented';
import { useTextRoom } from '../ui/use-text-room';

const FORMATS = [
  { value: 'plain', label: 'Plain' },
  { value: 'markdown', label: 'Markdown' },
] as const;
/** Below this width the Copy button is only its icon. */
const ROOM_FOR_LABEL = 375;

export interface ArticleToolbarProps {
  choices: ReadingChoices;
  onChoose(change: Partial<ReadingChoices>): void;
  /** Left out for an article without headings. */
  onContents?(): void;
  onCopy(): void;
}

export function ArticleToolbar({ choices, onChoose, onContents, onCopy }: ArticleToolbarProps): ReactElement {
  const { format, source, wholePage } = choices;
  const isNarrow = useTextRoom() < ROOM_FOR_LABEL;
  return (
    <View
      className={classes(
        'flex-row flex-wrap items-center border-b border-border py-1.5',
        isNarrow ? 'pl-3' : 'pl-4 pr-2',
      )}
    >
      {wholePage ? (
        <Button
          label="Back to the article"
          icon={Undo}
          variant="secondary"
          size="small"
          onPress={() => onChoose({ wholePage: false })}
        />
      ) : (
        <Segmented label="Format" choices={FORMATS} value={format} onChange={(format) => onChoose({ format })} />
      )}
      <View className="ml-auto flex-row">
        {format === 'markdown' && !wholePage ? (
          <Button
            label="Source"
            role="switch"
            aria-checked={source}
            accessibilityHint="Shows the Markdown as it is written"
            icon={CodeXml}
            variant={source ? 'secondary' : 'ghost'}
            size="icon"
            onPress={() => onChoose({ source: !source })}
          />
        ) : null}
        {onContents ? (
          <Button label="Contents" icon={TableOfContents} variant="ghost" size="icon" onPress={onContents} />
        ) : null}
        <Button label="Copy" icon={Copy} variant="ghost" size={isNarrow ? 'icon' : 'small'} onPress={onCopy} />
      </View>
    </View>
  );
}
