import type { Profile } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { PersonSummary } from './PersonSummary';
import { useFollow } from './useFollow';

interface Props {
  profile: Profile;
  onChoose(userId: string): void;
}

export function PersonRow({ profile, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const { isFollowing, toggle } = useFollow(profile);
  const { id, displayName: name } = profile;
  return (
    <Card compact>
      <Row gap="sm">
        <Stack grow>
          <Tappable aria-label={t('people.message', { name })} onPress={() => onChoose(id)}>
            <PersonSummary person={profile} />
          </Tappable>
        </Stack>
        <Button
          compact
          variant={isFollowing ? 'secondary' : 'primary'}
          label={t(isFollowing ? 'people.following' : 'people.follow')}
          aria-label={t(isFollowing ? 'people.followingName' : 'people.followName', { name })}
          onPress={toggle}
        />
      </Row>
    </Card>
  );
}
