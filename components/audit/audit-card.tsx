import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

export interface AuditCardProps {
  title: string;
  detail?: string;
  children: ReactNode;
}

export function AuditCard({ title, detail, children }: AuditCardProps): ReactElement {
  return (
    <Card className="grow gap-2.5 p-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="heading" className="text-base">
          {title}
        </Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
      {children}
    </Card>
  );
}
