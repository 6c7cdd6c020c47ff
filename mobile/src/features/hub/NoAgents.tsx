import type { HubCategory } from '@meanwhile/contract';
import Compass from 'lucide-react-native/icons/compass';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useAppNavigation } from '../../navigation/useAppNavigation';

interface Props {
  query: string;
  category?: HubCategory;
  onShowAll(): void;
}

function causeOf({ query, category }: Props): 'search' | 'all' | 'friends' | 'category' {
  if (query) return 'search';
  if (!category) return 'all';
  return category === 'friends' ? category : 'category';
}

export function NoAgents(props: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const cause = causeOf(props);
  const isNarrowed = cause === 'search' || cause === 'category';
  return (
    <EmptyState
      icon={cause === 'search' ? SearchX : Compass}
      title={t(`hub.empty.${cause}.title`)}
      message={t(`hub.empty.${cause}.message`)}
      action={{
        label: t(`hub.empty.${cause}.action`),
        onPress: isNarrowed ? props.onShowAll : () => navigation.navigate('PeopleSearch'),
      }}
    />
  );
}
