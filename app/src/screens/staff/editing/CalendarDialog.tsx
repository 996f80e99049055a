import { size, space, type Theme } from '@burger/theme';
import dayjs from 'dayjs';
import { useMemo, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { ThemeProvider, type MD3Theme } from 'react-native-paper';
import { ar, Calendar, en, registerTranslation } from 'react-native-paper-dates';
import { AppDialog } from '../../../components/AppDialog';
import { LeftToRight } from '../../../components/Stack';
import { useTheme } from '../../../components/theme';
import { TranslatorContext, translators, useI18n } from '../../../locales';

/** The Gregorian calendar with Latin digits, as everywhere else in the app. */
const calendars = { ar: 'ar-u-ca-gregory-nu-latn', en: 'en' };
registerTranslation(calendars.ar, ar);
registerTranslation(calendars.en, en);

/** On a phone the months are swiped through a pager that only counts from the left, so neither it nor its arrows mirror. */
function Unmirrored(props: ViewProps): ReactNode {
  return (
    <TranslatorContext value={translators.en}>
      <LeftToRight {...props} />
    </TranslatorContext>
  );
}
const Frame = Platform.OS === 'web' ? View : Unmirrored;

/** The calendar fades the month's name, which in the muted colour would be too faint. */
function calendarTheme({ paper, colors }: Theme): MD3Theme {
  return { ...paper, colors: { ...paper.colors, onSurfaceVariant: colors.text } };
}

/** Few enough for the list of years to show whole. */
const YEARS_AROUND = 5;

/** Days are YYYY-MM-DD. */
type Props = { title: string; day: string; onChoose: (day: string) => void; onClose: () => void };

export function CalendarDialog({ title, day, onChoose, onClose }: Props): ReactNode {
  const { locale, isRTL } = useI18n();
  const shown = dayjs(day);
  // The library counts months from the device's today, which must be in range too.
  const years = [shown.year(), dayjs().year()];
  const theme = useTheme();
  const look = useMemo(() => calendarTheme(theme), [theme]);
  const choose = ({ date }: { date: Date | undefined }): void => {
    if (date) onChoose(dayjs(date).format('YYYY-MM-DD'));
    onClose();
  };
  return (
    <AppDialog title={title} onDismiss={onClose}>
      <Frame style={[styles.calendar, isRTL && styles.indented]}>
        <ThemeProvider theme={look}>
          <Calendar
            mode="single"
            locale={calendars[locale]}
            date={shown.toDate()}
            startYear={Math.min(...years) - YEARS_AROUND}
            endYear={Math.max(...years) + YEARS_AROUND}
            onChange={choose}
          />
        </ThemeProvider>
      </Frame>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  calendar: { height: size.form, marginHorizontal: -space.lg },
  // The month's name has its margin on the left only.
  indented: { marginStart: -space.sm },
});
