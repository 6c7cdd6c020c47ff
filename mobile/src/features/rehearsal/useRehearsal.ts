import type { Audience, RehearsalReply, RehearsalTurn } from '@meanwhile/contract';
import { useState } from 'react';
import { useReason } from '../../api/useReason';
import { useRehearseMutation } from './rehearsalApi';

const EXCHANGES_SENT = 10;

interface Exchange {
  question: string;
  answer?: RehearsalReply;
}

interface Rehearsing {
  exchanges: Exchange[];
  isAnswering: boolean;
  /** Why the last question has no answer. */
  failure?: string;
  ask(question: string): void;
  retry(): void;
}

function turnsOf({ question, answer }: Exchange): RehearsalTurn[] {
  const asked: RehearsalTurn = { author: 'person', text: question };
  return answer?.reply ? [asked, { author: 'agent', text: answer.reply }] : [asked];
}

export function useRehearsal(as: Audience): Rehearsing {
  const reasonFor = useReason();
  const [exchanges, setExchanges] = useState<Exchange[]>([]);
  const [rehearse, { isLoading, error }] = useRehearseMutation();

  async function answerLast(thread: Exchange[]): Promise<void> {
    setExchanges(thread);
    const { data: answer } = await rehearse({
      as,
      turns: thread.slice(-EXCHANGES_SENT).flatMap(turnsOf),
    });
    setExchanges(
      thread.map((exchange) => (exchange === thread.at(-1) ? { ...exchange, answer } : exchange)),
    );
  }

  return {
    exchanges,
    isAnswering: isLoading,
    failure: error && reasonFor(error),
    ask: (question) => void answerLast([...exchanges, { question }]),
    retry: () => void answerLast(exchanges),
  };
}
