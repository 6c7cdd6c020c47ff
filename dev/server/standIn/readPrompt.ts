import type { ChatRequest } from '@meanwhile/backend/src/adapters/model/model';
import {
  instructions,
  settingRules,
  silenceAllowed,
} from '@meanwhile/backend/src/features/agents/writing/instructions';
import type {
  Line,
  NoteLine,
  SceneLine,
} from '@meanwhile/backend/src/features/agents/writing/lines';
import type { Unseen } from '@meanwhile/backend/src/features/agents/writing/types';

export interface Situation {
  scene: SceneLine;
  toneSamples: string[];
  avoidTopics: string[];
  notes: NoteLine[];
  /** What the person wrote last before the new messages. */
  askedBefore: string;
  asked: string;
  /** What came with the new messages. */
  unseen: Unseen[];
  /** The name of a file that was read for it. */
  fileName?: string;
  mayStaySilent: boolean;
  isGreeting: boolean;
}

export function readPrompt({ messages }: ChatRequest): Situation {
  const rows = messages.flatMap(({ content }) => content.replace(instructions, '').split('\n'));
  const lines = rows.filter((row) => row.startsWith('{')).map((row): Line => JSON.parse(row));
  const scene = lines.find((line) => 'ownerName' in line);
  if (!scene) throw new Error('The stand-in model only writes a Digital Self’s replies.');

  const written = lines
    .filter((line) => 'from' in line)
    .filter((line) => line.from === 'person' && !('file' in line));
  // A post or a file is read like a note, under a number that names none.
  const given = lines
    .flatMap((line) => {
      if ('file' in line) return line.text;
      return 'post' in line ? line.post : [];
    })
    .map((text) => ({ note: 0, title: '', text }));
  return {
    scene,
    toneSamples: lines.flatMap((line) => ('toneSample' in line ? line.toneSample : [])),
    avoidTopics: lines.flatMap((line) => ('avoidTopic' in line ? line.avoidTopic : [])),
    notes: [...lines.filter((line) => 'note' in line), ...given],
    askedBefore: written.findLast((line) => !line.new)?.text ?? '',
    asked: written.flatMap((line) => (line.new ? line.text : [])).join('\n'),
    unseen: written.flatMap((line) => (line.new && line.unseen) ?? []),
    fileName: lines.find((line) => 'file' in line)?.file,
    mayStaySilent: rows.includes(silenceAllowed),
    isGreeting: rows.includes(settingRules.greeting),
  };
}
