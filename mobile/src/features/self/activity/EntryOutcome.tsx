import type { AgentAction } from '@meanwhile/contract';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { SelfBadge } from '../../../components/SelfBadge';
import { Stack } from '../../../components/Stack';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/makeStyles';
import { SilenceReason } from './SilenceReason';

const REPLY_LINES = 8;

/** The reply and the notes it drew on, or why there is none. */
export function EntryOutcome({ entry }: { entry: AgentAction }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { silence, reply, sources, person } = entry;

  if (silence) return <SilenceReason silence={silence} name={person.displayName} />;
  if (reply === null) {
    return (
      <Row gap="sm">
        <Icon icon={Trash} size="sm" tone="muted" />
        <Text variant="small" tone="muted">
          {t('self.activity.replyDeleted')}
        </Text>
      </Row>
    );
  }

  return (
    <>
      <Stack
        accessible
        aria-label={t('self.activity.replyLabel', { reply })}
        gap="xs"
        style={styles.reply}
      >
        <SelfBadge />
        <Text variant="small" numberOfLines={REPLY_LINES}>
          {reply}
        </Text>
      </Stack>
      {sources.length > 0 && (
        <Row wrap gap="sm" role="group" aria-label={t('self.activity.sources')}>
          {sources.map(({ id, title }) => (
            <Tag key={id} icon={StickyNote} label={title} />
          ))}
        </Row>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  reply: { padding: spacing.md, borderRadius: radius.row, backgroundColor: colors.selfWash },
}));
