import type { Post } from '@meanwhile/contract';
import { useIsFocused } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView, type TextInput } from 'react-native';
import { useReason } from '../../../api/useReason';
import { useAppDispatch } from '../../../app/hooks';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Sheet } from '../../../components/Sheet';
import { spacing } from '../../../theme/tokens';
import { useEntries } from '../../posts/list/useEntries';
import { postsApi } from '../../posts/postsApi';
import { RepliesSkeleton } from '../../posts/replies/RepliesSkeleton';
import { ReplyComposer } from '../../posts/replies/ReplyComposer';
import { ReplyThread } from '../../posts/replies/ReplyThread';
import { changeReply } from '../../posts/replies/useReplyDraft';
import { useWatching } from '../../posts/replies/useWatching';
import { ReportProvider } from '../../reports/ReportProvider';

interface Props {
  postId: string;
  onClose(): void;
}

/** Steps aside while a profile or a thread that it led to is on top. */
export function RepliesSheet({ postId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reasonFor = useReason();
  const isFocused = useIsFocused();
  const field = useRef<TextInput>(null);
  const scroller = useRef<ScrollView>(null);
  const query = postsApi.useListRepliesInfiniteQuery(postId, useWatching());
  const replies = useEntries(query);

  function answer(replyToId: string): void {
    dispatch(changeReply(postId, { replyToId }));
    field.current?.focus();
  }

  function show({ replyToId }: Post): void {
    if (replyToId === postId) requestAnimationFrame(() => scroller.current?.scrollToEnd());
  }

  function whileEmpty(): ReactElement {
    const { currentData, error, isFetching, refetch } = query;
    if (currentData) return <EmptyState icon={MessageCircle} message={t('posts.replies.empty')} />;
    if (!error) return <RepliesSkeleton gutter={false} />;
    return <ErrorState reason={reasonFor(error)} retrying={isFetching} onRetry={refetch} />;
  }

  return (
    <Sheet
      visible={isFocused}
      title={t('posts.replies.title')}
      scrollRef={scroller}
      onClose={onClose}
      footer={
        <View style={styles.composer}>
          <ReplyComposer ref={field} postId={postId} onSent={show} />
        </View>
      }
    >
      <ReportProvider>
        {replies.map((entry) => (
          <ReplyThread key={entry.id} entry={entry} onAnswer={answer} />
        ))}
      </ReportProvider>
      {replies.length === 0 && whileEmpty()}
      {query.hasNextPage && (
        <Button
          variant="ghost"
          label={t('posts.showMore')}
          loading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  composer: { marginHorizontal: -spacing.md, marginVertical: -spacing.sm },
});
