import { messageBody, type Post } from '@meanwhile/contract';
import Gift from 'lucide-react-native/icons/gift';
import Heart from 'lucide-react-native/icons/heart';
import Send from 'lucide-react-native/icons/send-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../../../app/hooks';
import { FieldBox } from '../../../components/FieldBox';
import { IconButton } from '../../../components/IconButton';
import { Input } from '../../../components/Input';
import { Row } from '../../../components/Row';
import { useToast } from '../../../components/useToast';
import { makeStyles } from '../../../theme/makeStyles';
import { sendMessage } from '../../chat/state/chatThunks';
import { useOpenChat } from '../../chat/useOpenChat';
import { ActionPill } from '../../posts/card/ActionPill';
import { replyDrafts } from '../../posts/replies/replyDrafts';
import { changeReply } from '../../posts/replies/useReplyDraft';
import { useReaction } from '../../posts/useReaction';

interface Props {
  story: Post;
  isWriting: boolean;
  onWriting(isWriting: boolean): void;
  onGift(): void;
}

/** A reply to a story is a direct message to its author. */
export function ReplyBar({ story, isWriting, onWriting, onGift }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { bottom } = useSafeAreaInsets();
  const like = useReaction(story, 'like');
  const draft = useAppSelector((state) => replyDrafts.selectors.under(state, story.id)?.text ?? '');
  const name = story.author.displayName;
  const text = draft.trim();
  const body = t('stories.reply.message', { text });

  const deliverTo = useOpenChat((conversationId) => {
    dispatch(sendMessage({ conversationId, kind: 'text', body }));
    dispatch(replyDrafts.actions.sent(story.id));
    Keyboard.dismiss();
    toast.show(t('stories.reply.sent', { name }));
  });

  function send(): void {
    if (!messageBody.safeParse(body).success) toast.error(t('refusals.message_too_long'));
    else if (text) void deliverTo(story.authorId);
  }

  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <Row gap="sm" style={styles.bar}>
        <FieldBox focused={isWriting} style={styles.field}>
          <Input
            aria-label={t('stories.reply.label', { name })}
            placeholder={t('stories.reply.placeholder')}
            enterKeyHint="send"
            value={draft}
            onChangeText={(typed) => dispatch(changeReply(story.id, { text: typed }))}
            onFocus={() => onWriting(true)}
            onBlur={() => onWriting(false)}
            onSubmitEditing={send}
          />
        </FieldBox>
        {text ? (
          <IconButton
            icon={Send}
            variant="primary"
            label={t('stories.reply.send')}
            onPress={send}
          />
        ) : (
          <ActionPill
            isSolid
            icon={Heart}
            label={t('posts.actions.like')}
            isOn={like.isOn}
            onTone="danger"
            onPress={like.toggle}
          />
        )}
        {!text && (
          <ActionPill
            icon={Gift}
            label={t('gifts.open')}
            count={story.counts.gifts}
            onPress={onGift}
          />
        )}
      </Row>
    </KeyboardStickyView>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  bar: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
  field: { flex: 1 },
}));
