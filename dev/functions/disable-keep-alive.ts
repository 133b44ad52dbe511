import { subscribe } from 'node:diagnostics_channel';
import type { ServerResponse } from 'node:http';

/**
 * Makes this process close each HTTP connection after one response. In inspector mode, the emulator
 * sends a function's name over IPC and then its request over HTTP. On a reused connection the request can be
 * read first, which runs the previous function. A new connection is read one event loop iteration later.
 */
export function disableKeepAlive(): void {
  subscribe('http.server.request.start', (message) => {
    (message as { response: ServerResponse }).response.setHeader('Connection', 'close');
  });
}
