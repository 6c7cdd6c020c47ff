import { fileURLToPath } from 'node:url';
import {
  clientEvents,
  isRefusalCode,
  Refusal,
  refusalMessages,
  routes,
  type ClientEvent,
  type Route,
} from '@meanwhile/contract';
import { format, resolveConfig } from 'prettier';
import { serverEvents } from './serverEvents';
import { answerShape, inputShape, namedShapes } from './shapes';

export const apiPagePath = fileURLToPath(new URL('../../docs/api.md', import.meta.url));

const introduction = `# API

\`npm run docs:api\` writes this page from [the contract](../contract/src). It lists the
[routes](#routes), the [socket events](#socket-events), the [objects](#objects) that they answer with,
and the [refusals](#refusals).

- Bodies and answers are JSON. Send \`Authorization: Bearer TOKEN\`, unless a route needs no token.
- For the next page of a list, pass its \`nextCursor\` as \`cursor\`.
- In a shape, \`?\` marks an optional field, \`[x]\` a list, and \`(1..50)\` a length or a range.
- [Limits](limits.md) has the sizes and rates. Health checks, media links and Apple's store
  notifications are outside the contract.`;

function code(text: string): string {
  return `\`${text}\``;
}

function table(heading: string[], rows: string[][]): string {
  return [heading, heading.map(() => '-'), ...rows]
    .map((cells) => cells.map((cell) => cell.replaceAll('|', '\\|').replace(/\s+/g, ' ')))
    .map((cells) => `| ${cells.join(' | ')} |`)
    .join('\n');
}

function entry(title: string, summary: string, parts: Record<string, string | undefined>): string {
  const lines = Object.entries(parts).flatMap(([part, shape]) =>
    shape ? [`- ${part}: ${code(shape)}`] : [],
  );
  return `### ${code(title)}\n\n${summary}\n\n${lines.join('\n')}`;
}

function routeEntry({ method, path, summary, isPublic, query, body, answer }: Route): string {
  return entry(`${method} ${path}`, isPublic ? `${summary} Needs no token.` : summary, {
    Query: query && inputShape(query),
    Body: body && inputShape(body),
    Answer: answer ? answerShape(answer) : '204',
  });
}

function eventEntry([name, { summary, payload, answer }]: [string, ClientEvent]): string {
  return entry(name, summary, { Payload: inputShape(payload), Answer: answerShape(answer) });
}

function objectList(): string {
  const answers = Object.values<Route | ClientEvent>({ ...routes, ...clientEvents }).flatMap(
    ({ answer }) => answer ?? [],
  );
  return namedShapes(answers)
    .map(([name, shape]) => `- **${name}**: ${code(shape)}`)
    .join('\n');
}

function refusalTable(): string {
  const rows = Object.keys(refusalMessages)
    .filter(isRefusalCode)
    .map((name) => new Refusal(name))
    .map((refusal) => [String(refusal.status), code(refusal.code), refusal.message]);
  return table(['Status', 'Code', 'Message'], rows);
}

export async function apiPage(): Promise<string> {
  const blocks = [
    introduction,
    '## Routes',
    ...Object.values<Route>(routes).map(routeEntry),
    '## Socket events',
    'Connect with Socket.IO over WebSocket, with `auth: {token}`. A phone emits the events below. ' +
      'Each is acknowledged with its answer or with `{error}`.',
    ...Object.entries<ClientEvent>(clientEvents).map(eventEntry),
    '### From the server',
    table(
      ['Event', 'Payload', 'Note'],
      serverEvents().map(({ name, payload, note }) => [code(name), code(payload), note]),
    ),
    '## Objects',
    objectList(),
    '## Refusals',
    'A refusal is `{error: {code, message, field?, reason?, retryAfterSec?}}`. Its message is always ' +
      'English, so show your own text for the code. What is hidden gives the same 404 as what is missing.',
    refusalTable(),
  ];
  const options = await resolveConfig(apiPagePath);
  return format(blocks.join('\n\n'), { ...options, filepath: apiPagePath });
}
