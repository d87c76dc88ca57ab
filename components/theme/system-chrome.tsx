import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { Appearance } from 'react-native';
import { useSettings } from '~/stores/settings';
import { useTheme } from './use-theme';

/** Makes what the system draws follow the theme: its bars, the keyboard, and the ground behind the app. */
export function SystemChrome(): ReactElement {
  const { scheme, color } = useTheme();
  const appearance = useSettings((settings) => settings.appearance);
  useEffect(() => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance), [appearance]);
  useEffect(() => void setBackgroundColorAsync(color('background')), [color]);
  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <NavigationBar style="auto" />
    </>
  );
}
