import { postText, type Post } from '@meanwhile/contract';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useIsOnline } from '../../../api/useIsOnline';
import { useReason } from '../../../api/useReason';
import { useAppDispatch, useAppSelector } from '../../../app/hooks';
import type { AppThunk } from '../../../app/storeTypes';
import { postsApi } from '../postsApi';
import { usePost } from '../usePost';
import { replyDrafts, type ReplyDraft } from './replyDrafts';

export function changeReply(postId: string, change: Partial<ReplyDraft>): AppThunk {
  return (dispatch, getState) => {
    const before = replyDrafts.selectors.under(getState(), postId);
    const draft = { text: '', replyToId: postId, ...before, ...change, clientId: uuid() };
    dispatch(replyDrafts.actions.changed({ postId, draft }));
  };
}

interface Replying {
  text: string;
  /** The reply that is being answered, if it is not the post itself. */
  answering?: Post;
  problem?: string;
  canSend: boolean;
  isSending: boolean;
  change(change: Partial<ReplyDraft>): void;
  send(): Promise<void>;
}

export function useReplyDraft(postId: string, onSent: (reply: Post) => void): Replying {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reasonFor = useReason();
  const isOnline = useIsOnline();
  const draft = useAppSelector((state) => replyDrafts.selectors.under(state, postId));
  const answering = usePost(draft?.replyToId === postId ? undefined : draft?.replyToId);
  const [createPost, { error, isLoading }] = postsApi.useCreatePostMutation();
  const text = draft?.text ?? '';
  const checked = postText.safeParse(text);

  return {
    text,
    answering,
    problem: checked.success ? error && reasonFor(error) : t('refusals.post_too_long'),
    canSend: Boolean(checked.data) && isOnline && !isLoading,
    isSending: isLoading,
    change: (change) => dispatch(changeReply(postId, change)),
    async send() {
      if (!draft) return;
      const { data: reply } = await createPost({ ...draft, replyToId: answering?.id ?? postId });
      if (!reply) return;
      dispatch(replyDrafts.actions.sent(postId));
      onSent(reply);
    },
  };
}
