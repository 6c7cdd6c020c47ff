import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '../../../app/hooks';
import { makeStyles } from '../../../theme/makeStyles';
import { typing } from '../state/typing';
import { TypingDots } from './TypingDots';
import { useBubbleStyles } from './useBubbleStyles';

interface Props {
  conversationId: string;
  peerName: string;
}

export function TypingBubble({ conversationId, peerName }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bubble, theirs } = useBubbleStyles();
  const isTyping = useAppSelector((state) => typing.selectors.in(state, conversationId));
  return (
    <View style={styles.row}>
      {isTyping && (
        <View
          accessible
          role="status"
          aria-label={t('chat.isTyping', { name: peerName })}
          style={[bubble, theirs, styles.dots]}
        >
          <TypingDots tone="muted" />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  dots: { marginTop: spacing.sm, paddingVertical: spacing.lg },
}));
