import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { BackHandler, View } from 'react-native';
import { takeBackButton } from '~/platform/back-button';

/** An opaque layer over the whole app, on Android. */
export function TopLayer({ children }: PropsWithChildren): ReactElement {
  // Android's Back would otherwise go to the screens underneath.
  useEffect(() => takeBackButton(() => BackHandler.exitApp()), []);
  return <View className="absolute inset-0 bg-background">{children}</View>;
}
