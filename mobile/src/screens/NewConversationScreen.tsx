import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { useOpenChat } from '../features/chat/useOpenChat';
import { PeopleSearch } from '../features/people/PeopleSearch';
import type { ScreenProps } from '../navigation/routes';

export function NewConversationScreen({
  navigation,
}: ScreenProps<'NewConversation'>): ReactElement {
  const { t } = useTranslation();
  const openChat = useOpenChat((conversationId) => {
    if (navigation.isFocused()) navigation.replace('Chat', { conversationId });
  });
  return (
    <Screen bleedBottom>
      <Header title={t('chat.newConversation')} onBack={navigation.goBack} />
      <PeopleSearch onMessage={openChat} />
    </Screen>
  );
}
