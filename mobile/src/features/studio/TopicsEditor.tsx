import { limits } from '@meanwhile/contract';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormError } from '../../api/useFormError';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { Stack } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { makeStyles } from '../../theme/makeStyles';
import type { TopicsChanges, TopicsValues } from './forms';

interface Props {
  form: UseFormReturn<TopicsValues, unknown, TopicsChanges>;
}

export function TopicsEditor({ form: { control, handleSubmit } }: Props): ReactElement {
  const { t } = useTranslation();
  const wordsFor = useFormError();
  const styles = useStyles();
  const { field: topics, fieldState: topicsState } = useController({
    control,
    name: 'avoidTopics',
  });
  const { field: typed, fieldState: typedState } = useController({ control, name: 'typed' });
  const ideas = t('studio.topics.ideas', { returnObjects: true }).filter(
    (idea) => !topics.value.includes(idea),
  );
  const addTyped = handleSubmit(({ avoidTopics }) => {
    topics.onChange(avoidTopics);
    typed.onChange('');
  });

  return (
    <Stack gap="sm">
      <TextField
        label={t('studio.topics.field')}
        placeholder={t('studio.topics.placeholder')}
        value={typed.value}
        error={wordsFor(typedState.error ?? topicsState.error)}
        submitBehavior="submit"
        onChangeText={typed.onChange}
        onSubmitEditing={() => addTyped()}
        trailing={
          <IconButton
            icon={Plus}
            variant="primary"
            label={t('studio.topics.add')}
            disabled={!typed.value.trim()}
            onPress={addTyped}
            style={styles.add}
          />
        }
      />
      <Row wrap style={styles.chips}>
        {topics.value.map((topic) => (
          <Chip
            key={topic}
            selected
            icon={X}
            label={topic}
            onPress={() => topics.onChange(topics.value.filter((kept) => kept !== topic))}
          />
        ))}
      </Row>
      {ideas.length > 0 && topics.value.length < limits.avoidTopics && (
        <>
          <SectionTitle title={t('studio.topics.ideasTitle')} />
          <Row wrap style={styles.chips}>
            {ideas.map((idea) => (
              <Chip
                key={idea}
                icon={Plus}
                label={idea}
                onPress={() => topics.onChange([...topics.value, idea])}
              />
            ))}
          </Row>
        </>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  add: { marginRight: -spacing.md },
  chips: { columnGap: spacing.sm },
}));
