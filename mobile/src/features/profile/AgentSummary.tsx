import type { Person } from '@meanwhile/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowSummary } from '../../components/RowSummary';

interface Props {
  owner: Person;
  title: string;
  subtitle: string;
  isActive: boolean;
  leadsOn: boolean;
}

export function AgentSummary({ owner, isActive, leadsOn, ...words }: Props): ReactElement {
  return (
    <Row gap="md">
      <Avatar name={owner.displayName} url={owner.avatarUrl} ring={isActive} />
      <RowSummary {...words} />
      {leadsOn && <Icon icon={ChevronRight} tone={isActive ? 'self' : 'muted'} />}
    </Row>
  );
}
