import type { Post } from '@meanwhile/contract';
import type { ReactElement, ReactNode } from 'react';
import { Photo } from '../../media/Photo';
import { OverlayView } from './OverlayView';
import { Stage } from './Stage';

interface Props {
  post: Post;
  /** The clip, which lies over its poster. */
  children?: ReactNode;
}

export function MomentStage({ post: { media, edits }, children }: Props): ReactElement {
  const picture = (
    <>
      <Photo url={media[0]?.thumbnailUrl ?? null} placeholder={media[0]?.placeholder} />
      {children}
    </>
  );
  return (
    <Stage picture={picture} filter={edits?.filter}>
      {edits?.overlays.map((overlay, index) => (
        <OverlayView key={index} overlay={overlay} />
      ))}
    </Stage>
  );
}
