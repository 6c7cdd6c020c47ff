import type { AgentDetails } from '@meanwhile/contract';
import Hand from 'lucide-react-native/icons/hand';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../../api/OfflineNotice';
import { useIsOnline } from '../../api/useIsOnline';
import { useAppSelector } from '../../app/hooks';
import { Dock } from '../../components/Dock';
import { Notice } from '../../components/Notice';
import { outbox } from '../chat/state/outbox';
import { useWallet } from '../wallet/useWallet';
import { agentChats } from './agentChats';
import { AgentComposer } from './AgentComposer';
import { BreakReminder } from './BreakReminder';
import { PriceGate } from './PriceGate';
import { priceOf } from './priceOf';

interface Props {
  agent: AgentDetails;
  onCheckAgain(): void;
}

/** Under the messages: whatever stands in the way of the next one, then the composer. */
export function AgentDock({ agent, onCheckAgain }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { wallet } = useWallet();
  const { id, isAvailable, name, owner, ownerAnswers } = agent;
  const price = priceOf(agent);
  const agreed = useAppSelector((state) => agentChats.selectors.agreedPrice(state, id));
  const isAsking = useAppSelector((state) => Boolean(outbox.selectors.nextIn(state, id)));
  // Offline, free messages queue like any others. A payment never does.
  const isOpen = isAvailable && (isOnline ? !isAsking : price === 0);
  const isGated = price > Math.min(agreed, wallet?.credits ?? Infinity);

  return (
    <Dock>
      <BreakReminder />
      <OfflineNotice message={t(price ? 'agentChat.offlinePaid' : 'agentChat.offline')} />
      {isOnline && !isAvailable && (
        <Notice
          tone="warning"
          icon={Pause}
          message={t('agentChat.paused', { name })}
          action={{ label: t('agentChat.checkAgain'), onPress: onCheckAgain }}
        />
      )}
      {ownerAnswers && (
        <Notice icon={Hand} message={t('agentChat.takenOver', { name: owner.displayName })} />
      )}
      {isOpen && isGated && <PriceGate agent={agent} agreed={agreed} />}
      <AgentComposer agent={agent} isHeld={!isOpen || isGated} />
    </Dock>
  );
}
