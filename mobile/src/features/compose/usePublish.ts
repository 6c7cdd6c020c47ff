import { newPost, postText, type NewPost, type Post } from '@meanwhile/contract';
import { v4 as uuid } from 'uuid';
import { mayPass } from '../../api/failure';
import { useIsOnline } from '../../api/useIsOnline';
import { reasonOf } from '../../api/useReason';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { useWording } from '../../i18n/useWording';
import { postsApi } from '../posts/postsApi';
import { toPostFields } from './reach/reach';
import { postDraft, selectIsBlank, selectPostDraft } from './state/postDraft';

const { cleared, identified, retried } = postDraft.actions;

interface Publishing {
  isReady: boolean;
  isPosting: boolean;
  /** Why the last attempt left the draft here. */
  problem?: string;
  publish(): Promise<void>;
}

/** An attempt whose answer was lost may have made the post before the draft's latest edits. */
export function isAsSent(post: Post, sent: NewPost): boolean {
  return (
    post.text === sent.text &&
    post.media.length === sent.uploadIds.length &&
    post.audience === sent.audience &&
    post.ageRestricted === sent.ageRestricted &&
    sent.hiddenFrom.every((id) => post.hiddenFrom.includes(id))
  );
}

export function usePublish(onPosted: () => void): Publishing {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isBlank = useAppSelector(selectIsBlank);
  const { clientId, text, reach, attachments } = useAppSelector(selectPostDraft);
  const [createPost, { isLoading: isPosting }] = postsApi.useCreatePostMutation();
  const [problem, setProblem] = useWording();
  const uploadIds = attachments.flatMap(({ uploadId }) => uploadId ?? []);
  const isReady =
    isOnline &&
    !isBlank &&
    uploadIds.length === attachments.length &&
    postText.safeParse(text).success;

  async function publish(): Promise<void> {
    const body = newPost.parse({
      clientId: clientId ?? uuid(),
      text,
      uploadIds,
      ...toPostFields(reach),
    });
    dispatch(identified(body.clientId));
    setProblem(undefined);

    const { data: post, error } = await createPost(body);
    if (!post) {
      setProblem((t) => t('compose.failed', { reason: reasonOf(error)(t) }));
      // The server may have swept an old draft's uploads away.
      if (!mayPass(error)) for (const { key } of attachments) dispatch(retried(key));
    } else if (clientId && !isAsSent(post, body)) {
      dispatch(identified(uuid()));
      setProblem((t) => t('compose.postedEarlier'));
    } else {
      dispatch(cleared());
      onPosted();
    }
  }

  return { isReady, isPosting, problem, publish };
}
