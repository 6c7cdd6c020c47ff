import type { Conversation } from '@meanwhile/contract';
import Clock from 'lucide-react-native/icons/clock';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '../../../app/hooks';
import { Icon } from '../../../components/Icon';
import { SelfBadge } from '../../../components/SelfBadge';
import { Text } from '../../../components/Text';
import { formatDuration } from '../../../i18n/dates';
import type { Tone } from '../../../theme/tones';
import { useChatRole } from '../../agentChat/useChatRole';
import { drafts } from '../state/drafts';
import { outbox } from '../state/outbox';
import { typing } from '../state/typing';
import { summarize } from '../summarize';
import { toEntry } from '../thread/timeline';
import { useTimeLeft } from '../useTimeLeft';
import { kindIcons } from './kindIcons';

/** The second line of a row: whatever matters most about the conversation now. */
export function Preview({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const { blockedByYou, replyDueAt } = conversation;

  if (blockedByYou) return <Excerpt text={t('chat.list.blocked')} />;
  if (replyDueAt) return <Countdown replyDueAt={replyDueAt} />;
  return <Latest conversation={conversation} />;
}

function Latest({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const { id, agentId, lastMessage, peer } = conversation;
  const outboxKey = (useChatRole(conversation) === 'visitor' && agentId) || id;
  const isTyping = useAppSelector((state) => typing.selectors.in(state, id));
  const draft = useAppSelector((state) => drafts.selectors.in(state, outboxKey).trim());
  const unsent = useAppSelector((state) => outbox.selectors.in(state, outboxKey).at(-1));

  if (isTyping) return <Excerpt tone="accent" text={t('chat.typing')} />;
  if (unsent?.refusal) {
    return (
      <Excerpt
        lead={<Lead tone="danger" label={t('chat.list.notSent')} />}
        text={summarize(toEntry(unsent), t)}
      />
    );
  }
  if (draft)
    return <Excerpt lead={<Lead tone="accent" label={t('chat.list.draft')} />} text={draft} />;
  if (unsent) {
    const text = t('chat.list.fromYou', { text: summarize(toEntry(unsent), t) });
    return <Excerpt lead={<Icon icon={Clock} size="xs" tone="muted" />} text={text} />;
  }
  if (!lastMessage) return <Excerpt text={t('chat.list.deleted')} />;

  const { byAgent, kind, senderId } = lastMessage;
  const text = summarize(lastMessage, t);
  if (byAgent) return <Excerpt lead={<SelfBadge />} text={text} />;
  return (
    <Excerpt
      lead={kind === 'text' ? undefined : <Icon icon={kindIcons[kind]} size="sm" tone="muted" />}
      text={senderId === peer.id ? text : t('chat.list.fromYou', { text })}
    />
  );
}

function Countdown({ replyDueAt }: { replyDueAt: string }): ReactElement {
  const { t } = useTranslation();
  const leftMs = useTimeLeft(replyDueAt);
  return (
    <>
      <Icon icon={Timer} size="sm" tone="self" />
      <Text variant="label" tone="self" numberOfLines={1}>
        {leftMs
          ? t('chat.list.repliesIn', { time: formatDuration(leftMs) })
          : t('chat.list.writing')}
      </Text>
    </>
  );
}

function Lead({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant="label" tone={tone} numberOfLines={1}>
        {t('chat.list.lead', { label })}
      </Text>
    </View>
  );
}

interface ExcerptProps {
  text: string;
  lead?: ReactElement;
  tone?: Tone;
}

function Excerpt({ text, lead, tone = 'muted' }: ExcerptProps): ReactElement {
  return (
    <>
      {lead}
      <Text variant="small" tone={tone} numberOfLines={1}>
        {text.replace(/\s+/g, ' ')}
      </Text>
    </>
  );
}
