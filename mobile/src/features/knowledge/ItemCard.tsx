import type { KnowledgeItem } from '@meanwhile/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useToday } from '../../api/useToday';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles } from '../../theme/makeStyles';
import { kindIcons } from './icons';
import { ItemTags } from './ItemTags';
import { hasEnded } from './measures';

interface Props {
  item: KnowledgeItem;
  onPress(): void;
}

export function ItemCard({ item, onPress }: Props): ReactElement {
  const styles = useStyles();
  const isEnded = hasEnded(item.endsOn, useToday());
  return (
    <Card gap="sm" onPress={onPress} style={isEnded && styles.ended}>
      <Row gap="sm">
        <Stack grow gap="xxs">
          <Row gap="sm">
            <Icon icon={kindIcons[item.kind]} size="sm" tone={isEnded ? 'muted' : 'accent'} />
            <Text variant="strong" tone={isEnded ? 'muted' : 'default'} numberOfLines={1}>
              {item.title}
            </Text>
          </Row>
          <Text variant="small" tone="muted" numberOfLines={2}>
            {item.text}
          </Text>
        </Stack>
        <Icon icon={ChevronRight} tone="muted" />
      </Row>
      <ItemTags item={item} />
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ended: { borderStyle: 'dashed', borderColor: colors.track, backgroundColor: colors.clear },
}));
