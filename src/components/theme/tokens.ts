import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 6, card: 10, round: 999 } as const;
export const size = { target: 44, control: 48, contentWidth: 640 } as const;

/** Both the file's name, which Android goes by, and its PostScript name, which iOS goes by. */
export const DISPLAY_FONT = 'BarlowCondensed-SemiBold';

type TypeStyle = TextStyle & { fontSize: number; lineHeight: number };

/**
 * Large type grows less with the person's text size, as it does in the system's own apps. A line of the display face
 * under 1.2 times its size cuts off descenders.
 */
export const TYPE_SCALE = {
  hero: { maxScale: 1.2, style: { fontFamily: DISPLAY_FONT, fontSize: 56, lineHeight: 60 } },
  title: { maxScale: 1.4, style: { fontFamily: DISPLAY_FONT, fontSize: 32, lineHeight: 40 } },
  heading: { maxScale: 1.7, style: { fontFamily: DISPLAY_FONT, fontSize: 22, lineHeight: 28 } },
  body: { maxScale: 2, style: { fontSize: 16, lineHeight: 22 } },
  strong: { maxScale: 2, style: { fontSize: 16, lineHeight: 22, fontWeight: '600' } },
  label: { maxScale: 2, style: { fontSize: 14, lineHeight: 18, fontWeight: '600' } },
  caption: { maxScale: 2, style: { fontSize: 13, lineHeight: 18 } },
} satisfies Record<string, { maxScale: number; style: TypeStyle }>;

export type TypeVariant = keyof typeof TYPE_SCALE;

/** The display face has no Japanese. Square characters take the system's bold, and look as large at a smaller size. */
const SQUARE_SCRIPT: Partial<Record<TypeVariant, TypeStyle>> = {
  hero: { fontSize: 40, lineHeight: 60, fontWeight: '700' },
  title: { fontSize: 26, lineHeight: 40, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 28, fontWeight: '700' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
};

export const hasSquareScript = (text: string): boolean => /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/.test(text);

export function typeStyle(variant: TypeVariant, scale: number, isSquareScript = false): TypeStyle {
  const { maxScale, style: latin } = TYPE_SCALE[variant];
  const style = (isSquareScript && SQUARE_SCRIPT[variant]) || latin;
  const factor = Math.min(scale, maxScale);
  return { ...style, fontSize: style.fontSize * factor, lineHeight: style.lineHeight * factor };
}
