import type { Person } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { sizes } from '../../theme/tokens';

export function PersonSummary({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const { avatarUrl, displayName, handle } = person;
  return (
    <Row gap="md" style={{ minHeight: sizes.touch }}>
      <Avatar name={displayName} url={avatarUrl} />
      <Stack grow align="flex-start">
        <Text variant="strong" numberOfLines={1}>
          {displayName}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={1}>
          {t('people.handle', { handle })}
        </Text>
      </Stack>
    </Row>
  );
}
