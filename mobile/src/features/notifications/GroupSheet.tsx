import type { NotificationGroup } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { PersonSummary } from '../people/PersonSummary';

interface Props {
  group: NotificationGroup;
  onChoose(personId: string): void;
  onClose(): void;
}

/** The people of a group whose subjects they are, such as new followers. */
export function GroupSheet({ group, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { kind, actor, others, otherCount } = group;
  const unlisted = otherCount - others.length;
  return (
    <Sheet
      visible
      title={t(`notifications.kind.${kind}`, { count: otherCount + 1 })}
      onClose={onClose}
    >
      {[actor, ...others].map((person) => (
        <Tappable
          key={person.id}
          aria-label={person.displayName}
          onPress={() => onChoose(person.id)}
        >
          <PersonSummary person={person} />
        </Tappable>
      ))}
      {unlisted > 0 && (
        <Text variant="small" tone="muted" align="center">
          {t('notifications.unlisted', { count: unlisted })}
        </Text>
      )}
    </Sheet>
  );
}
