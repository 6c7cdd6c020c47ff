import type { Media } from '@meanwhile/contract';
import { useContext, useState, type ReactElement } from 'react';
import { useIsOnline } from '../../../api/useIsOnline';
import { useIsInView } from '../../../navigation/useIsInView';
import { Photo } from '../../media/Photo';
import { Video } from '../../media/Video';
import { InViewContext } from '../list/InViewContext';

interface Props {
  postId: string;
  media: Media;
  isCurrent: boolean;
}

export function Slide({ postId, media, isCurrent }: Props): ReactElement {
  const isVideo = media.kind === 'video';
  return (
    <>
      <Photo
        url={media.thumbnailUrl ?? (isVideo ? null : media.url)}
        placeholder={media.placeholder}
      />
      {isVideo && isCurrent && <SilentClip key={media.url} postId={postId} media={media} />}
    </>
  );
}

/** Holds a player only while its post can be seen. */
export function SilentClip({ postId, media }: Omit<Props, 'isCurrent'>): ReactElement | null {
  const isOnScreen = useContext(InViewContext).includes(postId);
  const isInFront = useIsInView();
  const isOnline = useIsOnline();
  return isOnScreen && isInFront && isOnline ? <Loop media={media} /> : null;
}

function Loop({ media }: { media: Media }): ReactElement | null {
  const [state, setState] = useState<'loading' | 'ready' | 'failed'>('loading');
  if (state === 'failed') return null;
  return (
    <Video
      url={media.url}
      posterUrl={media.thumbnailUrl}
      fit="cover"
      muted
      repeat
      paused={state === 'loading'}
      onLoad={() => setState('ready')}
      onError={() => setState('failed')}
    />
  );
}
