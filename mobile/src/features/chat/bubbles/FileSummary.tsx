import type { Media } from '@meanwhile/contract';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '../../../components/IconDisc';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatFileSize } from '../../../i18n/fileSize';
import type { Entry } from '../thread/timeline';
import { useBubbleStyles } from '../thread/useBubbleStyles';
import { inkOf } from './inkOf';
import { Stamp } from './Stamp';

export function FileSummary({ entry, media }: { entry: Entry; media: Media }): ReactElement {
  const { t } = useTranslation();
  const styles = useBubbleStyles();
  const ink = inkOf(entry);
  return (
    <Row gap="md" style={styles.inset}>
      <IconDisc icon={FileText} tone="accent" />
      <Stack grow gap="xxs">
        <Text variant="label" tone={ink.main} numberOfLines={2}>
          {media.name ?? t('chat.kinds.file')}
        </Text>
        <Row wrap>
          {media.bytes > 0 && (
            <Text variant="caption" tone={ink.quiet}>
              {formatFileSize(media.bytes, t)}
            </Text>
          )}
          {!entry.body && <Stamp entry={entry} />}
        </Row>
      </Stack>
    </Row>
  );
}
