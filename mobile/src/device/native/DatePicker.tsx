import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { makeStyles } from '../../theme/makeStyles';
import type { DatePickerProps } from '../views';
import { DateWheelSheet } from './DateWheelSheet';
import { pickerOptions, spellOutDate, toCalendarDate } from './pickerDates';

export function DatePicker(props: DatePickerProps): ReactElement {
  const { label, value, today, onChange } = props;
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const text = value ? spellOutDate(value, i18n.language) : t('device.chooseDate');

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...pickerOptions(value ?? today, props),
        mode: 'date',
        startOnYearSelection: !value && !props.earliest,
        onValueChange: (_event, instant) => onChange(toCalendarDate(instant, props)),
      });
    } else {
      setSheetOpen(true);
    }
  }

  return (
    <>
      <Tappable aria-label={label} aria-valuetext={text} onPress={open} style={styles.field}>
        <Text tone={value ? 'default' : 'muted'}>{text}</Text>
        <Icon icon={Calendar} tone="muted" />
      </Tappable>
      {isSheetOpen && <DateWheelSheet {...props} onClose={() => setSheetOpen(false)} />}
    </>
  );
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: sizes.touch,
  },
}));
