import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../api/OfflineNotice';
import { Header } from '../components/Header';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { Stack } from '../components/Stack';
import { useSearch } from '../components/useSearch';
import { ConversationList } from '../features/chat/list/ConversationList';
import { SelfStatusBar } from '../features/self/SelfStatusBar';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { query, field } = useSearch();
  const findPeople = (): void => navigation.navigate('NewConversation');

  return (
    <Screen>
      <Header
        title={t('chat.title')}
        actions={
          <IconButton icon={SquarePen} label={t('chat.newConversation')} onPress={findPeople} />
        }
      />
      <Stack grow gap="sm">
        <Stack gutter gap="sm">
          <SearchField {...field} label={t('chat.list.search')} placeholder={t('common.search')} />
          <OfflineNotice />
          <SelfStatusBar />
        </Stack>
        <ConversationList query={query} onFindPeople={findPeople} />
      </Stack>
    </Screen>
  );
}
