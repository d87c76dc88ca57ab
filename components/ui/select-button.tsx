import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatNumber } from '~/lib/text/format';
import { useFontScale } from '~/platform/font-scale';
import type { Action } from './action-menu';
import { Button } from './button';
import type { Choice, ChoiceProps } from './choice';
import { classes } from './classes';
import { Dialog } from './dialog';
import { Icon } from './icon';
import { List } from './list';
import { MenuItem } from './menu-item';
import { Text } from './text';

const ROW_HEIGHT = 48;

export interface SelectButtonProps<Value extends string> extends ChoiceProps<Value> {
  icon: LucideIcon;
  /** What a button beside a choice does, if it has one. */
  actionFor?(value: Value): Action | false;
  className?: string;
}

/** The small outline button above a list that shows its sort or filter, and opens the others in a dialog. */
export function SelectButton<Value extends string>(props: SelectButtonProps<Value>): ReactElement {
  const { label, choices, value, onChange, icon, actionFor, className } = props;
  const [open, setOpen] = useState(false);
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const current = choices.find((choice) => choice.value === value)?.label ?? label;

  function closeAnd(run: () => unknown): void {
    setOpen(false);
    run();
  }

  function renderChoice({ item }: { item: Choice<Value> }): ReactElement {
    const action = actionFor?.(item.value);
    return (
      <View className="flex-row items-center">
        <MenuItem
          role="radio"
          aria-checked={item.value === value}
          label={item.label}
          className={actionFor && !action ? 'mr-11 flex-1' : 'flex-1'}
          onPress={() => closeAnd(() => onChange(item.value))}
          trailing={
            <>
              {item.count === undefined ? null : <Text variant="detail">{formatNumber(item.count)}</Text>}
              <View className="w-5">{item.value === value ? <Icon as={Check} tone="primary" /> : null}</View>
            </>
          }
        />
        {action ? (
          <Button
            label={action.label}
            icon={action.icon}
            variant="ghost"
            size="icon"
            onPress={() => closeAnd(action.run)}
          />
        ) : null}
      </View>
    );
  }

  return (
    <>
      <Button
        label={current}
        aria-label={`${label}: ${current}`}
        icon={icon}
        variant="outline"
        size="small"
        className={classes('shrink', className)}
        onPress={() => setOpen(true)}
      />
      {open ? (
        <Dialog title={label} scrolls={false} onClose={() => setOpen(false)}>
          <View
            role="radiogroup"
            aria-label={label}
            style={{ height: Math.min(choices.length * ROW_HEIGHT * Math.max(1, fontScale), height * 0.6) }}
          >
            <List data={choices} renderItem={renderChoice} contentContainerStyle={{ padding: 0 }} />
          </View>
        </Dialog>
      ) : null}
    </>
  );
}
