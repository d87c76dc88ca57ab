import { LinearGradient } from 'expo-linear-gradient';
import { useRef, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { formatNumber } from '~/lib/text/format';
import { useLook } from '../theme/use-look';
import type { ChoiceProps } from './choice';
import { classes } from './classes';
import { Text } from './text';

/** How much of the tabs before a chosen one stays in view. */
const LEAD_IN = 110;
const EDGE_FADE = { position: 'absolute', top: 0, right: 0, bottom: 2, width: 24, pointerEvents: 'none' } as const;

/** Underlined tabs that scroll sideways. The faded edge shows that there are more. */
export function Tabs<Value extends string>({ label, choices, value, onChange }: ChoiceProps<Value>): ReactElement {
  const { color } = useLook();
  const scroller = useRef<ScrollView>(null);
  const offsets = useRef(new Map<Value, number>());

  function choose(chosen: Value): void {
    scroller.current?.scrollTo({ x: Math.max(0, (offsets.current.get(chosen) ?? 0) - LEAD_IN) });
    onChange(chosen);
  }

  return (
    <View>
      <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" aria-label={label} className="flex-row pl-1 pr-4">
          {choices.map((choice) => {
            const chosen = choice.value === value;
            return (
              <Pressable
                key={choice.value}
                role="tab"
                aria-selected={chosen}
                onPress={() => choose(choice.value)}
                onLayout={({ nativeEvent }) => offsets.current.set(choice.value, nativeEvent.layout.x)}
                className={classes(
                  'min-h-11 flex-row items-center gap-1.5 border-b-2 px-3 active:bg-muted',
                  chosen ? 'border-primary' : 'border-transparent',
                )}
              >
                <Text variant="label" className={chosen ? 'text-primary' : 'text-muted-foreground'}>
                  {choice.label}
                </Text>
                {choice.count === undefined ? null : <Text variant="caption">{formatNumber(choice.count)}</Text>}
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
      <LinearGradient
        colors={[color('background', 0), color('background')]}
        start={[0, 0]}
        end={[1, 0]}
        style={EDGE_FADE}
      />
    </View>
  );
}
