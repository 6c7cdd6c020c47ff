import type { Profile } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { useOpenProfile } from '../profile/useOpenProfile';
import { useMe } from '../session/useMe';
import { FollowButton } from './FollowButton';
import { PersonSummary } from './PersonSummary';

interface Props {
  profile: Profile;
  /** Why this person is listed. */
  note?: string;
  /** Makes a tap start a conversation instead of opening the profile. */
  onMessage?(userId: string): void;
}

export function PersonRow({ profile, note, onMessage }: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const openProfile = useOpenProfile();
  const { id, displayName: name } = profile;
  return (
    <Card compact>
      <Row gap="sm">
        <Stack grow>
          <Tappable
            aria-label={t(onMessage ? 'people.message' : 'profile.open', { name })}
            onPress={() => (onMessage ?? openProfile)(id)}
          >
            <PersonSummary person={profile} note={note} />
          </Tappable>
        </Stack>
        {id !== me.id && <FollowButton profile={profile} />}
      </Row>
    </Card>
  );
}
