import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '../../../api/useNow';
import { Tag } from '../../../components/Tag';
import { formatDay, MINUTE_MS } from '../../../i18n/dates';
import { makeStyles } from '../../../theme/makeStyles';
import { Bubble } from './Bubble';
import { RefusalLine } from './RefusalLine';
import type { PlacedEntry } from './timeline';

interface Props extends PlacedEntry {
  peerName: string;
  onOpenMenu(messageId: string): void;
}

/** Takes the entry field by field, so that a rebuilt timeline redraws only the rows that changed. */
export const MessageRow = memo(function MessageRow({
  peerName,
  onOpenMenu,
  ...entry
}: Props): ReactElement {
  const styles = useStyles();
  const { id, clientId, createdAt, isMine, refusal, startsDay, startsGroup } = entry;
  return (
    <View style={[styles.row, startsGroup && styles.startsGroup]}>
      {startsDay && <DayDivider day={createdAt} />}
      <Bubble
        entry={entry}
        peerName={peerName}
        onOpenMenu={id && isMine ? () => onOpenMenu(id) : undefined}
      />
      {refusal && <RefusalLine clientId={clientId} refusal={refusal} />}
    </View>
  );
});

function DayDivider({ day }: { day: string }): ReactElement {
  const styles = useStyles();
  const now = useNow(MINUTE_MS);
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
