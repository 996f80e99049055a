import { fromRiyadhTime, parseTimeOfDay } from '@burger/domain';
import { radius, size, space } from '@burger/theme';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { ar, Calendar, en, registerTranslation } from 'react-native-paper-dates';
import { AppDialog } from '../../../components/AppDialog';
import { Icon } from '../../../components/Icon';
import { LeftToRight, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useI18n } from '../../../locales';
import { Labelled, NumberField } from './fields';

/** The Gregorian calendar with Latin digits, as everywhere else in the app. */
const calendars = { ar: 'ar-u-ca-gregory-nu-latn', en: 'en' };
registerTranslation(calendars.ar, ar);
registerTranslation(calendars.en, en);

type Props = { name: string; label: string };

/** Holds a day as YYYY-MM-DD, so that the device's zone cannot shift it. */
export function DateField({ name, label }: Props): ReactNode {
  const styles = useStyles();
  const { locale, date: dateText } = useI18n();
  const { field } = useController({ name });
  const [open, setOpen] = useState(false);
  const shown = dateText(fromRiyadhTime(field.value, '12:00'));
  const choose = ({ date }: { date: Date | undefined }): void => {
    if (date) field.onChange(dayjs(date).format('YYYY-MM-DD'));
    setOpen(false);
  };
  return (
    <Labelled label={label}>
      <Touchable aria-label={`${label}: ${shown}`} onPress={() => setOpen(true)} style={styles.pill}>
        <Row>
          <Icon name="calendar-blank-outline" color="muted" />
          <Text>{shown}</Text>
        </Row>
      </Touchable>
      <AppDialog visible={open} title={label} onDismiss={() => setOpen(false)}>
        <LeftToRight style={styles.calendar}>
          <Calendar
            mode="single"
            locale={calendars[locale]}
            date={dayjs(field.value).toDate()}
            onChange={choose}
          />
        </LeftToRight>
      </AppDialog>
    </Labelled>
  );
}

/** Repeats the time as it was understood, so that 6:00 is not mistaken for the evening. */
export function TimeField({ name, label }: Props): ReactNode {
  const { time } = useI18n();
  const { value } = parseTimeOfDay(useWatch({ name }));
  return (
    <NumberField
      name={name}
      label={label}
      placeholder="18:00"
      unit={value && time(fromRiyadhTime('2000-01-01', value))}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    justifyContent: 'center',
    minHeight: size.control,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: size.hairline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  calendar: { height: size.form, marginHorizontal: -space.lg },
}));
