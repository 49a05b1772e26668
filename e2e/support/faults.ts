import type { BrowserContext, ConsoleMessage } from '@playwright/test';

/**
 * Returns what has gone wrong so far in a context's pages and workers: uncaught errors, errors on
 * the console, and requests to any host but the server.
 */
export function watchForFaults(context: BrowserContext, serverUrl: string) {
  const faults: string[] = [];
  const errors: ConsoleMessage[] = [];
  /** Addresses that got no answer, or the API's refusal. A missing file of the site is a fault. */
  const denied = new Set<string>();
  // Chromium asks for this by itself, also while offline, and Playwright does not report it.
  denied.add(`${serverUrl}/favicon.ico`);

  context.on('weberror', (error) => faults.push(String(error.error().stack)));
  context.on('console', (message) => message.type() === 'error' && errors.push(message));
  context.on('request', (request) => {
    const url = request.url();
    if (/^(http|ws)/.test(url) && !url.startsWith(serverUrl)) faults.push(`Asked for ${url}`);
  });
  context.on('requestfailed', (request) => denied.add(request.url()));
  context.on('response', (response) => {
    if (!response.ok() && response.url().startsWith(`${serverUrl}/api/`))
      denied.add(response.url());
  });

  // Chromium notes each such request itself: under its address, and without a script's arguments.
  const isNetworkNote = (message: ConsoleMessage) =>
    message.args().length === 0 && denied.has(message.location().url);

  return () => [
    ...faults,
    ...errors
      .filter((message) => !isNetworkNote(message))
      .map((message) => `${message.text()} (${message.location().url})`),
  ];
}
