import type { Person } from '@meanwhile/contract';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../app/hooks';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { selectMyId } from '../../session/sessionSlice';

export function RepostLine({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const isMe = useAppSelector(selectMyId) === person.id;
  return (
    <Row gap="sm">
      <Icon icon={Repeat2} size="sm" tone="muted" />
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {isMe ? t('posts.repostedByYou') : t('posts.repostedBy', { name: person.displayName })}
      </Text>
    </Row>
  );
}
