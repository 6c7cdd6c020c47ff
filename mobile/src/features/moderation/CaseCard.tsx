import type { CaseAction, ModerationCase } from '@meanwhile/contract';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useAgo } from '../../i18n/useAgo';
import { PersonSummary } from '../people/PersonSummary';
import { ReportedContent } from './ReportedContent';

interface Props {
  item: ModerationCase;
  onAction(action: CaseAction): void;
}

export function CaseCard({ item, onAction }: Props): ReactElement {
  const { t } = useTranslation();
  const ago = useAgo(item.createdAt);
  const { actions, author, count, reasons, snapshot } = item;
  const categories = [...new Set(reasons.map(({ category }) => category))];
  return (
    <Card role="article" gap="md">
      <Row wrap gap="sm">
        <Tag label={t(`moderation.kinds.${snapshot.kind}`)} tone="accent" />
        <Tag icon={Flag} label={t('moderation.reports', { count })} tone="warning" />
        <Text variant="caption" tone="muted" align="right" style={styles.wide}>
          {ago}
        </Text>
      </Row>
      <PersonSummary person={author} />
      <ReportedContent item={item} />
      {categories.map((category) => (
        <Stack key={category} gap="xxs">
          <Text variant="label">{t(`reports.categories.${category}`)}</Text>
          {reasons
            .filter((given) => given.category === category && given.reason)
            .map(({ reason }, index) => (
              <Text key={index} variant="small" tone="muted">
                {t('moderation.quote', { words: reason })}
              </Text>
            ))}
        </Stack>
      ))}
      <Row wrap gap="sm">
        {actions.map((action) => (
          <Button
            key={action}
            compact
            label={t(`moderation.actions.${action}.label`)}
            variant={action === 'ban' ? 'danger' : 'secondary'}
            onPress={() => onAction(action)}
            style={styles.wide}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ wide: { flexGrow: 1 } });
