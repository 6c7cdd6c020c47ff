import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { addListener, removeListener } from '@reduxjs/toolkit';
import { useEffect, useRef, type Ref } from 'react';
import { useAppDispatch } from '../../app/hooks';
import type { TabRoutes } from '../../navigation/routes';
import type { ListHandle } from '../posts/list/EntryList';
import { posts } from '../posts/state/posts';

export type TopHandle = Pick<ListHandle, 'scrollToTop' | 'refresh'>;

/** Takes a feed to its top on returning from a new post, and refreshes it when its tab is tapped again. */
export function useBackToTop<Handle extends TopHandle = ListHandle>(): Ref<Handle> {
  const dispatch = useAppDispatch();
  const tabs = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  const list = useRef<Handle>(null);

  useEffect(
    () =>
      tabs.addListener('tabPress', () => {
        if (!tabs.isFocused()) return;
        list.current?.scrollToTop();
        list.current?.refresh();
      }),
    [tabs],
  );

  useEffect(() => {
    let hasPosted = false;
    const listener = {
      actionCreator: posts.actions.written,
      effect({ payload: { post } }: ReturnType<typeof posts.actions.written>): void {
        hasPosted ||= !post.replyToId;
      },
    };
    dispatch(addListener(listener));
    const stop = tabs.addListener('focus', () => {
      if (hasPosted) list.current?.scrollToTop();
      hasPosted = false;
    });
    return () => {
      stop();
      dispatch(removeListener(listener));
    };
  }, [dispatch, tabs]);

  return list;
}
