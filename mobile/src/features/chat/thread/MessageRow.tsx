import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../../api/useNow';
import { Tag } from '../../../components/Tag';
import { formatDay, MINUTE_MS } from '../../../i18n/dates';
import { makeStyles } from '../../../theme/makeStyles';
import { TranslationLine } from '../translation/TranslationLine';
import { Bubble } from './Bubble';
import { RefusalLine } from './RefusalLine';
import type { PlacedEntry } from './timeline';
import { UnreadDivider } from './UnreadDivider';
import type { MessageActions } from './useMessageActions';

interface Props extends PlacedEntry {
  peerName: string;
  actions: MessageActions;
}

/** Takes the entry field by field, so that a rebuilt timeline redraws only the rows that changed. */
export const MessageRow = memo(function MessageRow({
  peerName,
  actions,
  ...entry
}: Props): ReactElement {
  const styles = useStyles();
  const { id, clientId, createdAt, isMine, refusal, startsDay, startsGroup, startsUnread } = entry;
  return (
    <View style={[styles.row, startsGroup && styles.startsGroup]}>
      {startsDay && <DayDivider day={createdAt} />}
      {startsUnread && <UnreadDivider />}
      <Bubble
        entry={entry}
        peerName={peerName}
        onOpen={() => actions.open(entry)}
        onOpenMenu={() => actions.openMenu(entry)}
      />
      {id ? <TranslationLine messageId={id} isMine={isMine} /> : null}
      {refusal && <RefusalLine clientId={clientId} refusal={refusal} />}
    </View>
  );
});

function DayDivider({ day }: { day: string }): ReactElement {
  const styles = useStyles();
  const now = useNow(MINUTE_MS);
  // Redraws when the language changes.
  useTranslation();
  return (
    <View role="heading" style={styles.divider}>
      <Tag label={formatDay(day, now)} />
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  startsGroup: { paddingTop: spacing.md },
  divider: { alignItems: 'center', paddingBottom: spacing.md },
}));
