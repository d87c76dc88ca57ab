import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../ui/card';
import { classes } from '../ui/classes';
import { Text } from '../ui/text';

export interface SettingsCardProps {
  title: string;
  destructive?: boolean;
  /** Each child is one row, with a rule between rows. Open a dialog from inside its row, or beside the card. */
  children: ReactNode;
}

export function SettingsCard({ title, destructive, children }: SettingsCardProps): ReactElement {
  return (
    <View className="gap-2">
      <Text role="heading" variant="label" className={destructive ? 'text-destructive' : 'text-muted-foreground'}>
        {title}
      </Text>
      <Card className={classes('py-0', destructive && 'border-destructive/30')}>
        {Children.toArray(children).map((row, index) => (
          <View key={index} className={classes('py-4', index > 0 && 'border-t border-border')}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}
