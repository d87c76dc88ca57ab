import type { Token } from '../theme/palette';

/** The tinted looks that badges and alerts share. */
export const TONES = {
  neutral: { ground: 'border-border bg-muted', text: 'text-muted-foreground', token: 'muted-foreground' },
  primary: { ground: 'border-primary/30 bg-primary/10', text: 'text-primary', token: 'primary' },
  success: { ground: 'border-success/30 bg-success/10', text: 'text-success', token: 'success' },
  warning: { ground: 'border-warning/30 bg-warning/10', text: 'text-warning', token: 'warning' },
  destructive: { ground: 'border-destructive/30 bg-destructive/10', text: 'text-destructive', token: 'destructive' },
} satisfies Record<string, { ground: string; text: string; token: Token }>;

export type Tone = keyof typeof TONES;
