import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { STAGES, type Stage } from '~/lib/extraction/extract-page';
import { Icon } from '../ui/icon';
import { Progress } from '../ui/progress';
import { Text } from '../ui/text';

const NAMES: Record<Stage, string> = { fetching: 'Fetching', rendering: 'Rendering', parsing: 'Parsing' };

export function StageLine({ stage }: { stage: Stage }): ReactElement {
  return (
    <View className="gap-2">
      <View aria-hidden className="flex-row flex-wrap items-center gap-1.5">
        {STAGES.map((step, index) => (
          <Fragment key={step}>
            {index > 0 ? <Icon as={ChevronRight} size={14} tone="muted-foreground" /> : null}
            <Text variant="detail" className={step === stage ? 'font-semibold text-primary' : undefined}>
              {NAMES[step]}
            </Text>
          </Fragment>
        ))}
      </View>
      <Progress label={NAMES[stage]} fraction={(STAGES.indexOf(stage) + 0.6) / STAGES.length} />
    </View>
  );
}
