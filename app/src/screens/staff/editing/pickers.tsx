import { fromRiyadhTime } from '@burger/domain';
import { radius, size, space } from '@burger/theme';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ar, DatePickerModal, en, registerTranslation, TimePickerModal } from 'react-native-paper-dates';
import { Icon, type IconName } from '../../../components/Icon';
import { LeftToRight, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useI18n } from '../../../locales';
import { Labelled } from './fields';

/** The Gregorian calendar with Latin digits, as everywhere else in the app. */
const calendars = { ar: 'ar-u-ca-gregory-nu-latn', en: 'en' };
registerTranslation(calendars.ar, ar);
registerTranslation(calendars.en, en);

type Props = { name: string; label: string };

/** Holds a day as YYYY-MM-DD, so that the device's zone cannot shift it. */
export function DateField({ name, label }: Props): ReactNode {
  const { locale, date: dateText } = useI18n();
  const { field } = useController({ name });
  return (
    <PickerButton
      icon="calendar-blank-outline"
      label={label}
      value={dateText(fromRiyadhTime(field.value, '12:00'))}
    >
      {(close) => (
        <DatePickerModal
          visible
          mode="single"
          inputEnabled={false}
          locale={calendars[locale]}
          label={label}
          date={dayjs(field.value).toDate()}
          onDismiss={close}
          onConfirm={({ date }) => {
            if (date) field.onChange(dayjs(date).format('YYYY-MM-DD'));
            close();
          }}
        />
      )}
    </PickerButton>
  );
}

/** Holds a time of day as HH:mm. */
export function TimeField({ name, label }: Props): ReactNode {
  const { t, locale, time } = useI18n();
  const { field } = useController({ name });
  const [hours, minutes] = String(field.value).split(':').map(Number);
  return (
    <PickerButton icon="clock-outline" label={label} value={time(fromRiyadhTime('2000-01-01', field.value))}>
      {(close) => (
        <LeftToRight>
          <TimePickerModal
            visible
            use24HourClock={locale === 'ar'}
            locale={calendars[locale]}
            label={label}
            cancelLabel={t('common.cancel')}
            confirmLabel={t('common.done')}
            hours={hours}
            minutes={minutes}
            onDismiss={close}
            onConfirm={(chosen) => {
              field.onChange(
                [chosen.hours % 24, chosen.minutes].map((part) => String(part).padStart(2, '0')).join(':'),
              );
              close();
            }}
          />
        </LeftToRight>
      )}
    </PickerButton>
  );
}

type ButtonProps = {
  icon: IconName;
  label: string;
  value: string;
  children: (close: () => void) => ReactNode;
};

function PickerButton({ icon, label, value, children }: ButtonProps): ReactNode {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Labelled label={label}>
        <Touchable aria-label={`${label}: ${value}`} onPress={() => setOpen(true)} style={styles.pill}>
          <Row>
            <Icon name={icon} color="muted" />
            <Text>{value}</Text>
          </Row>
        </Touchable>
      </Labelled>
      {open && children(() => setOpen(false))}
    </>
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
}));
