import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { appIconNamed, drawAppIcon } from '~/lib/app-icons';

export function AppIcon({ name, size }: { name: string; size: number }): ReactElement {
  return (
    <View aria-hidden className="overflow-hidden border border-border" style={{ borderRadius: size * 0.22 }}>
      <SvgXml xml={drawAppIcon(appIconNamed(name), { corner: 0 })} width={size} height={size} />
    </View>
  );
}
