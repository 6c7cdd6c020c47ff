import type { AgentAction } from '@meanwhile/contract';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { makeStyles } from '../../../theme/makeStyles';
import { EntryOutcome } from './EntryOutcome';
import { EntryTitle } from './EntryTitle';

interface Props {
  entry: AgentAction;
  onDelete(): void;
}

export function GreetingCard({ entry, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card role="article" gap="sm">
      <Row gap="md">
        <Avatar name="" size="sm" />
        <EntryTitle entry={entry} />
        {entry.reply !== null && (
          <IconButton
            icon={Trash}
            variant="ghost"
            label={t('self.deletion.profile_visit.action')}
            onPress={onDelete}
            style={styles.delete}
          />
        )}
      </Row>
      <EntryOutcome entry={entry} />
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({ delete: { marginRight: -spacing.md } }));
