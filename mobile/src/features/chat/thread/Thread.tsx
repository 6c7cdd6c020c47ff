import type { Conversation } from '@meanwhile/contract';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { OfflineNotice } from '../../../api/OfflineNotice';
import { Notice } from '../../../components/Notice';
import { useIsFollowing } from '../../people/useIsFollowing';
import { ChatDock } from './ChatDock';
import { ChatPattern } from './ChatPattern';
import { noticeMargins } from './noticeMargins';
import { Transcript } from './Transcript';

export function Thread({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const { id, kind, peer } = conversation;
  const hasCallButtons = useIsFollowing(peer.id);
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
      <ChatPattern />
      <OfflineNotice
        message={t(hasCallButtons ? 'chat.offlineCalls' : 'chat.offline')}
        style={noticeMargins}
      />
      {kind === 'agent' && (
        <Notice
          icon={Eye}
          message={t('agentChat.ownerSide', { name: peer.displayName })}
          style={noticeMargins}
        />
      )}
      <Transcript conversation={conversation} peer={peer} outboxKey={id} />
      <ChatDock conversation={conversation} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
