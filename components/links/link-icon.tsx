import type { LucideIcon, LucideIconData } from 'lucide-react-native';
import { __iconData as arrowUpRight } from 'lucide-react-native/icons/arrow-up-right';
import Braces from 'lucide-react-native/icons/braces';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Hash from 'lucide-react-native/icons/hash';
import { __iconData as chain } from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import type { LinkItem } from '~/types/link';
import { useTheme } from '../theme/use-theme';
import { Icon } from '../ui/icon';

const SIZE = 16;
const CORNER = 'absolute left-3 top-3.5';

const OTHER_ICONS: Record<Exclude<LinkItem['type'], 'web'>, LucideIcon> = {
  fragment: Hash,
  mailto: Mail,
  tel: Phone,
  javascript: Braces,
  other: CircleQuestionMark,
};

/** Each stroke starts from the origin, as it does in a path of its own. */
const asOnePath = ({ node }: LucideIconData): string => node.map(([, { d }]) => `M0 0${d}`).join('');
const INTERNAL = asOnePath(chain);
const EXTERNAL = asOnePath(arrowUpRight);

/** In the corner of a row. The two icons of web links share one path, so that a recycled row keeps its views. */
export const LinkIcon = memo(function LinkIcon({ type, internal }: Pick<LinkItem, 'type' | 'internal'>): ReactElement {
  const { color } = useTheme();
  if (type !== 'web') return <Icon as={OTHER_ICONS[type]} size={SIZE} tone="muted-foreground" className={CORNER} />;
  return (
    <View aria-hidden className={CORNER}>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 24 24">
        <Path
          d={internal ? INTERNAL : EXTERNAL}
          fill="none"
          stroke={color('muted-foreground')}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
