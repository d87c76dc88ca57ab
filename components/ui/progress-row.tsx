import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatNumber } from '~/lib/text/format';
import { Button } from './button';
import { Progress } from './progress';
import { Text } from './text';

export interface ProgressRowProps {
  label: string;
  done: number;
  total: number;
  onCancel(): void;
}

export function ProgressRow({ label, done, total, onCancel }: ProgressRowProps): ReactElement {
  return (
    <View className="w-full flex-row items-center gap-4">
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="label">{label}</Text>
          {total ? <Text variant="detail">{`${formatNumber(done)} of ${formatNumber(total)}`}</Text> : null}
        </View>
        <Progress label={label} fraction={done / total} />
      </View>
      <Button label="Cancel" variant="outline" size="small" onPress={onCancel} />
    </View>
  );
}
