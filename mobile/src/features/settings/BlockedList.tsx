import type { Person } from '@meanwhile/contract';
import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIsNarrow } from '../../theme/useIsNarrow';
import { peopleApi } from '../people/peopleApi';
import { PeopleList } from '../people/PeopleList';
import { PersonSummary } from '../people/PersonSummary';
import { useBlockPerson } from '../people/useBlockPerson';

export function BlockedList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = peopleApi.useListBlockedInfiniteQuery();
  return (
    <PeopleList
      list={list}
      renderRow={(person) => <BlockedRow person={person} />}
      empty={
        <EmptyState
          icon={Ban}
          title={t('settings.blocked.emptyTitle')}
          message={t('settings.blocked.empty')}
          action={{ label: t('settings.blocked.leave'), onPress: navigation.goBack }}
        />
      }
    />
  );
}

function BlockedRow({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const [isAsking, setAsking] = useState(false);
  const block = useBlockPerson(person.id, () => setAsking(false));
  const name = person.displayName;
  return (
    <Card compact>
      <Row gap="sm">
        <Stack grow>
          <PersonSummary person={person} hideAvatar={isNarrow} />
        </Stack>
        <Button
          compact
          variant="secondary"
          label={t('settings.blocked.unblock')}
          aria-label={t('settings.blocked.unblockName', { name })}
          onPress={() => setAsking(true)}
        />
      </Row>
      <ConfirmSheet
        visible={isAsking}
        title={t('settings.blocked.question', { name })}
        message={t('settings.blocked.effect')}
        confirmLabel={t('settings.blocked.unblock')}
        loading={block.isPending}
        error={block.failure}
        onConfirm={() => block.setBlocked(false)}
        onClose={() => setAsking(false)}
      />
    </Card>
  );
}
