import type { AgentDetails } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { SelfBadge } from '../../components/SelfBadge';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles } from '../../theme/makeStyles';
import { useBubbleStyles } from '../chat/thread/useBubbleStyles';
import { RatingLine } from '../hub/RatingLine';

interface Props {
  agent: AgentDetails;
  greeting?: string | null;
}

/** The start of every Agent Chat: who this is, that it is an AI, and how it greets you. */
export function AgentIntro({ agent, greeting }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bubble, theirs, byAgent, badge } = useBubbleStyles();
  const { name, owner, tagline } = agent;
  return (
    <Stack gap="lg" justify="space-between" style={styles.intro}>
      <Card gap="sm" style={styles.card}>
        <Avatar ring name={owner.displayName} url={owner.avatarUrl} size="xl" />
        <Text variant="heading" align="center">
          {name}
        </Text>
        {tagline ? <Text align="center">{tagline}</Text> : null}
        <RatingLine agent={agent} />
        <Text variant="small" tone="muted" align="center">
          {t('agentChat.disclosure', { name: owner.displayName })}
        </Text>
      </Card>
      {greeting ? (
        <Stack
          accessible
          aria-label={t('agentChat.greeting', { name, text: greeting })}
          style={[bubble, theirs, byAgent]}
        >
          <Stack style={badge}>
            <SelfBadge />
          </Stack>
          <Text>{greeting}</Text>
        </Stack>
      ) : null}
    </Stack>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  intro: { flexGrow: 1, padding: spacing.md },
  card: { alignItems: 'center' },
}));
