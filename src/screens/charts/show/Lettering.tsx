import { Fragment, type ReactElement, type ReactNode } from 'react';
import { hasSquareScript } from '../../../components/theme';
import { Text } from '../../../components/ui';
import type { TextProps } from '../../../components/ui/Text';
import type { Words } from '../../../utils/strings';
import { useShowing } from './layout';

/** The display face looks as large as square characters at this many times their size. */
const NARROW_FACE = 1.2;
const LINE = 1.3;
const NARROW_FACE_LINE = 1.2;

interface LetteringProps extends TextProps {
  /** From `Sizes`, which has taken the person's text size into account. */
  size: number;
  children: string;
}

export function Lettering({ size, variant = 'title', style, ...text }: LetteringProps): ReactElement {
  const isNarrow = variant === 'title' && !hasSquareScript(text.children);
  const fontSize = Math.round(isNarrow ? size * NARROW_FACE : size);
  const lineHeight = Math.ceil(fontSize * (isNarrow ? NARROW_FACE_LINE : LINE));
  return <Text variant={variant} allowFontScaling={false} style={[{ fontSize, lineHeight }, style]} {...text} />;
}

/** Draws its content once in each language that the stylist may read. */
export function ForStylist({ children }: { children(words: Words): ReactNode }): ReactElement[] {
  return useShowing().stylist.map((words) => <Fragment key={words.language}>{children(words)}</Fragment>);
}

/** Small, and only where the customer's language is not on the screen already. */
export function ForCustomer({ children, ...text }: Omit<LetteringProps, 'size'>): ReactElement | null {
  const { stylist, own, sizes } = useShowing();
  if (stylist.includes(own)) return null;
  return (
    <Lettering variant="caption" color="inkSoft" size={sizes.aside} {...text}>
      {children}
    </Lettering>
  );
}

interface InEachProps extends Pick<TextProps, 'color'> {
  size: number;
  say(words: Words): string;
}

/** One phrase for every reader. */
export function InEach({ say, size, color }: InEachProps): ReactElement {
  const { own } = useShowing();
  return (
    <>
      <ForStylist>
        {(words) => (
          <Lettering language={words.language} size={size} color={color}>
            {say(words)}
          </Lettering>
        )}
      </ForStylist>
      <ForCustomer {...(color && { color })}>{say(own)}</ForCustomer>
    </>
  );
}
