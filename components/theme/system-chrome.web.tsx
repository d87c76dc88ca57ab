import { useLayoutEffect } from 'react';
import { cssVariables } from './palette';
import { useTheme } from './use-theme';

/** Themes the document too, since dialogs and scroll bars are drawn outside the app's root. */
export function SystemChrome(): null {
  const { scheme, palette, color } = useTheme();
  useLayoutEffect(() => {
    const { style } = document.documentElement;
    for (const [name, value] of Object.entries(cssVariables(palette))) style.setProperty(name, value);
    style.colorScheme = scheme;
    style.backgroundColor = color('background');
  }, [scheme, palette, color]);
  return null;
}
