import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Bot from 'lucide-react-native/icons/bot';
import Cookie from 'lucide-react-native/icons/cookie';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { obstacleOf, type Obstacle } from '~/lib/sign-in/walls';
import { useIsOffline } from '~/platform/network';
import type { ExtractionSummary } from '~/types/extraction';
import { Button } from '../ui/button';
import { classes } from '../ui/classes';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { TONES } from '../ui/tones';
import { showLivePageOf } from './navigation';

export const OBSTACLES: Record<Obstacle, { icon: LucideIcon; demand: string }> = {
  'sign-in': { icon: KeyRound, demand: 'asks you to sign in' },
  consent: { icon: Cookie, demand: 'asks for your consent' },
  'bot-check': { icon: Bot, demand: 'checks that you are human' },
  refusal: { icon: Ban, demand: 'refused the request' },
};

/** Says what stood in place of a result's page, and offers the way past it. */
export function WallNotice({ page }: { page: ExtractionSummary }): ReactNode {
  const offline = useIsOffline();
  const obstacle = obstacleOf(page);
  if (!obstacle) return null;
  const { icon, demand } = OBSTACLES[obstacle];
  return (
    <View
      className={classes(
        'mx-4 my-1 flex-row flex-wrap items-center gap-x-3 gap-y-2 rounded-lg border py-2 pl-3 pr-2',
        TONES.warning.ground,
      )}
    >
      <Icon as={icon} tone="warning" />
      <Text variant="label" className="shrink grow basis-36">
        This site {demand}.
      </Text>
      <Button label="Open page" size="small" disabled={offline} onPress={() => showLivePageOf(page)} />
    </View>
  );
}
