import type { Person } from '@meanwhile/contract';
import type { ComponentProps, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PagedRows } from '../../components/PagedRows';
import { Stack } from '../../components/Stack';
import { PeopleSkeleton } from './PeopleSkeleton';

interface Props<Item> {
  list: ComponentProps<typeof PagedRows>['list'] & { currentData?: { pages: { items: Item[] }[] } };
  title?: string;
  renderRow(person: Item): ReactElement;
  empty: ReactElement;
}

/** A paged list of people that fills the rest of a screen. */
export function PeopleList<Item extends Person>(props: Props<Item>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const people = props.list.currentData?.pages.flatMap((page) => page.items) ?? [];
  return (
    <Stack grow>
      <PagedRows {...props} rows={people} skeleton={<PeopleSkeleton />} bottomInset={bottom} />
    </Stack>
  );
}
