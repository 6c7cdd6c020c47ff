import type { Profile } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReason } from '../../api/useReason';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { useToast } from '../../components/useToast';
import { peopleApi } from '../people/peopleApi';
import { PersonSummary } from '../people/PersonSummary';

export function FriendChoice({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const reasonFor = useReason();
  const [setCloseFriend, { isLoading }] = peopleApi.useSetCloseFriendMutation();
  const { id, displayName: name, isCloseFriend } = profile;
  const action = isCloseFriend ? 'remove' : 'add';

  async function toggle(): Promise<void> {
    const { error } = await setCloseFriend({ id, isOn: !isCloseFriend });
    if (error) toast.error(reasonFor(error));
  }

  return (
    <Card compact>
      <Row gap="sm">
        <Stack grow>
          <PersonSummary person={profile} />
        </Stack>
        <Button
          compact
          variant={isCloseFriend ? 'secondary' : 'primary'}
          label={t(`settings.closeFriends.${action}`)}
          aria-label={t(`settings.closeFriends.${action}Name`, { name })}
          loading={isLoading}
          onPress={toggle}
        />
      </Row>
    </Card>
  );
}
