import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { failedWith } from '../../api/failure';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { MarkIcon } from '../../components/MarkIcon';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ChatPattern } from '../chat/thread/ChatPattern';
import { ChatPlaceholder } from '../chat/thread/ChatPlaceholder';
import { hubApi } from '../hub/hubApi';
import { AgentChatSkeleton } from './AgentChatSkeleton';
import { AgentDock } from './AgentDock';
import { AgentHeader } from './AgentHeader';
import { AgentTranscript } from './AgentTranscript';
import { TermsBar } from './TermsBar';

/** The visitor's side of a chat with someone's Digital Self. */
export function AgentChat({ agentId }: { agentId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const request = hubApi.useGetAgentQuery(agentId);
  const { currentData: agent, error, refetch } = request;
  const isMissing = failedWith(error, 'not_found');

  if (!agent || isMissing) {
    return (
      <Screen>
        <Header divider title={t('agentChat.title')} onBack={navigation.goBack} />
        {isMissing && (
          <EmptyState
            icon={MarkIcon}
            title={t('agentChat.missing.title')}
            message={t('agentChat.missing.message')}
            action={{ label: t('profile.goBack'), onPress: navigation.goBack }}
          />
        )}
        {!isMissing && (error ? <ChatPlaceholder request={request} /> : <AgentChatSkeleton />)}
      </Screen>
    );
  }

  return (
    <Screen>
      <AgentHeader agent={agent} />
      <TermsBar agent={agent} />
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
        <ChatPattern />
        <AgentTranscript agent={agent} />
        <AgentDock agent={agent} onCheckAgain={refetch} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
