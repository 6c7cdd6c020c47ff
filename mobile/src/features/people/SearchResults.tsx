import type { Profile } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { NobodyFound } from './NobodyFound';
import { peopleApi } from './peopleApi';
import { PeopleList } from './PeopleList';

interface Props {
  title?: string;
  query: string;
  renderRow(profile: Profile): ReactElement;
  onSearch(): void;
}

export function SearchResults({ title, query, renderRow, onSearch }: Props): ReactElement {
  const list = peopleApi.useSearchPeopleInfiniteQuery(query);
  return (
    <PeopleList
      list={list}
      title={title}
      renderRow={renderRow}
      empty={<NobodyFound query={query} onSearch={onSearch} />}
    />
  );
}
