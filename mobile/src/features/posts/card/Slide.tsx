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
function SilentClip({ postId, media }: Omit<Props, 'isCurrent'>): ReactElement | null {
  const isOnScreen = useContext(InViewContext).includes(postId);
  const isInFront = useIsInView();
  const isOnline = useIsOnline();
  const [hasFailed, setFailed] = useState(false);
  if (!isOnScreen || !isInFront || !isOnline || hasFailed) return null;
  return (
    <Video
      url={media.url}
      posterUrl={media.thumbnailUrl}
      fit="cover"
      muted
      repeat
      onError={() => setFailed(true)}
    />
  );
}
