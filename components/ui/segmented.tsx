import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { ChoiceProps } from './choice';
import { ChoiceLabel } from './choice-label';
import { classes } from './classes';
import { useIsCramped } from './use-text-room';

/** A few choices side by side, or in so many `columns`. */
export function Segmented<Value extends string>(
  props: ChoiceProps<Value> & { className?: string; columns?: number },
): ReactElement {
  const { label, choices, value, onChange, className, columns } = props;
  const wraps = useIsCramped() || columns !== undefined;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={classes('flex-row rounded-lg bg-muted', wraps && 'flex-wrap', className)}
    >
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Pressable
            key={choice.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(choice.value)}
            className="min-h-11 shrink grow p-1 active:opacity-70"
            style={columns ? { flexBasis: `${100 / columns}%` } : undefined}
          >
            <View
              className={classes(
                'grow flex-row flex-wrap content-center items-center justify-center gap-x-1.5 rounded-md border px-3',
                chosen ? 'border-border bg-background' : 'border-transparent',
              )}
            >
              <ChoiceLabel choice={choice} chosen={chosen} />
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
