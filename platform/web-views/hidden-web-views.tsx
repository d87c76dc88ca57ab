import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GzipView } from './gzip-view';
import { useOpenViews } from './open-views';
import { PageView } from './page-view';

/** Mounts the hidden views. It goes behind the app's opaque screens, since a view that isn't laid out doesn't load. */
export function HiddenWebViews(): ReactElement {
  const views = useOpenViews();
  return (
    <View aria-hidden style={{ position: 'absolute', pointerEvents: 'none' }}>
      <GzipView />
      {views.map((view) => (view.isLive ? null : <PageView key={view.key} view={view} />))}
    </View>
  );
}
