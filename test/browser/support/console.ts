import type { BrowserContext, ConsoleMessage, WebError } from '@playwright/test';

const refusedOrOffline =
  /^Failed to load resource: .*(status of (4\d\d|502)|ERR_INTERNET_DISCONNECTED)/;

/** Returns a function that stops watching, and gives the errors and warnings that there were. */
export function watchConsole(context: BrowserContext, serverUrl: string): () => string[] {
  const problems: string[] = [];
  const noteError = (failure: WebError) =>
    problems.push(failure.error().stack || failure.error().message);
  function noteLine(line: ConsoleMessage): void {
    if (!['error', 'warning'].includes(line.type())) return;
    const { url } = line.location();
    const isExpected = url.startsWith(serverUrl) && refusedOrOffline.test(line.text());
    if (!isExpected) problems.push(`${line.text()} (${url})`);
  }

  context.on('weberror', noteError).on('console', noteLine);
  return () => {
    context.off('weberror', noteError).off('console', noteLine);
    return problems;
  };
}
