/** The values are set at the app's root, from components/theme/palette.ts. */
const token = (name) => `hsl(var(--${name}) / <alpha-value>)`;
const withForeground = (name) => ({ DEFAULT: token(name), foreground: token(`${name}-foreground`) });

/** @type {import('tailwindcss').Config} */
module.exports = {
  darkMode: 'class',
  content: ['./{app,components}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: {
        ...Object.fromEntries(
          ['background', 'foreground', 'card', 'border', 'input', 'success', 'warning', 'mark'].map((name) => [
            name,
            token(name),
          ]),
        ),
        ...Object.fromEntries(['primary', 'muted', 'destructive'].map((name) => [name, withForeground(name)])),
      },
      // Phones use only the first name.
      fontFamily: { sans: ['Inter', 'sans-serif'], mono: ['"Source Code Pro"', 'monospace'] },
    },
  },
};
