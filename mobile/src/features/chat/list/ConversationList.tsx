import MessageCircle from 'lucide-react-native/icons/message-circle';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../../app/hooks';
import { EmptyState } from '../../../components/EmptyState';
import { PagedRows } from '../../../components/PagedRows';
import { useTabBarInset } from '../../../components/useTabBarInset';
import { chatApi, selectConversation } from '../state/chatApi';
import { latestFirst } from '../state/conversationChanges';
import { ConversationRow } from './ConversationRow';

interface Props {
  query: string;
  onFindPeople(): void;
}

export function ConversationList({ query, onFindPeople }: Props): ReactElement {
  const { t } = useTranslation();
  const list = chatApi.useListConversationIdsInfiniteQuery(query);
  const ids = [...new Set(list.data?.pages.flatMap((page) => page.items))];
  const conversations = useAppSelector(
    (state) => ids.flatMap((id) => selectConversation(state, id) ?? []).sort(latestFirst),
    shallowEqual,
  );
  const nothing = query
    ? {
        icon: SearchX,
        title: t('chat.list.noMatchTitle'),
        message: t('chat.list.noMatch', { query }),
      }
    : { icon: MessageCircle, title: t('chat.list.emptyTitle'), message: t('chat.list.empty') };

  return (
    <PagedRows
      list={list}
      rows={conversations}
      renderRow={(conversation) => <ConversationRow conversation={conversation} />}
      empty={
        <EmptyState
          {...nothing}
          action={{ label: t('chat.list.findPeople'), onPress: onFindPeople }}
        />
      }
      bottomInset={useTabBarInset()}
    />
  );
}
