import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../../api/OfflineNotice';
import { SearchField } from '../../components/SearchField';
import { SectionTitle } from '../../components/SectionTitle';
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
  const { query, field } = useSearch();
  return (
    <Stack grow gap="md">
      <Stack gutter gap="sm">
        <SearchField {...field} label={t('people.search')} placeholder={t('people.searchHint')} />
        <OfflineNotice />
        {!query && <SectionTitle title={t('people.suggested')} />}
      </Stack>
      {query || onMessage ? (
        <SearchResults
          query={query}
          renderRow={(profile) => <PersonRow profile={profile} onMessage={onMessage} />}
        />
      ) : (
        <Suggestions />
      )}
    </Stack>
  );
}
