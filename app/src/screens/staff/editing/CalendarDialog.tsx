import { size, space, type Theme } from '@burger/theme';
import { paperTheme } from '@burger/theme/paper';
import dayjs from 'dayjs';
import { useMemo, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { PaperProvider, type MD3Theme } from 'react-native-paper';
import { ar, Calendar, en, registerTranslation } from 'react-native-paper-dates';
import { AppDialog } from '../../../components/AppDialog';
import { Icon, type IconName } from '../../../components/Icon';
import { LeftToRight } from '../../../components/Stack';
import { useTheme } from '../../../components/theme';
import { TranslatorContext, translators, useI18n } from '../../../locales';

/** The Gregorian calendar with Latin digits, as everywhere else in the app. */
const calendars = { ar: 'ar-u-ca-gregory-nu-latn', en: 'en' };
registerTranslation(calendars.ar, ar);
registerTranslation(calendars.en, en);

// Paper's own icons reach a screen reader as nameless pictures.
const paperSettings = {
  icon: ({ name }: { name: string }) => <Icon name={name as IconName} color="muted" />,
};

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
function calendarTheme(theme: Theme): MD3Theme {
  const paper = paperTheme(theme);
  return { ...paper, colors: { ...paper.colors, onSurfaceVariant: theme.colors.text } };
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
        <PaperProvider theme={look} settings={paperSettings}>
          <Calendar mode="single" locale={calendars[locale]} date={dayjs(day).toDate()} onChange={choose} />
        </PaperProvider>
      </Frame>
    </AppDialog>
  );
}

const styles = StyleSheet.create({ calendar: { height: size.form, marginHorizontal: -space.lg } });
