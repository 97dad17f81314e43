import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Palette } from '#domain/palette';
import { TYPE_SCALE, typeStyle, useTheme } from '../theme';
import { Text } from '../ui';

/** A number or a range. The signboard face has no other range mark than the dash. */
const NUMERALS = /(\d+(?:–\d+)?)/;

interface FigureProps {
  children: string;
  size: 'hero' | 'title' | 'heading';
  color: keyof Palette;
}

/** A phrase such as "About 15–25 min", with its numerals in signboard size. One with none is set as a heading. */
export function Figure({ children, size, color }: FigureProps): ReactElement {
  const { typeScale } = useTheme();
  const parts = children.split(NUMERALS);
  if (parts.length === 1) {
    return (
      <Text variant={size === 'hero' ? 'title' : 'heading'} color={color}>
        {children}
      </Text>
    );
  }
  const { lineHeight } = typeStyle(size, typeScale);
  // A phone scales a line by its outermost text, so the words grow only as far as the numerals do.
  const { maxScale } = TYPE_SCALE[size];
  const words = size === 'hero' ? 'strong' : 'label';
  return (
    <Text
      variant={words}
      color={color}
      maxFontSizeMultiplier={maxScale}
      style={[typeStyle(words, Math.min(typeScale, maxScale)), { lineHeight }]}
    >
      {parts.map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant={size} color={color} style={styles.numerals}>
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}

// The signboard face has one weight, and the words' own would be inherited.
const styles = StyleSheet.create({ numerals: { fontWeight: 'normal' } });
