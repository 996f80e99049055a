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

/** Days are YYYY-MM-DD. */
type Props = { title: string; day: string; onChoose: (day: string) => void; onClose: () => void };

export function CalendarDialog({ title, day, onChoose, onClose }: Props): ReactNode {
  const { locale } = useI18n();
  const theme = useTheme();
  const look = useMemo(() => calendarTheme(theme), [theme]);
  const choose = ({ date }: { date: Date | undefined }): void => {
    if (date) onChoose(dayjs(date).format('YYYY-MM-DD'));
    onClose();
  };
  return (
    <AppDialog title={title} onDismiss={onClose}>
      <Frame style={styles.calendar}>
        <ThemeProvider theme={look}>
          <Calendar mode="single" locale={calendars[locale]} date={dayjs(day).toDate()} onChange={choose} />
        </ThemeProvider>
      </Frame>
    </AppDialog>
  );
}

const styles = StyleSheet.create({ calendar: { height: size.form, marginHorizontal: -space.lg } });
