import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { formatNumber } from '~/lib/text/format';
import { Button } from './button';

export interface ToggleChipProps {
  label: string;
  count?: number;
  checked: boolean;
  onChange(checked: boolean): void;
}

/** A filter above a list that is either on or off. */
export function ToggleChip({ label, count, checked, onChange }: ToggleChipProps): ReactElement {
  return (
    <Button
      role="checkbox"
      aria-checked={checked}
      label={count === undefined ? label : `${label} ${formatNumber(count)}`}
      icon={checked ? Check : undefined}
      variant={checked ? 'primary' : 'outline'}
      size="small"
      repeats
      onPress={() => onChange(!checked)}
    />
  );
}
