import { execFileSync } from 'node:child_process';
import { Platform, processColor, StyleSheet } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
// Under Jest, NativeWind leaves `className` alone unless this is loaded.
import 'react-native-css-interop/dist/runtime/components';

/** Compiles the app's classes as Metro does for a phone, and puts them into effect. */
export function loadNativeStyles() {
  const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: 'pipe',
  });
  const compiled = cssToReactNativeRuntime(css.toString(), { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
  injectData(compiled);
  return compiled.rules;
}

/** What a browser forgives in a rendered tree, and a phone does not. */
export function nativeFaults(node, rules, outerView = null) {
  if (typeof node === 'string') return outerView === 'Text' ? [] : [`"${node}" is outside a Text`];
  const { type, props, children } = node;
  const isView = typeof type === 'string';
  const classes = props.className?.split(' ').filter((name) => name && !/^(web:|lucide)/.test(name)) ?? [];
  const colours = Object.entries((isView && StyleSheet.flatten(props.style)) || {}).filter(([name]) =>
    /color$/i.test(name),
  );
  return [
    ...classes.filter((name) => isView || !rules[name]).map((name) => `The class ${name} has no effect`),
    ...colours.filter(([, value]) => value && processColor(value) === undefined).map((pair) => pair.join(' can’t be ')),
    ...children.flatMap((child) => nativeFaults(child, rules, isView ? type : outerView)),
  ];
}
