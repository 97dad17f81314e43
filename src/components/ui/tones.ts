export const TONES = {
  neutral: { ground: 'sunken', text: 'ink' },
  good: { ground: 'goodSoft', text: 'good' },
  warn: { ground: 'warnSoft', text: 'warn' },
  error: { ground: 'accentSoft', text: 'accent' },
} as const;

export type Tone = keyof typeof TONES;
