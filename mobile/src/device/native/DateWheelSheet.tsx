import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useTheme } from '../../theme/useTheme';
import type { DatePickerProps } from '../views';
import { pickerOptions, toCalendarDate, within } from './pickerDates';

interface Props extends DatePickerProps {
  onClose(): void;
}

/** iOS has no date dialog of its own, so its wheels go in a sheet. */
export function DateWheelSheet({
  label,
  value,
  today,
  onChange,
  onClose,
  ...range
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [draft, setDraft] = useState(within(range, value ?? today));

  function confirm(): void {
    onChange(draft);
    onClose();
  }

  return (
    <Sheet
      visible
      title={label}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={confirm} />}
    >
      <DateTimePicker
        {...pickerOptions(draft, range)}
        mode="date"
        display="spinner"
        themeVariant={scheme}
        textColor={colors.text}
        onValueChange={(_event, instant) => setDraft(toCalendarDate(instant, range))}
        style={styles.wheels}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
