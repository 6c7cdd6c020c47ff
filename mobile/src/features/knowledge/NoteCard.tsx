import type { KnowledgeItem } from '@meanwhile/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Globe from 'lucide-react-native/icons/globe';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';

const audienceIcons = { public: Globe, followers: Users, close_friends: Star };

interface Props {
  item: KnowledgeItem;
  onPress(): void;
}

export function NoteCard({ item: { title, text, audience }, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap="sm" onPress={onPress}>
      <Row gap="sm">
        <Stack grow gap="xxs">
          <Text variant="strong" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={2}>
            {text}
          </Text>
        </Stack>
        <Icon icon={ChevronRight} tone="muted" />
      </Row>
      <Tag
        icon={audienceIcons[audience]}
        tone={audience === 'public' ? 'muted' : 'accent'}
        label={t(`studio.audience.${audience}`)}
      />
    </Card>
  );
}
