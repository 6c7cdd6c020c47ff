import { newPost } from '@meanwhile/contract';
import { useEffect, useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { mayPass } from '../../../api/failure';
import { reasonOf } from '../../../api/useReason';
import { useAppDispatch } from '../../../app/hooks';
import { useDevice } from '../../../device/DeviceContext';
import type { PickedMedia } from '../../../device/files';
import { useWording } from '../../../i18n/useWording';
import { toPostFields, type Reach } from '../../compose/reach/reach';
import { isAsSent } from '../../compose/usePublish';
import { uploadWithPoster } from '../../media/heldFile';
import { postsApi } from '../../posts/postsApi';

export interface StoryDetails {
  text: string;
  reach: Reach;
  isHighlight: boolean;
}

export interface Sharing {
  /** From 0 to 1, while it is on its way. */
  progress?: number;
  problem?: string;
  share(file: PickedMedia, details: StoryDetails): Promise<void>;
}

/** Trying again neither uploads nor posts a second time. Leaving the screen stops the upload. */
export function useShareStory(onShared: () => void): Sharing {
  const dispatch = useAppDispatch();
  const { mediaPicker } = useDevice();
  const [createPost] = postsApi.useCreatePostMutation();
  const [progress, setProgress] = useState<number>();
  const [problem, setProblem] = useWording();
  const earlier = useRef<{ clientId?: string; file?: PickedMedia; uploadId?: string }>({});
  const uploading = useRef<AbortController>(undefined);

  useEffect(() => () => uploading.current?.abort(), []);

  async function upload(file: PickedMedia): Promise<string> {
    const { signal } = (uploading.current = new AbortController());
    // A video that this phone cannot draw still goes, without a poster.
    const poster =
      file.kind === 'video' ? await mediaPicker.posterOf(file).catch(() => undefined) : undefined;
    return dispatch(uploadWithPoster({ file, poster }, { signal, onProgress: setProgress }));
  }

  async function send(file: PickedMedia, { reach, ...details }: StoryDetails): Promise<void> {
    const before = earlier.current;
    const uploadId = before.uploadId ?? (await upload(file));
    const clientId = before.clientId ?? uuid();
    earlier.current = { clientId, file, uploadId };
    setProgress(1);
    const body = newPost.parse({
      ...details,
      ...toPostFields(reach),
      clientId,
      type: 'story',
      uploadIds: [uploadId],
    });
    const story = await createPost(body).unwrap();
    const isSame = story.isHighlight === body.isHighlight && isAsSent(story, body);
    if (!before.clientId || isSame) return onShared();
    earlier.current = {};
    setProblem((t) => t('compose.postedEarlier'));
  }

  return {
    progress,
    problem,
    async share(file, details) {
      // Another picture is another story.
      if (earlier.current.file !== file) earlier.current = {};
      setProblem(undefined);
      setProgress(0);
      await send(file, details).catch((error: unknown) => {
        if (!mayPass(error)) earlier.current = {};
        setProblem((t) => t('stories.creator.failed', { reason: reasonOf(error)(t) }));
      });
      setProgress(undefined);
    },
  };
}
