import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Palette } from '#domain/palette';
import { TYPE_SCALE, typeStyle, useTheme, type TypeVariant } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  color?: keyof Palette;
  center?: boolean;
}

export function Text({ variant = 'body', color = 'ink', center, style, ...props }: TextProps): ReactElement {
  const { colors, typeScale } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={TYPE_SCALE[variant].maxScale}
      style={[typeStyle(variant, typeScale), { color: colors[color] }, center && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
