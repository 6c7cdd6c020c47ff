import type { Post } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { FilterLayer } from '../stage/FilterLayer';

const BLUR = 20;

/** Carries a Moment's colours to the edges of a screen that is not 9:16. */
export function Backdrop({ post: { media, edits } }: { post: Post }): ReactElement {
  const uri = media[0]?.thumbnailUrl;
  return (
    <View aria-hidden style={styles.backdrop}>
      {uri ? (
        <Image source={{ uri }} blurRadius={BLUR} resizeMode="stretch" style={styles.picture} />
      ) : null}
      <FilterLayer filter={edits?.filter} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  picture: { position: 'absolute', inset: -2 * BLUR },
});
