import type { Decision } from '@meanwhile/contract';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useAgo } from '../../i18n/useAgo';
import { makeStyles } from '../../theme/makeStyles';
import { PersonSummary } from '../people/PersonSummary';
import { actionLooks } from './actionLooks';
import { undoOf } from './undoOf';

interface Props {
  decision: Decision;
  onUndo(): void;
}

export function DecisionCard({ decision, onUndo }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const ago = useAgo(decision.createdAt);
  const { about, action, excerpt, isInForce, moderator, reason, subject } = decision;
  return (
    <Card role="article" gap="md">
      <Row wrap gap="sm">
        <Tag {...actionLooks[action]} label={t(`moderation.actions.${action}.done`)} />
        {about && <Tag tone="accent" label={t(`moderation.kinds.${about}`)} />}
      </Row>
      <PersonSummary person={subject} />
      {excerpt && (
        <Card compact gap="xs" style={styles.inset}>
          {excerpt.text ? <Text variant="small">{excerpt.text}</Text> : null}
          <Text variant="caption" tone="muted">
            {t('moderation.excerpt', { count: excerpt.mediaCount })}
          </Text>
        </Card>
      )}
      {reason ? <Text variant="small">{t('moderation.quote', { words: reason })}</Text> : null}
      <Text variant="caption" tone="muted">
        {t('moderation.decidedBy', { name: moderator.displayName, ago })}
      </Text>
      {isInForce && (
        <Button
          compact
          icon={Undo2}
          variant="secondary"
          label={t(`moderation.actions.${undoOf(decision)}.label`)}
          onPress={onUndo}
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({ inset: { backgroundColor: colors.background } }));
