import { Tabs } from 'expo-router/js-tabs';
import Library from 'lucide-react-native/icons/library';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ScanText from 'lucide-react-native/icons/scan-text';
import Settings from 'lucide-react-native/icons/settings';
import { Fragment, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '~/components/theme/use-theme';
import { useCountAsBottomBar } from '~/components/ui/bottom-bar';
import { Icon } from '~/components/ui/icon';
import { useEraseCount } from '~/stores/erase';

const TABS = [
  { name: 'index', title: 'Extract', icon: ScanText },
  { name: 'batch', title: 'Batch', icon: ListChecks },
  { name: 'library', title: 'Library', icon: Library },
  { name: 'settings', title: 'Settings', icon: Settings },
];

export default function TabsLayout(): ReactElement {
  const { color } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const barHeight = 42 + 16 * useWindowDimensions().fontScale;
  useCountAsBottomBar(barHeight);
  const eraseCount = useEraseCount();
  return (
    <Tabs
      screenLayout={({ children }) => <Fragment key={eraseCount}>{children}</Fragment>}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: color('muted-foreground'),
        tabBarLabelStyle: { fontFamily: 'Inter', fontSize: 12, lineHeight: 16, fontWeight: '500' },
        tabBarStyle: { height: barHeight + bottom },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => <Icon as={icon} size={22} tone={focused ? 'primary' : 'muted-foreground'} />,
          }}
        />
      ))}
    </Tabs>
  );
}
