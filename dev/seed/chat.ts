import { randomUUID } from 'node:crypto';
import { second } from '@meanwhile/backend/src/adapters/clock';
import type { ChatRequest } from '@meanwhile/backend/src/adapters/model/model';
import { markRead } from '@meanwhile/backend/src/features/messages/conversations';
import { sendMessage } from '@meanwhile/backend/src/features/messages/send';
import { timings } from '@meanwhile/contract';
import { readPrompt } from '../server/standIn/readPrompt';
import type { Attachment } from './attachments';
import type { Handle } from './cast';
import type { Scene } from './scene';
import type { Stage } from './stage';

/** What a Digital Self wrote when the wait was up, and the titles of the notes that it drew on. */
export interface SelfLine {
  reply: string | null;
  sources?: string[];
  needsOwner?: boolean;
}

type Line = [speaker: Handle, sent: string | Attachment] | SelfLine;

const typingMs = 45 * second;

function modelOutput(request: ChatRequest, line: SelfLine): string {
  const { reply, sources = [], needsOwner = false } = line;
  const used = readPrompt(request).notes.filter(({ title }) => sources.includes(title));
  return JSON.stringify({ reply, notes: used.map(({ note }) => note), needsOwner });
}

export function selfWrites(stage: Stage, line: SelfLine): Promise<void> {
  return stage.wait(timings.replyWaitMs, async (request) => modelOutput(request, line));
}

/** Whoever writes has read the thread up to there. */
export function chat(one: Handle, other: Handle, lines: Line[]): Scene['play'] {
  return async (stage) => {
    const { ctx, ids } = stage;
    const { id } = await stage.call(one, 'openConversation', { body: { userId: ids[other] } });
    for (const line of lines) {
      if (!Array.isArray(line)) {
        await selfWrites(stage, line);
        continue;
      }
      const [speaker, sent] = line;
      await stage.wait(typingMs);
      await markRead(ctx, ids[speaker], id, undefined);
      await sendMessage(ctx, ids[speaker], {
        clientId: randomUUID(),
        conversationId: id,
        ...(typeof sent === 'string' ? { kind: 'text', body: sent } : await sent(stage, speaker)),
      });
    }
  };
}

export function reads(reader: Handle, ...peers: Handle[]): Scene['play'] {
  return async (stage) => {
    for (const peer of peers) {
      const body = { userId: stage.ids[peer] };
      const { id } = await stage.call(reader, 'openConversation', { body });
      await markRead(stage.ctx, stage.ids[reader], id, undefined);
    }
  };
}
