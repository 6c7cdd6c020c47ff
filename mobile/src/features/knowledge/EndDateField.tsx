import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormError } from '../../api/useFormError';
import { useToday } from '../../api/useToday';
import { Chip } from '../../components/Chip';
import { FieldBox } from '../../components/FieldBox';
import { FieldFrame } from '../../components/FieldFrame';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { useDevice } from '../../device/DeviceContext';
import type { ItemFields } from './itemFields';

/** Null is no end date, and empty is one that is still to be chosen. */
export function EndDateField({ control }: { control: Control<ItemFields> }): ReactElement {
  const { t } = useTranslation();
  const wordsFor = useFormError();
  const { DatePicker } = useDevice();
  const today = useToday();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'endsOn' });
  const label = t('studio.end.label');

  if (typeof value !== 'string') {
    return (
      <Row>
        <Chip icon={CalendarClock} label={t('studio.end.add')} onPress={() => onChange('')} />
      </Row>
    );
  }
  return (
    <FieldFrame label={label} hint={t('studio.end.hint')} error={wordsFor(error)}>
      <Row gap="sm">
        <Stack grow>
          <FieldBox invalid={Boolean(error)}>
            <DatePicker
              label={label}
              value={value || null}
              today={today}
              earliest={today}
              onChange={onChange}
            />
          </FieldBox>
        </Stack>
        <IconButton icon={X} label={t('studio.end.remove')} onPress={() => onChange(null)} />
      </Row>
    </FieldFrame>
  );
}
