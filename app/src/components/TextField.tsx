import { latinDigits } from '@burger/domain';
import { largestText, radius, size, space } from '@burger/theme';
import { useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { useI18n } from '../locales';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** Set at the end of the field: a unit, a card's brand, a button. */
  trailing?: ReactNode;
  /** For phone numbers, card numbers and codes. */
  ltr?: boolean;
  tinted?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  icon,
  trailing,
  ltr,
  tinted,
  style,
  onFocus,
  onBlur,
  onChangeText,
  ...input
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const { isRTL } = useI18n();
  // Given a limit to its lines, a field starts at one and grows.
  const grows = input.multiline && input.numberOfLines !== undefined;
  const [focused, setFocused] = useState(false);
  return (
    <Column gap="xs" style={style}>
      {!hideLabel && (
        <Text variant="label" bold aria-hidden style={styles.beside}>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.pill,
          tinted && styles.tinted,
          input.multiline && styles.box,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={largestText.page}
          // Spaced groups of Arabic digits would show in reverse.
          onChangeText={(text) => onChangeText?.(input.inputMode === 'tel' ? latinDigits(text) : text)}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            isRTL && styles.right,
            isRTL && !input.value && styles.rtl,
            ltr && styles.ltr,
            input.multiline ? styles.lines : styles.oneLine,
            grows && styles.growing,
          ]}
          {...input}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" variant="label" color="error" style={styles.beside}>
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" color="muted" style={styles.beside}>
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, type }) => ({
  beside: { paddingHorizontal: space.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: size.hairline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tinted: { backgroundColor: colors.tint, borderColor: colors.tint },
  box: { borderRadius: radius.card },
  focused: {
    borderColor: colors.green,
    outlineColor: colors.green,
    outlineStyle: 'solid',
    outlineWidth: size.hairline,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2 * size.hairline,
    color: colors.text,
    fontFamily: type.family.regular,
    fontSize: type.sizes.body.fontSize,
    // The pill around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    // Brings the error below a field into view with it.
    ...Platform.select<object>({ web: { scrollMarginBlock: size.control } }),
  },
  // Unlike text, an input's alignment is not mirrored for it.
  right: { textAlign: 'right' },
  // A browser takes an empty field to be left to right, and would cut a long placeholder at its start.
  rtl: { writingDirection: 'rtl' },
  // Android ignores `writingDirection`, and would show a card number's groups in reverse.
  ltr: { writingDirection: 'ltr', ...Platform.select({ android: { direction: 'ltr' } }) },
  // A browser clips the field to its line, which would cut off the dots under Arabic letters.
  oneLine: { ...Platform.select({ web: { lineHeight: 2 * type.sizes.body.fontSize } }) },
  lines: { minHeight: size.emblem, paddingVertical: space.md, textAlignVertical: 'top' },
  growing: {
    minHeight: size.target,
    maxHeight: size.photo + space.lg,
    ...Platform.select<object>({ web: { fieldSizing: 'content' } }),
  },
}));
