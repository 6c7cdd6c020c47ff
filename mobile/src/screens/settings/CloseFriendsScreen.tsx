import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../../api/OfflineNotice';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useSearch } from '../../components/useSearch';
import { SearchResults } from '../../features/people/SearchResults';
import { CloseFriendList } from '../../features/settings/CloseFriendList';
import { FriendChoice } from '../../features/settings/FriendChoice';
import type { ScreenProps } from '../../navigation/routes';

export function CloseFriendsScreen({ navigation }: ScreenProps<'CloseFriends'>): ReactElement {
  const { t } = useTranslation();
  const { query, field, restart } = useSearch();
  return (
    <Screen bleedBottom>
      <Header title={t('settings.closeFriends.title')} onBack={navigation.goBack} />
      <Stack grow gap="md">
        <Stack gutter gap="md">
          <Text variant="small" tone="muted">
            {t('settings.closeFriends.lead')}
          </Text>
          <SearchField {...field} label={t('settings.closeFriends.search')} />
          <OfflineNotice message={t('settings.offline')} />
        </Stack>
        {query ? (
          <SearchResults
            query={query}
            renderRow={(profile) => <FriendChoice profile={profile} />}
            onSearch={restart}
          />
        ) : (
          <CloseFriendList onSearch={restart} />
        )}
      </Stack>
    </Screen>
  );
}
