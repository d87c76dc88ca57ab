import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';
import { useSettings } from '~/stores/settings';
import { cssVariables } from './palette';
import { SystemChrome } from './system-chrome';
import { createTheme, ThemeContext, type Theme } from './use-theme';

function navigationTheme({ scheme, color }: Theme): typeof DefaultTheme {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const colors = {
    primary: color('primary'),
    background: color('background'),
    card: color('background'),
    text: color('foreground'),
    border: color('border'),
    notification: color('destructive'),
  };
  return { ...base, colors };
}

export function ThemeRoot({ children }: PropsWithChildren): ReactElement {
  const appearance = useSettings((settings) => settings.appearance);
  const accent = useSettings((settings) => settings.accent);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo(() => createTheme(scheme, accent), [scheme, accent]);

  return (
    <ThemeContext value={theme}>
      <ThemeProvider value={navigationTheme(theme)}>
        <SystemChrome />
        <View style={vars(cssVariables(theme.palette))} className="flex-1 bg-background">
          {children}
        </View>
      </ThemeProvider>
    </ThemeContext>
  );
}
