import { digitsOnly } from '@burger/domain';
import { radius, size, space } from '@burger/theme';
import type { ReactNode, RefObject } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { LeftToRight } from '../../components/Stack';
import { makeStyles, useTheme } from '../../components/theme';
import { useI18n } from '../../locales';

type Props = {
  boxes: RefObject<OtpInputRef | null>;
  onChange: (code: string) => void;
  onFilled: (code: string) => void;
};

export function CodeBoxes({ boxes, onChange, onFilled }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useI18n();
  return (
    <LeftToRight>
      <OtpInput
        ref={boxes}
        hideStick
        focusColor={colors.green}
        onTextChange={onChange}
        onFilled={onFilled}
        textProps={{ 'aria-hidden': true, maxFontSizeMultiplier: 1.5 }}
        textInputProps={{
          'aria-label': t('signIn.code'),
          // Left to itself the library drops Arabic digits, and cuts a pasted "123 456" short.
          maxLength: undefined,
          onChangeText: (typed) => boxes.current?.setValue(digitsOnly(typed)),
        }}
        theme={{
          containerStyle: styles.boxes,
          pinCodeContainerStyle: styles.box,
          focusedPinCodeContainerStyle: styles.focused,
          pinCodeTextStyle: styles.digit,
        }}
      />
    </LeftToRight>
  );
}

const useStyles = makeStyles(({ colors, type }) => ({
  boxes: { gap: space.sm },
  box: { flex: 1, height: size.header, borderRadius: radius.photo, borderColor: colors.outline },
  focused: { borderWidth: 2 * size.hairline, backgroundColor: colors.tint },
  digit: { ...type.sizes.title, fontFamily: type.family.bold, color: colors.text },
}));
