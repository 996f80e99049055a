import { largestText, type ColorName, type TextSize, type Tone } from '@burger/theme';
import { createContext, use, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { useTheme } from './theme';

export type TextProps = NativeTextProps & {
  /** caption 12, label 14, body 16; heading 18, title 24 and display 28 are bold. */
  variant?: TextSize;
  bold?: boolean;
  color?: ColorName;
  /** The text colour of a pill or banner, in place of `color`. */
  tone?: Tone;
  align?: 'start' | 'center';
  /** For phone numbers, card numbers and codes, which read left to right in Arabic too. */
  ltr?: boolean;
};

/** How far the user's text size enlarges the text inside: one of `largestText`. */
export const TextLimit = createContext<number>(largestText.page);

const boldVariants: TextSize[] = ['heading', 'title', 'display'];

// React Native mirrors `left` in a right-to-left layout.
const alignments = { start: 'left', center: 'center' } as const;

export function Text({
  variant = 'body',
  bold = boldVariants.includes(variant),
  color = 'text',
  tone,
  align = 'start',
  ltr,
  style,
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
    ...(ltr && { writingDirection: 'ltr' }),
  };
  return <NativeText maxFontSizeMultiplier={limit} style={[look, style]} {...rest} />;
}

/** The title of a section, announced as a heading. */
export function Heading(props: TextProps): ReactNode {
  return <Text variant="heading" role="heading" aria-level={2} {...props} />;
}
