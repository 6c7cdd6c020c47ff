import type { Person } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { sizes } from '../../theme/tokens';

interface Props {
  person: Person;
  note?: string;
  hideAvatar?: boolean;
}

export function PersonSummary({ person, note, hideAvatar }: Props): ReactElement {
  const { t } = useTranslation();
  const { avatarUrl, displayName, handle } = person;
  return (
    <Row gap="md" style={{ minHeight: sizes.touch }}>
      {!hideAvatar && <Avatar name={displayName} url={avatarUrl} />}
      <Stack grow align="flex-start">
        <Text variant="strong" numberOfLines={1}>
          {displayName}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={1}>
          {t('people.handle', { handle })}
        </Text>
        {note ? (
          <Text variant="caption" tone="accent">
            {note}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}
