import type { AgentAction } from '@meanwhile/contract';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { SelfBadge } from '../../../components/SelfBadge';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/makeStyles';
import { SourceTags } from '../../knowledge/SourceTags';
import { SilenceReason } from './SilenceReason';

const REPLY_LINES = 8;

/** The reply and the notes it drew on, or why there is none. */
export function EntryOutcome({ entry }: { entry: AgentAction }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { silence, reply, sources, person } = entry;

  if (silence && person) return <SilenceReason silence={silence} name={person.displayName} />;
  if (reply === null) {
    return (
      <Row gap="sm">
        <Icon icon={Trash} size="sm" tone="muted" />
        <Text variant="small" tone="muted">
          {t(`self.activity.replyDeleted.${entry.trigger}`)}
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
      <SourceTags sources={sources} />
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  reply: { padding: spacing.md, borderRadius: radius.row, backgroundColor: colors.selfWash },
}));
