import type { Person } from '@meanwhile/contract';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReason } from '../../../api/useReason';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ErrorState } from '../../../components/ErrorState';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { RowsSkeleton } from '../../../components/RowsSkeleton';
import { Stack } from '../../../components/Stack';
import { Tappable } from '../../../components/Tappable';
import { NobodyFound } from '../../people/NobodyFound';
import { peopleApi } from '../../people/peopleApi';
import { PersonSummary } from '../../people/PersonSummary';

interface Props {
  query: string;
  chosen: Person[];
  limit: number;
  onToggle(person: Person): void;
  onSearch(): void;
}

export function PeopleChoices({ query, chosen, limit, onToggle, onSearch }: Props): ReactElement {
  const { t } = useTranslation();
  const reasonFor = useReason();
  const list = peopleApi.useSearchPeopleInfiniteQuery(query);
  const people = list.currentData?.pages.flatMap((page) => page.items);
  const isFull = chosen.length >= limit;

  if (!people) {
    return list.error ? (
      <ErrorState
        reason={reasonFor(list.error)}
        retrying={list.isFetching}
        onRetry={list.refetch}
      />
    ) : (
      <RowsSkeleton rows={3} gutter={false} />
    );
  }
  if (!people.length) return <NobodyFound query={query} onSearch={onSearch} />;

  return (
    <>
      {isFull && <Notice message={t('compose.mostPeople', { limit })} />}
      {people.map((person) => {
        const isChosen = chosen.some(({ id }) => id === person.id);
        return (
          <Tappable
            key={person.id}
            role="checkbox"
            aria-checked={isChosen}
            disabled={isFull && !isChosen}
            onPress={() => onToggle(person)}
          >
            <Card compact selected={isChosen}>
              <Row gap="sm">
                <Stack grow>
                  <PersonSummary person={person} />
                </Stack>
                <Icon
                  icon={isChosen ? CircleCheck : Circle}
                  size="lg"
                  tone={isChosen ? 'accent' : 'muted'}
                />
              </Row>
            </Card>
          </Tappable>
        );
      })}
      {list.error ? <Notice tone="danger" message={reasonFor(list.error)} /> : null}
      {list.hasNextPage && (
        <Button
          variant="ghost"
          label={t('compose.morePeople')}
          loading={list.isFetchingNextPage}
          onPress={list.fetchNextPage}
        />
      )}
    </>
  );
}
