// Every colour in the app, as "hue saturation lightness".

export type Scheme = 'light' | 'dark';

const LIGHT = {
  background: '0 0% 100%',
  foreground: '240 10% 4%',
  card: '0 0% 100%',
  muted: '240 5% 96%',
  'muted-foreground': '240 4% 39%',
  border: '240 6% 90%',
  input: '240 4% 58%',
  'primary-foreground': '0 0% 100%',
  destructive: '0 74% 42%',
  'destructive-foreground': '0 0% 100%',
  success: '143 64% 24%',
  warning: '26 90% 33%',
  mark: '48 96% 81%',
};

const DARK: typeof LIGHT = {
  background: '240 10% 4%',
  foreground: '0 0% 98%',
  card: '240 7% 7%',
  muted: '240 4% 16%',
  'muted-foreground': '240 5% 67%',
  border: '240 4% 18%',
  input: '240 4% 42%',
  'primary-foreground': '240 6% 10%',
  destructive: '0 91% 73%',
  'destructive-foreground': '240 6% 10%',
  success: '142 62% 58%',
  warning: '43 96% 56%',
  mark: '46 70% 21%',
};

export type Token = keyof typeof LIGHT | 'primary';
export type Palette = Record<Token, string>;

export interface Accent extends Record<Scheme, string> {
  name: string;
  /** How the settings store it. */
  hex: string;
}

export const ACCENTS: [Accent, ...Accent[]] = [
  { name: 'Ink', hex: '#18181b', light: '240 6% 10%', dark: '0 0% 98%' },
  { name: 'Blue', hex: '#1d4ed8', light: '224 76% 48%', dark: '213 94% 70%' },
  { name: 'Teal', hex: '#0f6b64', light: '175 75% 24%', dark: '172 66% 50%' },
  { name: 'Green', hex: '#166f36', light: '142 67% 26%', dark: '142 69% 58%' },
  { name: 'Amber', hex: '#9a4a08', light: '27 90% 32%', dark: '43 96% 56%' },
  { name: 'Rose', hex: '#be123c', light: '345 83% 41%', dark: '351 95% 74%' },
  { name: 'Fuchsia', hex: '#a21caf', light: '295 72% 40%', dark: '292 91% 75%' },
  { name: 'Violet', hex: '#6d28d9', light: '263 70% 50%', dark: '255 92% 78%' },
];

export function accentFor(accentHex: string): Accent {
  return ACCENTS.find(({ hex }) => hex === accentHex) ?? ACCENTS[0];
}

export function paletteFor(scheme: Scheme, accentHex: string): Palette {
  return { ...(scheme === 'dark' ? DARK : LIGHT), primary: accentFor(accentHex)[scheme] };
}

/** A palette value as a colour that native props accept. */
export function toColor(value: string, alpha = 1): string {
  return `hsla(${value.split(' ').join(', ')}, ${alpha})`;
}

export function cssVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(Object.entries(palette).map(([token, value]) => [`--${token}`, value]));
}
