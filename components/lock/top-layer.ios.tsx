import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** An opaque layer over the whole window, so also over the share sheet and the in-app browser. */
export function TopLayer({ children }: PropsWithChildren): ReactElement {
  return (
    <FullWindowOverlay>
      <View aria-modal className="absolute inset-0 bg-background">
        {children}
      </View>
    </FullWindowOverlay>
  );
}
