import type { Suggestion } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NobodyFound } from './NobodyFound';
import { peopleApi } from './peopleApi';
import { PeopleList } from './PeopleList';
import { PersonRow } from './PersonRow';

export function Suggestions({ onSearch }: { onSearch(): void }): ReactElement {
  const { t } = useTranslation();
  const list = peopleApi.useSuggestPeopleInfiniteQuery();

  function reasonFor({ followsYou, sharedFollows: count }: Suggestion): string | undefined {
    if (followsYou) return t('profile.followsYou');
    return count ? t('people.sharedFollows', { count }) : undefined;
  }

  return (
    <PeopleList
      list={list}
      title={t('people.suggested')}
      renderRow={(person) => <PersonRow profile={person} note={reasonFor(person)} />}
      empty={<NobodyFound onSearch={onSearch} />}
    />
  );
}
