import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Copy from 'lucide-react-native/icons/copy';
import Search from 'lucide-react-native/icons/search';
import TableOfContents from 'lucide-react-native/icons/table-of-contents';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ReadingChoices } from '~/stores/reading';
import { BarRow } from '../ui/bottom-bar';
import { Button } from '../ui/button';
import { Segmented } from '../ui/segmented';
import { useTextRoom } from '../ui/use-text-room';

const FORMATS = [
  { value: 'plain', label: 'Plain' },
  { value: 'markdown', label: 'Markdown' },
] as const;
const SHORT_FORMATS = [FORMATS[0], { value: 'markdown', label: 'MD' }] as const;
/** With less, the long label would push the buttons onto a second row. */
const ROOM_FOR_LABELS = 360;

export interface ArticleToolbarProps {
  choices: ReadingChoices;
  onChoose(change: Partial<ReadingChoices>): void;
  onContents(): void;
  onFind(): void;
  onTextSettings(): void;
  onCopy(): void;
}

export function ArticleToolbar({ choices: { format, wholePage }, onChoose, ...on }: ArticleToolbarProps): ReactElement {
  const formats = useTextRoom() < ROOM_FOR_LABELS ? SHORT_FORMATS : FORMATS;
  return (
    <BarRow label="Reader">
      {wholePage ? (
        <Button
          label="Back to the article"
          icon={Undo}
          variant="secondary"
          size="small"
          onPress={() => onChoose({ wholePage: false })}
        />
      ) : (
        <Segmented label="Format" choices={formats} value={format} onChange={(format) => onChoose({ format })} />
      )}
      <View className="flex-row">
        <Button
          label="Contents"
          icon={TableOfContents}
          variant="ghost"
          size="icon"
          disabled={wholePage}
          onPress={on.onContents}
        />
        <Button label="Find" icon={Search} variant="ghost" size="icon" onPress={on.onFind} />
        <Button label="Text settings" icon={ALargeSmall} variant="ghost" size="icon" onPress={on.onTextSettings} />
        <Button label="Copy" icon={Copy} variant="ghost" size="icon" onPress={on.onCopy} />
      </View>
    </BarRow>
  );
}
