import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Heart from 'lucide-react-native/icons/heart';
import Plane from 'lucide-react-native/icons/plane';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles } from '../../theme/makeStyles';
import { AddFileButton } from './AddFileButton';
import { ItemSheet } from './ItemSheet';
import { useAddNote } from './useAddItem';

const ideas = [
  { name: 'week', icon: CalendarDays },
  { name: 'work', icon: Briefcase },
  { name: 'plans', icon: Plane },
  { name: 'favourites', icon: Heart },
] as const;

interface Start {
  title: string;
  example?: string;
}

/** The ways to teach it: a note from nothing or from an idea, or a file. */
export function AddKnowledge({ withIdeas }: { withIdeas: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [start, setStart] = useState<Start>();

  return (
    <Stack gap="sm">
      <Row gap="sm">
        <Button
          grow
          variant="secondary"
          icon={Plus}
          label={t('studio.knowledge.add')}
          onPress={() => setStart({ title: '' })}
        />
        <AddFileButton />
      </Row>
      <Text variant="caption" tone="muted" align="center">
        {t('studio.file.formats')}
      </Text>
      {withIdeas && (
        <Stack gap="xs">
          <SectionTitle title={t('studio.knowledge.ideasTitle')} />
          <Row wrap style={styles.ideas}>
            {ideas.map(({ name, icon }) => {
              const idea = t(`studio.knowledge.ideas.${name}`, { returnObjects: true });
              return (
                <Chip key={name} icon={icon} label={idea.title} onPress={() => setStart(idea)} />
              );
            })}
          </Row>
        </Stack>
      )}
      {start && <NewNoteSheet {...start} onClose={() => setStart(undefined)} />}
    </Stack>
  );
}

function NewNoteSheet({ title, example, onClose }: Start & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const addNote = useAddNote();
  return (
    <ItemSheet
      kind="note"
      title={t('studio.note.newTitle')}
      initial={{ title }}
      textField={{ placeholder: example }}
      onSave={addNote}
      onClose={onClose}
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({ ideas: { columnGap: spacing.sm } }));
