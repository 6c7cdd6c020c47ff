import type { Post } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { FilterLayer } from '../stage/FilterLayer';
import { usePlayerInsets } from './usePlayerInsets';

const BLUR = 20;

/** Carries a Moment's colours to the edges of a screen that is not 9:16. */
export function Backdrop({ post: { media, edits } }: { post: Post }): ReactElement {
  const insets = usePlayerInsets();
  const uri = media[0]?.thumbnailUrl;
  // The upper copy is level with the stage, so a horizon runs on past the clip's sides.
  const copies = [styles.picture, [StyleSheet.absoluteFill, insets]];
  return (
    <View aria-hidden style={styles.backdrop}>
      {uri
        ? copies.map((style, index) => (
            <Image
              key={index}
              source={{ uri }}
              blurRadius={BLUR}
              resizeMode="stretch"
              style={style}
            />
          ))
        : null}
      <FilterLayer filter={edits?.filter} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  picture: { position: 'absolute', inset: -2 * BLUR },
});
