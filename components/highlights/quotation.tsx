import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { HIGHLIGHT_TINTS } from '~/lib/highlights/tints';
import { collapseSpaces } from '~/lib/text/spaces';
import type { Highlight } from '~/types/records';
import { useTheme } from '../theme/use-theme';
import { Text } from '../ui/text';

/** The opening of a highlight, in its colour. */
export function Quotation({ highlight: { exact, colour } }: { highlight: Highlight }): ReactElement {
  const backgroundColor = HIGHLIGHT_TINTS[useTheme().scheme][colour];
  return (
    <Text numberOfLines={4} className="text-[15px] leading-6">
      <NativeText style={{ backgroundColor }}>{collapseSpaces(exact)}</NativeText>
    </Text>
  );
}
