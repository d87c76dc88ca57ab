import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/text';
import { useIsCramped } from '../ui/use-text-room';

export interface SettingRowProps {
  label: string;
  description?: string;
  /** A switch, badge or small button, at the end of the row. */
  control?: ReactNode;
  /** A wide control, under the row. */
  children?: ReactNode;
}

export function SettingRow({ label, description, control, children }: SettingRowProps): ReactElement {
  const isCramped = useIsCramped();
  return (
    <View className="gap-3">
      <View className={isCramped ? 'items-start gap-1' : 'flex-row items-center gap-4'}>
        <View className={isCramped ? 'gap-0.5 self-stretch' : 'flex-1 gap-0.5'}>
          <Text className="font-medium">{label}</Text>
          {description ? <Text variant="detail">{description}</Text> : null}
        </View>
        {control}
      </View>
      {children}
    </View>
  );
}
