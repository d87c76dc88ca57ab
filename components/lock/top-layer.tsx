import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { BackHandler, View } from 'react-native';

/** An opaque layer over the whole app, on Android. */
export function TopLayer({ children }: PropsWithChildren): ReactElement {
  useEffect(() => {
    // Android's Back would otherwise go to the screens underneath.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
  return <View className="absolute inset-0 bg-background">{children}</View>;
}
