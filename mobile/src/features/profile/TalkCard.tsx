import type { FullProfile } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SelfBadge } from '../../components/SelfBadge';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { makeStyles } from '../../theme/makeStyles';
import { AgentSummary } from './AgentSummary';
import { greetingApi } from './greetingApi';

interface Props {
  owner: FullProfile;
  agent: NonNullable<FullProfile['agent']>;
}

/** An agent that is closed to chat may still greet, but its card then leads nowhere. */
export function TalkCard({ owner, agent: { id, name, openToChat } }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const talk = (): void => navigation.navigate('AgentChat', { agentId: id }, { pop: true });
  const greeting = greetingApi.useGreetQuery(owner.id).currentData?.text;
  if (!openToChat && !greeting) return null;

  return (
    <Card tone="self" gap="md" onPress={openToChat ? talk : undefined}>
      <AgentSummary
        isActive
        owner={owner}
        title={openToChat ? t('profile.self.talk') : name}
        subtitle={t('profile.self.talkHint')}
        leadsOn={openToChat}
      />
      {greeting ? (
        <Stack gap="sm" style={styles.greeting}>
          <SelfBadge />
          <Text>{greeting}</Text>
        </Stack>
      ) : null}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  greeting: {
    padding: spacing.md,
    borderRadius: radius.row,
    borderTopLeftRadius: radius.tail,
    borderWidth: sizes.hairline,
    borderColor: colors.selfBorder,
    backgroundColor: colors.selfWash,
  },
}));
