import { readFileSync } from 'node:fs';
import ts from 'typescript';

interface ServerEvent {
  name: string;
  payload: string;
  note: string;
}

function eventsIn(file: string): ServerEvent[] {
  const text = readFileSync(new URL(`../../contract/src/${file}`, import.meta.url), 'utf8');
  return ts
    .createSourceFile(file, text, ts.ScriptTarget.Latest, true)
    .statements.filter(ts.isInterfaceDeclaration)
    .filter(({ name }) => name.text.endsWith('ServerEvents'))
    .flatMap(({ members }) => members.filter(ts.isPropertySignature))
    .map((member) => ({
      name: member.name.getText().replaceAll("'", ''),
      payload: member.type?.getText().replace('Record<string, never>', '{}') ?? '',
      note: ts.getTextOfJSDocComment(ts.getJSDocCommentsAndTags(member)[0]?.comment) ?? '',
    }));
}

/** The contract has types for these but no schemas, so they are read from its source. */
export function serverEvents(): ServerEvent[] {
  return ['events.ts', 'calls.ts'].flatMap(eventsIn);
}
