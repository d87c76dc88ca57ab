import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MenuItem } from './menu-item';
import { Text } from './text';
import { showFailure } from './toasts';

export interface Action {
  label: string;
  icon: LucideIcon;
  run(): void | Promise<void>;
  disabled?: boolean;
  destructive?: boolean;
  /** Why it can't be done now. */
  obstacle?: string | false;
}

/** A dialog's actions. Choosing one closes the dialog, and any failure is shown. */
export function ActionMenu({ actions, onClose }: { actions: (Action | false)[]; onClose(): void }): ReactElement {
  return (
    <View>
      {actions.map((action) =>
        action ? (
          <MenuItem
            key={action.label}
            label={action.label}
            icon={action.icon}
            destructive={action.destructive}
            disabled={action.disabled || Boolean(action.obstacle)}
            trailing={action.obstacle ? <Text variant="detail">{action.obstacle}</Text> : null}
            onPress={() => {
              onClose();
              action.run()?.catch(showFailure);
            }}
          />
        ) : null,
      )}
    </View>
  );
}
