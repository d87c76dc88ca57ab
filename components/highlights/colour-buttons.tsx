import Check from 'lucide-react-native/icons/check';
import Highlighter from 'lucide-react-native/icons/highlighter';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HIGHLIGHT_TINTS } from '~/lib/highlights/tints';
import { HIGHLIGHT_COLOURS, type Highlight } from '~/types/records';
import { useTheme } from '../theme/use-theme';
import { Icon } from '../ui/icon';
import { GuardedPressable } from '../ui/press-guard';

export interface ColourButtonsProps {
  /** Left out for a selection, which a press highlights. */
  chosen?: Highlight['colour'];
  onChoose(colour: Highlight['colour']): void;
}

export function ColourButtons({ chosen, onChoose }: ColourButtonsProps): ReactElement {
  const tints = HIGHLIGHT_TINTS[useTheme().scheme];
  return (
    <View role={chosen ? 'radiogroup' : 'group'} aria-label="Colour" className="flex-row">
      {HIGHLIGHT_COLOURS.map((colour) => (
        <GuardedPressable
          key={colour}
          role={chosen ? 'radio' : 'button'}
          aria-label={`Highlight ${colour}`}
          aria-checked={chosen && colour === chosen}
          className="h-11 w-11 items-center justify-center active:opacity-60"
          onPress={() => onChoose(colour)}
        >
          <View
            className="h-9 w-9 items-center justify-center rounded-full border border-foreground/15"
            style={{ backgroundColor: tints[colour] }}
          >
            {!chosen || colour === chosen ? (
              <Icon as={chosen ? Check : Highlighter} size={16} tone="foreground" />
            ) : null}
          </View>
        </GuardedPressable>
      ))}
    </View>
  );
}
