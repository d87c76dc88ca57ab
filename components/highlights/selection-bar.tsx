import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { toast } from 'sonner-native';
import { formatNumber } from '~/lib/text/format';
import type { Extraction } from '~/types/extraction';
import { MAX_QUOTE_LENGTH } from '~/types/limits';
import type { TextQuote } from '~/types/reader';
import type { Highlight } from '~/types/records';
import { copyText } from '../share/copy-text';
import { BarRow } from '../ui/bottom-bar';
import { Icon } from '../ui/icon';
import { GuardedPressable } from '../ui/press-guard';
import { Text } from '../ui/text';
import { showFailure } from '../ui/toasts';
import { ColourButtons } from './colour-buttons';
import { copyWithCitation, draftHighlight, saveHighlight } from './commands';

export interface SelectionBarProps {
  page: Extraction;
  quote: TextQuote;
  /** Gets a highlight that is not stored yet. */
  onNote(draft: Highlight): void;
  onDone(): void;
}

/** Takes the toolbar's place while text is selected. The system's own menu stays, with Look Up and Translate. */
export function SelectionBar({ page, quote, onNote, onDone }: SelectionBarProps): ReactElement {
  function highlight(colour: Highlight['colour'], take: (draft: Highlight) => void): void {
    if (quote.exact.length > MAX_QUOTE_LENGTH) {
      return void toast.warning(
        `A highlight can hold up to ${formatNumber(MAX_QUOTE_LENGTH)} characters. Select less.`,
      );
    }
    take(draftHighlight(page.id, quote, colour));
    onDone();
  }

  const actions: { label: string; spoken: string; icon: LucideIcon; run(): void }[] = [
    { label: 'Note', spoken: 'Note', icon: MessageSquareText, run: () => highlight('yellow', onNote) },
    { label: 'Copy', spoken: 'Copy selection', icon: Copy, run: () => copyText('Selection', quote.exact).then(onDone) },
    {
      label: 'Citation',
      spoken: 'Copy with citation',
      icon: Quote,
      run: () => copyWithCitation(page, quote).then(onDone),
    },
  ];
  return (
    <BarRow label="Selection">
      <ColourButtons
        onChoose={(colour) => highlight(colour, (draft) => saveHighlight(page, draft).catch(showFailure))}
      />
      <View className="flex-row">
        {actions.map(({ label, spoken, icon, run }) => (
          <GuardedPressable
            key={label}
            role="button"
            aria-label={spoken}
            className="min-h-11 min-w-11 items-center justify-center gap-0.5 rounded-md px-3 active:bg-muted"
            onPress={run}
          >
            <Icon as={icon} size={18} tone="foreground" />
            <Text variant="caption" className="text-foreground">
              {label}
            </Text>
          </GuardedPressable>
        ))}
      </View>
    </BarRow>
  );
}
