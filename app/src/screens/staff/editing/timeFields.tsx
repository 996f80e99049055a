import { fromRiyadhTime, parseTimeOfDay } from '@burger/domain';
import { radius, size, space } from '@burger/theme';

import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useI18n } from '../../../locales';
import { CalendarDialog } from './CalendarDialog';
import { Labelled, NumberField } from './fields';

type Props = { name: string; label: string };

/** Holds a day as YYYY-MM-DD, so that the device's zone cannot shift it. */
export function DateField({ name, label }: Props): ReactNode {
  const styles = useStyles();
  const { date } = useI18n();
  const { field } = useController({ name });
  const [open, setOpen] = useState(false);
  const shown = date(fromRiyadhTime(field.value, '12:00'));

  return (
    <Labelled label={label}>
      <Touchable aria-label={`${label}: ${shown}`} onPress={() => setOpen(true)} style={styles.pill}>
        <Row>
          <Icon name="calendar-blank-outline" color="muted" />
          <Column fill>
            <Text>{shown}</Text>
          </Column>
        </Row>
      </Touchable>
      {open && (
        <CalendarDialog
          title={label}
          day={field.value}
          onChoose={field.onChange}
          onClose={() => setOpen(false)}
        />
      )}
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
}));
