import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';

interface Props {
  /** Without one, there was nobody to suggest. */
  query?: string;
  onSearch(): void;
}

export function NobodyFound({ query, onSearch }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={UserSearch}
      title={t(query ? 'people.noMatchTitle' : 'people.nobodyTitle')}
      message={t(query ? 'people.noMatch' : 'people.nobody', { query })}
      action={{ label: t(query ? 'people.searchAgain' : 'people.startSearch'), onPress: onSearch }}
    />
  );
}
