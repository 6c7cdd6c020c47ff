import type { Post } from '@meanwhile/contract';
import CornerLeftUp from 'lucide-react-native/icons/corner-left-up';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useCallback, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useAppDispatch } from '../../../app/hooks';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { SectionTitle } from '../../../components/SectionTitle';
import { Stack } from '../../../components/Stack';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { CommentThreadBar } from '../../self/CommentThreadBar';
import { PostCard } from '../card/PostCard';
import { EntryList, type ListHandle } from '../list/EntryList';
import { useEntries } from '../list/useEntries';
import { postsApi } from '../postsApi';
import type { Entry } from '../state/readPosts';
import { RepliesSkeleton } from './RepliesSkeleton';
import { ReplyComposer } from './ReplyComposer';
import { ReplyThread } from './ReplyThread';
import { changeReply } from './useReplyDraft';
import { useWatching } from './useWatching';

/** A post, its replies and the composer. */
export function Discussion({ post: { id, replyToId } }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const list = useRef<ListHandle>(null);
  const field = useRef<TextInput>(null);
  const query = postsApi.useListRepliesInfiniteQuery(id, useWatching());
  const replies = useEntries(query);
  const entries = useMemo(() => [{ id }, ...replies], [id, replies]);

  const answer = useCallback(
    (targetId: string) => {
      dispatch(changeReply(id, { replyToId: targetId }));
      field.current?.focus();
    },
    [dispatch, id],
  );

  function renderEntry(entry: Entry): ReactElement {
    if (entry.id !== id) return <ReplyThread entry={entry} onAnswer={answer} />;
    return (
      <Stack gap="sm">
        {replyToId ? (
          <Button
            compact
            variant="ghost"
            icon={CornerLeftUp}
            label={t('posts.replies.parent')}
            onPress={() => navigation.navigate('Post', { postId: replyToId }, { pop: true })}
          />
        ) : null}
        <PostCard postId={id} onReply={() => answer(id)} />
        {replyToId ? <CommentThreadBar commentId={id} /> : null}
        <SectionTitle title={t('posts.replies.title')} />
      </Stack>
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
      <EntryList
        ref={list}
        query={query}
        entries={entries}
        renderEntry={renderEntry}
        skeleton={<RepliesSkeleton />}
        empty={
          replies.length ? undefined : (
            <EmptyState icon={MessageCircle} message={t('posts.replies.empty')} />
          )
        }
        bottomInset={0}
      />
      <ReplyComposer
        ref={field}
        postId={id}
        onSent={(reply) => reply.replyToId === id && list.current?.scrollToEnd()}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
