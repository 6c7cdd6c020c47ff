import { edits, newPost, type NewPost, type Post } from '@meanwhile/contract';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { failedWith } from '../../../api/failure';
import { reasonOf } from '../../../api/useReason';
import { useWording } from '../../../i18n/useWording';
import { isAsSent } from '../../compose/usePublish';
import { postsApi } from '../../posts/postsApi';
import { toMomentFields, type Draft } from './draft';
import { isNotVideo, type Clip } from './useClip';

export interface Posting {
  isPosting: boolean;
  problem?: string;
  post(clip: Clip, draft: Draft): Promise<void>;
}

/** Parsing puts the keys in one order. */
function lookOf(moment: Post | NewPost): string {
  return JSON.stringify([moment.musicTrackId, edits.nullable().parse(moment.edits)]);
}

export function usePostMoment(onPosted: (moment: Post) => void): Posting {
  const [createPost, { isError: isRetry }] = postsApi.useCreatePostMutation();
  const [clientId, setClientId] = useState(() => uuid());
  const [isPosting, setPosting] = useState(false);
  const [problem, setProblem] = useWording();

  async function post(clip: Clip, draft: Draft): Promise<void> {
    setProblem(undefined);
    setPosting(true);
    try {
      const body = newPost.parse({
        ...toMomentFields(draft),
        clientId,
        uploadIds: [await clip.upload()],
      });
      const moment = await createPost(body).unwrap();
      if (isRetry && !(isAsSent(moment, body) && lookOf(moment) === lookOf(body))) {
        setClientId(uuid());
        setProblem((t) => t('compose.postedEarlier'));
      } else onPosted(moment);
    } catch (error) {
      const isClipAtFault =
        isNotVideo(error) || failedWith(error, 'clip_too_short', 'clip_too_long');
      if (isClipAtFault) clip.refuse(error);
      else setProblem((t) => t('momentCreator.kept', { reason: reasonOf(error)(t) }));
    }
    setPosting(false);
  }

  return { isPosting, problem, post };
}
