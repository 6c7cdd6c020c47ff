import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfflineNotice } from '../api/OfflineNotice';
import { EmptyState } from '../components/EmptyState';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { PostList } from '../features/posts/PostList';
import { postsApi } from '../features/posts/postsApi';
import type { ScreenProps } from '../navigation/routes';
import { spacing } from '../theme/tokens';

export function SavedScreen({ navigation }: ScreenProps<'Saved'>): ReactElement {
  const { t } = useTranslation();
  const query = postsApi.useListSavedPostsInfiniteQuery();
  return (
    <Screen bleedBottom>
      <Header title={t('posts.saved.title')} onBack={navigation.goBack} />
      <OfflineNotice style={styles.notice} />
      <PostList
        query={query}
        empty={
          <EmptyState
            icon={Bookmark}
            title={t('posts.saved.emptyTitle')}
            message={t('posts.saved.empty')}
            action={{
              label: t('posts.gone.action'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Flow' }),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
