import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../../api/OfflineNotice';
import { SearchField } from '../../components/SearchField';
import { Stack } from '../../components/Stack';
import { useSearch } from '../../components/useSearch';
import { PersonRow } from './PersonRow';
import { SearchResults } from './SearchResults';
import { Suggestions } from './Suggestions';

interface Props {
  /** For choosing whom to write to. Until something is typed, the people you follow come first. */
  onMessage?(userId: string): void;
}

export function PeopleSearch({ onMessage }: Props): ReactElement {
  const { t } = useTranslation();
  const { query, field, restart } = useSearch();
  return (
    <Stack grow gap="md">
      <Stack gutter gap="sm">
        <SearchField {...field} label={t('people.search')} placeholder={t('people.searchHint')} />
        <OfflineNotice />
      </Stack>
      {query || onMessage ? (
        <SearchResults
          title={query ? undefined : t('people.suggested')}
          query={query}
          renderRow={(profile) => <PersonRow profile={profile} onMessage={onMessage} />}
          onSearch={restart}
        />
      ) : (
        <Suggestions onSearch={restart} />
      )}
    </Stack>
  );
}
