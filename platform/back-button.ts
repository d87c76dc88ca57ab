import { BackHandler } from 'react-native';

/** Gives Android's Back button to `handle`, until the returned function is called. */
export function takeBackButton(handle: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    handle();
    return true;
  });
  return () => subscription.remove();
}
