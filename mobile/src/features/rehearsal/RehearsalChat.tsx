import type { Audience } from '@meanwhile/contract';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { OfflineNotice } from '../../api/OfflineNotice';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { Dock } from '../../components/Dock';
import { EmptyState } from '../../components/EmptyState';
import { MarkIcon } from '../../components/MarkIcon';
import { Notice } from '../../components/Notice';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TypingDots } from '../../components/TypingDots';
import { makeStyles } from '../../theme/makeStyles';
import { drafts } from '../chat/state/drafts';
import { ChatPattern } from '../chat/thread/ChatPattern';
import { ComposerBar } from '../chat/thread/ComposerBar';
import { useBubbleStyles } from '../chat/thread/useBubbleStyles';
import { TeachSheet } from '../self/activity/TeachSheet';
import { RehearsedReply } from './RehearsedReply';
import { useRehearsal } from './useRehearsal';

/** A half-typed question is kept like any chat's draft. */
const conversationId = 'rehearsal';

export function RehearsalChat({ as }: { as: Audience }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bubble, mine, theirs, byAgent } = useBubbleStyles();
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => drafts.selectors.in(state, conversationId));
  const { exchanges, isAnswering, failure, ask, retry } = useRehearsal(as);
  const [taught, setTaught] = useState<string>();
  const scroller = useRef<ScrollView>(null);
  const showEnd = (): void => scroller.current?.scrollToEnd({ animated: false });

  return (
    <Stack grow>
      <ChatPattern />
      <ScrollView
        ref={scroller}
        aria-live="polite"
        keyboardShouldPersistTaps="handled"
        onLayout={showEnd}
        onContentSizeChange={showEnd}
        contentContainerStyle={styles.transcript}
      >
        {exchanges.length === 0 && (
          <EmptyState
            icon={MarkIcon}
            tone="self"
            title={t(`rehearsal.roles.${as}.title`)}
            message={t(`rehearsal.roles.${as}.hears`)}
          />
        )}
        {exchanges.map(({ question, answer }, place) => (
          <Stack key={place} gap="md">
            <Stack style={[bubble, mine]}>
              <Text tone="onAccent">{question}</Text>
            </Stack>
            {answer && (
              <RehearsedReply
                answer={answer}
                onTeach={() => setTaught(question)}
                onAskAgain={place === exchanges.length - 1 ? () => ask(question) : undefined}
              />
            )}
          </Stack>
        ))}
        {isAnswering && (
          <Stack
            accessible
            role="status"
            aria-label={t('rehearsal.writing')}
            style={[bubble, theirs, byAgent, styles.dots]}
          >
            <TypingDots tone="self" />
          </Stack>
        )}
      </ScrollView>
      <Dock>
        {failure ? (
          <Notice
            tone="danger"
            message={failure}
            action={{ label: t('common.tryAgain'), onPress: retry }}
          />
        ) : (
          <OfflineNotice message={t('rehearsal.offline')} />
        )}
        <ComposerBar
          draft={draft}
          isHeld={isAnswering}
          onWrite={(text) => dispatch(drafts.actions.changed({ conversationId, text }))}
          onSend={ask}
        />
      </Dock>
      {taught !== undefined && (
        <TeachSheet
          question={taught}
          asker={t(`rehearsal.roles.${as}.asker`)}
          audience={as}
          onClose={() => setTaught(undefined)}
        />
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  transcript: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.md, padding: spacing.md },
  dots: { paddingVertical: spacing.lg },
}));
