import type { Person } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { sizes } from '../../theme/tokens';
import { useIsNarrow } from '../../theme/useIsNarrow';

interface Props {
  person: Person;
  note?: string;
  hideAvatar?: boolean;
  nameLines?: number;
}

export function PersonSummary({ person, note, hideAvatar, nameLines = 2 }: Props): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { avatarUrl, displayName, handle } = person;
  return (
    <Row gap={isNarrow ? 'sm' : 'md'} style={{ minHeight: sizes.touch }}>
      {!hideAvatar && <Avatar name={displayName} url={avatarUrl} size={isNarrow ? 'sm' : 'md'} />}
      <Stack grow align="flex-start">
        <Text variant="strong" numberOfLines={nameLines}>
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
