import { largestText, type ColorName, type TextSize, type Tone } from '@burger/theme';
import { createContext, use, type ReactNode } from 'react';
import type { TextProps as NativeTextProps, TextStyle } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { textStart } from '../device/direction';
import { useTheme } from './theme';

export type TextProps = NativeTextProps & {
  /** caption 12, label 14, body 16; heading 18, title 24 and display 28 are bold. */
  variant?: TextSize;
  bold?: boolean;
  color?: ColorName;
  /** The text colour of a pill or banner, in place of `color`. */
  tone?: Tone;
  align?: 'start' | 'center';
  /** For numbers that read left to right in Arabic too. A phone number needs `inlinePhone`. */
  ltr?: boolean;
};

/** How far the user's text size enlarges the text inside: one of `largestText`. */
export const TextLimit = createContext<number>(largestText.page);

const boldVariants: TextSize[] = ['heading', 'title', 'display'];

const alignments = { start: textStart, center: 'center' } as const;

export function Text({
  variant = 'body',
  bold = boldVariants.includes(variant),
  color = 'text',
  tone,
  align = 'start',
  ltr,
  style,
  children,
  ...rest
}: TextProps): ReactNode {
  const { colors, tones, type } = useTheme();
  const limit = Math.min(
    use(TextLimit),
    variant === 'title' || variant === 'display' ? largestText.title : Infinity,
  );
  const look: TextStyle = {
    ...type.sizeUpTo(variant, limit),
    fontFamily: type.family[bold ? 'bold' : 'regular'],
    color: tone ? tones[tone].text : colors[color],
    textAlign: alignments[align],
    // Paper would use the layout's direction, also for a name or note typed in the other language.
    writingDirection: ltr ? 'ltr' : 'auto',
  };
  return (
    <PaperText maxFontSizeMultiplier={limit} style={[look, style]} {...rest}>
      {children}
    </PaperText>
  );
}

/** The title of a section, announced as a heading. */
export function Heading(props: TextProps): ReactNode {
  return <Text variant="heading" role="heading" aria-level={2} {...props} />;
}
