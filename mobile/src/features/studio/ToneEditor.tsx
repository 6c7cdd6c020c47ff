import { limits } from '@meanwhile/contract';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { get, useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormError } from '../../api/useFormError';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Stack } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { makeStyles } from '../../theme/makeStyles';
import { IncomingBubble } from '../self/IncomingBubble';
import { withAnotherSample, type ToneChanges, type ToneValues } from './forms';

interface Props {
  control: Control<ToneValues, unknown, ToneChanges>;
}

export function ToneEditor({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const wordsFor = useFormError();
  const styles = useStyles();
  const {
    field: { ref, value: samples, onChange },
    fieldState: { error },
    formState: { errors },
  } = useController({ control, name: 'toneSamples' });
  const prompts = t('studio.tone.prompts', { returnObjects: true });
  // A reason about the whole list stands beside the first sample that is still to be written.
  const firstBlank = Math.max(
    samples.findIndex(({ text }) => !text.trim()),
    0,
  );

  function write(slot: number, text: string): void {
    onChange(samples.map((sample) => (sample.slot === slot ? { ...sample, text } : sample)));
  }

  return (
    <Stack gap="lg">
      {samples.map(({ slot, isPrompted, text }, index) => (
        <Stack key={slot} gap="sm">
          {isPrompted && <IncomingBubble text={prompts[slot] ?? ''} />}
          <Stack style={isPrompted && styles.reply}>
            <TextField
              multiline
              minLines={1}
              ref={index === firstBlank ? ref : undefined}
              label={t('studio.tone.sample', { number: index + 1 })}
              hideLabel={isPrompted}
              placeholder={t('studio.tone.placeholder')}
              value={text}
              error={wordsFor(
                get(errors, `toneSamples.${index}`) ?? (index === firstBlank ? error : undefined),
              )}
              onChangeText={(typed) => write(slot, typed)}
              trailing={
                samples.length > limits.toneSamples.min && (
                  <IconButton
                    icon={X}
                    variant="ghost"
                    label={t('studio.tone.remove', { number: index + 1 })}
                    onPress={() => onChange(samples.filter((sample) => sample.slot !== slot))}
                    style={styles.remove}
                  />
                )
              }
            />
          </Stack>
        </Stack>
      ))}
      {samples.length < limits.toneSamples.max && (
        <Button
          compact
          variant="ghost"
          icon={Plus}
          label={t('studio.tone.add')}
          onPress={() => onChange(withAnotherSample(samples))}
        />
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  reply: { marginLeft: spacing.xxl },
  remove: { marginRight: -spacing.md },
}));
