import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** The longest line that is comfortable to read, in points: about 75 letters. */
export const MEASURE = 640;
const COLUMN = { width: '100%', maxWidth: MEASURE, alignSelf: 'center' } as const;

/** The column in which the article is set. */
export function Measure({ style, ...props }: ViewProps): ReactElement {
  return <View style={[COLUMN, style]} {...props} />;
}
