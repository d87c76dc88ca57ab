import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, description, children }: EmptyStateProps): ReactElement {
  return (
    <View className="max-w-md items-center gap-2 self-center px-6 py-12">
      <View className="mb-2 rounded-full bg-muted p-4">
        <Icon as={icon} size={24} tone="muted-foreground" />
      </View>
      <Text className="text-center font-medium">{title}</Text>
      {description ? (
        <Text variant="detail" className="text-center">
          {description}
        </Text>
      ) : null}
      {children ? <View className="mt-3 flex-row flex-wrap justify-center gap-2">{children}</View> : null}
    </View>
  );
}
