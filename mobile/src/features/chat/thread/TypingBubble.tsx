import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../app/hooks';
import { typing } from '../state/typing';
import { DotsBubble } from './DotsBubble';

interface Props {
  conversationId: string;
  peerName: string;
}

export function TypingBubble({ conversationId, peerName }: Props): ReactElement | null {
  const { t } = useTranslation();
  const isTyping = useAppSelector((state) => typing.selectors.in(state, conversationId));
  return isTyping ? <DotsBubble label={t('chat.isTyping', { name: peerName })} /> : null;
}
