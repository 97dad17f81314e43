import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Language } from '#domain/languages';
import type { Palette } from '#domain/palette';
import { hasSquareScript, TYPE_SCALE, typeStyle, useTheme, type TypeVariant } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  color?: keyof Palette;
  center?: boolean;
  /** Where it is not the app's own, for a screen reader's voice and a browser's choice of glyphs. */
  language?: Language;
}

export function Text({ variant = 'body', color = 'ink', center, language, style, ...props }: TextProps): ReactElement {
  const { colors, typeScale } = useTheme();
  const isSquareScript = [props.children].flat().some((part) => typeof part === 'string' && hasSquareScript(part));
  return (
    <NativeText
      maxFontSizeMultiplier={TYPE_SCALE[variant].maxScale}
      style={[
        typeStyle(variant, typeScale, isSquareScript),
        { color: colors[color] },
        center && { textAlign: 'center' },
        style,
      ]}
      lineBreakStrategyIOS="standard"
      {...(language && { lang: language, accessibilityLanguage: language })}
      {...props}
    />
  );
}
