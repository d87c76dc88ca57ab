import { memo, type ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import type { Size } from '~/lib/images/fit';
import { useTheme } from '../theme/use-theme';

const SQUARE = 8;
/** Both greys stand well apart from white and from black. */
const STRENGTHS = { light: [0.45, 0.25], dark: [1, 0.14] } as const;

/** A grey chequerboard, against which white, black and transparent parts of a picture all show. */
export const Backdrop = memo(function Backdrop({ width, height }: Size): ReactElement {
  const { scheme, color } = useTheme();
  const [ground, squares] = STRENGTHS[scheme];
  // Each row is one dashed line.
  const rows = Array.from(
    { length: Math.ceil(height / SQUARE) },
    (_, row) => `M${(row % 2) * SQUARE} ${(row + 0.5) * SQUARE}H${width}`,
  );
  return (
    <Svg width={width} height={height}>
      <Rect width={width} height={height} fill={color('input')} fillOpacity={ground} />
      <Path
        d={rows.join('')}
        stroke={color('muted-foreground')}
        strokeOpacity={squares}
        strokeWidth={SQUARE}
        strokeDasharray={[SQUARE, SQUARE]}
      />
    </Svg>
  );
});
