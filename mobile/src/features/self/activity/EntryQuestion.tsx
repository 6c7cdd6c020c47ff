import type { AgentAction } from '@meanwhile/contract';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, type Glyph } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { ThreadEntry } from './threadEntry';

const QUESTION_LINES = 5;

const glyphs: Record<AgentAction['attachments'][number], Glyph> = {
  image: Image,
  video: Video,
  file: FileText,
  location: MapPin,
  voice: Mic,
  heard_voice: Mic,
};

export function EntryQuestion({ entry }: { entry: ThreadEntry }): ReactElement {
  const { t } = useTranslation();
  const { question, attachments } = entry;
  if (!question && attachments.length === 0) {
    return <Text tone="muted">{t(`self.activity.questionDeleted.${entry.trigger}`)}</Text>;
  }

  return (
    <Stack gap="xs">
      {attachments.map((kind) => (
        <Row key={kind} gap="sm">
          <Icon icon={glyphs[kind]} size="sm" tone="muted" />
          <Stack grow>
            <Text tone="muted">{t(`self.activity.attachments.${kind}`)}</Text>
          </Stack>
        </Row>
      ))}
      {question ? <Text numberOfLines={QUESTION_LINES}>{question}</Text> : null}
    </Stack>
  );
}
